import { getLaterDay, type Day } from '../day';
import { skipSettledPayments } from '../debts/debtDates';
import type { PlanEdit } from '../plan';
import type { Debt, DebtEvent } from '../records';
import { saveRecord } from './saveRecords';
import { addSettlement } from './setSettled';

/** Records that the balance includes `sourceId`, which a `date` before balanceDate implies. */
export function includeInBalance(
  debt: Debt,
  sourceId: string,
  date: Day,
  createId: () => string,
): PlanEdit {
  if (date < debt.balanceDate) return (plan) => plan;
  return addSettlement({ holderId: debt.id, sourceId, date: debt.balanceDate }, createId);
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
