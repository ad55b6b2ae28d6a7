import type { Day } from '../../domain/day';
import { sumMoney, toMoney, type Money } from '../../domain/money';
import type { AccountProjection } from '../accounts/projectAccount';
import { listIncludedAccounts } from '../accounts/combined';
import { guardExact } from '../math/exact';
import type { Projection } from '../projectPlan';
import type { BalanceSeries } from '../series';

/** The balances of one account, or of the combined accounts. */
export interface ForecastView extends BalanceSeries {
  readonly projection: Projection;
  /** Undefined for the combined view. */
  readonly accountId: string | undefined;
  readonly accounts: readonly AccountProjection[];
  /** The sum of the overdraft limits in view as a balance, so 0 or negative; undefined if none. */
  readonly limitBalance: Money | undefined;
  /** The account's savings target. The combined view has none. */
  readonly target: Money | undefined;
}

/** Selects one account, or the combined view if `accountId` names no projected account. */
export function selectView(projection: Projection, accountId?: string): ForecastView {
  const selected = projection.accounts.find(({ account }) => account.id === accountId);
  const accounts = selected ? [selected] : listIncludedAccounts(projection.accounts);
  const limits = accounts.flatMap(({ account }) => account.overdraftLimit ?? []);
  return {
    ...(selected ?? projection.combined),
    projection,
    accountId: selected?.account.id,
    accounts,
    limitBalance: limits.length > 0 ? toMoney(-sumMoney(limits)) : undefined,
    target: selected?.account.target,
  };
}

/** Lists the accounts whose opening balance joins the combined view on `day`. */
export function listJoiningAccounts(view: ForecastView, day: Day): AccountProjection[] {
  return day > view.start ? view.accounts.filter(({ start }) => start === day) : [];
}

/** Returns the expected balance before the postings of `day`, which must be within the view. */
export function getOpeningBalance(view: ForecastView, day: Day): Money {
  return toMoney(view.expected[day - view.start - 1] ?? view.openingBalance);
}

/**
 * Returns the expected net cashflow of `day`, or undefined outside the view. The opening balance
 * of a joining account is not cashflow.
 */
export function getNetCashflow(view: ForecastView, day: Day): Money | undefined {
  const closing = view.expected[day - view.start];
  if (closing === undefined) return undefined;
  const joined = sumMoney(listJoiningAccounts(view, day).map((account) => account.openingBalance));
  return guardExact(closing - (getOpeningBalance(view, day) + joined));
}
