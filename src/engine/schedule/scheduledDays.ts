import {
  addDays,
  getDayInMonth,
  getDayOfMonth,
  getEarlierDay,
  getLaterDay,
  getMonthIndex,
  getMonthStart,
  getWeekday,
  type Day,
  type DayRange,
} from '../../domain/day';
import type { Item } from '../../domain/records';
import { listDays } from '../../domain/dayRange';

/** The fields of an item that determine its dates. */
export type Schedule = Pick<
  Item,
  'start' | 'end' | 'weekendShift' | Extract<keyof Item, `schedule${string}`>
>;

/** Gives the date on which a monthly schedule falls in one month. */
type MonthAnchor = (monthIndex: number) => Day;

function getNthWeekday(monthIndex: number, nth: number, weekday: number): Day {
  const weekStart =
    nth > 0
      ? addDays(getMonthStart(monthIndex), (nth - 1) * 7)
      : addDays(getMonthStart(monthIndex + 1), -7);
  return addDays(weekStart, (weekday - getWeekday(weekStart) + 7) % 7);
}

function createPrimaryAnchor(schedule: Schedule): MonthAnchor {
  const { scheduleNth, scheduleWeekday } = schedule;
  if (scheduleNth !== undefined && scheduleWeekday !== undefined) {
    return (monthIndex) => getNthWeekday(monthIndex, scheduleNth, scheduleWeekday);
  }
  const dayOfMonth = schedule.scheduleDayOfMonth ?? getDayOfMonth(schedule.start);
  return (monthIndex) => getDayInMonth(monthIndex, dayOfMonth);
}

/** Returns the first of `origin`, `origin + step`, ... that is at least `minimum`. */
function stepToMinimum(origin: number, step: number, minimum: number): number {
  return origin + Math.max(0, Math.ceil((minimum - origin) / step)) * step;
}

function listIntervalDays(start: Day, dayStep: number, { first, last }: DayRange): Day[] {
  return listDays({ first: stepToMinimum(start, dayStep, first) as Day, last }, dayStep);
}

function listAnchorDays(start: Day, monthStep: number, anchor: MonthAnchor, range: DayRange) {
  const startMonth = getMonthIndex(start);
  const firstMonth = anchor(startMonth) < start ? startMonth + 1 : startMonth;
  const days: Day[] = [];
  let month = stepToMinimum(firstMonth, monthStep, getMonthIndex(range.first));
  for (let day = anchor(month); day <= range.last; day = anchor(month)) {
    if (day >= range.first) days.push(day);
    month += monthStep;
  }
  return days;
}

/** Merges two ascending lists. Sorting their concatenation is several times slower on Hermes. */
function mergeAscending(left: readonly Day[], right: readonly Day[]): Day[] {
  const merged: Day[] = [];
  let rightIndex = 0;
  left.forEach((day) => {
    while ((right[rightIndex] ?? Infinity) < day) merged.push(right[rightIndex++]!);
    merged.push(day);
  });
  return merged.concat(right.slice(rightIndex));
}

/**
 * Lists the unshifted dates of `schedule` within `range`, ascending. A date appears twice if both
 * anchors of a twice-monthly schedule fall on it. The cost does not depend on `schedule.start`.
 */
export function listScheduledDays(schedule: Schedule, range: DayRange): Day[] {
  const { start, end = range.last, scheduleUnit, scheduleEvery = 1, scheduleSecondDay } = schedule;
  const active = { first: getLaterDay(start, range.first), last: getEarlierDay(end, range.last) };
  if (active.first > active.last) return [];
  if (scheduleUnit === undefined) return active.first === start ? [start] : [];
  if (scheduleUnit === 'day') return listIntervalDays(start, scheduleEvery, active);
  if (scheduleUnit === 'week') return listIntervalDays(start, scheduleEvery * 7, active);

  const monthStep = scheduleUnit === 'year' ? scheduleEvery * 12 : scheduleEvery;
  const days = listAnchorDays(start, monthStep, createPrimaryAnchor(schedule), active);
  if (scheduleSecondDay === undefined) return days;
  return mergeAscending(days, listMonthlyDays(scheduleSecondDay, active));
}

/** Lists `dayOfMonth` of every month within `range`, clamped to each month's length. */
export function listMonthlyDays(dayOfMonth: number, range: DayRange): Day[] {
  return listAnchorDays(range.first, 1, (month) => getDayInMonth(month, dayOfMonth), range);
}

/** Returns the latest `dayOfMonth`, clamped to its month's length, on or before `day`. */
export function getLatestMonthlyDay(dayOfMonth: number, day: Day): Day {
  const monthIndex = getMonthIndex(day);
  const candidate = getDayInMonth(monthIndex, dayOfMonth);
  return candidate <= day ? candidate : getDayInMonth(monthIndex - 1, dayOfMonth);
}
