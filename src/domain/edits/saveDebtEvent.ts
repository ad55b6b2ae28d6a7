import type { Day } from '../day';
import {
  findUnmovedEvent,
  isCharge,
  isInDebtBalance,
  isOneOffMovement,
} from '../debts/debtBalance';
import { toMoney, type Money } from '../money';
import { findById, type Plan, type PlanEdit } from '../plan';
import type { Debt, DebtEvent } from '../records';
import { composeEdits } from './composeEdits';
import { includeInBalance, savePendingEvent } from './debtSettlements';
import { saveRecord } from './saveRecords';
import { removeSettlements } from './setSettled';

/**
 * Returns the stored balance with `event` added, for a baseline charge dated before it. Any other
 * event gives undefined: a scenario must not change the balance that the baseline shares.
 */
export function getCorrectedBalance(plan: Plan, debt: Debt, event: DebtEvent): Money | undefined {
  const isEarlierCharge = isCharge(event) && event.date < debt.balanceDate;
  if (!isEarlierCharge || event.scenarioId !== undefined) return undefined;
  const previous = findById(plan.debtEvents, event.id);
  const wasIncluded = previous && isCharge(previous) && isInDebtBalance(plan, debt, previous);
  return toMoney(Math.max(0, debt.balance + event.amount - (wasIncluded ? previous.amount : 0)));
}

function addEventToBalance(debt: Debt, event: DebtEvent, today: Day): PlanEdit {
  return (plan) => {
    const saveAsEntered = saveRecord('debtEvents', event);
    const balance = getCorrectedBalance(plan, debt, event);
    if (balance !== undefined) {
      return composeEdits(saveAsEntered, saveRecord('debts', { ...debt, balance }))(plan);
    }
    const unmoved = findUnmovedEvent(plan, event);
    const isAlreadyPending = unmoved !== undefined && !isInDebtBalance(plan, debt, unmoved);
    const isAlreadyRunning = !isOneOffMovement(event) && event.date < debt.balanceDate;
    if (isAlreadyPending || isAlreadyRunning) return saveAsEntered(plan);
    return savePendingEvent(debt, event, today)(plan);
  };
}

/** Saves `event` as part of the stored balance of `debt`, so that it is not applied again. */
export function saveEventInBalance(debt: Debt, event: DebtEvent, createId: () => string): PlanEdit {
  return composeEdits(
    saveRecord('debtEvents', event),
    includeInBalance(debt, event.id, event.date, createId),
  );
}

/** Saves `event` so that it counts on top of the balance that `debt` had. */
export function saveEventOutsideBalance(debt: Debt, event: DebtEvent, today: Day): PlanEdit {
  return composeEdits(
    addEventToBalance(debt, event, today),
    removeSettlements(({ holderId, sourceId }) => holderId === debt.id && sourceId === event.id),
  );
}
