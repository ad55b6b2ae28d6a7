import { addDays, type Day } from '../../domain/day';
import { getPaymentRule } from '../../domain/debts/debtTerms';
import { findById, type Plan } from '../../domain/plan';
import type { Debt } from '../../domain/records';
import { isSameBalance } from '../../domain/settlements';
import { createContext } from '../context';
import { getDebtBalance, projectDebt } from '../debts/projectDebt';

const TERM_FIELDS = ['apr', 'minFixed', 'minPercent', 'minFloor', 'paymentDay'] as const;

function hasNewTerms(previous: Debt, edited: Debt): boolean {
  return (
    getPaymentRule(previous) !== getPaymentRule(edited) ||
    TERM_FIELDS.some((field) => previous[field] !== edited[field])
  );
}

/**
 * Returns `edited` dated today, with the balance that its stored terms have left. Returns
 * undefined unless saving `edited` as it is would recalculate payments that are in the past.
 */
export function rebaseChangedTerms(plan: Plan, edited: Debt, today: Day): Debt | undefined {
  const previous = findById(plan.debts, edited.id);
  if (!previous || !hasNewTerms(previous, edited) || !isSameBalance(previous, edited)) {
    return undefined;
  }
  const yesterday = addDays(today, -1);
  const history = projectDebt(createContext(plan, yesterday), previous, yesterday);
  const balance = getDebtBalance(history, yesterday);
  if (balance === undefined || history.rows.length === 0) return undefined;
  return { ...edited, balance, balanceDate: today };
}
