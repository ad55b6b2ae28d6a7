import { getEarlierDay, type Day } from '../../domain/day';
import { saveDebt } from '../../domain/edits/saveDebt';
import { findById, type Plan, type PlanEdit } from '../../domain/plan';
import type { Account, Debt } from '../../domain/records';
import { createContext, getSettledDates } from '../context';
import { projectDebt } from '../debts/projectDebt';
import { reconcileSettlements } from './reconcileSettlements';

/**
 * Returns the paying account if it needs a check-in before `edited` is saved. A debt has no
 * payments before its balanceDate, so a later check-in would leave them out of the account.
 */
export function findUnconfirmedPayer(plan: Plan, edited: Debt, today: Day): Account | undefined {
  const stored = findById(plan.debts, edited.id);
  if (!stored || edited.balanceDate <= stored.balanceDate) return undefined;
  const payer = findById(plan.accounts, stored.accountId);
  if (!payer || payer.archived || payer.balanceDate >= today) return undefined;
  const context = createContext(plan, today);
  const settledDates = getSettledDates(context, payer.id, stored.id);
  const { rows } = projectDebt(context, stored, getEarlierDay(edited.balanceDate, today));
  const hasUnconfirmedPayment = rows.some(
    ({ date, payment }) => payment > 0 && date >= payer.balanceDate && !settledDates.has(date),
  );
  return hasUnconfirmedPayment ? payer : undefined;
}

/** Adds to `saveDebt` that a payment made early stays settled under a new day or account. */
export function saveEditedDebt(
  debt: Debt,
  includedIds: readonly string[],
  today: Day,
  createId: () => string,
): PlanEdit {
  return (plan) => {
    const stored = findById(plan.debts, debt.id);
    const reconciledPlan = stored ? reconcileSettlements(stored, debt)(plan) : plan;
    return saveDebt(debt, includedIds, today, createId)(reconciledPlan);
  };
}
