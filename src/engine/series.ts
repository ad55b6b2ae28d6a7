import { addDays, type Day, type DayRange } from '../domain/day';
import { toMoney, type Money } from '../domain/money';

/** One integer amount of minor units per day. */
export type Line = Readonly<Float64Array>;

export type LineName = 'worst' | 'expected' | 'best';
export type Lines<T> = Readonly<Record<LineName, T>>;

/** Three lines of closing balances, of equal length, indexed by `day - start`. */
export interface BalanceSeries extends Lines<Line> {
  readonly start: Day;
  /** The balance before the postings of `start`. */
  readonly openingBalance: Money;
  /** The first day on which a balance outgrows exact arithmetic. The lines stop before it. */
  readonly tooLargeFrom: Day | undefined;
}

export function mapLines<T>(create: (name: LineName) => T): Lines<T> {
  return { worst: create('worst'), expected: create('expected'), best: create('best') };
}

/** Counts the values before the NaN suffix that marks balances as too large. */
function countExactValues(line: Line): number {
  let count = line.length;
  while (count > 0 && Number.isNaN(line[count - 1])) count--;
  return count;
}

/** Builds a series that stops where the first of `lines` becomes NaN. */
export function createSeries(start: Day, openingBalance: Money, lines: Lines<Line>): BalanceSeries {
  const counts = mapLines((name) => countExactValues(lines[name]));
  const exactCount = Math.min(counts.worst, counts.expected, counts.best);
  return {
    start,
    openingBalance,
    tooLargeFrom: exactCount < lines.expected.length ? addDays(start, exactCount) : undefined,
    ...mapLines((name) => lines[name].subarray(0, exactCount)),
  };
}

/** Returns the days that have balances. It is empty for a series that starts after its end. */
export function getSeriesRange({ start, expected }: BalanceSeries): DayRange {
  return { first: start, last: addDays(start, expected.length - 1) };
}

/** Returns the closing balances on `day`, or undefined outside the series. */
export function getBalances(series: BalanceSeries, day: Day): Lines<Money> | undefined {
  const index = day - series.start;
  if (index < 0 || index >= series.expected.length) return undefined;
  return mapLines((name) => toMoney(series[name][index]!));
}
