import { getEarlierDay, getLaterDay, type Day, type DayRange } from '../domain/day';

/** Returns 0 for a range whose last day precedes its first. */
export function countDays({ first, last }: DayRange): number {
  return Math.max(0, last - first + 1);
}

export function filterByDate<T extends { date: Day }>(
  records: readonly T[],
  { first, last }: DayRange,
): T[] {
  return records.filter((record) => record.date >= first && record.date <= last);
}

export function intersectRanges(a: DayRange, b: DayRange): DayRange {
  return { first: getLaterDay(a.first, b.first), last: getEarlierDay(a.last, b.last) };
}
