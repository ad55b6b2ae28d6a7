import { isCardType } from '../../domain/debts/debtTerms';
import type { Debt, DebtEvent } from '../../domain/records';

/** In the order in which screens offer them. */
export const ORDERED_EVENT_TYPES = ['extra_payment', 'purchase', 'fee', 'limit_change'] as const;

/** Lists the events that are usual for `debt`. The event editor accepts any type. */
export function listUsualEventTypes(debt: Debt): readonly DebtEvent['type'][] {
  return isCardType(debt.type) ? ORDERED_EVENT_TYPES : ['extra_payment', 'fee'];
}
