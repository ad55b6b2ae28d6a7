import { createSelector } from '@reduxjs/toolkit';
import { listPostings } from '../../engine/views/dayDetail';
import { getHorizonRange } from '../../engine/views/viewSummary';
import { selectForecastView } from './forecastSelectors';

const MAX_UPCOMING_COUNT = 5;

/** Lists the first postings still due within a month, without daily budget shares and spends. */
export const selectUpcomingPostings = createSelector([selectForecastView], (view) =>
  listPostings(view, getHorizonRange(view, '1M'))
    .filter(
      ({ kind, status }) => kind !== 'budgetShare' && kind !== 'spend' && status !== 'settled',
    )
    .slice(0, MAX_UPCOMING_COUNT),
);
