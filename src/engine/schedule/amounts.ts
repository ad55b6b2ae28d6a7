import type Decimal from 'decimal.js';
import { roundToMoney, scaleMoney, type Money } from '../../domain/money';
import type { Item } from '../../domain/records';
import { parseRate } from '../math/exact';

/** Gives one of an item's amounts when its expected amount is `amount`, after `riseCount` rises. */
type AmountCalculator = (original: Money, amount: Money, riseCount: number) => Money;

/** Returns a memoised function from a number of rises of `percent` to their compound factor. */
function createGrowthCalculator(percent: Decimal): (riseCount: number) => Decimal {
  const factors: Decimal[] = [];
  return (riseCount) => {
    const yearly = (factors[1] ??= percent.dividedBy(100).plus(1));
    return (factors[riseCount] ??= factors[riseCount - 1]?.times(yearly) ?? yearly.pow(riseCount));
  };
}

/**
 * Scales an original low, expected or high amount and raises it together, then rounds once. The
 * factor is a ratio of integers for as long as those are exact, which is much faster on Hermes.
 */
export function createAmountCalculator({ expected, risePercent }: Item): AmountCalculator {
  if (risePercent === undefined)
    return (original, amount) => scaleMoney(original, amount, expected);
  const rise = parseRate(risePercent);
  const getGrowth = createGrowthCalculator(rise.percent);

  return (original, amount, riseCount) => {
    const isScaled = amount !== expected;
    let numerator = isScaled ? amount : 1;
    let denominator = isScaled ? expected : 1;
    for (let riseIndex = 0; riseIndex < riseCount; riseIndex++) {
      numerator *= rise.denominator + rise.numerator;
      denominator *= rise.denominator;
    }
    if (Number.isSafeInteger(original * numerator) && Number.isSafeInteger(denominator)) {
      return scaleMoney(original, numerator, denominator);
    }
    const raised = getGrowth(riseCount).times(original);
    return roundToMoney(isScaled ? raised.times(amount).dividedBy(expected) : raised);
  };
}
