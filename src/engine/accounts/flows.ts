import { addDays, type Day, type DayRange } from '../../domain/day';
import { sumMoney, type Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import { getSettledDates, type ForecastContext } from '../context';
import { countDays, filterByDate } from '../dayRange';
import type { DebtProjection } from '../debts/projectDebt';
import { guardExact, MAX_EXACT } from '../exact';
import type { AmountRange } from '../schedule/amounts';
import { mapLines, type Line, type Lines } from '../series';
import { createInterestTerms, type InterestTerms } from './interest';
import { listPostingStreams } from './streams';

/** All the inputs of an account's balances. */
export interface AccountFlows {
  readonly account: Account;
  readonly start: Day;
  readonly openingBalance: Money;
  /** Each day's net postings before interest, indexed by `day - start`. */
  readonly dailyNets: Lines<Line>;
  readonly interestTerms: InterestTerms;
}

/** Returns a function that adds one posting to `dailyNets`, unless it is on a settled date. */
export function createPostingAdder(
  { worst, expected, best }: Lines<Float64Array>,
  start: Day,
  isInflow: boolean,
  settledDates: ReadonlySet<Day>,
): (date: Day, amounts: AmountRange) => void {
  const hasSettlements = settledDates.size > 0;
  return (date, amounts) => {
    if (hasSettlements && settledDates.has(date)) return;
    const index = date - start;
    const worstNet = (worst[index]! += isInflow ? amounts.low : -amounts.high);
    const bestNet = (best[index]! += isInflow ? amounts.high : -amounts.low);
    // The expected net lies between the other two, so two comparisons cover all three lines.
    if (worstNet < -MAX_EXACT || bestNet > MAX_EXACT) expected[index] = NaN;
    else expected[index]! += isInflow ? amounts.expected : -amounts.expected;
  };
}

/** Returns the stored balance less the unsettled spends from its date to the day before `start`. */
function getOpeningBalance(context: ForecastContext, account: Account, start: Day): Money {
  const range = { first: account.balanceDate, last: addDays(start, -1) };
  const amounts = filterByDate(context.spendsByAccount.get(account.id) ?? [], range)
    .filter((spend) => !getSettledDates(context, account.id, spend.id).has(spend.date))
    .map((spend) => spend.amount);
  return guardExact(account.balance - guardExact(sumMoney(amounts)));
}

/** Totals by day the postings to `account` within `range`. `debts` must cover that range. */
export function collectFlows(
  context: ForecastContext,
  account: Account,
  range: DayRange,
  debts: readonly DebtProjection[],
): AccountFlows {
  const start = range.first;
  const dailyNets = mapLines(() => new Float64Array(countDays(range)));
  listPostingStreams(context, account.id, range, debts).forEach((stream) => {
    const settledDates = getSettledDates(context, account.id, stream.origin.source.id);
    stream.visitPostings(createPostingAdder(dailyNets, start, stream.isInflow, settledDates));
  });
  debts.forEach(({ debt, tooLargeFrom }) => {
    // The payments of such a debt are unknown from that day on, and so is this balance.
    if (debt.accountId === account.id && tooLargeFrom !== undefined) {
      dailyNets.expected.fill(NaN, Math.max(0, tooLargeFrom - start));
    }
  });
  return {
    account,
    start,
    openingBalance: getOpeningBalance(context, account, start),
    dailyNets,
    interestTerms: createInterestTerms(context, account, range),
  };
}
