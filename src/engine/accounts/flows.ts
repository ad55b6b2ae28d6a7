import { addDays, type Day, type DayRange } from '../../domain/day';
import type { Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import { getSettledDates, type ForecastContext } from '../context';
import { filterByDate } from '../../domain/dayRange';
import type { DebtProjection } from '../debts/projectDebt';
import { guardExact, sumExact } from '../math/exact';
import type { Line, Lines } from '../series';
import { sumDailyNets } from './dailyNets';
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

/** Returns the stored balance less the unsettled spends from its date to the day before `start`. */
function getOpeningBalance(context: ForecastContext, account: Account, start: Day): Money {
  const range = { first: account.balanceDate, last: addDays(start, -1) };
  const amounts = filterByDate(context.spendsByAccount.get(account.id) ?? [], range)
    .filter((spend) => !getSettledDates(context, account.id, spend.id).has(spend.date))
    .map((spend) => spend.amount);
  return guardExact(account.balance - sumExact(amounts));
}

/** Totals by day the postings to `account` within `range`. `debts` must cover that range. */
export function collectFlows(
  context: ForecastContext,
  account: Account,
  range: DayRange,
  debts: readonly DebtProjection[],
): AccountFlows {
  const start = range.first;
  const streams = listPostingStreams(context, account.id, range, debts);
  const dailyNets = sumDailyNets(context, account.id, streams, range);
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
