import { getEarlierDay, type Day } from '../../domain/day';
import type { Item } from '../../domain/records';
import { getItemStatus } from '../../engine/items/itemStatus';
import type { RootState } from '../rootReducer';
import { selectProjection } from './forecastSelectors';

/** Returns the date from which a change affects the next unpaid occurrence of `item`. */
export function selectNextChangeDate(state: RootState, item: Item): Day {
  const { next } = getItemStatus(selectProjection(state, item.scenarioId), item);
  return next ? getEarlierDay(next.date, next.scheduledDate) : state.today;
}
