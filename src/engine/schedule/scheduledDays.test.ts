import { buildItem } from '../../../test/builders';
import { parseRange } from '../../../test/support/figures';
import { formatIsoDay } from '../../domain/day';
import { listScheduledDays } from './scheduledDays';

function listDates(fields, first, last) {
  return listScheduledDays(buildItem(fields), parseRange(first, last)).map(formatIsoDay);
}

/** Formats the dates of January to May 2027 as "MM-DD MM-DD". */
function formatEarlyDates(fields) {
  return listDates(fields, '2027-01-01', '2027-05-31')
    .map((date) => date.slice(5))
    .join(' ');
}

it.each([
  ['occurs once without a schedule', { scheduleUnit: undefined, start: '2027-03-09' }, '03-09'],
  ['omits a one-off before the range', { scheduleUnit: undefined, start: '2026-12-31' }, ''],
  [
    'repeats every N days from start',
    { scheduleUnit: 'day', scheduleEvery: 45, start: '2026-12-01' },
    '01-15 03-01 04-15 05-30',
  ],
  [
    'repeats every 14 days when fortnightly',
    { scheduleUnit: 'week', scheduleEvery: 2, start: '2027-04-23' },
    '04-23 05-07 05-21',
  ],
  ['clamps the 31st to each month', { start: '2027-01-31' }, '01-31 02-28 03-31 04-30 05-31'],
  [
    'counts quarters from the first anchor date on or after start',
    { scheduleEvery: 3, scheduleDayOfMonth: 1, start: '2027-01-15' },
    '02-01 05-01',
  ],
  [
    'finds the second Wednesday',
    { scheduleNth: 2, scheduleWeekday: 3, start: '2027-02-11' },
    '03-10 04-14 05-12',
  ],
  [
    'finds the last Sunday',
    { scheduleNth: -1, scheduleWeekday: 7, start: '2027-01-01' },
    '01-31 02-28 03-28 04-25 05-30',
  ],
  [
    'starts each of two anchors on its own',
    { scheduleDayOfMonth: 15, scheduleSecondDay: 31, start: '2027-03-20' },
    '03-31 04-15 04-30 05-15 05-31',
  ],
  [
    'occurs twice where both anchors clamp to one day',
    { scheduleDayOfMonth: 31, scheduleSecondDay: 30, start: '2027-04-01' },
    '04-30 04-30 05-30 05-31',
  ],
  ['includes the end date', { start: '2027-02-01', end: '2027-04-01' }, '02-01 03-01 04-01'],
  [
    'keeps the phase of a weekly schedule from 1900',
    { scheduleUnit: 'week', start: '1900-01-01', end: '2027-01-17' },
    '01-04 01-11',
  ],
  [
    'keeps the phase of a quarterly schedule from 1900',
    { scheduleEvery: 3, start: '1900-01-31' },
    '01-31 04-30',
  ],
  [
    'stops when the next date is beyond the calendar',
    { scheduleUnit: 'year', scheduleEvery: 99_999, scheduleNth: 1, scheduleWeekday: 1 },
    '02-01',
  ],
])('%s', (_behaviour, fields, expected) => {
  expect(formatEarlyDates(fields)).toBe(expected);
});

it('returns to 29 February in leap years', () => {
  const dates = listDates(
    { scheduleUnit: 'year', start: '2024-02-29' },
    '2027-01-01',
    '2028-12-31',
  );
  expect(dates).toEqual(['2027-02-28', '2028-02-29']);
});
