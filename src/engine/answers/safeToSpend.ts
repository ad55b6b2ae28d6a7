import { getEarlierDay, type Day, type DayRange } from '../../domain/day';
import type { ProposedItem } from '../../domain/edits/saveProposedItems';
import type { Horizon } from '../../domain/horizon';
import { sumMoney, toMoney, type Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import type { AccountProjection } from '../accounts/projectAccount';
import { guardExact } from '../math/exact';
import type { Projection } from '../projectPlan';
import type { ForecastView } from '../views/view';
import { findLowPoint, runWithOutflow } from '../accounts/datedLine';
import { findLargestOutflow } from './largestOutflow';
import { proposeExpense } from './proposedItems';
import {
  getCheckEnd,
  getFloor,
  getLimitFloor,
  hasBalanceOn,
  hasFloor,
  prepareRerun,
} from './scope';

const BASES = {
  expected: { lineName: 'expected', getAccountFloor: getFloor },
  worst: { lineName: 'worst', getAccountFloor: getFloor },
  overdraft: { lineName: 'expected', getAccountFloor: getLimitFloor },
} as const;

export type SpendingBasis = keyof typeof BASES;

export interface AccountSurplus {
  readonly account: Account;
  /** The most that can leave the account. If negative, the deposit that it needs at its start. */
  readonly surplus: Money;
  /** The day on which the balance is lowest once `surplus` has left. */
  readonly limitingDate: Day;
}

export interface SafeToSpend {
  /** The money leaves on `range.first`, which is today unless no covered account has started. */
  readonly range: DayRange;
  /** The sum of the surpluses, the negative ones included, and at least 0. */
  readonly amount: Money;
  /** Largest surplus first. */
  readonly accounts: readonly AccountSurplus[];
  /** One-off expenses that add up to `amount`. */
  readonly items: readonly ProposedItem[];
}

function listCoveredAccounts({ accountId, accounts }: ForecastView): AccountProjection[] {
  return accounts.filter(({ account }) =>
    accountId === undefined ? ['current', 'cash'].includes(account.type) : hasFloor(account),
  );
}

function findSurplus(
  projection: Projection,
  { account, start }: AccountProjection,
  { first, last }: DayRange,
  basis: SpendingBasis,
): AccountSurplus {
  const { lineName, getAccountFloor } = BASES[basis];
  const flows = prepareRerun(projection, account, last);
  const range = { first: start, last };
  const largest = findLargestOutflow({ flows, lineName, floor: getAccountFloor(account), range }, [
    start,
  ]);
  const limitingDate = findLowPoint(runWithOutflow(flows, lineName, [start], largest), range)!.date;
  // Nothing can leave an account before it starts, but its shortfall still has to be covered.
  const surplus = start > first ? toMoney(Math.min(0, largest)) : largest;
  return { account, surplus, limitingDate };
}

function allocateExpenses(accounts: readonly AccountSurplus[], amount: number, start: Day) {
  let unallocated = amount;
  return accounts.flatMap(({ account, surplus }) => {
    const share = Math.min(unallocated, Math.max(0, surplus));
    unallocated -= share;
    return share > 0 ? [proposeExpense(account.id, share, { start })] : [];
  });
}

/**
 * Finds the most that can be spent at once without a shortfall within `horizon`, or a month if that
 * is longer. The combined view covers its current and cash accounts, each on its own line, and
 * holds back whatever any of them lacks. Undefined if no account is covered, or one is too large.
 */
export function findSafeToSpend(
  view: ForecastView,
  horizon: Horizon,
  basis: SpendingBasis,
): SafeToSpend | undefined {
  const { projection } = view;
  const covered = listCoveredAccounts(view);
  const first = covered.map(({ start }) => start).reduce(getEarlierDay, projection.end);
  const range = { first, last: getCheckEnd(projection, first, horizon) };
  const started = covered.filter(({ start }) => start <= range.last);
  if (started.length === 0 || !started.every((series) => hasBalanceOn(series, range.last))) {
    return undefined;
  }
  const accounts = started
    .map((series) => findSurplus(projection, series, range, basis))
    .sort((a, b) => b.surplus - a.surplus);
  const amount = guardExact(Math.max(0, sumMoney(accounts.map(({ surplus }) => surplus))));
  return { range, amount, accounts, items: allocateExpenses(accounts, amount, first) };
}
