import { buildAccount, buildPlan, buildSettlement, buildSpend } from '../../test/builders';
import { getBalanceInclusion, isSpendInBalance } from './spendBalance';

const plan = buildPlan({ accounts: [buildAccount(), buildAccount({ id: 'cash' })] });
const settledPlan = { ...plan, settlements: [buildSettlement({ sourceId: 'spend' })] };
const earlierSpend = buildSpend({ date: '2027-01-06' });
const laterSpend = buildSpend({ date: '2027-01-08' });

it.each([
  ['2027-01-06', 'included'],
  ['2027-01-07', 'ambiguous'],
  ['2027-01-08', 'excluded'],
])('classifies a new spend of %s as %s in a balance of 2027-01-07', (date, expected) => {
  expect(getBalanceInclusion(plan, buildSpend({ date }))).toBe(expected);
});

it('is ambiguous when a settled spend moves past the balance date', () => {
  expect(getBalanceInclusion(settledPlan, laterSpend, buildSpend())).toBe('ambiguous');
});

it('is ambiguous when a spend moves from before the balance date to after it', () => {
  expect(getBalanceInclusion(plan, laterSpend, earlierSpend)).toBe('ambiguous');
});

it('excludes an unsettled spend that moves past the balance date', () => {
  expect(getBalanceInclusion(plan, laterSpend, buildSpend())).toBe('excluded');
});

it('excludes a settled spend that moves to an account with an older balance', () => {
  const movedSpend = { ...laterSpend, accountId: 'cash' };
  expect(getBalanceInclusion(settledPlan, movedSpend, buildSpend())).toBe('excluded');
});

it('ignores a settlement of another date', () => {
  expect(isSpendInBalance(settledPlan, laterSpend)).toBe(false);
});
