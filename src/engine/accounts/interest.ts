import { addDays, type Day, type DayRange } from '../../domain/day';
import type { Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import { getSettledDates, type ForecastContext } from '../context';
import { createInterestCalculator, type RateCalculator } from '../math/exact';
import { getLatestMonthlyDay, listMonthlyDays } from '../schedule/scheduledDays';

/** When and at what rates interest posts to one account within a range. */
export interface InterestTerms {
  readonly postingDates: readonly Day[];
  readonly settledDates: ReadonlySet<Day>;
  /** The days before the range that the first posting covers, at the stored balance. */
  readonly assumedDayCount: number;
  readonly calculateOverdraft: RateCalculator;
  readonly calculateCredit: RateCalculator;
}

export interface InterestPosting {
  readonly date: Day;
  /** Negative for overdraft interest, positive for credit interest. */
  readonly amount: Money;
  /** A settled posting is not added to the balance. */
  readonly isSettled: boolean;
  /** It covers days before the account's start, which are assumed to be at the stored balance. */
  readonly hasAssumedDays: boolean;
}

export function createInterestTerms(
  context: ForecastContext,
  { id, interestPostDay, overdraftApr, creditApr }: Account,
  { first, last }: DayRange,
): InterestTerms {
  const hasRate = overdraftApr !== undefined || creditApr !== undefined;
  const laterDays = { first: addDays(first, 1), last };
  return {
    postingDates: hasRate ? listMonthlyDays(interestPostDay, laterDays) : [],
    settledDates: getSettledDates(context, id, id),
    assumedDayCount: first - getLatestMonthlyDay(interestPostDay, first),
    calculateOverdraft: createInterestCalculator(overdraftApr),
    calculateCredit: createInterestCalculator(creditApr),
  };
}
