import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isLeapYear } from 'date-fns/isLeapYear';

/** A calendar day with no time or zone: the count of days since 1970-01-01. */
export type Day = number & { readonly brand: 'Day' };

export interface DayParts {
  year: number;
  /** 1 to 12. */
  month: number;
  dayOfMonth: number;
}

/** Both ends are inclusive. */
export interface DayRange {
  first: Day;
  last: Day;
}

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;

// The table extends beyond the valid years, for look-back and 50-year projections.
const TABLE_FIRST_YEAR = MIN_YEAR - 2;
const TABLE_LAST_YEAR = MAX_YEAR + 55;
/** As a day of the month, it is clamped to the last day of every month. */
export const MAX_MONTH_LENGTH = 31;
export const MEAN_MONTH_LENGTH = 365.2425 / 12;

function buildMonthStarts(): number[] {
  const listMonthLengths = (year: number) =>
    Array.from({ length: 12 }, (_, month) => getDaysInMonth(new Date(year, month, 15)));
  const commonYearLengths = listMonthLengths(2001);
  const leapYearLengths = listMonthLengths(2004);
  const offsets = [0];
  let offset = 0;
  let epochOffset = 0;
  for (let year = TABLE_FIRST_YEAR; year <= TABLE_LAST_YEAR; year++) {
    if (year === 1970) epochOffset = offset;
    for (const length of isLeapYear(new Date(year, 5, 15)) ? leapYearLengths : commonYearLengths) {
      offset += length;
      offsets.push(offset);
    }
  }
  return offsets.map((monthOffset) => monthOffset - epochOffset);
}

const MONTH_STARTS = buildMonthStarts();

/**
 * Returns the first day of a month. A `monthIndex` counts months from the start of the month
 * table; one beyond either end of the table gives an infinite day, which ends any date loop.
 */
export function getMonthStart(monthIndex: number): Day {
  return (MONTH_STARTS[monthIndex] ?? monthIndex * Infinity) as Day;
}

export function getMonthIndex(day: number): number {
  const estimate = Math.floor((day - getMonthStart(0)) / MEAN_MONTH_LENGTH);
  if (day < getMonthStart(estimate)) return estimate - 1;
  return day < getMonthStart(estimate + 1) ? estimate : estimate + 1;
}

/** Returns `dayOfMonth` in the given month, clamped to that month's last day. */
export function getDayInMonth(monthIndex: number, dayOfMonth: number): Day {
  const day = getMonthStart(monthIndex) + dayOfMonth - 1;
  const lastDay = getMonthStart(monthIndex + 1) - 1;
  return (day < lastDay ? day : lastDay) as Day;
}

export function getMonthRange(monthIndex: number): DayRange {
  return { first: getMonthStart(monthIndex), last: getDayInMonth(monthIndex, MAX_MONTH_LENGTH) };
}

export function getDayOfMonth(day: Day): number {
  return day - getMonthStart(getMonthIndex(day)) + 1;
}

/** Returns the ISO weekday: 1 for Monday to 7 for Sunday. */
export function getWeekday(day: number): number {
  return (((day % 7) + 10) % 7) + 1;
}

export function addDays(day: Day, dayCount: number): Day {
  return (day + dayCount) as Day;
}

/** Returns the first day of the week of `day`. `weekStart` is 0 for Sunday to 6 for Saturday. */
export function getWeekStart(day: Day, weekStart: number): Day {
  return addDays(day, -((getWeekday(day) - weekStart + 7) % 7));
}

/** Adds calendar months, clamping to the length of the resulting month. */
export function addMonths(day: Day, monthCount: number): Day {
  return getDayInMonth(getMonthIndex(day) + monthCount, getDayOfMonth(day));
}

export function getLaterDay(first: Day, second: Day): Day {
  return first > second ? first : second;
}

export function getEarlierDay(first: Day, second: Day): Day {
  return first < second ? first : second;
}

export function getDayParts(day: Day): DayParts {
  const monthIndex = getMonthIndex(day);
  return {
    year: TABLE_FIRST_YEAR + Math.floor(monthIndex / 12),
    month: (monthIndex % 12) + 1,
    dayOfMonth: day - getMonthStart(monthIndex) + 1,
  };
}

function convertPartsToDay(year: number, month: number, dayOfMonth: number): Day {
  return getDayInMonth((year - TABLE_FIRST_YEAR) * 12 + month - 1, dayOfMonth);
}

export const MIN_DAY = convertPartsToDay(MIN_YEAR, 1, 1);
export const MAX_DAY = convertPartsToDay(MAX_YEAR, 12, 31);

/** Returns undefined for a date that does not exist or is outside MIN_YEAR to MAX_YEAR. */
export function createDay(year: number, month: number, dayOfMonth: number): Day | undefined {
  const isInRange = year >= MIN_YEAR && year <= MAX_YEAR && month >= 1 && month <= 12;
  if (!isInRange) return undefined;
  const day = convertPartsToDay(year, month, dayOfMonth);
  return getDayOfMonth(day) === dayOfMonth ? day : undefined;
}

export function parseIsoDay(text: string): Day | undefined {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return match ? createDay(Number(match[1]), Number(match[2]), Number(match[3])) : undefined;
}

export function formatIsoDay(day: Day): string {
  const { year, month, dayOfMonth } = getDayParts(day);
  return `${year}-${month < 10 ? '0' : ''}${month}-${dayOfMonth < 10 ? '0' : ''}${dayOfMonth}`;
}

/** Returns the calendar day of `date` in the device's time zone. */
export function fromLocalDate(date: Date): Day {
  return convertPartsToDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns local noon on `day`, which no daylight-saving transition moves to another day. */
export function toLocalDate(day: Day): Date {
  const { year, month, dayOfMonth } = getDayParts(day);
  return new Date(year, month - 1, dayOfMonth, 12);
}
