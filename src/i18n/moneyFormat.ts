import { formatDecimalMoney, scaleMoney } from '../domain/money';
import type { DecimalMark } from '../domain/numberText';
import { common } from './en/common';

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

const COMPACT_UNITS = [
  { minorUnits: 1e5, suffix: 'k' },
  { minorUnits: 1e8, suffix: 'm' },
  { minorUnits: 1e11, suffix: 'bn' },
];
const LARGEST_COMPACT_UNIT = { minorUnits: 1e14, suffix: 'tn' };
const MAX_UNABBREVIATED = 99_999_00;

function formatSign(amount: number, showsPlus = false): string {
  if (amount < 0) return MINUS_SIGN;
  return showsPlus && amount > 0 ? '+' : '';
}

/** Reads the conventions from formatted samples, since Hermes on iOS has no `formatToParts`. */
function readConventions(locale: string, currency: string) {
  const sample = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(1);
  const decimalMark: DecimalMark = sample.includes('1,00') ? ',' : '.';
  const isSymbolLast = sample.startsWith('1');
  const hasGap = isSymbolLast || /€\s/.test(sample) || /[a-z.]$/i.test(currency);
  return {
    decimalMark,
    isSymbolLast,
    hasLatinDigits: sample.includes('1'),
    gap: hasGap ? NO_BREAK_SPACE : '',
  };
}

/** Creates formatters for integer minor units. `currency` is a symbol, not an ISO code. */
export function createMoneyFormat(locale: string, currency: string) {
  const { decimalMark, isSymbolLast, hasLatinDigits, gap } = readConventions(locale, currency);
  // Amounts use Latin digits, and Hermes on iOS ignores the `numberingSystem` option.
  const integerFormat = new Intl.NumberFormat(hasLatinDigits ? locale : 'en');

  /** Rewrites a canonical decimal string with the region's decimal mark. */
  const formatDecimal = (decimal: string) => decimal.replace('.', decimalMark);

  function formatMagnitude(amount: number): string {
    if (!Number.isSafeInteger(amount)) return common.tooLarge;
    const [whole, fraction] = formatDecimalMoney(Math.abs(amount)).split('.');
    const digits = `${integerFormat.format(Number(whole))}${decimalMark}${fraction}`;
    return isSymbolLast ? `${digits}${gap}${currency}` : `${currency}${gap}${digits}`;
  }

  function formatCompactMagnitude(magnitude: number): string {
    if (!Number.isSafeInteger(magnitude)) return common.tooLarge;
    const wholeUnits = scaleMoney(magnitude, 1, 100);
    if (wholeUnits < 1000) return String(wholeUnits);
    const { minorUnits, suffix } =
      COMPACT_UNITS.find((unit) => scaleMoney(magnitude, 1, unit.minorUnits) < 1000) ??
      LARGEST_COMPACT_UNIT;
    const tenths = scaleMoney(magnitude, 1, minorUnits / 10);
    if (tenths >= 1000 || tenths % 10 === 0) return scaleMoney(magnitude, 1, minorUnits) + suffix;
    return `${String(tenths).slice(0, -1)}${decimalMark}${tenths % 10}${suffix}`;
  }

  function formatRoundedMagnitude(magnitude: number): string {
    if (magnitude > 0 && magnitude < 1_00) return formatDecimal(formatDecimalMoney(magnitude));
    if (magnitude <= MAX_UNABBREVIATED) return integerFormat.format(scaleMoney(magnitude, 1, 100));
    return formatCompactMagnitude(magnitude);
  }

  return {
    currency,
    decimalMark,
    formatDecimal,
    /** "1,234". */
    formatCount: (count: number) => integerFormat.format(count),
    /** "−£1,234.50". */
    formatMoney: (amount: number) => formatSign(amount) + formatMagnitude(amount),
    /** "+£1,234.50". */
    formatSignedMoney: (amount: number) => formatSign(amount, true) + formatMagnitude(amount),
    /** "1.5k": rounded, with no symbol. */
    formatCompactMoney: (amount: number) =>
      formatSign(amount) + formatCompactMagnitude(Math.abs(amount)),
    /** "1,235": at most five digits, with no symbol. An amount under 1 keeps its decimals. */
    formatRoundedMoney: (amount: number) =>
      formatSign(amount) + formatRoundedMagnitude(Math.abs(amount)),
    /** "+1,235". */
    formatSignedRoundedMoney: (amount: number) =>
      formatSign(amount, true) + formatRoundedMagnitude(Math.abs(amount)),
    /** "19.9%". */
    formatRate: (rate: string) => `${formatDecimal(rate)}%`,
  };
}
