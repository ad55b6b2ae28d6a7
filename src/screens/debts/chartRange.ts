import { addDays, getEarlierDay, type Day, type DayRange } from '../../domain/day';

const DAYS_AFTER_PAYOFF = 31;

/** Shortens `projected` to a little after `payoffDate`, so that the line is seen to reach zero. */
export function getChartRange(projected: DayRange, payoffDate: Day | undefined): DayRange {
  if (payoffDate === undefined) return projected;
  return {
    ...projected,
    last: getEarlierDay(projected.last, addDays(payoffDate, DAYS_AFTER_PAYOFF)),
  };
}
