import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  findDebtFreeDate,
  findLongRunPayoff,
  projectLongRun,
} from '../../engine/debtInsights/longRun';
import type { RootState } from '../rootReducer';
import { selectOutdatedAccounts } from './checkInSelectors';

// Each cache is keyed weakly by a projection, and is freed with it.
export const getDebtFreeDate = weakMapMemoize(findDebtFreeDate);
export const getLongRunPayoff = weakMapMemoize(findLongRunPayoff);
export const getLongRunProjection = weakMapMemoize(projectLongRun);

/** Finds an account that pays one of `debtIds` and whose balance needs confirming. */
export const selectOutdatedPayer = (state: RootState, debtIds: readonly string[]) =>
  selectOutdatedAccounts(state).find((account) =>
    state.plan.debts.some(({ id, accountId }) => accountId === account.id && debtIds.includes(id)),
  );
