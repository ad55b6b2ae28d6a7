import { getRegionSettings } from './regionSettings';

test.each([
  ['en-GB', '£', 1],
  ['en-US', '$', 0],
  ['en-AU', '$', 1],
  ['fr-CA', '$', 0],
  ['de-DE', '€', 1],
  ['de-CH', 'CHF', 1],
  ['pl-PL', 'zł', 1],
  ['en-IN', '₹', 0],
  ['es-EC', '$', 1],
  ['ar-EG', 'ج.م.', 6],
  ['zh-Hans-CN', '¥', 1],
])('%s uses %s, and starts its week on day %d', (locale, currency, weekStart) => {
  expect(getRegionSettings(locale)).toEqual({ currency, weekStart });
});

test('a locale without a region overrides no setting', () => {
  expect(getRegionSettings('en')).toEqual({});
});
