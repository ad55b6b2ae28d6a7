import { COLLECTION_NAMES, listReferenceFields, toFieldValues } from '../../domain/collections';
import type { Plan } from '../../domain/plan';
import { validateIntegrity } from '../../domain/validation/integrityRules';
import { createBadRow, type BadRow, type Problem } from '../badRow';
import type { FileRecords, RecordRow } from '../reading/collectRecords';
import { parseIdCell } from '../reading/parseCell';
import { scaleProgress, visitInSteps, type Steps } from '../steps';
import { mergeRows } from './mergeRows';

const REFERENCE_COLUMNS = new Map(
  COLLECTION_NAMES.map((name) => [name, listReferenceFields(name).map(([column]) => column)]),
);

function findBadDependency(
  { collection, record }: RecordRow,
  badLineById: ReadonlyMap<unknown, number>,
): Problem | undefined {
  for (const column of REFERENCE_COLUMNS.get(collection) ?? []) {
    const otherLine = badLineById.get(toFieldValues(record)[column]);
    if (otherLine) return { column, reason: 'dependsOnBadRow', params: { otherLine } };
  }
  return undefined;
}

/** Attributes each integrity violation of `mergedPlan` to the row that causes it. */
function findIntegrityProblems(
  mergedPlan: Plan,
  rowById: ReadonlyMap<unknown, RecordRow>,
): Map<RecordRow, Problem[]> {
  const problemsByRow = new Map<RecordRow, Problem[]>();
  validateIntegrity(mergedPlan).forEach(({ record, field, reason, params }) => {
    const ownRow = rowById.get(record.id);
    // Ids are unique within the file, so a duplicate always involves a record of the plan.
    const isCausedByOwnRow = ownRow?.record === record && reason !== 'duplicateId';
    const row = isCausedByOwnRow ? ownRow : rowById.get(toFieldValues(record)[field]);
    const problem: Problem = isCausedByOwnRow
      ? { column: field, reason, params }
      : { column: 'id', reason: 'conflictsWithPlan' };
    if (!row) return;
    const problems = problemsByRow.get(row) ?? [];
    if (problems.some(({ column }) => column === problem.column)) return;
    problemsByRow.set(row, [...problems, problem]);
  });
  return problemsByRow;
}

/**
 * Merges `records` into `basePlan`, skipping each row that depends on a skipped row or would break
 * the plan's integrity. References are at most four deep, which bounds the number of passes.
 */
export function* resolveRows(
  records: FileRecords,
  basePlan: Plan,
): Steps<{ plan: Plan; rowById: ReadonlyMap<string, RecordRow>; badRows: BadRow[] }> {
  const rowById = new Map(records.rowById);
  const badRows = records.badRows.slice();
  const badLineById = new Map<unknown, number>();
  badRows.forEach(({ cells, line }) => {
    const id = cells.id && parseIdCell(cells.id);
    if (id && !rowById.has(id)) badLineById.set(id, line);
  });

  function skipRow(problems: Problem[], row: RecordRow): void {
    rowById.delete(row.record.id);
    badLineById.set(row.record.id, row.line);
    badRows.push(createBadRow(row, problems));
  }

  function skipIfDependent(row: RecordRow): void {
    const problem = findBadDependency(row, badLineById);
    if (problem) skipRow([problem], row);
  }

  // The number of passes is unknown, so each one takes half of the remaining progress.
  for (let remaining = 1; ; remaining /= 2) {
    const badRowCount = badRows.length;
    const candidates = badLineById.size > 0 ? Array.from(rowById.values()) : [];
    const passEnd = 1 - remaining / 2;
    yield* scaleProgress(1 - remaining, passEnd, visitInSteps(candidates, skipIfDependent));
    if (badRows.length > badRowCount) continue;
    const plan = mergeRows(basePlan, rowById);
    yield passEnd;
    findIntegrityProblems(plan, rowById).forEach(skipRow);
    if (badRows.length === badRowCount) {
      return { plan, rowById, badRows: badRows.sort((first, second) => first.line - second.line) };
    }
  }
}
