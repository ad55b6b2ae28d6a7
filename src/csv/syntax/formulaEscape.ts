const FORMULA_START = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would otherwise evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text[0] === "'" && FORMULA_START.test(text) ? text.slice(1) : text;
}
