import type { CollectionName, Collections, PlanEdit, RecordTypes } from '../plan';
import type { Settings } from '../records';

/** Replaces records by id, in place, and appends those that are new. */
export function saveRecords<Name extends CollectionName>(
  collection: Name,
  records: readonly RecordTypes[Name][],
): PlanEdit {
  return (plan) => {
    if (records.length === 0) return plan;
    const collections: Collections = plan;
    const pendingById = new Map(records.map((record) => [record.id, record]));
    const updated = collections[collection].map((record) => {
      const replacement = pendingById.get(record.id);
      if (!replacement) return record;
      pendingById.delete(record.id);
      return replacement;
    });
    return { ...plan, [collection]: updated.concat(Array.from(pendingById.values())) };
  };
}

export function saveRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordTypes[Name],
): PlanEdit {
  return saveRecords(collection, [record]);
}

export function saveSettings(changes: Partial<Settings>): PlanEdit {
  return (plan) => ({ ...plan, settings: { ...plan.settings, ...changes } });
}
