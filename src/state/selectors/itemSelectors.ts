import { createSelector } from '@reduxjs/toolkit';
import { getEarlierDay, type Day } from '../../domain/day';
import type { Item } from '../../domain/records';
import { listEntries } from '../../engine/items/itemEntries';
import { getItemStatus } from '../../engine/items/itemStatus';
import { getMonthlyTotals } from '../../engine/items/monthlyTotals';
import type { RootState } from '../rootReducer';
import { selectProjection, selectViewedProjection } from './forecastSelectors';

export const selectItemEntries = createSelector([selectViewedProjection], listEntries);
export const selectMonthlyTotals = createSelector([selectViewedProjection], getMonthlyTotals);

/** Returns the date from which a change affects the next unpaid occurrence of `item`. */
export function selectNextChangeDate(state: RootState, item: Item): Day {
  const { next } = getItemStatus(selectProjection(state, item.scenarioId), item);
  return next ? getEarlierDay(next.date, next.scheduledDate) : state.today;
}
