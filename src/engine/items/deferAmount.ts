import { addDays, getEarlierDay, type Day } from '../../domain/day';
import { upsertChange } from '../../domain/edits/saveItemChange';
import type { Item, ItemChange } from '../../domain/records';
import type { ItemDraft } from './itemDraft';
import { findLatestOccurrence } from './pastOccurrences';

/** Tells whether saving `after` would change what a repeating item paid before `today`. */
export function rewritesPastAmounts(before: Item, after: Item, today: Day): boolean {
  const hasHistory = (item: Item) =>
    item.scheduleUnit !== undefined && findLatestOccurrence(item, addDays(today, -1)) !== undefined;
  return before.expected !== after.expected && hasHistory(before) && hasHistory(after);
}

/** Adds a change that keeps the old amount, with its rises, wherever no other change applies. */
function pinOldAmount(before: Item, { item, changes }: ItemDraft, id: string): ItemChange[] {
  const amountChanges = changes.filter(
    (change) => change.type === 'amount' && change.scenarioId === undefined,
  );
  if (amountChanges.some(({ from, until }) => from <= item.start && until === undefined)) {
    return [...changes];
  }
  const from = amountChanges
    .map((change) => change.from)
    .concat(item.riseFrom ?? [])
    .reduce((earliest, day) => getEarlierDay(earliest, addDays(day, -1)), item.start);
  return [...changes, { id, itemId: item.id, type: 'amount', from, amount: before.expected }];
}

/**
 * Makes the amount of `draft` apply only within `scope`; elsewhere the amount of `before` stands.
 * A change holds no range, so a retyped range stays on the item, with the amount that it was typed
 * beside, and the old amount moves to a change instead.
 */
export function deferAmount(
  before: Item,
  draft: ItemDraft,
  scope: { from: Day; scenarioId?: string },
  createId: () => string,
): ItemDraft {
  const { id: itemId, expected: amount, low, high } = draft.item;
  const isRangeRetyped = low !== before.low || high !== before.high;
  const changes = isRangeRetyped ? pinOldAmount(before, draft, createId()) : draft.changes;
  return {
    ...draft,
    item: isRangeRetyped ? draft.item : { ...draft.item, expected: before.expected },
    changes: upsertChange(changes, { id: createId(), itemId, type: 'amount', amount, ...scope }),
  };
}
