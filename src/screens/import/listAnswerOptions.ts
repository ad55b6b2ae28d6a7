import type { TFunction } from 'i18next';
import { DAY_ORDERS, DECIMAL_MARKS, type Question } from '../../csv/reading/conventions';
import type { DayOrder } from '../../csv/reading/dateText';
import { parseDayCell } from '../../csv/reading/parseCell';
import { parseNumberText, type DecimalMark } from '../../domain/numberText';

function describeDate(t: TFunction, text: string, dayOrder: DayOrder): string | undefined {
  const day = parseDayCell(text, dayOrder);
  return day === undefined ? undefined : t('csvImport.question.dateReading', { text, day });
}

/** Uses no separator, since a reading such as "1,200" would be as ambiguous as the cell. */
function describeNumber(t: TFunction, text: string, decimalMark: DecimalMark): string | undefined {
  const [whole, fraction] = parseNumberText(text, decimalMark)?.split('.') ?? [];
  if (whole === undefined) return undefined;
  return t(`csvImport.question.${fraction ? 'fractionalReading' : 'wholeReading'}`, {
    text,
    whole,
  });
}

/** Lists both answers to a question, each with what it makes of the file's own example. */
export function listAnswerOptions(t: TFunction, { convention, examples }: Question) {
  if (convention === 'dayOrder') {
    return DAY_ORDERS.map((value) => ({
      value,
      title: t(`csvImport.question.options.${value}`),
      subtitle: examples.map(({ text }) => describeDate(t, text, value)).find(Boolean),
    }));
  }
  return DECIMAL_MARKS.map((value) => ({
    value,
    title: t(`csvImport.question.options.${value === '.' ? 'point' : 'comma'}`),
    subtitle: examples.length === 1 ? describeNumber(t, examples[0].text, value) : undefined,
  }));
}
