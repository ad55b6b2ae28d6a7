import { isTextLarge } from './largeText';

test.each([
  [320, 1, false],
  [360, 1.15, false],
  [360, 1.3, true],
  [430, 1.3, false],
  [430, 2, true],
])('at width %d and font scale %d, text is large: %s', (width, fontScale, expected) => {
  expect(isTextLarge({ width, fontScale })).toBe(expected);
});
