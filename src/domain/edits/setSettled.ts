import type { PlanEdit } from '../plan';
import type { Settlement } from '../records';

export type SettlementKey = Omit<Settlement, 'id'>;

export function matchesSettlement(settlement: Settlement, key: SettlementKey): boolean {
  const { holderId, sourceId, date } = settlement;
  return holderId === key.holderId && sourceId === key.sourceId && date === key.date;
}

/** Adds or removes the settlement that `key` identifies. */
export function setSettled(
  key: SettlementKey,
  isSettled: boolean,
  createId: () => string,
): PlanEdit {
  return (plan) => {
    const others = plan.settlements.filter((settlement) => !matchesSettlement(settlement, key));
    const wasSettled = others.length < plan.settlements.length;
    if (wasSettled === isSettled) return plan;
    return { ...plan, settlements: isSettled ? [...others, { id: createId(), ...key }] : others };
  };
}
