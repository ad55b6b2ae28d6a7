import { addMonths, getLaterDay, type Day, type DayRange } from '../../domain/day';
import type { ProposedItem } from '../../domain/edits/saveProposedItems';
import { getHorizonEnd, type Horizon } from '../../domain/horizon';
import { toMoney, type Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import { runAccount, sumInterestPaid } from '../accounts/projectAccount';
import type { Breach } from '../views/balanceAlerts';
import type { Projection } from '../projectPlan';
import { listScheduledDays, type Schedule } from '../schedule/scheduledDays';
import {
  findFirstDayBelow,
  findLowPoint,
  getDatedLine,
  type LowPoint,
} from '../accounts/datedLine';
import { findLargestOutflow } from './largestOutflow';
import { proposeIncome } from './proposedItems';
import {
  findAccountProjection,
  getCheckEnd,
  getLimitFloor,
  hasBalanceOn,
  prepareRerun,
} from './scope';
import { listTransferSources, type TransferSource } from './transferSources';

export type ShortfallFix = {
  readonly account: Account;
  readonly breach: Breach;
  /** From the first short day that is fixed, the latest for the money to arrive, to the horizon. */
  readonly range: DayRange;
  /** The low point within the horizon without the fix. */
  readonly lowPoint: LowPoint;
  /** Sources and interest are judged through this day, at least a month after the breach. */
  readonly checkEnd: Day;
  readonly amount: Money;
  readonly interestSaved: Money;
} & (
  | { readonly kind: 'transfer'; readonly sources: readonly TransferSource[] }
  /** No account can spare the transfer. `item` is the monthly reduction in spending, as income. */
  | { readonly kind: 'reduction'; readonly item: ProposedItem }
);

/**
 * Finds the smallest inflow that keeps the expected line of an account out of `breach` within
 * `horizon`. Undefined if there is no such breach, or if the balance becomes too large.
 */
export function findShortfallFix(
  projection: Projection,
  accountId: string,
  breach: Breach,
  horizon: Horizon,
): ShortfallFix | undefined {
  const series = findAccountProjection(projection, accountId);
  if (!series) return undefined;
  const { account } = series;
  const floor = breach === 'pastLimit' ? getLimitFloor(account) : 0;
  const line = getDatedLine(series, 'expected');
  const last = getHorizonEnd(projection.today, horizon);
  const first = findFirstDayBelow(line, floor, { first: series.start, last });
  if (first === undefined) return undefined;
  const checkEnd = getLaterDay(last, getCheckEnd(projection, first, '1M'));
  if (!hasBalanceOn(series, checkEnd)) return undefined;

  const range = { first, last };
  const flows = prepareRerun(projection, account, checkEnd);
  const shortfall = { account, breach, range, checkEnd, lowPoint: findLowPoint(line, range)! };

  const findInflow = (dates: readonly Day[]) => {
    const constraint = {
      flows,
      floor,
      lineName: 'expected',
      range: { first: dates[0]!, last },
    } as const;
    const amount = toMoney(-findLargestOutflow(constraint, dates));
    const postings = dates.map((date) => ({ date, amount }));
    const remainingInterest = sumInterestPaid(runAccount(flows, postings), checkEnd);
    return {
      amount,
      interestSaved: toMoney(sumInterestPaid(series, checkEnd) - remainingInterest),
    };
  };

  const transfer = findInflow([first]);
  const sources = listTransferSources(projection, {
    destination: account,
    amount: transfer.amount,
    range: { first, last: checkEnd },
  });
  if (sources.length > 0) return { ...shortfall, ...transfer, kind: 'transfer', sources };

  // Spending less cannot undo a breach that has already happened, so it gets a month to clear it.
  const afterOneMonth = { first: addMonths(first, 1), last };
  const start =
    first === projection.today ? (findFirstDayBelow(line, floor, afterOneMonth) ?? first) : first;
  const monthly: Schedule = { start, end: last, scheduleUnit: 'month' };
  const reduction = findInflow(listScheduledDays(monthly, range));
  const item = proposeIncome(accountId, reduction.amount, monthly);
  return { ...shortfall, ...reduction, kind: 'reduction', item, range: { first: start, last } };
}
