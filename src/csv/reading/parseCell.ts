import type { FieldDefinition } from '../../domain/collections';
import type { Day } from '../../domain/day';
import { parseDecimalMoney } from '../../domain/money';
import { parseNumberText, type DecimalMark } from '../../domain/numberText';
import type { Problem } from '../badRow';
import { normaliseKeyword } from '../columns';
import { parseDateText, type DayOrder } from './dateText';

export interface Conventions {
  dayOrder: DayOrder;
  decimalMark: DecimalMark;
}

const NUMBER_UNITS = { money: 'currency', rate: 'percent', integer: 'none' } as const;
type NumericField = Extract<FieldDefinition, { type: keyof typeof NUMBER_UNITS }>;

const BOOLEAN_BY_KEYWORD = new Map([
  ...['true', 'wahr', 'yes', '1'].map((keyword) => [keyword, true] as const),
  ...['false', 'falsch', 'no', '0'].map((keyword) => [keyword, false] as const),
]);

const COMBINING_ACCENT = /[\u0300-\u036f]/;

export function isNumeric(definition: FieldDefinition): definition is NumericField {
  return definition.type in NUMBER_UNITS;
}

export function parseNumberCell(
  definition: NumericField,
  text: string,
  decimalMark: DecimalMark,
): string | undefined {
  return parseNumberText(text, decimalMark, NUMBER_UNITS[definition.type]);
}

export function parseDayCell(text: string, dayOrder: DayOrder): Day | undefined {
  const result = parseDateText(text, dayOrder);
  return typeof result === 'number' ? result : undefined;
}

/** Converts a non-empty cell to its field's type. Returns undefined if it is not of that type. */
export function parseCell(
  definition: FieldDefinition,
  text: string,
  conventions: Conventions,
): string | number | boolean | undefined {
  if (isNumeric(definition)) {
    const decimal = parseNumberCell(definition, text, conventions.decimalMark);
    if (decimal === undefined || definition.type === 'rate') return decimal;
    return definition.type === 'money' ? parseDecimalMoney(decimal) : Number(decimal);
  }
  switch (definition.type) {
    case 'day':
      return parseDayCell(text, conventions.dayOrder);
    case 'boolean':
      return BOOLEAN_BY_KEYWORD.get(text.toLowerCase());
    case 'enum': {
      const keyword = normaliseKeyword(text);
      return definition.values.find((value) => normaliseKeyword(value) === keyword);
    }
    default:
      return text;
  }
}

/** Composes accents, so that ids that look the same are the same. */
export function parseIdCell(text: string): string {
  return COMBINING_ACCENT.test(text) ? text.normalize('NFC') : text;
}

/** Returns why `parseCell` failed, where that is more than "not of this type". */
export function explainParseFailure(
  definition: FieldDefinition,
  text: string,
  { dayOrder, decimalMark }: Conventions,
): Problem['reason'] | undefined {
  if (definition.type === 'day') {
    const otherOrder = dayOrder === 'dayFirst' ? 'monthFirst' : 'dayFirst';
    const otherReading = parseDateText(text, otherOrder);
    return typeof otherReading === 'number' ? 'otherDayOrder' : otherReading;
  }
  if (!isNumeric(definition)) return undefined;
  if (parseNumberCell(definition, text, decimalMark)) return 'tooManyDecimals';
  const otherMark = decimalMark === '.' ? ',' : '.';
  return parseNumberCell(definition, text, otherMark) ? 'otherDecimalMark' : undefined;
}
