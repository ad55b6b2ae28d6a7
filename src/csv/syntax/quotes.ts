/** Quotes `text` if it holds a quote, a line break or any delimiter that a reader may assume. */
export function quoteCell(text: string): string {
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** Returns the first index from `index`, moving by `direction`, that is not padding. */
export function skipPadding(
  text: string,
  index: number,
  direction: 1 | -1,
  delimiter: string,
): number {
  for (let position = index; ; position += direction) {
    const character = text[position];
    const isPadding = character === ' ' || character === '\u00a0' || character === '\t';
    if (!isPadding || character === delimiter) return position;
  }
}

export function isCellBoundary(character: string | undefined, delimiter: string): boolean {
  return (
    character === delimiter || character === undefined || character === '\r' || character === '\n'
  );
}

/**
 * Returns the index of the quote that closes the cell opened at `openingIndex`, or -1 if the next
 * unescaped quote is missing or does not end a cell.
 */
export function findClosingQuote(text: string, openingIndex: number, delimiter: string): number {
  let index = text.indexOf('"', openingIndex + 1);
  while (index >= 0 && text[index + 1] === '"') index = text.indexOf('"', index + 2);
  if (index < 0) return -1;
  return isCellBoundary(text[skipPadding(text, index + 1, 1, delimiter)], delimiter) ? index : -1;
}
