import { buildAccount, buildPlan, buildSettlement, buildSpend } from '../../../test/builders';
import { saveSpend } from './saveSpend';

const createId = () => 'new';
const settlement = buildSettlement({ sourceId: 'spend' });
const settledPlan = buildPlan({
  accounts: [buildAccount(), buildAccount({ id: 'cash' })],
  spends: [buildSpend()],
  settlements: [settlement],
});

it('stores no settlement for an unsettled spend', () => {
  const plan = saveSpend(buildSpend(), false, createId)(buildPlan());
  expect(plan).toEqual(buildPlan({ spends: [buildSpend()] }));
});

it('keeps the settlement when only the amount changes', () => {
  const plan = saveSpend(buildSpend({ amount: '25.00' }), true, createId)(settledPlan);
  expect(plan.settlements).toEqual([settlement]);
});

it('moves the settlement to a new date', () => {
  const plan = saveSpend(buildSpend({ date: '2027-01-08' }), true, createId)(settledPlan);
  expect(plan.settlements).toEqual([
    buildSettlement({ id: 'new', sourceId: 'spend', date: '2027-01-08' }),
  ]);
});

it('moves the settlement to a new account', () => {
  const plan = saveSpend(buildSpend({ accountId: 'cash' }), true, createId)(settledPlan);
  expect(plan.settlements).toEqual([
    buildSettlement({ id: 'new', sourceId: 'spend', holderId: 'cash' }),
  ]);
});

it('removes the settlement of a spend that is no longer settled', () => {
  expect(saveSpend(buildSpend(), false, createId)(settledPlan).settlements).toEqual([]);
});

it('leaves the settlements of other spends alone', () => {
  const plan = saveSpend(buildSpend({ id: 'other' }), false, createId)(settledPlan);
  expect(plan.settlements).toBe(settledPlan.settlements);
});
