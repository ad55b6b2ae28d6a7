import type { Day } from '../day';
import { hasNewBalance, listBalanceQuestions } from '../debts/debtBalance';
import type { PlanEdit } from '../plan';
import type { Debt } from '../records';
import { composeEdits } from './composeEdits';
import { includeInBalance, savePendingEvent } from './debtSettlements';
import { saveRecord } from './saveRecords';
import { removeSettlements } from './setSettled';

/** Saves `debt`. `includedIds` are the sources of its balance questions that the user ticked. */
export function saveDebt(
  debt: Debt,
  includedIds: readonly string[],
  today: Day,
  createId: () => string,
): PlanEdit {
  return (plan) => {
    if (!hasNewBalance(plan, debt)) return saveRecord('debts', debt)(plan);
    // The payment's question is first, so a pending extra is dated after a settled payment.
    const answers = listBalanceQuestions(plan, debt).flatMap(({ sourceId, event, date }) => {
      if (includedIds.includes(sourceId)) return includeInBalance(debt, sourceId, date, createId);
      return event ? savePendingEvent(debt, event, today) : [];
    });
    return composeEdits(
      saveRecord('debts', debt),
      removeSettlements(({ holderId }) => holderId === debt.id),
      ...answers,
    )(plan);
  };
}
