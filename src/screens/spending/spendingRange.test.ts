import { parseDay } from '../../../test/builders';
import { getCalendarRange } from './spendingRange';

it.each([
  ['week', '2027-01-07', 1, '2027-01-04', '2027-01-10'],
  ['week', '2027-01-02', 0, '2026-12-27', '2027-01-02'],
  ['month', '2028-02-10', 1, '2028-02-01', '2028-02-29'],
  ['quarter', '2027-06-30', 1, '2027-04-01', '2027-06-30'],
  ['year', '2027-01-01', 1, '2027-01-01', '2027-12-31'],
])('the %s of %s with weekStart %i is %s to %s', (unit, day, weekStart, first, last) => {
  expect(getCalendarRange(unit, parseDay(day), weekStart)).toEqual({
    unit,
    first: parseDay(first),
    last: parseDay(last),
  });
});
