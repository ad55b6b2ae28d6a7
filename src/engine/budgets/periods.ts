import { addDays, addMonths, getMonthIndex, type Day, type DayRange } from '../../domain/day';
import type { Budget } from '../../domain/records';

type BudgetCycle = Pick<Budget, 'period' | 'start'>;

const PERIOD_LENGTHS = {
  week: { unit: 'day', count: 7 },
  fortnight: { unit: 'day', count: 14 },
  month: { unit: 'month', count: 1 },
  quarter: { unit: 'month', count: 3 },
  year: { unit: 'month', count: 12 },
} as const;

function getPeriodStart({ period, start }: BudgetCycle, periodIndex: number): Day {
  const { unit, count } = PERIOD_LENGTHS[period];
  return (unit === 'day' ? addDays : addMonths)(start, periodIndex * count);
}

/** Returns the days of period `periodIndex`. Period 0 begins on the budget's start. */
export function getBudgetPeriod(budget: BudgetCycle, periodIndex: number): DayRange {
  return {
    first: getPeriodStart(budget, periodIndex),
    last: addDays(getPeriodStart(budget, periodIndex + 1), -1),
  };
}

/** Returns the index of the period that contains `day`; negative before the budget's start. */
export function getBudgetPeriodIndex(budget: BudgetCycle, day: Day): number {
  const { unit, count } = PERIOD_LENGTHS[budget.period];
  if (unit === 'day') return Math.floor((day - budget.start) / count);
  const estimate = Math.floor((getMonthIndex(day) - getMonthIndex(budget.start)) / count);
  return getPeriodStart(budget, estimate) <= day ? estimate : estimate - 1;
}

/** Lists the periods from `firstIndex` through the one that contains `lastDay`. */
export function listBudgetPeriods(
  budget: BudgetCycle,
  firstIndex: number,
  lastDay: Day,
): DayRange[] {
  const periods: DayRange[] = [];
  let first = getPeriodStart(budget, firstIndex);
  while (first <= lastDay) {
    const nextFirst = getPeriodStart(budget, firstIndex + periods.length + 1);
    periods.push({ first, last: addDays(nextFirst, -1) });
    first = nextFirst;
  }
  return periods;
}
