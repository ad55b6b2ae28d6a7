import {
  buildAccount,
  buildDebt,
  buildDebtEvent,
  buildItem,
  buildItemChange,
  buildPlan,
  buildScenario,
} from '../../../test/builders';
import {
  buildSavings,
  buildTransfer,
  parseRange,
  projectView,
  readBalances,
} from '../../../test/support/figures';
import { createId } from '../../state/createId';
import { listPostings } from '../views/dayDetail';
import { toggleSettled } from './settlePosting';

const RENT_PLAN = buildPlan({ items: [buildItem()] });

function toggleFirstPosting(plan, { adjustsBalances, scenarioId }) {
  const view = projectView(plan, { scenarioId });
  const [posting] = listPostings(view, parseRange('2027-01-07', '2027-02-01'));
  return toggleSettled(posting, adjustsBalances, createId)(plan);
}

test('a bill that the stored balance already includes is not taken', () => {
  const view = projectView(toggleFirstPosting(RENT_PLAN, { adjustsBalances: false }));
  expect(readBalances(view, '2027-01-07', '2027-02-01')).toEqual(['1000.00', '1000.00']);
});

test('a bill paid since the stored balance comes off it now instead of on its date', () => {
  const view = projectView(toggleFirstPosting(RENT_PLAN, { adjustsBalances: true }));
  expect(readBalances(view, '2027-01-07', '2027-02-01')).toEqual(['800.00', '800.00']);
});

test('settling a transfer adjusts both of its accounts', () => {
  const plan = buildPlan({ accounts: [buildAccount(), buildSavings()], items: [buildTransfer()] });
  const { accounts } = toggleFirstPosting(plan, { adjustsBalances: true });
  expect(accounts.map((account) => account.balance)).toEqual([900_00, 600_00]);
});

test('unsettling reverses settling', () => {
  const settledPlan = toggleFirstPosting(RENT_PLAN, { adjustsBalances: true });
  expect(toggleFirstPosting(settledPlan, { adjustsBalances: true })).toEqual(RENT_PLAN);
});

test('the balance is adjusted by every posting that the settlement covers', () => {
  const items = [buildItem({ scheduleUnit: 'day', start: '2027-01-09', weekendShift: 'later' })];
  const { accounts } = toggleFirstPosting(buildPlan({ items }), { adjustsBalances: true });
  expect(accounts[0].balance).toBe(400_00);
});

describe('under a scenario, the stored balance changes by the baseline amount', () => {
  const scenarioId = 'scenario';

  function settleInScenario(records) {
    const plan = buildPlan({ ...records, scenarios: [buildScenario()] });
    return toggleFirstPosting(plan, { adjustsBalances: true, scenarioId }).accounts[0].balance;
  }

  test('of a bill', () => {
    const itemChanges = [buildItemChange({ type: 'amount', amount: '50.00', scenarioId })];
    expect(settleInScenario({ items: [buildItem()], itemChanges })).toBe(800_00);
  });

  test('of a debt payment', () => {
    const debtEvents = [buildDebtEvent({ type: 'extra_payment', date: '2027-01-10', scenarioId })];
    expect(settleInScenario({ debts: [buildDebt()], debtEvents })).toBe(900_00);
  });
});
