import { createDay, MAX_YEAR, MIN_YEAR, parseIsoDay, type Day } from '../../domain/day';

export type DayOrder = 'dayFirst' | 'monthFirst';
type DateFailure = 'notDate' | 'yearOutOfRange' | 'ambiguousYear' | 'serialDate';

const MAX_DATE_LENGTH = 64;
/** From 70 up, a two-digit year is as likely to be a past start as a far-off end. */
const FIRST_AMBIGUOUS_YEAR = 70;

/** English and German. A month matches by its first three or more letters. */
const MONTH_NAMES = [
  ['january', 'jänner'],
  ['february'],
  ['march', 'märz', 'mrz'],
  ['april'],
  ['may', 'mai'],
  ['june', 'juni'],
  ['july', 'juli'],
  ['august'],
  ['september'],
  ['october', 'oktober'],
  ['november'],
  ['december', 'dezember'],
];

const WEEKDAY_PREFIX = /^(?:mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*\.?,?\s+/;
// A time in a named zone can fall on another local day, so only midnight UTC is accepted.
const TIME_SUFFIX = /(?:t|,?\s)(?:\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?:\s?[ap]m)?|00:00:00(?:\.0+)?z)$/;
const YEAR_FIRST = /^(\d{4})([-/.])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.])\s?(\d\d?)\2\s?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/.\s]*([a-zä]{3,})[-/.,\s]*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-zä]{3,})[-/.\s]*(\d\d?)(?:st|nd|rd|th)?[-/,\s]+(\d{4}|\d\d)$/;

/** Returns 1 to 12, or 0 for an unknown name. */
function findMonth(prefix = ''): number {
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(prefix))) + 1;
}

function buildDay(yearText = '', month: number, dayOfMonth: number): Day | DateFailure {
  const isShortYear = yearText.length === 2;
  if (isShortYear && Number(yearText) >= FIRST_AMBIGUOUS_YEAR) return 'ambiguousYear';
  const year = Number(yearText) + (isShortYear ? 2000 : 0);
  if (year < MIN_YEAR || year > MAX_YEAR) return 'yearOutOfRange';
  return createDay(year, month, dayOfMonth) ?? 'notDate';
}

function parseNumericDate(text: string, dayOrder: DayOrder): Day | DateFailure | undefined {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return buildDay(yearFirst[1], Number(yearFirst[3]), Number(yearFirst[4]));
  const yearLast = YEAR_LAST.exec(text);
  if (!yearLast) return /^\d{5}$/.test(text) ? 'serialDate' : undefined;
  const [, first, separator, second, year] = yearLast;
  // In "27-03-31" the year could stand at either end.
  if (separator === '-' && year?.length === 2) return 'ambiguousYear';
  return dayOrder === 'dayFirst'
    ? buildDay(year, Number(second), Number(first))
    : buildDay(year, Number(first), Number(second));
}

function parseNamedDate(text: string): Day | DateFailure | undefined {
  const dayFirst = DAY_THEN_NAME.exec(text);
  if (dayFirst) return buildDay(dayFirst[3], findMonth(dayFirst[2]), Number(dayFirst[1]));
  const nameFirst = NAME_THEN_DAY.exec(text);
  if (nameFirst) return buildDay(nameFirst[3], findMonth(nameFirst[1]), Number(nameFirst[2]));
  return undefined;
}

/** Parses a date as spreadsheets write it. `dayOrder` applies only to forms like 03/04/2027. */
export function parseDateText(text: string, dayOrder: DayOrder): Day | DateFailure {
  const isoDay = parseIsoDay(text);
  if (isoDay !== undefined) return isoDay;
  if (text.length > MAX_DATE_LENGTH) return 'notDate';
  const dateText = text.toLowerCase().replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '').trim();
  return parseNumericDate(dateText, dayOrder) ?? parseNamedDate(dateText) ?? 'notDate';
}
