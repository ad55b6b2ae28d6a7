import type { PlanEdit } from '../plan';
import type { Item } from '../records';
import { saveRecords } from './saveRecords';

/** An item that an answer proposes. It gets its id, name and scenario when it is saved. */
export type ProposedItem = Omit<Item, 'id' | 'name' | 'scenarioId'>;

export function saveProposedItems(
  proposedItems: readonly ProposedItem[],
  fields: Pick<Item, 'name' | 'scenarioId'>,
  createId: () => string,
): PlanEdit {
  const items = proposedItems.map((item) => ({ ...item, ...fields, id: createId() }));
  return saveRecords('items', items);
}
