import { findById, type PlanEdit } from '../plan';
import type { Budget } from '../records';
import { composeEdits } from './composeEdits';
import { saveRecord, saveRecords } from './saveRecords';

/** Saves `budget`. Its spends follow a change of category, except those that had their own. */
export function saveBudget(budget: Budget): PlanEdit {
  return (plan) => {
    const { id, categoryId } = budget;
    const storedCategoryId = findById(plan.budgets, id)?.categoryId;
    const movedSpends = (storedCategoryId === categoryId ? [] : plan.spends)
      .filter((spend) => spend.budgetId === id && spend.categoryId === storedCategoryId)
      .map((spend) => ({ ...spend, categoryId }));
    return composeEdits(saveRecord('budgets', budget), saveRecords('spends', movedSpends))(plan);
  };
}
