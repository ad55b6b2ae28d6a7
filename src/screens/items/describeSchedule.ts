import type { TFunction } from 'i18next';
import { getDayOfMonth, getWeekday, MAX_MONTH_LENGTH } from '../../domain/day';
import { findNthPaymentDate } from '../../engine/schedule/occurrences';
import type { Schedule } from '../../engine/schedule/scheduledDays';
import type { Format } from '../../i18n/format';

const NTH_KEYS = ['first', 'second', 'third', 'fourth'] as const;

export function describeNth(t: TFunction, nth: number): string {
  return t(`schedules.nth.${NTH_KEYS[nth - 1] ?? 'last'}`);
}

function describeInterval(t: TFunction, unit: NonNullable<Schedule['scheduleUnit']>, count = 1) {
  if (unit === 'week' && count === 2) return t('schedules.repeats.fortnightly');
  if (unit === 'week' && count === 4) return t('schedules.repeats.fourWeekly');
  if (unit === 'month' && count === 3) return t('schedules.repeats.quarterly');
  return t(`schedules.every.${unit}`, { count });
}

function describeDayOfMonth(t: TFunction, day: number, { weekendShift }: Schedule): string {
  if (day !== MAX_MONTH_LENGTH) return t('schedules.dayOfMonth', { day });
  return t(weekendShift === 'earlier' ? 'schedules.lastWorkingDay' : 'schedules.lastDay');
}

function describeAnchor(t: TFunction, format: Format, schedule: Schedule): string {
  const { start, scheduleDayOfMonth, scheduleNth, scheduleWeekday } = schedule;
  if (scheduleNth === undefined || scheduleWeekday === undefined) {
    return describeDayOfMonth(t, scheduleDayOfMonth ?? getDayOfMonth(start), schedule);
  }
  const weekday = format.formatWeekday(scheduleWeekday);
  return t('schedules.nthWeekday', { nth: describeNth(t, scheduleNth), weekday });
}

/** Describes how `schedule` repeats, as in "Monthly on the last working day". */
export function describeSchedule(t: TFunction, format: Format, schedule: Schedule): string {
  const { start, scheduleUnit, scheduleEvery, scheduleSecondDay } = schedule;
  if (scheduleUnit === undefined) return t('schedules.repeats.once');
  const interval = describeInterval(t, scheduleUnit, scheduleEvery);
  if (scheduleUnit === 'day') return interval;
  if (scheduleUnit === 'week') {
    return t('schedules.onDay', { interval, day: format.formatWeekday(getWeekday(start)) });
  }
  const day = describeAnchor(t, format, schedule);
  if (scheduleUnit === 'year') {
    const month = format.formatMonthName(findNthPaymentDate(schedule, 1) ?? start);
    return t('schedules.onDayOfMonth', { interval, day, month });
  }
  if (scheduleSecondDay === undefined) return t('schedules.onDay', { interval, day });
  const secondDay = describeDayOfMonth(t, scheduleSecondDay, schedule);
  return t('schedules.onTwoDays', { day, secondDay });
}
