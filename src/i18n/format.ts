import { createContext, useContext } from 'react';
import { readDatePattern } from './datePattern';
import { createDayFormat } from './dayFormat';
import { createMoneyFormat } from './moneyFormat';

interface FormatOptions {
  locale: string;
  currency: string;
  weekStart: number;
  currentYear: number;
}

export function createFormat({ locale, currency, weekStart, currentYear }: FormatOptions) {
  return {
    ...createMoneyFormat(locale, currency),
    ...createDayFormat(locale, currentYear),
    datePattern: readDatePattern(locale),
    weekStart,
  };
}

export type Format = ReturnType<typeof createFormat>;

export const FormatContext = createContext<Format | undefined>(undefined);

/** Returns the formatters behind `{{value, money}}` and its siblings, for values outside a message. */
export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) throw new Error('useFormat must be called inside a FormatContext provider');
  return format;
}
