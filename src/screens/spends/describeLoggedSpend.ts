import type { TFunction } from 'i18next';
import type { Day } from '../../domain/day';
import { findById, type Plan } from '../../domain/plan';
import type { Spend } from '../../domain/records';
import { getBudgetCard } from '../../engine/budgets/cards';

/** Confirms a `spend` that is not in `plan` yet, with what it leaves of the current period. */
export function describeLoggedSpend(t: TFunction, plan: Plan, today: Day, spend: Spend): string {
  const { amount } = spend;
  const budget = findById(plan.budgets, spend.budgetId);
  const card = budget && getBudgetCard(budget, plan.spends.concat(spend), today);
  if (!card?.spends.includes(spend)) return t('spends.logged', { amount });
  return card.remaining < 0
    ? t('spends.loggedOverBudget', { amount, excess: -card.remaining })
    : t('spends.loggedWithAllowance', { amount, allowance: card.allowance });
}
