import type { DayRange } from '../../domain/day';
import type { Item, ItemChange } from '../../domain/records';
import { findMovedDate, includesDate } from '../schedule/movedDates';
import { listScheduledDays } from '../schedule/scheduledDays';

/**
 * Keeps each one-day change of an edited item on the occurrence that it was made for. Otherwise a
 * skipped payment would return, and a moved one would post twice.
 */
export function reconcileChanges(
  before: Item,
  after: Item,
  changes: readonly ItemChange[],
): ItemChange[] {
  const listOldDates = (range: DayRange) => listScheduledDays(before, range);
  const listNewDates = (range: DayRange) => listScheduledDays(after, range);
  return changes.map((change) => {
    if (change.from !== change.until || includesDate(listNewDates, change.from)) return change;
    const date = findMovedDate(listOldDates, listNewDates, change.from);
    return date === undefined ? change : { ...change, from: date, until: date };
  });
}
