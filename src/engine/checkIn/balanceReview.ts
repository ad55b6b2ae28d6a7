import { addDays } from '../../domain/day';
import { sumMoney, toMoney, type Money } from '../../domain/money';
import { compareDates } from '../../domain/ordering';
import type { Account } from '../../domain/records';
import { listAccountPostings, type Posting } from '../accounts/postings';
import { prepareAccount, projectDebtsPaidFrom, runAccount } from '../accounts/projectAccount';
import type { CheckIn } from './checkIn';
import type { ForecastContext } from '../context';
import { listPendingExtras, type PendingExtra } from './pendingExtras';

const DUE_SOON_DAYS = 7;

/** One amount that a newly entered balance may or may not include. */
export interface ReviewEntry {
  /** Entries that take the same answer, such as the two legs of a late transfer, share a key. */
  readonly key: string;
  readonly group: 'past' | 'upcoming';
  readonly posting: Posting;
  /** Present if the entry stands for an extra debt payment that the forecast has yet to take. */
  readonly extra?: PendingExtra;
}

/** The questions to ask when the user enters today's balance of one account. */
export interface BalanceReview {
  readonly account: Account;
  /** Today's opening balance, which includes the past entries and the settled ones. */
  readonly openingBalance: Money;
  readonly entries: readonly ReviewEntry[];
}

/** The user's answers to "is this in the balance?", by entry key. */
export type ReviewAnswers = ReadonlyMap<string, boolean>;

function isInOpeningBalance({ group, posting }: ReviewEntry): boolean {
  return group === 'past' || posting.status === 'settled';
}

/** Unless the user says otherwise, a logged spend has already left the account. */
export function isEntryIncluded(entry: ReviewEntry, answers: ReviewAnswers): boolean {
  return answers.get(entry.key) ?? (isInOpeningBalance(entry) || entry.posting.kind === 'spend');
}

/** Tells whether one of `entries` is the debt payment whose amount includes `extra`. */
function hasPaymentWithExtra(entries: readonly ReviewEntry[], extra: PendingExtra): boolean {
  return entries.some(
    ({ posting }) => posting.source.id === extra.debt.id && posting.date === extra.paymentDate,
  );
}

export function getExpectedBalance(review: BalanceReview, answers: ReviewAnswers): Money {
  const sumEntries = (entries: readonly ReviewEntry[]) =>
    sumMoney(entries.map((entry) => entry.posting.amount));
  const included = review.entries
    .filter((entry) => isEntryIncluded(entry, answers))
    .filter(({ extra }, _, entries) => !extra || !hasPaymentWithExtra(entries, extra));
  const assumed = review.entries.filter(isInOpeningBalance);
  return toMoney(review.openingBalance - sumEntries(assumed) + sumEntries(included));
}

/** Lists what is due on the account's balanceDate or soon after, and can already have posted. */
export function listUpcomingEntries(context: ForecastContext, account: Account): ReviewEntry[] {
  const range = { first: account.balanceDate, last: addDays(account.balanceDate, DUE_SOON_DAYS) };
  const debts = projectDebtsPaidFrom(context, account, range.last);
  const projection = runAccount(prepareAccount(context, account, range.last, debts));
  const canPostEarly = ({ kind }: Posting) => kind !== 'spend' && kind !== 'interest';
  return listAccountPostings(context, projection, range, debts)
    .filter((posting) => posting.kind !== 'budgetShare')
    .filter((posting) => posting.date === range.first || canPostEarly(posting))
    .sort(compareDates)
    .map((posting) => ({
      key: JSON.stringify([posting.source.id, posting.date, account.id]),
      group: 'upcoming',
      posting,
    }));
}

function createPastEntry(posting: Posting): ReviewEntry {
  return {
    key: JSON.stringify([posting.source.id, posting.scheduledDate]),
    group: 'past',
    posting,
  };
}

function createExtraEntry(extra: PendingExtra): ReviewEntry {
  const { event, debt, accountId, amount } = extra;
  const dates = { date: event.date, scheduledDate: event.date };
  return {
    key: event.id,
    group: 'upcoming',
    posting: {
      ...dates,
      kind: 'debtPayment',
      source: debt,
      accountId,
      amount: toMoney(-amount),
      status: 'counted',
    },
    extra,
  };
}

/** Returns a review of each account that has started and is not archived. */
export function listBalanceReviews(
  context: ForecastContext,
  checkIns: readonly CheckIn[],
): BalanceReview[] {
  const { plan, today } = context;
  const extras = listPendingExtras(context);
  return plan.accounts
    .filter((account) => !account.archived && account.balanceDate <= today)
    .map((account) => {
      const checkIn = checkIns.find((candidate) => candidate.account === account);
      const openingBalance = checkIn ? toMoney(checkIn.suggestedBalance ?? NaN) : account.balance;
      const entries = [
        ...(checkIn?.postings ?? []).map(createPastEntry),
        ...extras.filter((extra) => extra.accountId === account.id).map(createExtraEntry),
        ...listUpcomingEntries(context, {
          ...account,
          balance: openingBalance,
          balanceDate: today,
        }),
      ];
      return { account, openingBalance, entries };
    });
}
