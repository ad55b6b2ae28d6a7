import type { Day } from '../../domain/day';
import { groupBy } from '../../domain/groupBy';
import { sumMoney, type Money } from '../../domain/money';
import { compareDates } from '../../domain/ordering';
import type { Plan } from '../../domain/plan';
import type { Account } from '../../domain/records';
import { collectFlows } from '../accounts/flows';
import { listAccountPostings, type Posting } from '../accounts/postings';
import { projectDebtsPaidFrom, runAccount } from '../accounts/projectAccount';
import { createContext, type ForecastContext } from '../context';

/** What the baseline expects to have happened to an account since its balance was stored. */
export interface CheckIn {
  readonly account: Account;
  /**
   * What fell due from balanceDate through yesterday and is not settled, with today's interest, in
   * date order. The shares of each budget are merged into one posting, dated on the last of them.
   */
  readonly postings: readonly Posting[];
  /** The stored balance plus `postings`: today's opening balance. Undefined if too large. */
  readonly suggestedBalance: Money | undefined;
}

function mergeBudgetShares(postings: readonly Posting[]): Posting[] {
  const merged: Posting[] = postings.filter((posting) => posting.kind !== 'budgetShare');
  const allShares = postings.filter((posting) => posting.kind === 'budgetShare');
  groupBy(allShares, (share) => share.source).forEach((shares) => {
    const amount = sumMoney(shares.map((share) => share.amount));
    merged.push({ ...shares[shares.length - 1]!, amount });
  });
  return merged;
}

function getCheckIn(context: ForecastContext, account: Account): CheckIn {
  const range = { first: account.balanceDate, last: context.today };
  const debts = projectDebtsPaidFrom(context, account, range.last);
  const projection = runAccount(collectFlows(context, account, range, debts));
  // A forecast never posts interest on its first day, so today's belongs to the check-in.
  const postings = listAccountPostings(context, projection, range, debts).filter(
    ({ status, date, kind }) =>
      status === 'counted' && (date < context.today || kind === 'interest'),
  );
  const amounts = [account.balance, ...postings.map((posting) => posting.amount)];
  return {
    account,
    postings: mergeBudgetShares(postings).sort(compareDates),
    suggestedBalance: projection.tooLargeFrom === undefined ? sumMoney(amounts) : undefined,
  };
}

/**
 * Returns a check-in for each account, archived ones aside, whose balanceDate is before `today`.
 * One with no postings is still up to date.
 */
export function listCheckIns(plan: Plan, today: Day): CheckIn[] {
  const context = createContext(plan, today);
  return plan.accounts
    .filter((account) => !account.archived && account.balanceDate < today)
    .map((account) => getCheckIn(context, account));
}
