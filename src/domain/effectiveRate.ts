import { ExactDecimal, toRate, type Rate } from './money';

const POSTINGS_PER_YEAR = 12;
const NOMINAL_DECIMAL_PLACES = 4;

/** Converts an effective annual percentage (EAR or AER) to the nominal one that compounds monthly. */
export function convertEffectiveRate(effectivePercent: string): Rate {
  const annualFactor = new ExactDecimal(effectivePercent).dividedBy(100).plus(1);
  // The twelfth root, without decimal.js's much slower fractional power.
  const monthlyFactor = annualFactor.squareRoot().squareRoot().cubeRoot();
  const nominalPercent = monthlyFactor.minus(1).times(100 * POSTINGS_PER_YEAR);
  return toRate(nominalPercent.toDecimalPlaces(NOMINAL_DECIMAL_PLACES));
}
