import { composeEdits } from '../../domain/edits/composeEdits';
import { saveRecord } from '../../domain/edits/saveRecords';
import { addSettlement } from '../../domain/edits/setSettled';
import { findById, usesAccount, type Plan, type PlanEdit } from '../../domain/plan';
import type { Account, Item, ItemChange } from '../../domain/records';
import { reconcileSettlements } from '../edits/reconcileSettlements';
import { listOccurrences } from '../schedule/occurrences';
import { reconcileChanges } from './reconcileChanges';

/** An item and the records that are saved with it. */
export interface ItemDraft {
  readonly item: Item;
  /** All of its changes, in the baseline and in every scenario. */
  readonly changes: readonly ItemChange[];
  /** The accounts whose stored balance already includes a new item's posting of that day. */
  readonly settledAccountIds: readonly string[];
}

export function listItemChanges(plan: Plan, itemId: string): ItemChange[] {
  return plan.itemChanges.filter((change) => change.itemId === itemId);
}

/** Lists the accounts to which a new baseline item posts on the date of their stored balance. */
export function listSettleableAccounts(plan: Plan, item: Item): Account[] {
  if (item.scenarioId !== undefined || findById(plan.items, item.id)) return [];
  return plan.accounts.filter(
    ({ id, balanceDate }) =>
      usesAccount(item, id) &&
      listOccurrences(item, [], { first: balanceDate, last: balanceDate }).length > 0,
  );
}

function replaceChanges(item: Item, changes: readonly ItemChange[]): PlanEdit {
  return (plan) => {
    const others = plan.itemChanges.filter((change) => change.itemId !== item.id);
    if (changes.length === 0 && others.length === plan.itemChanges.length) return plan;
    return { ...plan, itemChanges: others.concat(changes) };
  };
}

export function saveItemDraft(draft: ItemDraft, createId: () => string): PlanEdit {
  return (plan) => {
    const { item, changes, settledAccountIds } = draft;
    const existing = findById(plan.items, item.id);
    const settlementEdits = listSettleableAccounts(plan, item)
      .filter((account) => settledAccountIds.includes(account.id))
      .map(({ id: holderId, balanceDate: date }) =>
        addSettlement({ holderId, sourceId: item.id, date }, createId),
      );
    return composeEdits(
      saveRecord('items', item),
      replaceChanges(item, existing ? reconcileChanges(existing, item, changes) : changes),
      ...(existing ? [reconcileSettlements(existing, item)] : settlementEdits),
    )(plan);
  };
}
