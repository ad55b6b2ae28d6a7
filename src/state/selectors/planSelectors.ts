import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';

export const selectPlan = (state: RootState) => state.plan;
export const selectToday = (state: RootState) => state.today;

export const selectActiveAccounts = createSelector(
  [(state: RootState) => state.plan.accounts],
  (accounts) => accounts.filter((account) => !account.archived),
);

export const selectHasActiveAccounts = (state: RootState) => selectActiveAccounts(state).length > 0;

export const selectHasScenarios = (state: RootState) => state.plan.scenarios.length > 0;
