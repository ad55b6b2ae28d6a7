import { buildBudget, buildPlan, buildSpend, TODAY } from '../../../test/builders';
import { selectRecentBudgets } from './budgetSelectors';

function listRecentIds(records) {
  return selectRecentBudgets({ plan: buildPlan(records), today: TODAY }).map(({ id }) => id);
}

it('lists the nine most recently used budgets in plan order', () => {
  const budgets = [...'abcdefghijk'].map((id) => buildBudget({ id }));
  const spends = [buildSpend({ budgetId: 'k' })];
  expect(listRecentIds({ budgets, spends })).toEqual([...'abcdefghk']);
});

it('omits a budget that has not started', () => {
  expect(listRecentIds({ budgets: [buildBudget({ start: '2027-01-08' })] })).toEqual([]);
});
