import { toFieldValues, type FieldDefinition } from '../domain/collections';
import { formatIsoDay, type Day } from '../domain/day';
import { formatDecimalMoney, type Money } from '../domain/money';
import { compareCodeUnits, compareIds } from '../domain/ordering';
import type { Plan } from '../domain/plan';
import { COLUMNS, FORMAT_VERSION, RECORD_COLUMN, ROW_TYPES, type RowType } from './columns';
import { escapeFormula } from './syntax/formulaEscape';
import { quoteCell } from './syntax/quotes';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

function formatCell(definition: FieldDefinition, value: unknown): string {
  switch (definition.type) {
    case 'text':
    case 'reference':
      return quoteCell(escapeFormula(String(value)));
    case 'money':
      return formatDecimalMoney(value as Money);
    case 'day':
      return formatIsoDay(value as Day);
    default:
      return String(value);
  }
}

function listRecords(plan: Plan, { collection }: RowType): object[] {
  if (collection === 'settings') return [{ ...plan.settings, formatVersion: FORMAT_VERSION }];
  return [...plan[collection]].sort(compareIds);
}

function formatRows(plan: Plan, rowType: RowType): string[] {
  const emptyRow = COLUMNS.map((column) => (column === RECORD_COLUMN ? rowType.recordName : ''));
  const fields = Object.entries(rowType.fields).map(([name, definition]) => ({
    name,
    definition,
    columnIndex: COLUMNS.indexOf(name),
  }));
  return listRecords(plan, rowType).map((record) => {
    const values = toFieldValues(record);
    const cells = emptyRow.slice();
    fields.forEach(({ name, definition, columnIndex }) => {
      if (values[name] !== undefined) cells[columnIndex] = formatCell(definition, values[name]);
    });
    return cells.join(',');
  });
}

/** Returns the whole plan as one RFC 4180 file, to be written as UTF-8. */
export function exportPlan(plan: Plan): string {
  const rowTypes = [...ROW_TYPES].sort((a, b) => compareCodeUnits(a.recordName, b.recordName));
  const rows = rowTypes.flatMap((rowType) => formatRows(plan, rowType));
  return BYTE_ORDER_MARK + COLUMNS.join(',') + LINE_END + rows.join(LINE_END) + LINE_END;
}
