export type DecimalMark = '.' | ',';

const CURRENCY_OR_PERCENT = /[%$\u00a2-\u00a5\u20a0-\u20bf]/g;
const MINUS_VARIANTS = /[\u2212\u2013]/g;

// The integer part is plain digits, or groups of three (or two, as in 1,23,456) ending in three.
const UNSIGNED_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'\u2019]\d{2,3})*[,\s'\u2019]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'\u2019]\d{3})+)(?:,(\d*))?$/,
};

function splitSign(text: string): { isNegative: boolean; magnitude: string } {
  const negative = /^\((.*)\)$|^-(.*)$|^(.*)-$/.exec(text);
  const magnitude = negative?.[1] ?? negative?.[2] ?? negative?.[3] ?? text.replace(/^\+/, '');
  return { isNegative: negative !== null, magnitude: magnitude.trim() };
}

/**
 * Parses a number with optional grouping, sign and currency or percent symbol into a canonical
 * decimal string without redundant zeros. Returns undefined if `text` is not a number under
 * `decimalMark`.
 */
export function parseNumberText(text: string, decimalMark: DecimalMark): string | undefined {
  const bareText = text.replace(CURRENCY_OR_PERCENT, '').replace(MINUS_VARIANTS, '-').trim();
  const { isNegative, magnitude } = splitSign(bareText);
  const match = UNSIGNED_PATTERNS[decimalMark].exec(magnitude);
  if (!match || !/\d/.test(magnitude)) return undefined;
  const whole = (match[1] ?? '').replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = (match[2] ?? '').replace(/0+$/, '');
  const unsigned = fraction ? `${whole}.${fraction}` : whole;
  return isNegative && unsigned !== '0' ? `-${unsigned}` : unsigned;
}

/** Parses typed or pasted text with either decimal mark; `regionMark` decides if both fit. */
export function parseTypedNumber(text: string, regionMark: DecimalMark): string | undefined {
  return parseNumberText(text, regionMark) ?? parseNumberText(text, regionMark === '.' ? ',' : '.');
}
