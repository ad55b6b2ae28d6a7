import { addDays, getEarlierDay, type DayRange } from '../../domain/day';
import { getHorizonEnd, type Horizon } from '../../domain/horizon';
import { toMoney, type Money } from '../../domain/money';
import { countDays, intersectRanges } from '../../domain/dayRange';
import { sumExact } from '../math/exact';
import { findMinimumIndex } from '../math/lineSearch';
import { getSeriesRange } from '../series';
import { getNetCashflow, type ForecastView } from './view';

/** Returns the days that have a balance, from the start of the first account. It may be empty. */
export function getViewRange(view: ForecastView): DayRange {
  const { last } = getSeriesRange(view);
  const starts = view.accounts.map(({ start }) => start);
  return { first: starts.reduce(getEarlierDay, addDays(last, 1)), last };
}

/** Returns the days that have a balance within `horizon`. It may be empty. */
export function getHorizonRange(view: ForecastView, horizon: Horizon): DayRange {
  const { today } = view.projection;
  return intersectRanges(getViewRange(view), { first: today, last: getHorizonEnd(today, horizon) });
}

/** Returns the balance before the postings of the first day that has a balance. */
export function getStartingBalance(view: ForecastView): Money {
  const { first } = getViewRange(view);
  const startedAccounts = view.accounts.filter(({ start }) => start === first);
  return sumExact(startedAccounts.map(({ openingBalance }) => openingBalance));
}

/** Summarises the expected line over `range`, or returns undefined if it has no balance there. */
export function summariseRange(view: ForecastView, range: DayRange) {
  const days = intersectRanges(range, getViewRange(view));
  if (countDays(days) === 0) return undefined;
  const line = view.expected.subarray(days.first - view.start, days.last - view.start + 1);
  const nets = Array.from(line, (_, index) => getNetCashflow(view, addDays(days.first, index))!);
  return {
    net: sumExact(nets),
    lowestBalance: toMoney(line[findMinimumIndex(line)]!),
    closingBalance: toMoney(line[line.length - 1]!),
  };
}
