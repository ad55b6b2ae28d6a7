import { addDays, type Day } from '../../domain/day';
import { toMoney, type Money } from '../../domain/money';
import type { Debt } from '../../domain/records';
import { getLatestMonthlyDay } from '../schedule/scheduledDays';
import type { DebtHistory } from './simulateDebt';

/** `date` is the payoff date, which may be past. `endBalance` is what the last day closes at. */
export type Payoff =
  | { readonly status: 'nothingOwed' | 'tooLarge'; readonly date?: undefined }
  | { readonly status: 'notPaidOff'; readonly date?: undefined; readonly endBalance: Money }
  | { readonly status: 'paidOff'; readonly date: Day }
  | {
      readonly status: 'usedAgain';
      readonly date: Day;
      /** The day from which it stays at 0; undefined if `endBalance` is above 0. */
      readonly clearedAgainDate: Day | undefined;
      readonly endBalance: Money;
    };

/** Tells whether the last payment date through `end` closes higher than the one before it. */
function isRisingAtEnd(debt: Debt, { rows }: DebtHistory, end: Day): boolean {
  const lastDate = getLatestMonthlyDay(debt.paymentDay, end);
  const previousDate = getLatestMonthlyDay(debt.paymentDay, addDays(lastDate, -1));
  const getClosing = (date: Day) => rows.slice(-2).find((row) => row.date === date)?.closing ?? 0;
  return getClosing(lastDate) > getClosing(previousDate);
}

export function getPayoff(debt: Debt, history: DebtHistory, end: Day): Payoff {
  if (history.tooLargeFrom !== undefined) return { status: 'tooLarge' };
  const { rows, steps } = history;
  const endBalance = steps[steps.length - 1]?.balance ?? toMoney(0);
  if (rows.length === 0 && endBalance === 0) return { status: 'nothingOwed' };

  const date = rows.find((row) => row.closing === 0)?.date;
  if (date === undefined || isRisingAtEnd(debt, history, end)) {
    return { status: 'notPaidOff', endBalance };
  }
  const clearedAgainDate = endBalance === 0 ? rows[rows.length - 1]?.date : undefined;
  if (clearedAgainDate === date) return { status: 'paidOff', date };
  return { status: 'usedAgain', date, clearedAgainDate, endBalance };
}

/** Returns the day from which the debt stays at 0, or undefined if the projection has none. */
export function getFinalPayoffDate(payoff: Payoff): Day | undefined {
  return payoff.status === 'usedAgain' ? payoff.clearedAgainDate : payoff.date;
}

export function getEndBalance(payoff: Payoff): number {
  return 'endBalance' in payoff ? payoff.endBalance : 0;
}

export function isOwedAtEnd(payoff: Payoff): boolean {
  return getEndBalance(payoff) > 0;
}
