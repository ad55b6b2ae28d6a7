import { parseDay } from '../../test/builders';
import { createTranslator } from './createTranslator';
import { createFormat } from './format';
import { formatOrdinal } from './ordinal';

function createRegionFormat(locale = 'en-GB', currency = '£') {
  return createFormat({ locale, currency, weekStart: 1, currentYear: 2027 });
}

test.each([
  ['en-GB', '£', '−£1,234,567.89'],
  ['de-DE', '€', '−1.234.567,89\u00a0€'],
  ['en-IN', '₹', '−₹12,34,567.89'],
  ['en-GB', 'CHF', '−CHF\u00a01,234,567.89'],
])('%s writes an amount in %s as %s', (locale, currency, expected) => {
  expect(createRegionFormat(locale, currency).formatMoney(-1_234_567_89)).toBe(expected);
});

test.each([
  [999_49, '999'],
  [999_50, '1k'],
  [1_500_00, '1.5k'],
  [123_456_00, '123k'],
  [999_999_00, '1m'],
  [-1_234_567_89, '−1.2m'],
])('%i minor units are %s in compact form', (amount, expected) => {
  expect(createRegionFormat().formatCompactMoney(amount)).toBe(expected);
});

test('an amount beyond exact arithmetic is not shown as a number', () => {
  expect(createRegionFormat().formatMoney(2 ** 53)).toBe('Too large');
});

test.each([
  ['en-GB', '2027-01-07', '7 Jan'],
  ['en-GB', '2029-01-07', '7 Jan 2029'],
  ['en-US', '2029-01-07', 'Jan 7, 2029'],
])('%s writes %s as %s in 2027', (locale, isoDay, expected) => {
  expect(createRegionFormat(locale).formatDay(parseDay(isoDay))).toBe(expected);
});

test('ordinals have English suffixes', () => {
  expect([1, 2, 3, 4, 11, 13, 22, 31].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 13th 22nd 31st',
  );
});

test.each(['{{balance, money}}', '$t(common.save)', '$& <b>'])(
  'a name of %s stays text in a message',
  (name) => {
    const { t } = createTranslator(createRegionFormat());
    expect(t('common.archivedName', { name })).toBe(`${name} (archived)`);
  },
);

test.each([
  [0, '0'],
  [-40, '−0.40'],
  [1_234_50, '+1,235'],
  [-99_999_00, '−99,999'],
  [99_999_50, '+100k'],
  [NaN, 'Too large'],
])('%d minor units are rounded for a calendar cell to %s', (amount, expected) => {
  expect(createRegionFormat().formatSignedRoundedMoney(amount)).toBe(expected);
});
