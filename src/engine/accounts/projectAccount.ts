import { getLaterDay, type Day } from '../../domain/day';
import { toMoney, type Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import type { ForecastContext } from '../context';
import { projectDebt, type DebtProjection } from '../debts/projectDebt';
import { sumExact } from '../math/exact';
import { createSeries, mapLines, type BalanceSeries } from '../series';
import { collectFlows, type AccountFlows } from './flows';
import type { InterestPosting } from './interest';
import { runLine, type AddedPosting } from './runLine';

export interface AccountProjection extends BalanceSeries {
  readonly account: Account;
  /** The expected line's interest, in date order. */
  readonly interestPostings: readonly InterestPosting[];
}

/** Projects through `end` the debts that `account` pays. */
export function projectDebtsPaidFrom(context: ForecastContext, account: Account, end: Day) {
  return context.plan.debts
    .filter((debt) => debt.accountId === account.id)
    .map((debt) => projectDebt(context, debt, end));
}

/**
 * Collects the flows of one account from its start through `end`, which may be up to 50 years
 * ahead. Pass `debts` to reuse or replace the debt projections; they must reach `end`.
 */
export function prepareAccount(
  context: ForecastContext,
  account: Account,
  end: Day,
  debts: readonly DebtProjection[] = projectDebtsPaidFrom(context, account, end),
): AccountFlows {
  const range = { first: getLaterDay(context.today, account.balanceDate), last: end };
  return collectFlows(context, account, range, debts);
}

/**
 * Computes balances and interest from `flows`, in one pass over the days. `flows` is unchanged, so
 * a search can prepare an account once and run it with different `addedPostings`.
 */
export function runAccount(
  flows: AccountFlows,
  addedPostings: readonly AddedPosting[] = [],
): AccountProjection {
  const { account, start, openingBalance } = flows;
  const runs = mapLines((name) => runLine(flows, name, addedPostings));
  const balances = mapLines((name) => runs[name].balances);
  return {
    account,
    interestPostings: runs.expected.interestPostings,
    ...createSeries(start, openingBalance, balances),
  };
}

/**
 * Sums, as a positive amount, the overdraft interest on the expected line through `last`. It is
 * NaN if the balance is too large by then.
 */
export function sumInterestPaid(projection: AccountProjection, last: Day): Money {
  if ((projection.tooLargeFrom ?? Infinity) <= last) return toMoney(NaN);
  const charges = projection.interestPostings
    .filter(({ date, amount, isSettled }) => date <= last && amount < 0 && !isSettled)
    .map(({ amount }) => -amount);
  return sumExact(charges);
}
