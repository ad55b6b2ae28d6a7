import {
  addDays,
  getEarlierDay,
  getWeekday,
  MAX_DAY,
  type Day,
  type DayRange,
} from '../../domain/day';
import { groupBy } from '../../domain/groupBy';
import { isInScenario } from '../../domain/plan';
import type { Item, ItemChange } from '../../domain/records';
import { createAmountResolver, type AmountRange } from './amounts';
import { listScheduledDays, type Schedule } from './scheduledDays';

export interface Occurrence extends AmountRange {
  /** The posting date, after any weekend shift. Settlements refer to it. */
  readonly date: Day;
  /** The unshifted date. Changes, rises and `end` refer to it. */
  readonly scheduledDate: Day;
}

export type PostingVisitor = (date: Day, amounts: AmountRange, scheduledDate: Day) => void;

const FRIDAY = 5;
const NEXT_MONDAY = 8;
const MAX_SHIFT_DAYS = 2;
const INITIAL_SEARCH_DAYS = 32;

function shiftWeekend(day: Day, weekendShift: Schedule['weekendShift']): Day {
  const weekday = getWeekday(day);
  if (weekday <= FRIDAY) return day;
  return addDays(day, (weekendShift === 'earlier' ? FRIDAY : NEXT_MONDAY) - weekday);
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
 * Visits, in date order, each occurrence of `item` whose posting date is within `range`.
 * `changes` are the item's own, under one scenario. Paused occurrences are skipped.
 */
export function visitOccurrences(
  item: Item,
  changes: readonly ItemChange[],
  { first, last }: DayRange,
  visit: PostingVisitor,
): void {
  const { weekendShift } = item;
  const resolveAmounts = createAmountResolver(item, changes);
  const padded = { first: addDays(first, -MAX_SHIFT_DAYS), last: addDays(last, MAX_SHIFT_DAYS) };
  listScheduledDays(item, padded).forEach((scheduledDate) => {
    const date = weekendShift ? shiftWeekend(scheduledDate, weekendShift) : scheduledDate;
    if (date < first || date > last) return;
    const amounts = resolveAmounts(scheduledDate);
    if (amounts) visit(date, amounts, scheduledDate);
  });
}

/** Lists what `visitOccurrences` visits. */
export function listOccurrences(
  item: Item,
  changes: readonly ItemChange[],
  range: DayRange,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  visitOccurrences(item, changes, range, (date, { low, expected, high }, scheduledDate) => {
    occurrences.push({ date, scheduledDate, low, expected, high });
  });
  return occurrences;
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
  const endless = { ...schedule, end: undefined };
  const days = takeFirst(paymentCount, { first: schedule.start, last: MAX_DAY }, (range) =>
    listScheduledDays(endless, range),
  );
  return days[paymentCount - 1];
}
