import { getEarlierDay, getLaterDay, type Day, type DayRange } from '../../domain/day';
import { scaleMoney, toMoney, type Money } from '../../domain/money';
import type { Budget, Spend } from '../../domain/records';
import { countDays } from '../dayRange';
import type { AmountRange } from '../schedule/amounts';
import type { PostingVisitor } from '../schedule/occurrences';
import { getBudgetPeriod, getBudgetPeriodIndex } from './periods';

/** Splits `amount` into `dayCount` shares that add up to it exactly. */
function spreadAmount(amount: number, dayCount: number): Money[] {
  const shares: Money[] = [];
  let booked = 0;
  for (let dayNumber = 1; dayNumber <= dayCount; dayNumber++) {
    const cumulative = scaleMoney(amount, dayNumber, dayCount);
    shares.push(toMoney(cumulative - booked));
    booked = cumulative;
  }
  return shares;
}

function spreadBudget(budget: Budget, spent: number, dayCount: number): AmountRange[] {
  const spreadRemainder = (amount: Money) => spreadAmount(Math.max(0, amount - spent), dayCount);
  const shares = spreadRemainder(budget.amount);
  const lows = budget.low === undefined ? shares : spreadRemainder(budget.low);
  const highs = budget.high === undefined ? shares : spreadRemainder(budget.high);
  return shares.map((expected, index) => ({ low: lows[index]!, expected, high: highs[index]! }));
}

/** Totals `spends` by period index, from period `firstIndex` on. */
function sumSpendsByPeriod(budget: Budget, spends: readonly Spend[], firstIndex: number) {
  const { first, last } = getBudgetPeriod(budget, firstIndex);
  const totals = new Map<number, number>();
  spends.forEach(({ date, amount }) => {
    if (date < first) return;
    const periodIndex = date <= last ? firstIndex : getBudgetPeriodIndex(budget, date);
    totals.set(periodIndex, (totals.get(periodIndex) ?? 0) + amount);
  });
  return totals;
}

/**
 * Visits the daily shares of `budget` within `range`. A period without `spends` spreads its amount
 * over all its days; one with spends spreads the remainder over its days from `today` on.
 */
export function visitBudgetShares(
  budget: Budget,
  spends: readonly Spend[],
  today: Day,
  range: DayRange,
  visit: PostingVisitor,
): void {
  const firstIndex = Math.max(0, getBudgetPeriodIndex(budget, range.first));
  const lastIndex = getBudgetPeriodIndex(budget, range.last);
  const spentByPeriod = sumSpendsByPeriod(budget, spends, firstIndex);
  const unspentSharesByDayCount: Record<number, AmountRange[]> = {};

  for (let periodIndex = firstIndex; periodIndex <= lastIndex; periodIndex++) {
    const period = getBudgetPeriod(budget, periodIndex);
    const spent = spentByPeriod.get(periodIndex);
    const first = spent === undefined ? period.first : getLaterDay(period.first, today);
    const dayCount = countDays({ first, last: period.last });
    const shares =
      spent === undefined
        ? (unspentSharesByDayCount[dayCount] ??= spreadBudget(budget, 0, dayCount))
        : spreadBudget(budget, spent, dayCount);
    const last = getEarlierDay(period.last, range.last);
    for (let day = getLaterDay(first, range.first); day <= last; day++) {
      visit(day, shares[day - first]!, day);
    }
  }
}
