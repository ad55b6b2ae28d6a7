import { getEarlierDay, getLaterDay, type Day, type DayRange } from './day';

/** Returns 0 for a range whose last day precedes its first. */
export function countDays({ first, last }: DayRange): number {
  return last < first ? 0 : last - first + 1;
}

/** Lists `range.first` and every `dayStep` days after it, through `range.last`. */
export function listDays(range: DayRange, dayStep = 1): Day[] {
  const { first } = range;
  const count = Math.ceil(countDays(range) / dayStep);
  // On Hermes, filling a preallocated array is about three times as fast as `push`.
  const days = new Array<Day>(count);
  for (let index = 0; index < count; index++) days[index] = (first + index * dayStep) as Day;
  return days;
}

export function filterByDate<T extends { date: Day }>(
  records: readonly T[],
  { first, last }: DayRange,
): T[] {
  const matches: T[] = [];
  for (let index = 0; index < records.length; index++) {
    const record = records[index]!;
    if (record.date >= first && record.date <= last) matches.push(record);
  }
  return matches;
}

export function intersectRanges(a: DayRange, b: DayRange): DayRange {
  return { first: getLaterDay(a.first, b.first), last: getEarlierDay(a.last, b.last) };
}
