import {
  COLLECTION_NAMES,
  COLLECTIONS,
  SETTINGS_FIELDS,
  type FieldDefinition,
} from '../domain/collections';
import type { CollectionName } from '../domain/plan';

export const FORMAT_VERSION = 1;
export const RECORD_COLUMN = 'record';

/** One value of the `record` column, and the columns that such a row uses. */
export interface RowType {
  recordName: string;
  collection: CollectionName | 'settings';
  fields: Readonly<Record<string, FieldDefinition>>;
}

const OPTIONAL_SETTINGS_FIELDS = Object.fromEntries(
  Object.entries(SETTINGS_FIELDS).map(([name, field]) => [name, { ...field, isOptional: true }]),
);

export const ROW_TYPES: readonly RowType[] = [
  ...COLLECTION_NAMES.map((collection) => ({ collection, ...COLLECTIONS[collection] })),
  {
    recordName: 'settings',
    collection: 'settings',
    fields: {
      ...OPTIONAL_SETTINGS_FIELDS,
      formatVersion: { type: 'integer', min: 1, max: FORMAT_VERSION },
    },
  },
];

/** Every column, in the order of an export. */
export const COLUMNS: readonly string[] = Array.from(
  new Set([RECORD_COLUMN, ...ROW_TYPES.flatMap(({ fields }) => Object.keys(fields))]),
);

/** Drops letter case and word separators, so that "Balance Date" equals "balanceDate". */
export function normaliseKeyword(text: string): string {
  return text.toLowerCase().replace(/[\s_-]/g, '');
}

const COLUMN_BY_KEYWORD = new Map(COLUMNS.map((column) => [normaliseKeyword(column), column]));
const ROW_TYPE_BY_KEYWORD = new Map(
  ROW_TYPES.map((rowType) => [normaliseKeyword(rowType.recordName), rowType]),
);

export function findColumn(heading: string): string | undefined {
  return COLUMN_BY_KEYWORD.get(normaliseKeyword(heading));
}

export function findRowType(recordName: string): RowType | undefined {
  return ROW_TYPE_BY_KEYWORD.get(normaliseKeyword(recordName));
}
