import { MAX_TEXT_LENGTH } from '../../domain/validation/fieldRules';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, RefusalError } from '../refusal';
import { ROWS_PER_STEP, type Steps } from '../steps';
import { unescapeFormula } from '../syntax/formulaEscape';
import { createRowReader, type RawRow } from '../syntax/rowReader';
import { splitCells } from '../syntax/splitCells';
import { getColumnLabel, type Header } from './findHeader';

const CONTENT = /[^\s,;"]/;

function assertCellLimits({ line, text }: RawRow, header: Header): void {
  if (text.length <= MAX_TEXT_LENGTH) return;
  const { cells } = splitCells(text, header.delimiter);
  if (cells.length > MAX_COLUMN_COUNT) throw new RefusalError('tooManyColumns', { line });
  const index = cells.findIndex((cell) => unescapeFormula(cell.trim()).length > MAX_TEXT_LENGTH);
  if (index >= 0) {
    throw new RefusalError('fieldTooLong', { line, column: getColumnLabel(header, index) });
  }
}

/**
 * Lists the rows other than the header and blank ones. It is a cheap first pass, so that a file
 * past a size limit is refused before any value is parsed.
 */
export function* scanRows(text: string, header: Header): Steps<RawRow[]> {
  const reader = createRowReader(text, header.delimiter);
  const rows: RawRow[] = [];
  let dataRowCount = 0;

  /** Returns whether any rows may remain. */
  function scanBatch(): boolean {
    for (let count = 0; count < ROWS_PER_STEP; count++) {
      const row = reader.readRow();
      if (!row) return false;
      assertCellLimits(row, header);
      if (row.line === header.line || row.text === '' || !CONTENT.test(row.text)) continue;
      if (row.line > header.line) dataRowCount++;
      if (dataRowCount > MAX_ROW_COUNT) throw new RefusalError('tooManyRows');
      rows.push(row);
    }
    return true;
  }

  while (scanBatch()) yield reader.getProgress();
  return rows;
}
