import { buildBudget, buildPlan, buildSpend } from '../../../test/builders';
import { saveBudget } from './saveBudget';

const plan = buildPlan({
  budgets: [buildBudget()],
  spends: [
    buildSpend({ id: 'inheriting', budgetId: 'budget' }),
    buildSpend({ id: 'categorised', budgetId: 'budget', categoryId: 'gifts' }),
    buildSpend({ id: 'unbudgeted' }),
  ],
});

it('moves only the spends that shared its category to a new category', () => {
  const { spends } = saveBudget(buildBudget({ categoryId: 'food' }))(plan);
  expect(spends.map((spend) => spend.categoryId)).toEqual(['food', 'gifts', undefined]);
});

it('leaves its spends alone when its account changes', () => {
  expect(saveBudget(buildBudget({ accountId: 'cash' }))(plan).spends).toBe(plan.spends);
});
