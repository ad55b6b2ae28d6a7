import type { Day } from '../../domain/day';
import { toMoney } from '../../domain/money';
import { sumDailyNets } from './dailyNets';
import type { AccountProjection } from './projectAccount';
import { createItemStream, listAccountItems } from './streams';
import type { ForecastContext } from '../context';
import { countDays } from '../../domain/dayRange';
import { guardExact, MAX_EXACT } from '../math/exact';
import { createSeries, mapLines, type BalanceSeries, type Line, type Lines } from '../series';

export function listIncludedAccounts(accounts: readonly AccountProjection[]): AccountProjection[] {
  return accounts.filter(({ account }) => account.includeInCombined);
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

/** Adds to `totals`, from `offset` on, the running total of `expectedNets` less `lineNets`. */
function addDifference(totals: Float64Array, expectedNets: Line, lineNets: Line, offset: number) {
  const differences = new Float64Array(expectedNets.length);
  let total = 0;
  for (let index = 0, { length } = differences; index < length; index++) {
    const difference = expectedNets[index]! - lineNets[index]!;
    if (difference !== 0) total = guardExact(total + guardExact(difference));
    differences[index] = total;
  }
  addLine(totals, differences, offset);
}

/** Corrects `totals` to count each transfer between `included` accounts at its expected amount. */
function cancelInternalRanges(
  totals: Lines<Float64Array>,
  context: ForecastContext,
  included: readonly AccountProjection[],
  end: Day,
): void {
  const ids = new Set<string | undefined>(included.map(({ account }) => account.id));
  included.forEach(({ account, start }) => {
    const range = { first: start, last: end };
    const legs = listAccountItems(context, account.id)
      .filter(({ low, high }) => low !== undefined || high !== undefined)
      .filter(({ accountId, toAccountId }) => ids.has(toAccountId) && ids.has(accountId))
      .map((item) => createItemStream(context, item, account.id, range));
    if (legs.length === 0) return;
    const nets = sumDailyNets(context, account.id, legs, range);
    addDifference(totals.worst, nets.expected, nets.worst, start - context.today);
    addDifference(totals.best, nets.expected, nets.best, start - context.today);
  });
}

/** Sums the included accounts from today through `end`, each from its own start. */
export function combineAccounts(
  context: ForecastContext,
  accounts: readonly AccountProjection[],
  end: Day,
): BalanceSeries {
  const { today } = context;
  const included = listIncludedAccounts(accounts);
  const lines = mapLines((name) => {
    const totals = new Float64Array(countDays({ first: today, last: end }));
    included.forEach((account) => addLine(totals, account[name], account.start - today));
    return totals;
  });
  cancelInternalRanges(lines, context, included, end);
  const openingBalance = included
    .filter((account) => account.start === today)
    .reduce((total, account) => guardExact(total + account.openingBalance), toMoney(0));
  return createSeries(today, openingBalance, lines);
}
