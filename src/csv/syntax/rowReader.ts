import { findClosingQuote, isCellBoundary, skipPadding } from './quotes';

export interface RawRow {
  /** The 1-based line that the row starts on. A quoted cell can span lines. */
  line: number;
  text: string;
}

interface RowReader {
  /** Returns the next row, blank or not, or undefined at the end of the text. */
  readRow(): RawRow | undefined;
  getProgress(): number;
}

/**
 * Returns a function that finds the next `character`, or `text.length` if there is none. Its
 * argument must never decrease; remembering the last match keeps a whole scan linear.
 */
function createFinder(text: string, character: string): (fromIndex: number) => number {
  let matchIndex = -1;
  return (fromIndex) => {
    if (matchIndex < fromIndex) {
      const index = text.indexOf(character, fromIndex);
      matchIndex = index < 0 ? text.length : index;
    }
    return matchIndex;
  };
}

/** Splits `text` into rows at CRLF, LF or CR, without splitting them into cells. */
export function createRowReader(text: string, delimiter: string): RowReader {
  const findQuote = createFinder(text, '"');
  const findDelimiter = createFinder(text, delimiter);
  const findReturn = createFinder(text, '\r');
  const findLineFeed = createFinder(text, '\n');
  let rowStart = 0;
  let line = 1;

  const findLineEnd = (index: number) => Math.min(findReturn(index), findLineFeed(index));

  function consumeLineEnd(index: number): number {
    line++;
    return text[index] === '\r' && text[index + 1] === '\n' ? index + 2 : index + 1;
  }

  function findRowEnd(): number {
    let lineEnd = findLineEnd(rowStart);
    let quoteIndex = findQuote(rowStart);
    while (quoteIndex < lineEnd) {
      const previous = text[skipPadding(text, quoteIndex - 1, -1, delimiter)];
      const opensCell = isCellBoundary(previous, delimiter);
      const closingIndex = opensCell ? findClosingQuote(text, quoteIndex, delimiter) : -1;
      while (lineEnd < closingIndex) lineEnd = findLineEnd(consumeLineEnd(lineEnd));
      const cellEnd = Math.min(findDelimiter(Math.max(quoteIndex, closingIndex)), lineEnd);
      quoteIndex = findQuote(cellEnd);
    }
    return lineEnd;
  }

  return {
    readRow() {
      if (rowStart >= text.length) return undefined;
      const firstLine = line;
      const rowEnd = findRowEnd();
      const row = { line: firstLine, text: text.slice(rowStart, rowEnd) };
      rowStart = consumeLineEnd(rowEnd);
      return row;
    },
    getProgress: () => Math.min(rowStart / text.length, 1),
  };
}
