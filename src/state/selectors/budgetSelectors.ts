import { createSelector } from '@reduxjs/toolkit';
import { MIN_DAY, type Day } from '../../domain/day';
import type { Budget } from '../../domain/records';
import { listBudgetCards } from '../../engine/budgets/cards';
import type { RootState } from '../rootReducer';
import { selectToday } from './planSelectors';

const MAX_RECENT_BUDGET_COUNT = 11;

const selectBudgets = (state: RootState) => state.plan.budgets;
const selectSpends = (state: RootState) => state.plan.spends;

export const selectBudgetCards = createSelector(
  [selectBudgets, selectSpends, selectToday],
  (budgets, spends, today) => listBudgetCards({ budgets, spends }, today),
);

/** Lists the started budgets with the latest spends, in plan order so that none moves with use. */
export const selectRecentBudgets = createSelector(
  [selectBudgets, selectSpends, selectToday],
  (budgets, spends, today) => {
    const latestDates = new Map<string | undefined, Day>();
    spends.forEach(({ budgetId, date }) => {
      if (date > (latestDates.get(budgetId) ?? MIN_DAY)) latestDates.set(budgetId, date);
    });
    const getLatestDate = (budget: Budget) => latestDates.get(budget.id) ?? budget.start;
    const started = budgets.filter((budget) => budget.start <= today);
    const ranked = started.slice().sort((a, b) => getLatestDate(b) - getLatestDate(a));
    const recent = new Set(ranked.slice(0, MAX_RECENT_BUDGET_COUNT));
    return started.filter((budget) => recent.has(budget));
  },
);
