import {
  COLLECTION_NAMES,
  SETTINGS_FIELDS,
  type FieldDefinition,
  type FieldTable,
} from '../../src/domain/collections';
import { isObject, parseJson } from '../../src/domain/json';
import type { CollectionName, Collections } from '../../src/domain/plan';
import { THEME_CHOICES, type Preferences } from '../../src/domain/preferences';
import { validateIntegrity } from '../../src/domain/validation/integrityRules';
import { validateFields, validateRecord } from '../../src/domain/validation/validateRecord';
import { DEFAULT_STORED_DATA, type StoredData } from '../../src/services/store';
import type { RootRecord } from './rootRecord';

const PREFERENCE_FIELDS: FieldTable<Preferences> = {
  theme: { type: 'enum', values: THEME_CHOICES },
  lastExportDate: { type: 'day', isOptional: true },
  isChecklistDismissed: { type: 'boolean' },
};

interface DecodedData {
  data: StoredData;
  /** The chunks of settings or preferences in which a default replaced an invalid value. */
  corruptKeys: readonly string[];
}

function isValidCollection(name: CollectionName, records: unknown): boolean {
  return (
    Array.isArray(records) &&
    records.every((record) => isObject(record) && validateRecord(name, record).length === 0)
  );
}

function hasValidRecords(candidate: Record<string, unknown>): candidate is Collections {
  return COLLECTION_NAMES.every((name) => isValidCollection(name, candidate[name]));
}

/** Takes each valid field from `candidate`, and the others from `defaults`. */
function repairFields<T>(fields: Record<string, FieldDefinition>, defaults: T, candidate: unknown) {
  const values = isObject(candidate) ? candidate : {};
  const invalidFields = validateFields(fields, values).map(({ field }) => field);
  const validEntries = Object.entries(values).filter(
    ([field]) => field in fields && !invalidFields.includes(field),
  );
  return {
    value: { ...defaults, ...Object.fromEntries(validEntries) },
    isRepaired: invalidFields.length > 0,
  };
}

/** Parses and validates the chunks of `root`. Returns undefined if any record is corrupt. */
export function decodeData(
  { chunkKeys }: RootRecord,
  chunkByKey: Readonly<Record<string, string | null>>,
): DecodedData | undefined {
  const corruptKeys: string[] = [];

  function parseChunks(name: keyof StoredData): unknown {
    const chunks = chunkKeys[name]?.map((key) => chunkByKey[key]);
    if (!chunks) return DEFAULT_STORED_DATA[name];
    // The text on both sides of a missing chunk can join into valid JSON.
    return chunks.every(Boolean) ? parseJson(chunks.join('')) : undefined;
  }

  function decodeOptions<Name extends 'settings' | 'preferences'>(
    name: Name,
    fields: Record<string, FieldDefinition>,
  ): StoredData[Name] {
    const result = repairFields(fields, DEFAULT_STORED_DATA[name], parseChunks(name));
    if (result.isRepaired) corruptKeys.push(...(chunkKeys[name] ?? []));
    return result.value;
  }

  const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, parseChunks(name)]));
  if (!hasValidRecords(collections) || validateIntegrity(collections).length > 0) return undefined;
  const settings = decodeOptions('settings', SETTINGS_FIELDS);
  const preferences = decodeOptions('preferences', PREFERENCE_FIELDS);
  return { data: { ...collections, settings, preferences }, corruptKeys };
}
