import { COLLECTION_NAMES, listReferenceFields, toFieldValues } from '../collections';
import type { CollectionName, Collections, PlanRecord } from '../plan';
import type { Violation } from './violation';

interface IntegrityViolation extends Violation {
  collection: CollectionName;
  record: PlanRecord;
}

/** Finds settlements whose source exists but is of a kind that cannot post to their holder. */
function findMismatchedSettlements(
  plan: Collections,
  collectionById: ReadonlyMap<unknown, CollectionName>,
): IntegrityViolation[] {
  const debtIdByEventId = new Map(plan.debtEvents.map((event) => [event.id, event.debtId]));
  return plan.settlements
    .filter(({ holderId, sourceId }) => {
      const holder = collectionById.get(holderId);
      const source = collectionById.get(sourceId);
      if (source === undefined || sourceId === holderId) return false;
      if (holder === 'debts') return debtIdByEventId.get(sourceId) !== holderId;
      return holder === 'accounts' && (source === 'accounts' || source === 'debtEvents');
    })
    .map((record) => ({
      collection: 'settlements',
      record,
      field: 'sourceId',
      reason: 'conflictingField',
      params: { otherField: 'holderId' },
    }));
}

/** Checks the rules that span records: ids are unique in the plan, and references resolve. */
export function validateIntegrity(plan: Collections): IntegrityViolation[] {
  const violations: IntegrityViolation[] = [];
  const collectionById = new Map<unknown, CollectionName>();
  for (const collection of COLLECTION_NAMES) {
    plan[collection].forEach((record) => {
      if (!collectionById.has(record.id)) collectionById.set(record.id, collection);
      else violations.push({ collection, record, field: 'id', reason: 'duplicateId' });
    });
  }
  for (const collection of COLLECTION_NAMES) {
    for (const [field, { targets }] of listReferenceFields(collection)) {
      plan[collection].forEach((record) => {
        const targetId = toFieldValues(record)[field];
        if (targetId === undefined) return;
        const target = collectionById.get(targetId);
        if (target === undefined || !targets.includes(target)) {
          violations.push({ collection, record, field, reason: 'danglingReference' });
        }
      });
    }
  }
  return violations.concat(findMismatchedSettlements(plan, collectionById));
}
