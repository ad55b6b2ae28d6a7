import type { Day, DayRange } from '../../domain/day';
import type { Money } from '../../domain/money';
import { compareDates } from '../../domain/ordering';
import type { Account } from '../../domain/records';
import { listAccountPostings, type Posting } from '../accounts/postings';
import { getBalances, type Lines } from '../series';
import { getNetCashflow, getOpeningBalance, listJoiningAccounts, type ForecastView } from './view';

/** `openingBalance`, plus the joining balances, plus `net`, is `closing.expected`. */
export interface DayDetail {
  readonly date: Day;
  readonly openingBalance: Money;
  /** The accounts that join the combined view on this day, each with its stored balance. */
  readonly joiningAccounts: readonly Account[];
  /** The amounts of the `counted` postings add up to `net`. */
  readonly postings: readonly Posting[];
  readonly net: Money;
  readonly closing: Lines<Money>;
}

/**
 * Replaces the two legs of a transfer with one `internal` posting where both are counted. A leg
 * whose counterpart is settled, not yet started or out of view still moves the total.
 */
function mergeInternalTransfers(postings: readonly Posting[]): Posting[] {
  const getKey = ({ date, source }: Posting) => `${date} ${source.id}`;
  const outgoingKeys = new Set<string>();
  const incomingKeys = new Set<string>();
  postings.forEach((posting) => {
    if (posting.kind !== 'transfer' || posting.status !== 'counted') return;
    const isOutgoing = posting.accountId === posting.source.accountId;
    (isOutgoing ? outgoingKeys : incomingKeys).add(getKey(posting));
  });
  return postings.flatMap((posting): Posting[] => {
    if (posting.kind !== 'transfer') return [posting];
    const key = getKey(posting);
    if (!outgoingKeys.has(key) || !incomingKeys.has(key)) return [posting];
    const isOutgoing = posting.accountId === posting.source.accountId;
    return isOutgoing ? [{ ...posting, status: 'internal' }] : [];
  });
}

/** Itemises the expected line of `view` within `range`, in date order. */
export function listPostings(view: ForecastView, range: DayRange): Posting[] {
  const { projection } = view;
  const postings = view.accounts.flatMap((account) =>
    listAccountPostings(projection, account, range, projection.debts),
  );
  return mergeInternalTransfers(postings).sort(compareDates);
}

/** Itemises one day, or returns undefined if `view` has no balance on it. */
export function getDayDetail(view: ForecastView, date: Day): DayDetail | undefined {
  const closing = getBalances(view, date);
  const net = getNetCashflow(view, date);
  if (!closing || net === undefined) return undefined;
  return {
    date,
    openingBalance: getOpeningBalance(view, date),
    joiningAccounts: listJoiningAccounts(view, date).map(({ account }) => account),
    postings: listPostings(view, { first: date, last: date }),
    net,
    closing,
  };
}
