import type { DayParts } from '../domain/day';

/** How a region writes a date in digits. */
export interface DatePattern {
  order: (keyof DayParts)[];
  separator: string;
}

const SAMPLE: DayParts = { year: 2033, month: 11, dayOfMonth: 22 };

export function readDatePattern(locale: string): DatePattern {
  const text = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    calendar: 'gregory',
    numberingSystem: 'latn',
  }).format(new Date(SAMPLE.year, SAMPLE.month - 1, SAMPLE.dayOfMonth, 12));
  const getOffset = (part: keyof DayParts) => text.indexOf(String(SAMPLE[part]));
  const order: DatePattern['order'] = ['dayOfMonth', 'month', 'year'];
  return {
    order: order.sort((first, second) => getOffset(first) - getOffset(second)),
    separator: /[./-]/.exec(text)?.[0] ?? '/',
  };
}
