import { convertAppleLocale } from './appleLocale';

test.each([
  ['en_GB', 'en-GB'],
  ['en', 'en'],
  ['es_419', 'es-419'],
  ['zh-Hans_CN', 'zh-Hans-CN'],
  ['sr_Latn_RS', 'sr-Latn-RS'],
  ['en_US_POSIX', 'en-US'],
])('converts %s to %s', (identifier, expected) => {
  expect(convertAppleLocale(identifier)).toBe(expected);
});

test.each(['en_US@rg=gbzzzz', 'en@rg=gbzzzz', 'en_US@calendar=gregorian;rg=gbzzzz'])(
  "takes the phone's region from the rg keyword of %s",
  (identifier) => {
    expect(convertAppleLocale(identifier)).toBe('en-GB');
  },
);

test('drops the other keywords', () => {
  expect(convertAppleLocale('ja_JP@calendar=japanese')).toBe('ja-JP');
});
