import { usesAccount, type Plan, type PlanEdit } from '../plan';
import type { Item } from '../records';
import { deleteRecords } from './deleteRecords';

/** Lists the transfers, in either direction, between two accounts. */
export function listTransfersBetween(plan: Plan, firstId: string, secondId: string): Item[] {
  return plan.items.filter((item) => usesAccount(item, firstId) && usesAccount(item, secondId));
}

/**
 * Deletes account `fromId` after moving its records to `toId`. Transfers between the two are
 * deleted. Settlements move too, so that a bill that is already paid is not taken again.
 */
export function reassignAccount(fromId: string, toId: string): PlanEdit {
  function reassignField<T>(records: readonly T[], field: keyof T): T[] {
    return records.map((record) =>
      record[field] === fromId ? { ...record, [field]: toId } : record,
    );
  }

  return (plan) => {
    const transferIds = listTransfersBetween(plan, fromId, toId).map((transfer) => transfer.id);
    return deleteRecords([fromId, ...transferIds])({
      ...plan,
      items: reassignField(reassignField(plan.items, 'accountId'), 'toAccountId'),
      budgets: reassignField(plan.budgets, 'accountId'),
      spends: reassignField(plan.spends, 'accountId'),
      debts: reassignField(plan.debts, 'accountId'),
      settlements: reassignField(plan.settlements, 'holderId'),
    });
  };
}
