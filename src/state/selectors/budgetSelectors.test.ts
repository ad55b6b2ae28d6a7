import { buildBudget, buildPlan, buildSpend, TODAY } from '../../../test/builders';
import { selectRecentBudgets } from './budgetSelectors';

function listRecentIds(records) {
  return selectRecentBudgets({ plan: buildPlan(records), today: TODAY }).map(({ id }) => id);
}

it('lists the eleven most recently used budgets in plan order', () => {
  const budgets = [...'abcdefghijklm'].map((id) => buildBudget({ id }));
  const spends = [buildSpend({ budgetId: 'm' })];
  expect(listRecentIds({ budgets, spends })).toEqual([...'abcdefghijm']);
});

it('omits a budget that has not started', () => {
  expect(listRecentIds({ budgets: [buildBudget({ start: '2027-01-08' })] })).toEqual([]);
});
