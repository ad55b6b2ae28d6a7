import type { Day } from '../domain/day';
import { toMoney } from '../domain/money';
import type { Item } from '../domain/records';
import { createPostingAdder } from './accounts/flows';
import type { AccountProjection } from './accounts/projectAccount';
import { createItemStream, listAccountItems } from './accounts/streams';
import { getSettledDates, type ForecastContext } from './context';
import { countDays } from './dayRange';
import { guardExact, MAX_EXACT } from './exact';
import { createSeries, mapLines, type BalanceSeries, type Line, type Lines } from './series';

export function listIncludedAccounts(accounts: readonly AccountProjection[]): AccountProjection[] {
  return accounts.filter(({ account }) => account.includeInCombined);
}

/** Returns a predicate for the transfers that have both ends among `accounts`. */
function createInternalTransferTest(
  accounts: readonly AccountProjection[],
): (item: Item) => boolean {
  const ids = new Set<string | undefined>(accounts.map(({ account }) => account.id));
  return (item) => ids.has(item.toAccountId) && ids.has(item.accountId);
}

/** Totals by day the legs of those transfers between `included` accounts that have a range. */
function sumInternalLegs(context: ForecastContext, included: AccountProjection[], end: Day) {
  const { today } = context;
  const nets = mapLines(() => new Float64Array(countDays({ first: today, last: end })));
  const isInternalTransfer = createInternalTransferTest(included);
  included.forEach(({ account, start }) => {
    listAccountItems(context, account.id)
      .filter((item) => isInternalTransfer(item) && (item.low ?? item.high) !== undefined)
      .forEach((item) => {
        const stream = createItemStream(context, item, account.id, { first: start, last: end });
        const settledDates = getSettledDates(context, account.id, item.id);
        stream.visitPostings(createPostingAdder(nets, today, stream.isInflow, settledDates));
      });
  });
  return nets;
}

/** Returns the running total of `expectedNets` less `lineNets`. */
function accumulateDifference(expectedNets: Line, lineNets: Line): Float64Array {
  const totals = new Float64Array(expectedNets.length);
  if (lineNets === expectedNets) return totals;
  let total = 0;
  for (let index = 0, { length } = totals; index < length; index++) {
    const difference = expectedNets[index]! - lineNets[index]!;
    if (difference !== 0) total = guardExact(total + guardExact(difference));
    totals[index] = total;
  }
  return totals;
}

/** Adds `line` to `totals` from `offset` on. Totals beyond the end of `line` become NaN. */
function addLine(totals: Float64Array, line: Line, offset: number): void {
  const maxTotal = MAX_EXACT;
  const minTotal = -MAX_EXACT;
  let index = 0;
  for (const { length } = line; index < length; index++) {
    const total = (totals[offset + index]! += line[index]!);
    if (total > maxTotal || total < minTotal) break;
  }
  totals.fill(NaN, offset + index);
}

/**
 * Sums the included accounts from today through `end`, each from its own start. A transfer between
 * two of them counts at its expected amount in all three lines, so the totals begin with the
 * correction that cancels the ranges of those transfers.
 */
export function combineAccounts(
  context: ForecastContext,
  accounts: readonly AccountProjection[],
  end: Day,
): BalanceSeries {
  const { today } = context;
  const included = listIncludedAccounts(accounts);
  const internalNets = sumInternalLegs(context, included, end);
  const lines: Lines<Line> = mapLines((name) => {
    const totals = accumulateDifference(internalNets.expected, internalNets[name]);
    included.forEach((account) => addLine(totals, account[name], account.start - today));
    return totals;
  });
  const openingBalance = included
    .filter((account) => account.start === today)
    .reduce((total, account) => guardExact(total + account.openingBalance), toMoney(0));
  return createSeries(today, openingBalance, lines);
}
