import { findColumn, RECORD_COLUMN } from '../columns';
import { RefusalError } from '../refusal';
import { createRowReader } from '../syntax/rowReader';
import { splitCells } from '../syntax/splitCells';

const DELIMITERS = [',', ';', '\t'];
const SEARCH_LENGTH = 100_000;

export interface Header {
  line: number;
  delimiter: string;
  /** The trimmed text of each header cell. */
  headings: string[];
  /** The column that each header cell names, or undefined if it is unknown. */
  columns: (string | undefined)[];
}

function findHeaderRow(text: string, delimiter: string): Header | undefined {
  const reader = createRowReader(text, delimiter);
  for (let row = reader.readRow(); row; row = reader.readRow()) {
    if (!row.text.toLowerCase().includes(RECORD_COLUMN)) continue;
    const headings = splitCells(row.text, delimiter).cells.map((cell) => cell.trim());
    const columns = headings.map(findColumn);
    if (columns.includes(RECORD_COLUMN) && columns.filter(Boolean).length > 1) {
      return { line: row.line, delimiter, headings, columns };
    }
  }
  return undefined;
}

function assertUniqueColumns({ columns, line }: Header): void {
  const column = columns.find((name, index) => name && columns.indexOf(name) < index);
  if (column) throw new RefusalError('duplicateColumn', { line, column });
}

/** Finds the first row that names the `record` column and another, and with it the delimiter. */
export function findHeader(text: string): Header {
  const prefix = text.slice(0, SEARCH_LENGTH);
  const declaredDelimiter = /^"?sep=([^"\r\n])/i.exec(prefix)?.[1];
  for (const delimiter of declaredDelimiter ? [declaredDelimiter, ...DELIMITERS] : DELIMITERS) {
    const header = findHeaderRow(prefix, delimiter);
    if (header) {
      assertUniqueColumns(header);
      return header;
    }
  }
  if (text.trim() === '') throw new RefusalError('emptyFile');
  // ASCII text saved as UTF-16 without a byte-order mark is valid UTF-8, full of NULs.
  throw new RefusalError(prefix.includes('\0') ? 'notUtf8' : 'noHeader');
}

/** Names the column at `index` for a message: by its name, or else by its 1-based position. */
export function getColumnLabel(header: Header, index: number): string {
  return header.columns[index] ?? String(index + 1);
}
