import { getLaterDay, type Day, type DayRange } from '../../domain/day';
import type { Money } from '../../domain/money';
import type { Budget, Spend } from '../../domain/records';
import { countDays } from '../../domain/dayRange';
import { createAmountColumns, type AmountColumns } from '../postingTable';
import { getBudgetPeriod, getBudgetPeriodIndex, listBudgetPeriods } from './periods';

/**
 * Splits `amount` into shares whose running total on day k is `amount * k / dayCount`, rounded half
 * up. The remainder is carried from day to day in units of 1 / `dayCount`, starting from a half.
 */
function spreadAmount(amount: number, dayCount: number): Float64Array {
  const shares = new Float64Array(dayCount);
  const remainder = amount % dayCount;
  const quotient = (amount - remainder) / dayCount;
  let carry = Math.floor(dayCount / 2);
  for (let index = 0; index < dayCount; index++) {
    carry += remainder;
    shares[index] = carry < dayCount ? quotient : quotient + 1;
    if (carry >= dayCount) carry -= dayCount;
  }
  return shares;
}

/** Copies `source` into `target` at `offset`, leaving out what falls beyond either end. */
function copyOverlap(source: Float64Array, target: Float64Array, offset: number): void {
  const capacity = target.length - offset;
  if (offset >= 0 && source.length <= capacity) target.set(source, offset);
  else target.set(source.subarray(Math.max(0, -offset), capacity), Math.max(0, offset));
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
 * Tabulates the share of `budget` for every day of `range`. A period without `spends` spreads its
 * amount over all its days; one with spends spreads the remainder over its days from `today` on.
 * Other days have a share of 0.
 */
export function tabulateBudgetShares(
  budget: Budget,
  spends: readonly Spend[],
  today: Day,
  range: DayRange,
): AmountColumns {
  const firstIndex = Math.max(0, getBudgetPeriodIndex(budget, range.first));
  const periods = listBudgetPeriods(budget, firstIndex, range.last);
  const spentByPeriod = sumSpendsByPeriod(budget, spends, firstIndex);

  function createColumn(amount: Money): Float64Array {
    const column = new Float64Array(countDays(range));
    const fullSharesByDayCount: Float64Array[] = [];
    periods.forEach(({ first: periodFirst, last }, offset) => {
      const spent = spentByPeriod.get(firstIndex + offset);
      const first = spent === undefined ? periodFirst : getLaterDay(periodFirst, today);
      const dayCount = last - first + 1;
      if (dayCount <= 0 || first > range.last) return;
      const shares =
        spent === undefined
          ? (fullSharesByDayCount[dayCount] ??= spreadAmount(amount, dayCount))
          : spreadAmount(Math.max(0, amount - spent), dayCount);
      copyOverlap(shares, column, first - range.first);
    });
    return column;
  }

  return createAmountColumns(budget.amount, budget, createColumn);
}
