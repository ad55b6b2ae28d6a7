import { COLLECTION_NAMES, COLLECTIONS, toFieldValues } from '../../domain/collections';
import type { CollectionName, Plan, PlanRecord } from '../../domain/plan';
import type { RecordRow } from '../reading/collectRecords';
import { scaleProgress, visitInSteps, type Steps } from '../steps';

export interface ChangeCounts {
  added: number;
  changed: number;
  /** Rows of the file that equal the plan's record. */
  unchanged: number;
  removed: number;
}

export interface CollectionChanges extends ChangeCounts {
  collection: CollectionName;
}

/** Compares `currentPlan` with `nextPlan`, which holds every row of `rowById`. */
export function* countChanges(
  currentPlan: Plan,
  nextPlan: Plan,
  rowById: ReadonlyMap<string, RecordRow>,
): Steps<CollectionChanges[]> {
  function* compareCollection(collection: CollectionName): Steps<CollectionChanges> {
    const fields = Object.keys(COLLECTIONS[collection].fields);
    let changed = 0;
    let unchanged = 0;
    yield* visitInSteps<PlanRecord>(currentPlan[collection], (record) => {
      const row = rowById.get(record.id);
      if (row?.collection !== collection) return;
      const current = toFieldValues(record);
      const next = toFieldValues(row.record);
      if (fields.every((field) => current[field] === next[field])) unchanged++;
      else changed++;
    });
    const nextRecords: readonly PlanRecord[] = nextPlan[collection];
    const added = nextRecords.filter(({ id }) => rowById.has(id)).length - changed - unchanged;
    const removed = currentPlan[collection].length + added - nextRecords.length;
    return { collection, added, changed, unchanged, removed };
  }

  const changes: CollectionChanges[] = [];
  const share = 1 / COLLECTION_NAMES.length;
  for (const collection of COLLECTION_NAMES) {
    const progress = changes.length * share;
    changes.push(yield* scaleProgress(progress, progress + share, compareCollection(collection)));
  }
  return changes;
}

export function sumChanges(changes: readonly ChangeCounts[]): ChangeCounts {
  const sumCounts = (kind: keyof ChangeCounts) =>
    changes.reduce((total, counts) => total + counts[kind], 0);
  return {
    added: sumCounts('added'),
    changed: sumCounts('changed'),
    unchanged: sumCounts('unchanged'),
    removed: sumCounts('removed'),
  };
}
