import {
  addDays,
  getEarlierDay,
  getWeekday,
  MAX_DAY,
  type Day,
  type DayRange,
} from '../../domain/day';
import { groupBy } from '../../domain/groupBy';
import { toMoney, type Money } from '../../domain/money';
import { isInScenario } from '../../domain/plan';
import type { Item, ItemChange } from '../../domain/records';
import { guardExact } from '../math/exact';
import { createAmountColumns, type PostingTable } from '../postingTable';
import { listAmountRuns } from './amountRuns';
import { createAmountCalculator } from './amounts';
import { listScheduledDays, type Schedule } from './scheduledDays';

/** Amounts are unsigned, after changes and rises. One that is too large to be exact is NaN. */
export interface Occurrence {
  /** The posting date, after any weekend shift. Settlements refer to it. */
  readonly date: Day;
  /** The unshifted date. Changes, rises and `end` refer to it. */
  readonly scheduledDate: Day;
  readonly low: Money;
  readonly expected: Money;
  readonly high: Money;
}

const FRIDAY = 5;
const NEXT_MONDAY = 8;
export const MAX_SHIFT_DAYS = 2;
const INITIAL_SEARCH_DAYS = 32;

function shiftWeekend(day: Day, weekendShift: Schedule['weekendShift']): Day {
  const weekday = getWeekday(day);
  if (weekday <= FRIDAY) return day;
  return addDays(day, (weekendShift === 'earlier' ? FRIDAY : NEXT_MONDAY) - weekday);
}

/** Lists the unshifted dates of the occurrences that post within `range`. */
function listDaysPostingWithin(schedule: Schedule, range: DayRange): Day[] {
  const { weekendShift } = schedule;
  if (!weekendShift) return listScheduledDays(schedule, range);
  const { first, last } = range;
  const padded = { first: addDays(first, -MAX_SHIFT_DAYS), last: addDays(last, MAX_SHIFT_DAYS) };
  return listScheduledDays(schedule, padded).filter((day) => {
    const date = shiftWeekend(day, weekendShift);
    return date >= first && date <= last;
  });
}

/** Groups by item id the changes that apply under `scenarioId`. */
export function groupChangesByItem(
  itemChanges: readonly ItemChange[],
  scenarioId?: string,
): ReadonlyMap<string, readonly ItemChange[]> {
  const applicable = itemChanges.filter((change) => isInScenario(change, scenarioId));
  return groupBy(applicable, (change) => change.itemId);
}

/**
 * Tabulates the occurrences of `item` whose posting date is within `range`, without the paused
 * ones. `changes` are the item's own, under one scenario.
 */
export function tabulateOccurrences(
  item: Item,
  changes: readonly ItemChange[],
  range: DayRange,
): PostingTable {
  const { weekendShift } = item;
  const runs = listAmountRuns(item, changes, listDaysPostingWithin(item, range));
  const scheduledDates = ([] as Day[]).concat(...runs.map((run) => run.scheduledDates));
  const calculateAmount = createAmountCalculator(item);

  function createColumn(original: Money): Float64Array {
    const column = new Float64Array(scheduledDates.length);
    let offset = 0;
    runs.forEach(({ amount, riseCount, scheduledDates: { length } }) => {
      const value = guardExact(calculateAmount(original, amount, riseCount));
      column.fill(value, offset, offset + length);
      offset += length;
    });
    return column;
  }

  const dates = weekendShift
    ? scheduledDates.map((day) => shiftWeekend(day, weekendShift))
    : scheduledDates;
  return { dates, scheduledDates, ...createAmountColumns(item.expected, item, createColumn) };
}

/** Lists the rows of `tabulateOccurrences`. */
export function listOccurrences(
  item: Item,
  changes: readonly ItemChange[],
  range: DayRange,
): Occurrence[] {
  const { dates, scheduledDates, low, expected, high } = tabulateOccurrences(item, changes, range);
  return dates.map((date, index) => ({
    date,
    scheduledDate: scheduledDates[index]!,
    low: toMoney(low[index]!),
    expected: toMoney(expected[index]!),
    high: toMoney(high[index]!),
  }));
}

/** Returns the first `count` results of `list` within `range`, by searching growing prefixes. */
function takeFirst<T>(count: number, range: DayRange, list: (prefix: DayRange) => T[]): T[] {
  for (let dayCount = INITIAL_SEARCH_DAYS; ; dayCount *= 4) {
    const last = getEarlierDay(addDays(range.first, dayCount), range.last);
    const results = list({ first: range.first, last });
    if (results.length >= count || last === range.last) return results.slice(0, count);
  }
}

/** Lists the next `count` occurrences that post on or after `from`; fewer if the item ends. */
export function listNextOccurrences(
  item: Item,
  changes: readonly ItemChange[],
  from: Day,
  count: number,
): Occurrence[] {
  const last = changes
    .filter((change) => change.type === 'pause' && change.until === undefined)
    .reduce((day, pause) => getEarlierDay(day, addDays(pause.from, MAX_SHIFT_DAYS)), MAX_DAY);
  return takeFirst(count, { first: from, last }, (range) => listOccurrences(item, changes, range));
}

/**
 * Returns the unshifted date of payment number `paymentCount`, counted from `schedule.start`: the
 * `end` that stops the schedule there. Ignores the current `end`. Undefined beyond MAX_DAY.
 */
export function findNthPaymentDate(schedule: Schedule, paymentCount: number): Day | undefined {
  const unbounded = { ...schedule, end: undefined };
  const days = takeFirst(paymentCount, { first: schedule.start, last: MAX_DAY }, (range) =>
    listScheduledDays(unbounded, range),
  );
  return days[paymentCount - 1];
}
