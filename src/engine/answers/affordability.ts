import { addMonths, getLaterDay, type Day, type DayRange } from '../../domain/day';
import type { ProposedItem } from '../../domain/edits/saveProposedItems';
import type { Horizon } from '../../domain/horizon';
import type { Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import type { Projection } from '../projectPlan';
import { listScheduledDays } from '../schedule/scheduledDays';
import type { LineName } from '../series';
import {
  findFirstDayBelow,
  findLowPoint,
  getDatedLine,
  runWithOutflow,
  type DatedLine,
  type LowPoint,
} from '../accounts/datedLine';
import { findEarliestStart } from './earliestStart';
import { proposeExpense } from './proposedItems';
import {
  findAccountProjection,
  getCheckEnd,
  getFloor,
  hasBalanceOn,
  hasFloor,
  prepareRerun,
} from './scope';

/** `searchMonths` leaves at least a year of the projection to check after the latest start. */
const FREQUENCIES = {
  once: { scheduleUnit: undefined, minimumHorizon: '1M', searchMonths: 48 },
  monthly: { scheduleUnit: 'month', minimumHorizon: '1Y', searchMonths: 12 },
} as const;

export interface Purchase {
  readonly accountId: string;
  readonly amount: Money;
  readonly frequency: keyof typeof FREQUENCIES;
}

/** The expected line of the paying account if the purchase begins on `range.first`. */
export interface PurchaseOutcome {
  /** The days that decide whether the purchase fits. */
  readonly range: DayRange;
  readonly item: ProposedItem;
  readonly line: DatedLine;
  readonly lowPoint: LowPoint;
  /** The first short day within `range`. */
  readonly shortDate: Day | undefined;
  /** The first short day within `range` without the purchase. */
  readonly currentShortDate: Day | undefined;
  /** The first short day after `range`, if the purchase fits and yet causes or advances it. */
  readonly laterShortDate: Day | undefined;
}

export interface Affordability {
  readonly account: Account;
  readonly floor: Money;
  readonly currentLine: DatedLine;
  readonly fitsImmediately: boolean;
  /** Beginning today, or on the account's balanceDate if that is later. */
  readonly immediate: PurchaseOutcome;
  /** Beginning on the earliest day that fits each line; undefined if none does by `searchEnd`. */
  readonly expected: PurchaseOutcome | undefined;
  readonly worst: PurchaseOutcome | undefined;
  readonly searchEnd: Day;
}

/**
 * A purchase fits on a day if its account is not short for `horizon` from that day. Counting from
 * the purchase keeps a date near the end of the horizon from fitting only because the next bills
 * are out of view. Undefined if the account has no floor or no balance to check.
 */
export function assessPurchase(
  projection: Projection,
  { accountId, amount, frequency }: Purchase,
  horizon: Horizon,
): Affordability | undefined {
  const { scheduleUnit, minimumHorizon, searchMonths } = FREQUENCIES[frequency];
  const getLastDay = (start: Day) => getCheckEnd(projection, start, horizon, minimumHorizon);
  const series = findAccountProjection(projection, accountId);
  if (!series || !hasFloor(series.account)) return undefined;
  const isCheckable = (start: Day) => hasBalanceOn(series, getLastDay(start));
  if (!isCheckable(series.start)) return undefined;

  const { account } = series;
  const floor = getFloor(account);
  const flows = prepareRerun(projection, account, projection.end);
  const currentLine = getDatedLine(series, 'expected');
  const searchEnd = getLaterDay(series.start, addMonths(projection.today, searchMonths));

  const runPurchase = (lineName: LineName, start: Day): DatedLine => {
    const dates = listScheduledDays(
      { start, scheduleUnit },
      { first: start, last: projection.end },
    );
    return runWithOutflow(flows, lineName, dates, amount);
  };

  const getOutcome = (start: Day): PurchaseOutcome => {
    const line = runPurchase('expected', start);
    const range = { first: start, last: getLastDay(start) };
    const remainingDays = { first: start, last: projection.end };
    const shortDate = findFirstDayBelow(line, floor, range);
    const nextShortDate = findFirstDayBelow(line, floor, remainingDays);
    const isCausedLater =
      shortDate === undefined &&
      nextShortDate !== findFirstDayBelow(currentLine, floor, remainingDays);
    return {
      range,
      item: proposeExpense(accountId, amount, { start, scheduleUnit }),
      line,
      lowPoint: findLowPoint(line, range)!,
      shortDate,
      currentShortDate: findFirstDayBelow(currentLine, floor, range),
      laterShortDate: isCausedLater ? nextShortDate : undefined,
    };
  };

  const findEarliestOutcome = (lineName: LineName): PurchaseOutcome | undefined => {
    const start = findEarliestStart({
      candidates: { first: series.start, last: searchEnd },
      amount,
      floor,
      currentLine: getDatedLine(series, lineName),
      runFrom: (day) => runPurchase(lineName, day),
      getLastDay,
    });
    return start !== undefined && isCheckable(start) ? getOutcome(start) : undefined;
  };

  const expected = findEarliestOutcome('expected');
  return {
    account,
    floor,
    currentLine,
    fitsImmediately: expected?.range.first === series.start,
    immediate: getOutcome(series.start),
    expected,
    worst: expected && findEarliestOutcome('worst'),
    searchEnd,
  };
}
