import type { CollectionName, PlanRecord } from '../../domain/plan';
import type { Settings } from '../../domain/records';
import { createBadRow, type BadRow, type Problem, type SourceRow } from '../badRow';
import { RECORD_COLUMN } from '../columns';
import { visitInSteps, type Steps } from '../steps';
import type { Conventions } from './parseCell';
import { parseRow } from './parseRow';
import type { TableRow } from './readTable';

/** A row that is valid on its own. Its references are not yet checked. */
export interface RecordRow extends SourceRow {
  collection: CollectionName;
  record: PlanRecord;
}

export interface FileRecords {
  rowById: ReadonlyMap<string, RecordRow>;
  /** The settings that the file gives a value for. */
  settings: Partial<Settings>;
  badRows: readonly BadRow[];
}

/** Parses every row. Of two valid rows with one id, or two settings rows, the first is kept. */
export function* collectRecords(
  rows: readonly TableRow[],
  conventions: Conventions,
): Steps<FileRecords> {
  const rowById = new Map<string, RecordRow>();
  const badRows: BadRow[] = [];
  let settingsRow: { line: number; settings: Partial<Settings> } | undefined;

  function addRow(row: TableRow): Problem[] {
    const parsed = parseRow(row, conventions);
    if (!parsed.isValid) return parsed.problems;
    const { collection, values } = parsed;
    if (collection === 'settings') {
      if (settingsRow) {
        const params = { otherLine: settingsRow.line };
        return [{ column: RECORD_COLUMN, reason: 'repeatedSettings', params }];
      }
      const { formatVersion, ...settings } = values as Partial<Settings> & {
        formatVersion: number;
      };
      settingsRow = { line: row.line, settings };
      return [];
    }
    const record = values as PlanRecord;
    const otherLine = rowById.get(record.id)?.line;
    if (otherLine) return [{ column: 'id', reason: 'repeatedId', params: { otherLine } }];
    rowById.set(record.id, { line: row.line, cells: row.cells, collection, record });
    return [];
  }

  yield* visitInSteps(rows, (row) => {
    const problems = addRow(row);
    if (problems.length > 0) badRows.push(createBadRow(row, problems));
  });
  return { rowById, settings: settingsRow?.settings ?? {}, badRows };
}
