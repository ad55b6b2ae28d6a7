import { ExactDecimal } from './money';

export type DecimalMark = '.' | ',';

/** Bounds the work on hostile input. No amount or rate needs more characters. */
const MAX_NUMBER_LENGTH = 64;

// The cent sign and "p" are left out on purpose: "50p" is not 50.00.
const CURRENCY = /[A-Z]{0,2}\$|[\u00a3-\u00a5\u20a0-\u20bf]|GBP|USD|EUR|CHF|CAD|AUD|NZD|INR/i;
const UNIT_PATTERNS = {
  currency: CURRENCY,
  percent: /%/,
  any: new RegExp(`%|${CURRENCY.source}`, 'i'),
};
const MINUS_VARIANTS = /[\u2212\u2013]/g;

// The integer part is plain digits, or groups of three (or two, as in 1,23,456) that end in three
// and share one separator. The captures are the integer part, separator, fraction and exponent.
const UNSIGNED_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}([,\s'\u2019])(?:\d{2,3}\2)*\d{3})(?:\.(\d*))?(e[+-]?\d{1,3})?$/i,
  ',': /^(\d*|[1-9]\d{0,2}([.\s'\u2019])(?:\d{3}\2)*\d{3})(?:,(\d*))?(e[+-]?\d{1,3})?$/i,
};

type NumberUnit = keyof typeof UNIT_PATTERNS | 'none';

/** Removes one unit symbol, unless it stands between digits. */
function removeUnit(text: string, unit: NumberUnit): string {
  const match = unit === 'none' ? null : UNIT_PATTERNS[unit].exec(text);
  if (!match) return text;
  const prefix = text.slice(0, match.index);
  const suffix = text.slice(match.index + match[0].length);
  if (/\d/.test(prefix) && /\d/.test(suffix)) return text;
  // A spreadsheet's accounting format writes zero as a symbol and a dash.
  return (prefix + suffix).trim() === '-' ? '0' : prefix + suffix;
}

function splitSign(text: string): { isNegative: boolean; magnitude: string } {
  const negative = /^\((.*)\)$|^-(.*)$|^(.*\d)\s*-$/.exec(text);
  const magnitude = negative?.[1] ?? negative?.[2] ?? negative?.[3] ?? text.replace(/^\+/, '');
  return { isNegative: negative !== null, magnitude: magnitude.trim() };
}

function parseUnsigned(magnitude: string, decimalMark: DecimalMark): string | undefined {
  const match = UNSIGNED_PATTERNS[decimalMark].exec(magnitude);
  if (!match || !(match[1] || match[3])) return undefined;
  const whole = (match[1] ?? '').replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = (match[3] ?? '').replace(/0+$/, '');
  const mantissa = fraction ? `${whole}.${fraction}` : whole;
  return match[4] ? new ExactDecimal(mantissa + match[4]).toFixed() : mantissa;
}

/**
 * Parses a number with optional grouping, sign, exponent and `unit` symbol into a canonical decimal
 * string without redundant zeros. Returns undefined if `text` is not a number under `decimalMark`.
 */
export function parseNumberText(
  text: string,
  decimalMark: DecimalMark,
  unit: NumberUnit = 'any',
): string | undefined {
  if (text.length > MAX_NUMBER_LENGTH) return undefined;
  const bareText = removeUnit(text.replace(MINUS_VARIANTS, '-'), unit).trim();
  const { isNegative, magnitude } = splitSign(bareText);
  const unsigned = parseUnsigned(magnitude, decimalMark);
  if (unsigned === undefined || unsigned.length >= MAX_NUMBER_LENGTH) return undefined;
  return isNegative && unsigned !== '0' ? `-${unsigned}` : unsigned;
}

/** Parses typed or pasted text with either decimal mark; `regionMark` decides if both fit. */
export function parseTypedNumber(text: string, regionMark: DecimalMark): string | undefined {
  // Spreadsheets write exponents, but a typed one is a mistyped digit.
  if (/e[+-]?\d/i.test(text)) return undefined;
  return parseNumberText(text, regionMark) ?? parseNumberText(text, regionMark === '.' ? ',' : '.');
}
