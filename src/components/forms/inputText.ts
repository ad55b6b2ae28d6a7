import type { Day } from '../../domain/day';
import { formatDecimalMoney, parseDecimalMoney } from '../../domain/money';
import { parseTypedNumber } from '../../domain/numberText';
import type { ViolationReason } from '../../domain/validation/violation';
import type { Format } from '../../i18n/format';
import { formatDateText, parseDateText } from './dateText';

/** The kinds of value that a form holds as typed text. */
export type InputType = 'text' | 'money' | 'day' | 'rate' | 'integer';

/** Stands in for the value of a field whose text could not be converted. */
export class InvalidInput {
  readonly reason: ViolationReason;

  constructor(reason: ViolationReason) {
    this.reason = reason;
  }
}

export function formatInputText(type: InputType, value: unknown, format: Format): string {
  if (value === undefined) return '';
  switch (type) {
    case 'money':
      return format.formatDecimal(formatDecimalMoney(value as number));
    case 'day':
      return formatDateText(value as Day, format.datePattern);
    case 'rate':
      return format.formatDecimal(String(value));
    case 'text':
    case 'integer':
      return String(value);
  }
}

/** Converts typed text to its domain value, an `InvalidInput`, or undefined if it is blank. */
export function parseInputText(type: InputType, rawText: string, format: Format): unknown {
  const text = rawText.trim();
  if (text === '') return undefined;
  if (type === 'text') return text;
  if (type === 'day') {
    const day = parseDateText(text, format.datePattern);
    return typeof day === 'string' ? new InvalidInput(day) : day;
  }
  const decimal = parseTypedNumber(text, format.decimalMark);
  if (decimal === undefined) return new InvalidInput('notNumber');
  if (type === 'money') return parseDecimalMoney(decimal) ?? new InvalidInput('tooManyDecimals');
  return type === 'integer' ? Number(decimal) : decimal;
}
