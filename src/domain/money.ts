import Decimal from 'decimal.js';

/** An integer count of minor units (pence, cents). */
export type Money = number & { readonly brand: 'Money' };

/** A non-negative percentage as a canonical decimal string, such as "19.9". */
export type Rate = string & { readonly brand: 'Rate' };

export const MAX_MONEY = 999_999_999_999 as Money;
export const MAX_RATE_PERCENT = 2000;

/** decimal.js, configured to round half away from zero. */
export const ExactDecimal = Decimal.clone({ precision: 50, rounding: Decimal.ROUND_HALF_UP });

/** Brands the result of integer arithmetic on minor units. Adding 0 normalises -0. */
export function toMoney(minorUnits: number): Money {
  return (minorUnits + 0) as Money;
}

export function sumMoney(amounts: readonly number[]): Money {
  return toMoney(amounts.reduce((total, amount) => total + amount, 0));
}

/** Rounds a fractional count of minor units half away from zero. */
export function roundToMoney(minorUnits: Decimal): Money {
  return toMoney(minorUnits.round().toNumber());
}

/**
 * Returns `amount * numerator / denominator`, rounded half away from zero, with no fractional
 * intermediate value. All arguments are integers and `denominator` is positive.
 */
export function scaleMoney(amount: number, numerator: number, denominator: number): Money {
  const product = amount * numerator;
  if (!Number.isSafeInteger(product)) {
    return roundToMoney(new ExactDecimal(amount).times(numerator).dividedBy(denominator));
  }
  const remainder = product % denominator;
  const quotient = (product - remainder) / denominator;
  const roundsAway = Math.abs(remainder) * 2 >= denominator;
  return toMoney(roundsAway ? quotient + Math.sign(product) : quotient);
}

/** Parses a canonical decimal string ("-12.5"). Returns undefined beyond two decimal places. */
export function parseDecimalMoney(text: string): Money | undefined {
  const match = /^(-?\d+)(?:\.(\d{1,2}))?$/.exec(text);
  if (!match) return undefined;
  const [, whole, fraction = ''] = match;
  return toMoney(Number(whole + fraction.padEnd(2, '0')));
}

/** Formats `amount` with a dot and two decimal places, independent of locale. */
export function formatDecimalMoney(amount: number): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Canonicalises a percentage, so that "19.90" and "19.9" compare equal. */
export function toRate(percent: Decimal.Value): Rate {
  return new ExactDecimal(percent).toFixed() as Rate;
}
