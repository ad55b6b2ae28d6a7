import type { FieldDefinition, FieldValues } from '../../domain/collections';
import { validateFields, validateRecord } from '../../domain/validation/validateRecord';
import type { Problem, SourceRow } from '../badRow';
import { RECORD_COLUMN, ROW_TYPES, type RowType } from '../columns';
import { explainParseFailure, parseCell, parseIdCell, type Conventions } from './parseCell';
import type { TableRow } from './readTable';

type ParsedRow =
  | { isValid: true; collection: RowType['collection']; values: object }
  | { isValid: false; problems: Problem[] };

/** Stands in for a cell that did not parse. It fails the validation of every field type. */
const UNPARSED = NaN;

const RECORD_NAMES = ROW_TYPES.map((rowType) => rowType.recordName).join(', ');

function parseValues(rowType: RowType, { cells }: SourceRow, conventions: Conventions) {
  const values: Record<string, unknown> = {};
  for (const column in rowType.fields) {
    const definition = rowType.fields[column] as FieldDefinition;
    const text = cells[column];
    if (text === undefined) {
      if (definition.defaultValue !== undefined) values[column] = definition.defaultValue;
    } else if (column === 'id' || definition.type === 'reference') {
      values[column] = parseIdCell(text);
    } else {
      values[column] = parseCell(definition, text, conventions) ?? UNPARSED;
    }
  }
  return values;
}

function findValueProblems(
  { collection, fields }: RowType,
  { cells }: SourceRow,
  values: FieldValues,
  conventions: Conventions,
): Problem[] {
  const violations =
    collection === 'settings' ? validateFields(fields, values) : validateRecord(collection, values);
  return violations.map(({ field: column, reason, params }) => {
    const definition = fields[column];
    const parseFailure =
      definition && Object.is(values[column], UNPARSED)
        ? explainParseFailure(definition, cells[column] ?? '', conventions)
        : undefined;
    return { column, reason: parseFailure ?? reason, params };
  });
}

/** Ignoring such a value would hide a shifted row, or an item's end typed under `until`. */
function findUnusedColumns({ fields, recordName }: RowType, { cells }: SourceRow): Problem[] {
  return Object.keys(cells)
    .filter((column) => column !== RECORD_COLUMN && !(column in fields))
    .map((column) => ({ column, reason: 'unusedColumn', params: { recordName } }));
}

/** Converts a row to a record and checks it by the rules that need no other row. */
export function parseRow(row: TableRow, conventions: Conventions): ParsedRow {
  const { rowType, syntaxProblem } = row;
  if (syntaxProblem) return { isValid: false, problems: [syntaxProblem] };
  if (!rowType) {
    const params = { allowed: RECORD_NAMES };
    return {
      isValid: false,
      problems: [{ column: RECORD_COLUMN, reason: 'unknownValue', params }],
    };
  }
  const values = parseValues(rowType, row, conventions);
  const problems = findValueProblems(rowType, row, values, conventions).concat(
    findUnusedColumns(rowType, row),
  );
  if (problems.length > 0) return { isValid: false, problems };
  return { isValid: true, collection: rowType.collection, values };
}
