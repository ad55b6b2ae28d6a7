import { MAX_TEXT_LENGTH } from '../../domain/validation/fieldRules';
import { MAX_COLUMN_COUNT } from '../refusal';
import { findClosingQuote, skipPadding } from './quotes';

interface SplitRow {
  /** Unquoted but not trimmed. Splitting stops one cell past MAX_COLUMN_COUNT. */
  cells: string[];
  /** The first cell that opens a quote and does not close it. */
  unclosedCellIndex?: number;
}

function unescapeQuotes(content: string): string {
  // More pieces than this make a cell too long, and its file is refused, so the rest is not needed.
  return content.includes('"') ? content.split('""', MAX_TEXT_LENGTH + 2).join('"') : content;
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
      cells.push(unescapeQuotes(rowText.slice(start + 1, closingIndex)));
    } else {
      // Typed text such as `"Big" shop` is taken literally.
      const content = rowText.slice(start, cellEnd);
      if (startsWithQuote && !content.includes('"', 1)) unclosedCellIndex ??= cells.length;
      cells.push(content);
    }
  }
  return { cells, unclosedCellIndex };
}
