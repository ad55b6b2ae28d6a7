import type { Problem, SourceRow } from '../badRow';
import { findRowType, RECORD_COLUMN, type RowType } from '../columns';
import { scaleProgress, visitInSteps, type Steps } from '../steps';
import { unescapeFormula } from '../syntax/formulaEscape';
import type { RawRow } from '../syntax/rowReader';
import { splitCells } from '../syntax/splitCells';
import { findHeader, getColumnLabel, type Header } from './findHeader';
import { scanRows } from './scanRows';

export interface TableRow extends SourceRow {
  /** Undefined if the `record` cell is empty or unknown. */
  rowType: RowType | undefined;
  /** Set if the cells cannot be trusted to stand under their headings. */
  syntaxProblem: Problem | undefined;
}

interface Table {
  rows: TableRow[];
  /** The headings of the ignored columns. "" stands for values under no heading. */
  unknownColumns: string[];
}

function mapCellsToColumns(row: RawRow, header: Header, unknownColumns: Set<string>): TableRow {
  const { cells: rawCells, unclosedCellIndex } = splitCells(row.text, header.delimiter);
  const cells: Record<string, string> = {};
  let syntaxProblem: Problem | undefined;
  for (let index = 0; index < rawCells.length; index++) {
    const rawCell = rawCells[index];
    const text = rawCell && unescapeFormula(rawCell.trim());
    if (!text) continue;
    if (index === unclosedCellIndex) {
      syntaxProblem ??= { column: getColumnLabel(header, index), reason: 'unclosedQuote' };
    }
    const column = header.columns[index];
    const heading = header.headings[index];
    if (column !== undefined) cells[column] = text;
    else if (heading !== undefined) unknownColumns.add(heading);
    else syntaxProblem ??= { column: getColumnLabel(header, index), reason: 'extraCell' };
  }
  return { line: row.line, cells, rowType: findRowType(cells[RECORD_COLUMN] ?? ''), syntaxProblem };
}

function isDataRow(row: TableRow, header: Header): boolean {
  // Sorting a whole sheet moves the header down, so a row above it can be a record, not a title.
  if (row.rowType) return true;
  if (row.line < header.line) return false;
  return row.syntaxProblem !== undefined || Object.keys(row.cells).length > 0;
}

/** Reads the file's layout: which text stands in which column of which row. */
export function* readTable(fileText: string): Steps<Table> {
  const text = fileText.startsWith('\ufeff') ? fileText.slice(1) : fileText;
  const header = findHeader(text);
  const rawRows = yield* scaleProgress(0, 0.2, scanRows(text, header));
  const unknownColumns = new Set(
    header.headings.filter((heading, index) => heading && !header.columns[index]),
  );
  const rows: TableRow[] = [];
  const mapRows = visitInSteps(rawRows, (rawRow) => {
    const row = mapCellsToColumns(rawRow, header, unknownColumns);
    if (isDataRow(row, header)) rows.push(row);
  });
  yield* scaleProgress(0.2, 1, mapRows);
  return { rows, unknownColumns: Array.from(unknownColumns) };
}
