import { createInstance, type i18n } from 'i18next';
import type { Day } from '../domain/day';
import * as en from './en';
import type { Format } from './format';
import { formatOrdinal } from './ordinal';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: {
      money: number;
      signedMoney: number;
      rate: string;
      integer: number;
      ordinal: number;
      day: Day;
      fullDay: Day;
      month: Day;
    };
  }
}

/** Creates an i18next instance whose messages can format values, as in `{{amount, money}}`. */
export function createTranslator(format: Format): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: { ...en } } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const formatters = {
    money: format.formatMoney,
    signedMoney: format.formatSignedMoney,
    rate: format.formatRate,
    integer: format.formatCount,
    ordinal: formatOrdinal,
    day: format.formatDay,
    fullDay: format.formatFullDay,
    month: format.formatMonth,
  };
  for (const [name, formatValue] of Object.entries(formatters)) {
    instance.services.formatter?.add(name, formatValue);
  }
  return instance;
}
