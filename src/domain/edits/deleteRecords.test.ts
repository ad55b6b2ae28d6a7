import fc from 'fast-check';
import { planArbitrary } from '../../../test/arbitraries/plans';
import {
  buildBudget,
  buildCategory,
  buildDebt,
  buildItem,
  buildItemChange,
  buildPlan,
  buildSpend,
} from '../../../test/builders';
import { COLLECTION_NAMES } from '../collections';
import { validateEdit } from '../validation/validateEdit';
import { deleteRecords } from './deleteRecords';

test('deleting any record leaves a valid plan', () => {
  fc.assert(
    fc.property(planArbitrary, fc.nat(), (plan, index) => {
      const ids = COLLECTION_NAMES.flatMap((name) => plan[name].map(({ id }) => id));
      expect(validateEdit(plan, deleteRecords([ids[index % ids.length]])(plan))).toEqual([]);
    }),
  );
});

test('deleting an account deletes its items and their changes', () => {
  const plan = buildPlan({ items: [buildItem()], itemChanges: [buildItemChange()] });
  expect(deleteRecords(['account'])(plan)).toMatchObject({ items: [], itemChanges: [] });
});

test('deleting an account keeps the debts that it paid', () => {
  const plan = buildPlan({ debts: [buildDebt()] });
  expect(deleteRecords(['account'])(plan).debts).toEqual([buildDebt({ accountId: undefined })]);
});

test('deleting a category leaves its records uncategorised', () => {
  const plan = buildPlan({
    categories: [buildCategory()],
    items: [buildItem({ categoryId: 'category' })],
  });
  expect(deleteRecords(['category'])(plan).items).toEqual([buildItem()]);
});

test('deleting a budget keeps its spends', () => {
  const plan = buildPlan({
    budgets: [buildBudget()],
    spends: [buildSpend({ budgetId: 'budget' })],
  });
  expect(deleteRecords(['budget'])(plan).spends).toEqual([buildSpend()]);
});

test('an unaffected collection keeps its identity, so that it is not saved again', () => {
  const plan = buildPlan({ items: [buildItem()], spends: [buildSpend()] });
  expect(deleteRecords(['item'])(plan).spends).toBe(plan.spends);
});
