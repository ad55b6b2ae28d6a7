import { addDays, getEarlierDay, type Day, type DayRange } from '../../domain/day';
import { getHorizonEnd, type Horizon } from '../../domain/horizon';
import { toMoney, type Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import { countDays, intersectRanges } from '../../domain/dayRange';
import { findIndexAtLeast, findIndexBelow, findMinimumIndex } from '../math/lineSearch';
import { getSeriesRange, type BalanceSeries, type Line } from '../series';
import type { ForecastView } from './view';

type CalloutLine = 'expected' | 'worst';

/** One finding on each of two lines; undefined where it does not happen within the horizon. */
export type Callout<T> = Readonly<Record<CalloutLine, T | undefined>>;

export interface BalancePoint {
  readonly date: Day;
  readonly balance: Money;
  /** The account that has this balance; undefined for the combined total. */
  readonly account: Account | undefined;
}

export interface TargetCrossing {
  /** The first day that closes at or above the target. */
  readonly date: Day;
  /** The first later day that closes below it; undefined if it stays above within the horizon. */
  readonly fallsBelowDate: Day | undefined;
}

export interface TargetCallout extends Callout<TargetCrossing> {
  readonly account: Account;
  readonly target: Money;
}

export interface Callouts {
  readonly lowest: Callout<BalancePoint>;
  /**
   * The first account in view, other than a credit account, to close below zero. If none does, it
   * is the combined total, which credit accounts can take below zero.
   */
  readonly belowZero: Callout<BalancePoint>;
  /** The first account in view to close past its own limit. One without a limit never does. */
  readonly pastLimit: Callout<BalancePoint>;
  /** One entry for each account in view that has a target. */
  readonly targets: readonly TargetCallout[];
}

/** The part of one line that lies within the horizon. */
interface Segment {
  readonly start: Day;
  readonly line: Line;
  readonly account: Account | undefined;
}

function createCallout<T>(find: (name: CalloutLine) => T | undefined): Callout<T> {
  return { expected: find('expected'), worst: find('worst') };
}

function sliceSeries(
  series: BalanceSeries & { account?: Account },
  name: CalloutLine,
  range: DayRange,
): Segment {
  const days = intersectRanges(range, getSeriesRange(series));
  const offset = days.first - series.start;
  const line = series[name].subarray(offset, offset + countDays(days));
  return { start: days.first, line, account: series.account };
}

function getPoint({ start, line, account }: Segment, index: number): BalancePoint | undefined {
  if (index < 0) return undefined;
  return { date: addDays(start, index), balance: toMoney(line[index]!), account };
}

/** Finds the earliest point below the threshold of its segment; undefined skips a segment. */
function findFirstBelow(
  segments: readonly Segment[],
  getThreshold: (segment: Segment) => number | undefined,
): BalancePoint | undefined {
  return segments.reduce<BalancePoint | undefined>((earliest, segment) => {
    const threshold = getThreshold(segment);
    if (threshold === undefined) return earliest;
    const point = getPoint(segment, findIndexBelow(segment.line, threshold));
    return point && (!earliest || point.date < earliest.date) ? point : earliest;
  }, undefined);
}

function getLimitBalance({ account }: Segment): number | undefined {
  return account?.overdraftLimit === undefined ? undefined : -account.overdraftLimit;
}

function findCrossing(segment: Segment, target: Money): TargetCrossing | undefined {
  const index = findIndexAtLeast(segment.line, target);
  if (index < 0) return undefined;
  const nextPointBelow = getPoint(segment, findIndexBelow(segment.line, target, index));
  return { date: addDays(segment.start, index), fallsBelowDate: nextPointBelow?.date };
}

/** Reads the callouts of `view` from its closing balances. The earliest date wins a tie. */
export function getCallouts(view: ForecastView, horizon: Horizon): Callouts {
  const { accounts, accountId, projection } = view;
  const last = getHorizonEnd(projection.today, horizon);
  // The combined total is 0 until an account starts, which is not a balance to call out.
  const first = accounts.reduce((day, { start }) => getEarlierDay(day, start), addDays(last, 1));
  const range = { first, last };
  const total = accounts.find(({ account }) => account.id === accountId) ?? projection.combined;
  const nonCredit = accounts.filter(({ account }) => account.type !== 'credit');
  const isMixed = nonCredit.length > 0 && nonCredit.length < accounts.length;
  const sliceAll = (series: readonly BalanceSeries[], name: CalloutLine) =>
    series.map((each) => sliceSeries(each, name, range));

  return {
    lowest: createCallout((name) => {
      const segment = sliceSeries(total, name, range);
      return getPoint(segment, findMinimumIndex(segment.line));
    }),
    belowZero: createCallout(
      (name) =>
        findFirstBelow(sliceAll(nonCredit, name), () => 0) ??
        findFirstBelow(sliceAll(isMixed ? [total] : [], name), () => 0),
    ),
    pastLimit: createCallout((name) => findFirstBelow(sliceAll(accounts, name), getLimitBalance)),
    targets: accounts.flatMap((series) => {
      const { account } = series;
      const { target } = account;
      if (target === undefined) return [];
      const find = (name: CalloutLine) => findCrossing(sliceSeries(series, name, range), target);
      return [{ account, target, ...createCallout(find) }];
    }),
  };
}
