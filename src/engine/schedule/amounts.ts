import { addMonths, getMonthIndex, type Day } from '../../domain/day';
import { ExactDecimal, roundToMoney, scaleMoney, type Money } from '../../domain/money';
import type { Item, ItemChange } from '../../domain/records';
import { guardExact } from '../exact';
import { createChangeFinder } from './changes';

/** Unsigned amounts. One that outgrows exact arithmetic is NaN. */
export interface AmountRange {
  readonly low: Money;
  readonly expected: Money;
  readonly high: Money;
}

function countRisesThrough({ riseFrom }: Item, day: Day): number {
  if (riseFrom === undefined || day < riseFrom) return 0;
  const yearCount = Math.floor((getMonthIndex(day) - getMonthIndex(riseFrom)) / 12);
  return addMonths(riseFrom, yearCount * 12) <= day ? yearCount + 1 : yearCount;
}

function calculateAmounts(item: Item, amount: Money, riseCount: number): AmountRange {
  const growth =
    riseCount > 0 && new ExactDecimal(item.risePercent ?? 0).dividedBy(100).plus(1).pow(riseCount);
  const scale = (value = item.expected) =>
    guardExact(
      growth
        ? roundToMoney(growth.times(amount).times(value).dividedBy(item.expected))
        : scaleMoney(value, amount, item.expected),
    );
  return { low: scale(item.low), expected: scale(), high: scale(item.high) };
}

/**
 * Returns a function from an unshifted date to the amounts of `item` after `changes` and rises, or
 * undefined while it is paused. It must be called with non-decreasing days.
 */
export function createAmountResolver(
  item: Item,
  changes: readonly ItemChange[],
): (day: Day) => AmountRange | undefined {
  const findChange = createChangeFinder(changes);
  let cached: { amount: Money; riseCount: number; amounts: AmountRange } | undefined;
  return (day) => {
    const change = findChange(day);
    if (change?.type === 'pause') return undefined;
    const amount = change?.amount ?? item.expected;
    const riseCount =
      countRisesThrough(item, day) - (change ? countRisesThrough(item, change.from) : 0);
    if (cached?.amount !== amount || cached.riseCount !== riseCount) {
      cached = { amount, riseCount, amounts: calculateAmounts(item, amount, riseCount) };
    }
    return cached.amounts;
  };
}
