import type { Day } from './day';
import { groupBy } from './groupBy';

/** Orders records by id, by UTF-16 code unit, so that ties resolve the same in every locale. */
export function compareIds(first: { id: string }, second: { id: string }): number {
  return Number(first.id > second.id) - Number(first.id < second.id);
}

/** A stable sort of the distinct dates rather than of `records`, which can be tens of thousands. */
export function sortNewestFirst<T extends { date: Day }>(records: readonly T[]): T[] {
  const recordsByDate = groupBy(records, (record) => record.date);
  return Array.from(recordsByDate.keys())
    .sort((a, b) => b - a)
    .flatMap((date) => recordsByDate.get(date) ?? []);
}
