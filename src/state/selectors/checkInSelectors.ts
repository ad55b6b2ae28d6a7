import { createSelector } from '@reduxjs/toolkit';
import { isExpiredOneOff } from '../../domain/scenarioRecords';
import { listBalanceReviews } from '../../engine/checkIn/balanceReview';
import type { RootState } from '../rootReducer';
import { selectPlan, selectToday } from './planSelectors';
import { selectForecastView, selectProjection } from './forecastSelectors';
import { listCheckIns } from '../../engine/checkIn/checkIn';
import { listPendingExtras } from '../../engine/checkIn/pendingExtras';

const selectBaseline = (state: RootState) => selectProjection(state, undefined);
const selectCheckIns = createSelector([selectPlan, selectToday], listCheckIns);

export const selectBalanceReviews = createSelector(
  [selectBaseline, selectCheckIns],
  listBalanceReviews,
);

/** Lists the accounts in which anything has fallen due since their balance date. */
export const selectOutdatedAccounts = createSelector([selectCheckIns], (checkIns) =>
  checkIns.filter(({ postings }) => postings.length > 0).map(({ account }) => account),
);

export function selectIsViewOutdated(state: RootState): boolean {
  const outdatedAccounts = selectOutdatedAccounts(state);
  return selectForecastView(state).accounts.some(({ account }) =>
    outdatedAccounts.includes(account),
  );
}

export const selectOverdueExtras = createSelector([selectBaseline], (baseline) =>
  listPendingExtras(baseline).filter(({ event }) => event.date < baseline.today),
);

export const selectExpiredScenarioItems = createSelector(
  [(state: RootState) => state.plan.items, selectToday],
  (items, today) =>
    items.filter((item) => item.scenarioId !== undefined && isExpiredOneOff(item, today)),
);
