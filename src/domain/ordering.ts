import type { Day } from './day';
import { groupBy } from './groupBy';
import type { Account } from './records';

/** Orders by UTF-16 code unit, which unlike collation is the same in every locale. */
export function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function compareIds(first: { id: string }, second: { id: string }): number {
  return compareCodeUnits(first.id, second.id);
}

export function compareDates(first: { date: Day }, second: { date: Day }): number {
  return first.date - second.date;
}

export function compareArchivedLast(first: Account, second: Account): number {
  return Number(first.archived) - Number(second.archived);
}

/** A stable sort of the distinct dates rather than of `records`, which can be tens of thousands. */
export function sortNewestFirst<T extends { date: Day }>(records: readonly T[]): T[] {
  const recordsByDate = groupBy(records, (record) => record.date);
  return Array.from(recordsByDate.keys())
    .sort((a, b) => b - a)
    .flatMap((date) => recordsByDate.get(date) ?? []);
}
