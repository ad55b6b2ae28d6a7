import { buildItem } from '../../../test/builders';
import { createTranslator } from '../../i18n/createTranslator';
import { createFormat } from '../../i18n/format';
import { describeSchedule } from './describeSchedule';

const format = createFormat({ locale: 'en-GB', currency: '£', weekStart: 1, currentYear: 2027 });
const { t } = createTranslator(format);

test.each([
  ['Once', { scheduleUnit: undefined }],
  ['Daily', { scheduleUnit: 'day' }],
  ['Every 10 days', { scheduleUnit: 'day', scheduleEvery: 10 }],
  ['Fortnightly on Monday', { scheduleUnit: 'week', scheduleEvery: 2 }],
  ['Every four weeks on Monday', { scheduleUnit: 'week', scheduleEvery: 4 }],
  ['Monthly on the 1st', {}],
  ['Monthly on the last day', { start: '2027-01-31' }],
  ['Monthly on the last working day', { scheduleDayOfMonth: 31, weekendShift: 'earlier' }],
  ['Quarterly on the last Friday', { scheduleEvery: 3, scheduleNth: -1, scheduleWeekday: 5 }],
  ['Twice a month, on the 1st and the 15th', { scheduleSecondDay: 15 }],
  [
    'Yearly on the 2nd of Mar',
    { scheduleUnit: 'year', start: '2027-02-10', scheduleDayOfMonth: 2 },
  ],
])('a schedule is worded as "%s"', (expected, fields) => {
  expect(describeSchedule(t, format, buildItem(fields))).toBe(expected);
});
