import type { Item } from '../../domain/records';
import { getSettledDates, type ForecastContext } from '../context';
import { listNextOccurrences, type Occurrence } from '../schedule/occurrences';

export interface UpcomingOccurrence extends Occurrence {
  /** It is already in the balance of the item's own account. */
  readonly isSettled: boolean;
}

export type ItemStatus =
  /** An item that `resumes` skips at least one occurrence before `next`. */
  | { readonly state: 'due' | 'resumes'; readonly next: Occurrence }
  | { readonly state: 'paused' | 'settled' | 'ended'; readonly next?: undefined };

/** Lists the next `count` occurrences of `item` from today, under the context's scenario. */
export function listUpcoming(
  context: ForecastContext,
  item: Item,
  count: number,
  changes = context.changesByItem.get(item.id) ?? [],
): UpcomingOccurrence[] {
  const settledDates = getSettledDates(context, item.accountId, item.id);
  return listNextOccurrences(item, changes, context.today, count).map((occurrence) => ({
    ...occurrence,
    isSettled: settledDates.has(occurrence.date),
  }));
}

export function getItemStatus(context: ForecastContext, item: Item): ItemStatus {
  // A weekend shift can bring three days' postings onto the date of one settlement.
  const count = 1 + 3 * (context.settlementsBySource.get(item.id)?.length ?? 0);
  const isDue = (occurrence: UpcomingOccurrence) => !occurrence.isSettled;
  const upcoming = listUpcoming(context, item, count);
  const scheduled = context.changesByItem.has(item.id)
    ? listUpcoming(context, item, count, [])
    : upcoming;
  const next = upcoming.find(isDue);
  const nextScheduled = scheduled.find(isDue);
  if (next) return { state: next.date === nextScheduled?.date ? 'due' : 'resumes', next };
  if (nextScheduled) return { state: 'paused' };
  return { state: scheduled.length > 0 ? 'settled' : 'ended' };
}
