import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { previewImport } from '../../src/csv/previewImport';
import { readCsv } from '../../src/csv/readCsv';
import { runAllSteps } from '../../src/csv/steps';
import { EMPTY_PLAN } from '../../src/domain/plan';

export function readFixture(relativePath) {
  return readFileSync(join(__dirname, '../fixtures', relativePath), 'utf8');
}

/** Builds a file from rows of `{ column: text }`. Cells are written verbatim, without quoting. */
export function buildCsv(rows, delimiter = ';') {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const cells = rows.map((row) => columns.map((column) => row[column] ?? ''));
  return [columns, ...cells].map((row) => row.join(delimiter)).join('\n');
}

export function buildAccountRow(overrides = {}) {
  const defaults = { name: 'Current account', type: 'current', balance: '1000' };
  return { record: 'account', id: 'account', ...defaults, balanceDate: '2027-01-07', ...overrides };
}

export function buildItemRow(overrides = {}) {
  return {
    record: 'item',
    id: 'item',
    name: 'Rent',
    accountId: 'account',
    kind: 'recurring',
    direction: 'out',
    expected: '200',
    start: '2027-02-01',
    scheduleUnit: 'month',
    ...overrides,
  };
}

export function readCsvText(text, answers = {}) {
  return runAllSteps(readCsv(text, answers));
}

/** Returns the preview of importing `text`, and throws if the file is refused or ambiguous. */
export function previewCsv(text, { plan = EMPTY_PLAN, mode = 'replace', answers = {} } = {}) {
  const result = readCsvText(text, answers);
  if (result.status !== 'read') throw new Error(`Unreadable CSV: ${JSON.stringify(result)}`);
  return runAllSteps(previewImport(result.contents, plan, mode));
}

/** Lists each problem of a preview as `[line, column, reason]`. */
export function listProblems(preview) {
  return preview.badRows.flatMap(({ line, problems }) =>
    problems.map(({ column, reason }) => [line, column, reason]),
  );
}

/** Returns the plan in `text`, and throws if any row is bad. */
export function importCsv(text, options = {}) {
  const preview = previewCsv(text, options);
  if (preview.badRows.length > 0) throw new Error(`Bad CSV rows: ${listProblems(preview)}`);
  return preview.plan;
}
