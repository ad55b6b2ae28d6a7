import type { Day } from '../../domain/day';
import { composeEdits } from '../../domain/edits/composeEdits';
import { saveRecord } from '../../domain/edits/saveRecords';
import { setSettled } from '../../domain/edits/setSettled';
import { toMoney, type Money } from '../../domain/money';
import type { PlanEdit } from '../../domain/plan';
import {
  getExpectedBalance,
  isEntryIncluded,
  type BalanceReview,
  type ReviewAnswers,
  type ReviewEntry,
} from '../checkIn/balanceReview';
import { markExtraPaid } from './markExtraPaid';
import { moveOccurrence } from './moveOccurrence';
import { getSettlementKey } from './settlePosting';

export interface BalanceConfirmation {
  readonly answers: ReviewAnswers;
  /** The figures that the user typed, by account id. Other accounts take their expected balance. */
  readonly balances: ReadonlyMap<string, Money | undefined>;
  /** The new date of each past entry that has not happened, by entry key. */
  readonly newDates: ReadonlyMap<string, Day | undefined>;
}

/** Accepts every expected balance. */
export const DEFAULT_CONFIRMATION: BalanceConfirmation = {
  answers: new Map(),
  balances: new Map(),
  newDates: new Map(),
};

/** Makes the settlements of the upcoming `entries` match `answers`. */
export function settleEntries(
  entries: readonly ReviewEntry[],
  answers: ReviewAnswers,
  createId: () => string,
): PlanEdit {
  const edits = entries
    .filter((entry) => entry.group === 'upcoming' && !entry.extra)
    .map((entry) =>
      setSettled(getSettlementKey(entry.posting), isEntryIncluded(entry, answers), createId),
    );
  return composeEdits(...edits);
}

function rescheduleEntry({ posting }: ReviewEntry, newDate: Day, createId: () => string): PlanEdit {
  const { accountId, scheduledDate } = posting;
  if (posting.kind !== 'debtPayment') {
    return moveOccurrence(
      { itemId: posting.source.id, scheduledDate, scenarioId: undefined },
      newDate,
      createId,
    );
  }
  // The debt has already counted this payment, so only the account's side is still to come.
  return saveRecord('items', {
    id: createId(),
    name: posting.source.name,
    accountId,
    kind: 'oneoff',
    direction: 'out',
    expected: toMoney(-posting.amount),
    start: newDate,
  });
}

/** Lists, once each, the past entries that the user says have not happened. */
export function listLateEntries(
  reviews: readonly BalanceReview[],
  answers: ReviewAnswers,
): ReviewEntry[] {
  return reviews
    .flatMap((review) => review.entries)
    .filter((entry) => entry.group === 'past' && !isEntryIncluded(entry, answers))
    .filter((entry, index, entries) => entries.findIndex(({ key }) => key === entry.key) === index);
}

/** Stores today's balance of each reviewed account, so that every entry counts exactly once. */
export function confirmBalances(
  reviews: readonly BalanceReview[],
  { answers, balances, newDates }: BalanceConfirmation,
  today: Day,
  createId: () => string,
): PlanEdit {
  // Rescheduling comes first, because it reads the previous balance dates.
  const reschedulings = listLateEntries(reviews, answers).map((entry) =>
    rescheduleEntry(entry, newDates.get(entry.key) ?? today, createId),
  );
  const accountEdits = reviews.flatMap((review) => {
    const { account, entries } = review;
    const balance = balances.get(account.id) ?? getExpectedBalance(review, answers);
    const paidExtras = entries
      .filter((entry) => isEntryIncluded(entry, answers))
      .flatMap((entry) => entry.extra ?? []);
    return [
      saveRecord('accounts', { ...account, balance, balanceDate: today }),
      settleEntries(entries, answers, createId),
      ...paidExtras.map((extra) => markExtraPaid(extra, today, createId)),
    ];
  });
  return composeEdits(...reschedulings, ...accountEdits);
}
