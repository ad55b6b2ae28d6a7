import type { PlanEdit } from '../plan';
import type { Settlement } from '../records';
import { hasSettlement, matchesSettlement, type SettlementKey } from '../settlements';
import { saveRecord } from './saveRecords';

export function removeSettlements(isRemoved: (settlement: Settlement) => boolean): PlanEdit {
  return (plan) => {
    const settlements = plan.settlements.filter((settlement) => !isRemoved(settlement));
    return settlements.length === plan.settlements.length ? plan : { ...plan, settlements };
  };
}

export function addSettlement(key: SettlementKey, createId: () => string): PlanEdit {
  return (plan) => {
    if (hasSettlement(plan.settlements, key)) return plan;
    return saveRecord('settlements', { id: createId(), ...key })(plan);
  };
}

export function setSettled(
  key: SettlementKey,
  isSettled: boolean,
  createId: () => string,
): PlanEdit {
  return isSettled
    ? addSettlement(key, createId)
    : removeSettlements((settlement) => matchesSettlement(settlement, key));
}
