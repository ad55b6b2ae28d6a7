import { parseDay } from '../../test/builders';
import { addMonths, formatIsoDay, getWeekday, MAX_DAY, MIN_DAY, parseIsoDay } from './day';

test('every valid day has the date and weekday that Date gives it', () => {
  const mismatchedDays = [];
  for (let day = MIN_DAY; day <= MAX_DAY; day++) {
    const date = new Date(day * 86_400_000);
    const matches =
      date.toISOString().startsWith(formatIsoDay(day)) && getWeekday(day) % 7 === date.getUTCDay();
    if (!matches) mismatchedDays.push(day);
  }
  expect(mismatchedDays).toEqual([]);
});

test.each(['2027-02-29', '2027-13-01', '2027-01-00', '1899-12-31', '2200-01-01'])(
  '%s is not a valid day',
  (text) => {
    expect(parseIsoDay(text)).toBeUndefined();
  },
);

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-03-31', -1, '2027-02-28'],
])('%s plus %i months clamps to %s', (start, monthCount, expected) => {
  expect(formatIsoDay(addMonths(parseDay(start), monthCount))).toBe(expected);
});
