import { COLLECTION_NAMES, SETTINGS_FIELDS } from '../collections';
import type { CollectionName, Plan, PlanRecord } from '../plan';
import { validateIntegrity } from './integrityRules';
import { validateFields, validateRecord } from './validateRecord';
import type { Violation } from './violation';

function validateChangedRecords(collection: CollectionName, before: Plan, after: Plan) {
  if (before[collection] === after[collection]) return [];
  const knownRecords = new Set<PlanRecord>(before[collection]);
  return after[collection]
    .filter((record) => !knownRecords.has(record))
    .flatMap((record) => validateRecord(collection, record));
}

/** Checks `after` by the rules that loading applies, given that `before` is valid. */
export function validateEdit(before: Plan, after: Plan): Violation[] {
  return [
    ...validateFields(SETTINGS_FIELDS, after.settings),
    ...COLLECTION_NAMES.flatMap((collection) => validateChangedRecords(collection, before, after)),
    ...validateIntegrity(after),
  ];
}
