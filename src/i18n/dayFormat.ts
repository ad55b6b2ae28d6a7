import { getDayParts, type Day } from '../domain/day';

const DAY_DURATION_MS = 86_400_000;
const FIRST_SUNDAY = 3;

/** Creates a memoising formatter: on Hermes, each Intl call crosses into native code. */
function createFormatter(locale: string, options: Intl.DateTimeFormatOptions) {
  const textByDay = new Map<Day, string>();
  let format: Intl.DateTimeFormat | undefined;
  return (day: Day): string => {
    format ??= new Intl.DateTimeFormat(locale, {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    const text = textByDay.get(day) ?? format.format(day * DAY_DURATION_MS);
    textByDay.set(day, text);
    return text;
  };
}

export function createDayFormat(locale: string, currentYear: number) {
  const formatDayAndMonth = createFormatter(locale, { day: 'numeric', month: 'short' });
  const formatFullDay = createFormatter(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const formatLongWeekday = createFormatter(locale, { weekday: 'long' });
  const formatShortWeekday = createFormatter(locale, { weekday: 'short' });

  return {
    /** "7 Jan" in the current year, and "7 Jan 2029" in any other. */
    formatDay: (day: Day) =>
      getDayParts(day).year === currentYear ? formatDayAndMonth(day) : formatFullDay(day),
    /** "7 Jan". */
    formatDayAndMonth,
    /** "7 Jan 2027". */
    formatFullDay,
    /** "Thursday 7 January 2027". */
    formatLongDay: createFormatter(locale, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    /** "Jan". */
    formatMonthName: createFormatter(locale, { month: 'short' }),
    /** "Jan 2027". */
    formatMonth: createFormatter(locale, { month: 'short', year: 'numeric' }),
    /** "January 2027". */
    formatLongMonth: createFormatter(locale, { month: 'long', year: 'numeric' }),
    /** "Monday" for 1. Both 0 and 7 are Sunday. */
    formatWeekday: (weekday: number) => formatLongWeekday((FIRST_SUNDAY + weekday) as Day),
    /** "Mon" for 1. Both 0 and 7 are Sunday. */
    formatShortWeekday: (weekday: number) => formatShortWeekday((FIRST_SUNDAY + weekday) as Day),
  };
}
