import type { PlanEdit } from '../plan';
import type { Spend } from '../records';
import { isSettlementOf } from '../spendBalance';
import { composeEdits } from './composeEdits';
import { deleteRecords } from './deleteRecords';
import { saveRecord, saveRecords } from './saveRecords';

/** Saves `spend` with one settlement for its account and date if `isSettled`, and none otherwise. */
export function saveSpend(spend: Spend, isSettled: boolean, createId: () => string): PlanEdit {
  return (plan) => {
    const stored = plan.settlements.filter((settlement) => settlement.sourceId === spend.id);
    const getSettlement = () =>
      stored.find((settlement) => isSettlementOf(settlement, spend)) ?? {
        id: createId(),
        holderId: spend.accountId,
        sourceId: spend.id,
        date: spend.date,
      };
    const required = isSettled ? [getSettlement()] : [];
    const stale = stored.filter((settlement) => !required.includes(settlement));
    return composeEdits(
      saveRecord('spends', spend),
      deleteRecords(stale.map((settlement) => settlement.id)),
      saveRecords('settlements', required),
    )(plan);
  };
}
