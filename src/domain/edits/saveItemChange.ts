import type { PlanEdit } from '../plan';
import type { ItemChange } from '../records';

function isTied(first: ItemChange, second: ItemChange): boolean {
  return (
    first.itemId === second.itemId &&
    first.scenarioId === second.scenarioId &&
    first.type === second.type &&
    first.from === second.from
  );
}

/**
 * Adds or replaces `change` so that it takes effect. Among changes with the same `from` the
 * greatest id wins, and an imported id can be any text. A tied change that it covers is removed,
 * and one that lasts longer is outranked by extending its id.
 */
export function upsertChange(changes: readonly ItemChange[], change: ItemChange): ItemChange[] {
  const isCovered = (other: ItemChange) =>
    isTied(other, change) && (other.until ?? Infinity) <= (change.until ?? Infinity);
  const others = changes.filter((other) => other.id !== change.id && !isCovered(other));
  const id = others
    .filter((other) => isTied(other, change))
    .reduce(
      (greatestId, tied) => (greatestId > tied.id ? greatestId : `${tied.id}-${change.id}`),
      change.id,
    );
  return [...others, { ...change, id }];
}

export function saveItemChange(change: ItemChange): PlanEdit {
  return (plan) => ({ ...plan, itemChanges: upsertChange(plan.itemChanges, change) });
}
