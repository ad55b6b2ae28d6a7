import { hasBackgroundTimedOut } from './backgroundTimeout';

test.each([
  ['60 s have passed', 60_000, 60_000],
  ['the phone slept for an hour', 3_600_000, 5000],
  ['the clock is earlier than when the app left', -3_600_000, 5000],
  ['the clock was set back into the first minute', 30_000, 600_000],
  ['the clock lost 10 s', 10_000, 20_000],
])('locks when %s', (_, wallMs, monotonicMs) => {
  expect(hasBackgroundTimedOut(wallMs, monotonicMs)).toBe(true);
});

test.each([
  ['just under 60 s have passed', 59_999, 59_999],
  ['time synchronisation moved the clock back by 1 s', 19_000, 20_000],
])('does not lock when %s', (_, wallMs, monotonicMs) => {
  expect(hasBackgroundTimedOut(wallMs, monotonicMs)).toBe(false);
});
