import { addDays, getLaterDay, type Day, type DayRange } from '../../domain/day';
import { toMoney, type Money } from '../../domain/money';
import type { AccountFlows } from './flows';
import { runLine } from './runLine';
import { findIndexBelow, findMinimumIndex } from '../math/lineSearch';
import type { BalanceSeries, Line, LineName } from '../series';

/** Closing balances, indexed by `day - start`. */
export interface DatedLine {
  readonly start: Day;
  readonly values: Line;
}

export interface LowPoint {
  readonly date: Day;
  readonly balance: Money;
}

export function getDatedLine(series: BalanceSeries, lineName: LineName): DatedLine {
  return { start: series.start, values: series[lineName] };
}

/** Reruns one line with `amount` leaving on each of `dates`. A negative `amount` is an inflow. */
export function runWithOutflow(
  flows: AccountFlows,
  lineName: LineName,
  dates: readonly Day[],
  amount: number,
): DatedLine {
  const postings = dates.map((date) => ({ date, amount: -amount }));
  return { start: flows.start, values: runLine(flows, lineName, postings).balances };
}

function sliceLine({ start, values }: DatedLine, { first, last }: DayRange): DatedLine {
  const sliceStart = getLaterDay(start, first);
  const endIndex = Math.max(0, last - start + 1);
  return { start: sliceStart, values: values.subarray(sliceStart - start, endIndex) };
}

/** Finds the earliest minimum within `range`, or undefined if `line` has no balance there. */
export function findLowPoint(line: DatedLine, range: DayRange): LowPoint | undefined {
  const { start, values } = sliceLine(line, range);
  const index = findMinimumIndex(values);
  return index < 0 ? undefined : { date: addDays(start, index), balance: toMoney(values[index]!) };
}

export function findFirstDayBelow(
  line: DatedLine,
  floor: number,
  range: DayRange,
): Day | undefined {
  const { start, values } = sliceLine(line, range);
  const index = findIndexBelow(values, floor);
  return index < 0 ? undefined : addDays(start, index);
}
