import { getWeekStart, MIN_DAY, type Day, type DayRange } from '../../domain/day';
import { getBudgetPeriod, getBudgetPeriodIndex } from '../../engine/budgets/periods';

export const CALENDAR_UNITS = ['week', 'month', 'quarter', 'year'] as const;
export type CalendarUnit = (typeof CALENDAR_UNITS)[number];

export interface SpendingRange extends DayRange {
  unit: CalendarUnit | 'custom';
}

/** Returns the calendar week, month, quarter or year that contains `day`. */
export function getCalendarRange(unit: CalendarUnit, day: Day, weekStart: number): SpendingRange {
  // MIN_DAY is a 1 January, so months, quarters and years all begin on it.
  const cycle = { period: unit, start: unit === 'week' ? getWeekStart(day, weekStart) : MIN_DAY };
  return { unit, ...getBudgetPeriod(cycle, getBudgetPeriodIndex(cycle, day)) };
}
