import { MIN_DAY, type Day } from '../../domain/day';
import type { Item } from '../../domain/records';
import { listOccurrences, type Occurrence } from '../schedule/occurrences';

/** Finds the last scheduled occurrence of `item` that posts on or before `day`, paused or not. */
export function findLatestOccurrence(item: Item, day: Day): Occurrence | undefined {
  return listOccurrences(item, [], { first: MIN_DAY, last: day }).pop();
}
