import { COLLECTION_NAMES, listReferenceFields, toFieldValues } from '../collections';
import type { CollectionName, PlanEdit, PlanRecord } from '../plan';

function listFieldsByAction(collection: CollectionName, action: 'cascade' | 'clear'): string[] {
  return listReferenceFields(collection)
    .filter(([, reference]) => reference.onDelete === action)
    .map(([field]) => field);
}

/** Removes `deletedIds` and the optional links to them, and lists the records to cascade to. */
function pruneCollection(
  collection: CollectionName,
  records: readonly PlanRecord[],
  deletedIds: ReadonlySet<unknown>,
) {
  const cascadingFields = listFieldsByAction(collection, 'cascade');
  const clearedFields = listFieldsByAction(collection, 'clear');
  const orphanIds: string[] = [];
  const remaining = records
    .filter((record) => !deletedIds.has(record.id))
    .map((record) => {
      const refersToDeleted = (field: string) => deletedIds.has(toFieldValues(record)[field]);
      if (cascadingFields.some(refersToDeleted)) orphanIds.push(record.id);
      return clearedFields
        .filter(refersToDeleted)
        .reduce((current, field) => ({ ...current, [field]: undefined }), record);
    });
  const isUnchanged = records.every((record, index) => record === remaining[index]);
  return { remaining: isUnchanged ? records : remaining, orphanIds };
}

/** Deletes records of any collection by id, following the `onDelete` rule of each reference. */
export function deleteRecords(ids: readonly string[]): PlanEdit {
  return (plan) => {
    if (ids.length === 0) return plan;
    const deletedIds = new Set(ids);
    let result = plan;
    let orphanIds: string[] = [];
    for (const collection of COLLECTION_NAMES) {
      const pruned = pruneCollection(collection, plan[collection], deletedIds);
      result = { ...result, [collection]: pruned.remaining };
      orphanIds = orphanIds.concat(pruned.orphanIds);
    }
    return deleteRecords(orphanIds)(result);
  };
}
