import { getEarlierDay, type Day, type DayRange } from '../../domain/day';
import { groupBy } from '../../domain/groupBy';
import { scaleMoney, toMoney, type Money } from '../../domain/money';
import type { Plan } from '../../domain/plan';
import type { Budget, Spend } from '../../domain/records';
import { countDays, filterByDate } from '../../domain/dayRange';
import { guardExact, sumExact } from '../math/exact';
import { getBudgetPeriod, getBudgetPeriodIndex } from './periods';

export interface BudgetCard {
  readonly periodIndex: number;
  readonly period: DayRange;
  readonly dayCount: number;
  /** Today counts both as elapsed and as remaining. */
  readonly elapsedDayCount: number;
  readonly remainingDayCount: number;
  /** The period's spends, in plan order. */
  readonly spends: readonly Spend[];
  readonly spent: Money;
  /** Negative when overspent. */
  readonly remaining: Money;
  /** Per remaining day. Never negative, and 0 for a period that has ended. */
  readonly allowance: Money;
  /** The period's total at the rate of spending through today. */
  readonly projected: Money;
  /** `projected` less the budget's amount: positive is over, negative is under. */
  readonly projectedOver: Money;
}

function sumSpends(spends: readonly Spend[]): Money {
  return sumExact(spends.map((spend) => spend.amount));
}

/**
 * Returns the figures of one period, by default the current one, or undefined for a period that
 * has not started. `allSpends` may include spends of other budgets.
 */
export function getBudgetCard(
  budget: Budget,
  allSpends: readonly Spend[],
  today: Day,
  periodIndex = getBudgetPeriodIndex(budget, today),
): BudgetCard | undefined {
  const period = getBudgetPeriod(budget, periodIndex);
  if (periodIndex < 0 || period.first > today) return undefined;

  const elapsed = { first: period.first, last: getEarlierDay(period.last, today) };
  const dayCount = countDays(period);
  const elapsedDayCount = countDays(elapsed);
  const remainingDayCount = countDays({ first: today, last: period.last });
  const spends = filterByDate(allSpends, period).filter((spend) => spend.budgetId === budget.id);
  const spent = sumSpends(spends);
  const remaining = toMoney(budget.amount - spent);
  const hasAllowance = remaining > 0 && remainingDayCount > 0;
  const spentToDate = sumSpends(filterByDate(spends, elapsed));
  const projected = guardExact(scaleMoney(spentToDate, dayCount, elapsedDayCount));
  return {
    periodIndex,
    period,
    dayCount,
    elapsedDayCount,
    remainingDayCount,
    spends,
    spent,
    remaining,
    allowance: hasAllowance ? scaleMoney(remaining, 1, remainingDayCount) : toMoney(0),
    projected,
    projectedOver: toMoney(projected - budget.amount),
  };
}

/** Pairs each budget with its current card, which is undefined until the budget starts. */
export function listBudgetCards(
  { budgets, spends }: Pick<Plan, 'budgets' | 'spends'>,
  today: Day,
): { budget: Budget; card: BudgetCard | undefined }[] {
  const spendsByBudget = groupBy(spends, (spend) => spend.budgetId);
  return budgets.map((budget) => ({
    budget,
    card: getBudgetCard(budget, spendsByBudget.get(budget.id) ?? [], today),
  }));
}
