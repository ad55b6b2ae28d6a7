import { composeEdits } from '../../domain/edits/composeEdits';
import { saveRecords } from '../../domain/edits/saveRecords';
import { removeSettlements } from '../../domain/edits/setSettled';
import { groupBy } from '../../domain/groupBy';
import type { Plan } from '../../domain/plan';
import type { Account, Debt } from '../../domain/records';
import { isSameBalance } from '../../domain/settlements';
import type { RecordRow } from '../reading/collectRecords';

/** A settlement describes one stated balance, so it does not carry over to another. */
function removeStaleSettlements(plan: Plan, rowById: ReadonlyMap<string, RecordRow>): Plan {
  const isBalanceReplaced = (holder: Account | Debt) => {
    const record = rowById.get(holder.id)?.record;
    return record !== undefined && 'balance' in record && !isSameBalance(holder, record);
  };
  const holders = [...plan.accounts, ...plan.debts];
  const replacedIds = new Set(holders.filter(isBalanceReplaced).map((holder) => holder.id));
  return removeSettlements(({ holderId }) => replacedIds.has(holderId))(plan);
}

/** Writes the file's records over `plan`, by id. */
export function mergeRows(plan: Plan, rowById: ReadonlyMap<string, RecordRow>): Plan {
  const rowsByCollection = groupBy(Array.from(rowById.values()), (row) => row.collection);
  const edits = Array.from(rowsByCollection, ([collection, rows]) => {
    const records = rows.map((row) => row.record);
    return saveRecords(collection, records);
  });
  return composeEdits(...edits)(removeStaleSettlements(plan, rowById));
}
