import { getLaterDay, type Day, type DayRange } from '../../domain/day';
import type { ProposedItem } from '../../domain/edits/saveProposedItems';
import { toMoney, type Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import type { AccountProjection } from '../accounts/projectAccount';
import type { Projection } from '../projectPlan';
import { listScheduledDays, type Schedule } from '../schedule/scheduledDays';
import { getBalances, getSeriesRange } from '../series';
import { findFirstDayBelow, runWithOutflow } from '../accounts/datedLine';
import { findLargestOutflow } from './largestOutflow';
import { proposeIncome, proposeTransfer } from './proposedItems';
import { findAccountProjection, getCheckEnd, getFloor, hasFloor, prepareRerun } from './scope';

export interface SavingGoal {
  readonly accountId: string;
  /** Undefined for money from outside the plan. */
  readonly sourceId?: string;
  /** The first payment is on this day, or when both accounts have started if that is later. */
  readonly start: Day;
  readonly deadline: Day;
}

export type TargetSaving =
  /** `deadline` must be within `allowedDays`. */
  | { readonly status: 'outOfRange'; readonly allowedDays: DayRange }
  /** `balance` is what the deadline closes at without further saving. */
  | { readonly status: 'onTrack'; readonly balance: Money }
  | {
      readonly status: 'needsSaving';
      readonly balance: Money;
      readonly item: ProposedItem;
      readonly paymentCount: number;
      /** The source's first short day, from the first payment to a month after the last. */
      readonly sourceShortfall: { readonly account: Account; readonly date: Day } | undefined;
    };

function findSourceShortfall(
  projection: Projection,
  { account }: AccountProjection,
  dates: readonly Day[],
  amount: Money,
) {
  if (!hasFloor(account)) return undefined;
  const last = getCheckEnd(projection, dates[dates.length - 1]!, '1M');
  const line = runWithOutflow(prepareRerun(projection, account, last), 'expected', dates, amount);
  const date = findFirstDayBelow(line, getFloor(account), { first: dates[0]!, last });
  return date === undefined ? undefined : { account, date };
}

/**
 * Finds the smallest monthly payment, on top of the plan, with which the expected line closes at or
 * above the account's target on the deadline. Undefined if the account has no forecast or target.
 */
export function findTargetSaving(
  projection: Projection,
  goal: SavingGoal,
): TargetSaving | undefined {
  const { accountId, deadline } = goal;
  const series = findAccountProjection(projection, accountId);
  const target = series?.account.target;
  if (!series || target === undefined) return undefined;

  const source = findAccountProjection(projection, goal.sourceId);
  const start = [series.start, source?.start ?? series.start].reduce(getLaterDay, goal.start);
  const allowedDays = { first: start, last: getSeriesRange(series).last };
  const balance = getBalances(series, deadline)?.expected;
  if (balance === undefined || deadline < start) return { status: 'outOfRange', allowedDays };
  if (balance >= target) return { status: 'onTrack', balance };

  const schedule: Schedule = { start, end: deadline, scheduleUnit: 'month' };
  const dates = listScheduledDays(schedule, allowedDays);
  const flows = prepareRerun(projection, series.account, deadline);
  const range = { first: deadline, last: deadline };
  const amount = toMoney(
    -findLargestOutflow({ flows, lineName: 'expected', floor: target, range }, dates),
  );
  return {
    status: 'needsSaving',
    balance,
    item: source
      ? proposeTransfer(source.account.id, accountId, amount, schedule)
      : proposeIncome(accountId, amount, schedule),
    paymentCount: dates.length,
    sourceShortfall: source && findSourceShortfall(projection, source, dates, amount),
  };
}
