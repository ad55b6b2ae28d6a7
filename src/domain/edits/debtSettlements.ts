import { getLaterDay, type Day } from '../day';
import { isSettledInDebt, skipSettledPayments } from '../debts/debtDates';
import type { PlanEdit } from '../plan';
import type { Debt, DebtEvent } from '../records';
import { deleteRecords } from './deleteRecords';
import { saveRecord } from './saveRecords';

/** Removes the settlements that `debt` holds for `sourceId`, or for any source if it is omitted. */
export function removeSettlements(debt: Debt, sourceId?: string): PlanEdit {
  return (plan) => {
    const ids = plan.settlements
      .filter(({ holderId }) => holderId === debt.id)
      .filter((settlement) => sourceId === undefined || settlement.sourceId === sourceId)
      .map(({ id }) => id);
    return deleteRecords(ids)(plan);
  };
}

/** Records that the balance includes `sourceId`, which a `date` before balanceDate implies. */
export function includeInBalance(
  debt: Debt,
  sourceId: string,
  date: Day,
  createId: () => string,
): PlanEdit {
  return (plan) => {
    if (date < debt.balanceDate || isSettledInDebt(plan.settlements, debt, sourceId)) return plan;
    const settlement = { id: createId(), holderId: debt.id, sourceId, date: debt.balanceDate };
    return saveRecord('settlements', settlement)(plan);
  };
}

/** Saves `event` on the first date, from its own, on which it applies on top of the balance. */
export function savePendingEvent(debt: Debt, event: DebtEvent, today: Day): PlanEdit {
  return (plan) => {
    const earliest = getLaterDay(event.date, debt.balanceDate);
    const isExtra = event.type === 'extra_payment';
    const date = isExtra ? skipSettledPayments(plan.settlements, debt, earliest, today) : earliest;
    const moved = { ...event, date };
    if (event.interestFreeUntil !== undefined && event.interestFreeUntil < date) {
      moved.interestFreeUntil = undefined;
    }
    return saveRecord('debtEvents', moved)(plan);
  };
}
