import { getDayOfMonth, MAX_DAY, type Day } from '../../domain/day';
import { listScheduledDays, type Schedule } from '../schedule/scheduledDays';

/**
 * Returns `schedule` without its dates before `day`, or undefined if none is left. The new start
 * may be clamped to a short month, so the day of the month is made explicit.
 */
export function continueSchedule<T extends Schedule>(schedule: T, day: Day): T | undefined {
  const [start] = listScheduledDays(schedule, { first: day, last: MAX_DAY });
  if (start === undefined) return undefined;
  const {
    scheduleUnit,
    scheduleNth,
    scheduleDayOfMonth = getDayOfMonth(schedule.start),
  } = schedule;
  const hasDayOfMonth = (scheduleUnit === 'month' || scheduleUnit === 'year') && !scheduleNth;
  return hasDayOfMonth ? { ...schedule, start, scheduleDayOfMonth } : { ...schedule, start };
}
