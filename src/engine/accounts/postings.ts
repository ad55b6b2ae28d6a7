import type { Day, DayRange } from '../../domain/day';
import { toMoney, type Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import { getSettledDates, type ForecastContext } from '../context';
import { filterByDate, intersectRanges } from '../../domain/dayRange';
import type { DebtProjection } from '../debts/projectDebt';
import { getSeriesRange } from '../series';
import type { AccountProjection } from './projectAccount';
import { listPostingStreams, type PostingOrigin } from './streams';

interface InterestOrigin {
  readonly kind: 'interest';
  readonly source: Account;
  /** It covers days before the account's start, which are assumed to be at the stored balance. */
  readonly hasAssumedDays: boolean;
}

/** One line of an itemised list. */
export type Posting = (PostingOrigin | InterestOrigin) & {
  readonly accountId: string;
  readonly date: Day;
  /** The date before any weekend shift, which is the one that an item change refers to. */
  readonly scheduledDate: Day;
  /** The expected amount: positive into the account, negative out of it. */
  readonly amount: Money;
  /**
   * Only `counted` postings move the balance. A `settled` one is already in the stored balance. An
   * `internal` one is the outgoing leg of a transfer that cancels within the combined view.
   */
  readonly status: 'counted' | 'settled' | 'internal';
};

/**
 * Itemises the expected line of one account within `range`, grouped by source. Amounts of 0 are
 * listed only for items, where they result from a change that the user can edit.
 */
export function listAccountPostings(
  context: ForecastContext,
  projection: AccountProjection,
  range: DayRange,
  debts: readonly DebtProjection[],
): Posting[] {
  const { account, interestPostings } = projection;
  const accountId = account.id;
  const days = intersectRanges(range, getSeriesRange(projection));
  const postings: Posting[] = [];
  listPostingStreams(context, accountId, days, debts).forEach((stream) => {
    const { origin, isInflow, table } = stream;
    const settledDates = getSettledDates(context, accountId, origin.source.id);
    table.dates.forEach((date, row) => {
      const expected = table.expected[row]!;
      const scheduledDate = table.scheduledDates[row]!;
      if (expected === 0 && origin.kind !== 'item' && origin.kind !== 'transfer') return;
      const amount = toMoney(isInflow ? expected : -expected);
      const status = settledDates.has(date) ? 'settled' : 'counted';
      postings.push({ accountId, date, scheduledDate, amount, status, ...origin });
    });
  });
  filterByDate(interestPostings, days).forEach(({ date, amount, isSettled, hasAssumedDays }) => {
    const origin: InterestOrigin = { kind: 'interest', source: account, hasAssumedDays };
    const status = isSettled ? 'settled' : 'counted';
    postings.push({ accountId, date, scheduledDate: date, amount, status, ...origin });
  });
  return postings;
}
