import { MAX_COLUMN_COUNT } from '../refusal';
import { findClosingQuote, skipPadding } from './quotes';

export interface SplitRow {
  /** Unquoted but not trimmed. Splitting stops one cell past MAX_COLUMN_COUNT. */
  cells: string[];
  /** The first cell that opens a quote and does not close it. */
  unclosedCellIndex?: number;
}

export function splitCells(rowText: string, delimiter: string): SplitRow {
  if (!rowText.includes('"')) return { cells: rowText.split(delimiter, MAX_COLUMN_COUNT + 1) };
  const cells: string[] = [];
  let unclosedCellIndex: number | undefined;
  let cellEnd = -1;
  while (cellEnd < rowText.length && cells.length <= MAX_COLUMN_COUNT) {
    const start = skipPadding(rowText, cellEnd + 1, 1, delimiter);
    const startsWithQuote = rowText[start] === '"';
    const closingIndex = startsWithQuote ? findClosingQuote(rowText, start, delimiter) : -1;
    const delimiterIndex = rowText.indexOf(delimiter, Math.max(start, closingIndex));
    cellEnd = delimiterIndex < 0 ? rowText.length : delimiterIndex;
    if (closingIndex >= 0) {
      const content = rowText.slice(start + 1, closingIndex);
      cells.push(content.includes('"') ? content.split('""').join('"') : content);
    } else {
      // Typed text such as `"Big" shop` is taken literally.
      const content = rowText.slice(start, cellEnd);
      if (startsWithQuote && !content.includes('"', 1)) unclosedCellIndex ??= cells.length;
      cells.push(content);
    }
  }
  return { cells, unclosedCellIndex };
}
