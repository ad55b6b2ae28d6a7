import { createTranslator } from '../../src/i18n/createTranslator';
import { createFormat } from '../../src/i18n/format';

// The formatters and messages of a British phone in 2027.

export const format = createFormat({
  locale: 'en-GB',
  currency: '£',
  weekStart: 1,
  currentYear: 2027,
});

export const { t } = createTranslator(format);
