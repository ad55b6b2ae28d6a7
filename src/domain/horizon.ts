import { addDays, addMonths, type Day } from './day';

export const HORIZONS = ['1W', '1M', '3M', '6M', '1Y', '2Y', '5Y'] as const;
export type Horizon = (typeof HORIZONS)[number];

const HORIZON_MONTHS = { '1M': 1, '3M': 3, '6M': 6, '1Y': 12, '2Y': 24, '5Y': 60 };

/** Returns the last day, inclusive, of the horizon that starts on `today`. */
export function getHorizonEnd(today: Day, horizon: Horizon): Day {
  return horizon === '1W' ? addDays(today, 7) : addMonths(today, HORIZON_MONTHS[horizon]);
}
