import type { PlanEdit } from '../plan';
import type { Spend } from '../records';
import { matchesSettlement } from '../settlements';
import { getSpendSettlementKey } from '../spendBalance';
import { composeEdits } from './composeEdits';
import { saveRecord } from './saveRecords';
import { removeSettlements, setSettled } from './setSettled';

/** Saves `spend` with one settlement for its account and date if `isSettled`, and none otherwise. */
export function saveSpend(spend: Spend, isSettled: boolean, createId: () => string): PlanEdit {
  const key = getSpendSettlementKey(spend);
  return composeEdits(
    saveRecord('spends', spend),
    removeSettlements((stored) => stored.sourceId === spend.id && !matchesSettlement(stored, key)),
    setSettled(key, isSettled, createId),
  );
}
