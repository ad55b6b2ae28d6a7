import { getEarlierDay, getLaterDay, type Day } from '../../domain/day';
import { getHorizonEnd, type Horizon } from '../../domain/horizon';
import { toMoney, type Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import type { AccountFlows } from '../accounts/flows';
import { prepareAccount, type AccountProjection } from '../accounts/projectAccount';
import type { Projection } from '../projectPlan';
import { getBalances, type BalanceSeries } from '../series';

/** Returns the end of the longer of two horizons from `first`, within the projection. */
export function getCheckEnd(
  { end }: Projection,
  first: Day,
  horizon: Horizon,
  minimumHorizon: Horizon = '1M',
): Day {
  const last = getLaterDay(getHorizonEnd(first, horizon), getHorizonEnd(first, minimumHorizon));
  return getEarlierDay(last, end);
}

/** Returns the overdraft or credit limit as a balance, which is 0 without a limit. */
export function getLimitFloor({ overdraftLimit }: Account): Money {
  return toMoney(-(overdraftLimit ?? 0));
}

/** Returns the balance below which `account` is short: 0, or the limit of a credit account. */
export function getFloor(account: Account): Money {
  return account.type === 'credit' ? getLimitFloor(account) : toMoney(0);
}

/** A credit account without a limit is never short, so it bounds no amount. */
export function hasFloor({ type, overdraftLimit }: Account): boolean {
  return type !== 'credit' || overdraftLimit !== undefined;
}

/** Tells whether `series` has started by `day` and is still within exact arithmetic on it. */
export function hasBalanceOn(series: BalanceSeries, day: Day): boolean {
  return getBalances(series, day) !== undefined;
}

export function findAccountProjection(
  { accounts }: Projection,
  accountId: string | undefined,
): AccountProjection | undefined {
  return accounts.find(({ account }) => account.id === accountId);
}

/** Prepares one account for reruns through `last`, reusing the projected debts. */
export function prepareRerun(projection: Projection, account: Account, last: Day): AccountFlows {
  return prepareAccount(projection, account, last, projection.debts);
}
