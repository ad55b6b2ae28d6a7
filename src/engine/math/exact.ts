import {
  ExactDecimal,
  roundToMoney,
  scaleMoney,
  sumMoney,
  toMoney,
  type Money,
  type Rate,
} from '../../domain/money';

/** The largest magnitude, in minor units, that the engine computes with. It is just below 2^53. */
export const MAX_EXACT = 9e15;

const DAYS_PER_YEAR = 365;

/** Replaces a value beyond MAX_EXACT with NaN, which propagates to every figure derived from it. */
export function guardExact(minorUnits: number): Money {
  return toMoney(Math.abs(minorUnits) <= MAX_EXACT ? minorUnits : NaN);
}

export function sumExact(amounts: readonly number[]): Money {
  return guardExact(sumMoney(amounts));
}

export type RateCalculator = (minorUnits: number) => Money;

/** Parses `rate` into a ratio: 2.5 is 25 / 1000. The ratio is exact if both are safe integers. */
export function parseRate(rate: Rate) {
  const percent = new ExactDecimal(rate);
  const scale = `1e${percent.decimalPlaces()}`;
  return { percent, numerator: percent.times(scale).toNumber(), denominator: Number(scale) * 100 };
}

/** Returns a function that computes `rate` percent of a value over `divisor`, rounded once. */
export function createPercentCalculator(rate: Rate, divisor = 1): RateCalculator {
  const { percent, numerator, denominator: rateDenominator } = parseRate(rate);
  const denominator = rateDenominator * divisor;
  if (Number.isSafeInteger(numerator) && Number.isSafeInteger(denominator)) {
    return (minorUnits) => scaleMoney(minorUnits, numerator, denominator);
  }
  return (minorUnits) => roundToMoney(percent.times(minorUnits).dividedBy(100 * divisor));
}

/** Returns a function from a sum of daily closing balances to the interest on it at `apr`. */
export function createInterestCalculator(apr: Rate | undefined): RateCalculator {
  if (apr === undefined || apr === '0') return () => toMoney(0);
  const calculateInterest = createPercentCalculator(apr, DAYS_PER_YEAR);
  return (balanceDays) =>
    Math.abs(balanceDays) <= MAX_EXACT ? calculateInterest(balanceDays) : toMoney(NaN);
}
