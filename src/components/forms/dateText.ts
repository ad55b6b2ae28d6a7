import { createDay, getDayParts, MAX_YEAR, MIN_YEAR, type Day } from '../../domain/day';
import type { DatePattern } from '../../i18n/datePattern';

const PART_LENGTHS = { dayOfMonth: 2, month: 2, year: 4 };
const DIGIT = /\d/;

export function formatDateText(day: Day, { order, separator }: DatePattern): string {
  const parts = getDayParts(day);
  return order.map((part) => String(parts[part]).padStart(2, '0')).join(separator);
}

/** Parses digits in the region's order. A two-digit year is in the 2000s. */
export function parseDateText(
  text: string,
  { order }: DatePattern,
): Day | 'notDate' | 'yearOutOfRange' {
  const match = /^(\d+)\D(\d+)\D(\d+)$/.exec(text);
  const getDigits = (part: DatePattern['order'][number]) => match?.[order.indexOf(part) + 1] ?? '';
  const yearDigits = getDigits('year');
  if (yearDigits.length !== 2 && yearDigits.length !== 4) return 'notDate';
  const year = Number(yearDigits.padStart(4, '20'));
  if (year < MIN_YEAR || year > MAX_YEAR) return 'yearOutOfRange';
  return createDay(year, Number(getDigits('month')), Number(getDigits('dayOfMonth'))) ?? 'notDate';
}

/**
 * Builds the input mask for `text`. A part that a separator already ends keeps its length, so that
 * "7/1/2027" is accepted and deleting a digit in the middle does not shift the later parts.
 */
export function buildDateMask(text: string, { order, separator }: DatePattern) {
  let remainingText = text;
  return order.flatMap((part, index): (string | RegExp)[] => {
    const digitCount = remainingText.slice(0, PART_LENGTHS[part]).search(/\D|$/);
    const isTerminated = /\D/.test(remainingText.charAt(digitCount));
    remainingText = remainingText.slice(isTerminated ? digitCount + 1 : digitCount);
    const slots = Array<RegExp>(isTerminated ? digitCount : PART_LENGTHS[part]).fill(DIGIT);
    return index === 0 ? slots : [separator, ...slots];
  });
}
