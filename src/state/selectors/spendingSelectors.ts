import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { DayRange } from '../../domain/day';
import { getSpending } from '../../engine/budgets/spending';
import type { RootState } from '../rootReducer';
import { selectPlan, selectToday } from './planSelectors';

/** Retains only the latest range, which Spending and a category's entries share. */
export const selectSpending = createSelector(
  [
    selectPlan,
    selectToday,
    (_: RootState, range: DayRange) => range.first,
    (_: RootState, range: DayRange) => range.last,
  ],
  (plan, today, first, last) => getSpending(plan, today, { first, last }),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
