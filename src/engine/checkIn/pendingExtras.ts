import type { Day } from '../../domain/day';
import { isInDebtBalance } from '../../domain/debts/debtBalance';
import { getEffectiveDate } from '../../domain/debts/debtDates';
import { toMoney, type Money } from '../../domain/money';
import type { Debt, DebtEvent } from '../../domain/records';
import { getSettledDates, type ForecastContext } from '../context';
import { getDebtBalance, projectDebt } from '../debts/projectDebt';

/** A single extra payment whose date has come, which the forecast takes on a later payment date. */
export interface PendingExtra {
  readonly event: DebtEvent;
  readonly debt: Debt;
  /** The paying account. */
  readonly accountId: string;
  /** The event's amount, capped at what the debt owes today. */
  readonly amount: Money;
  readonly paymentDate: Day;
}

/** Lists the extras that the user may already have paid, and that would then be taken twice. */
export function listPendingExtras(context: ForecastContext): PendingExtra[] {
  const { today } = context;
  return context.plan.debts.flatMap((debt) => {
    const { accountId } = debt;
    const dueExtras = (context.eventsByDebt.get(debt.id) ?? []).filter(
      (event) => event.type === 'extra_payment' && !event.repeatMonthly && event.date <= today,
    );
    if (accountId === undefined || dueExtras.length === 0) return [];
    const owed = getDebtBalance(projectDebt(context, debt, today), today) ?? 0;
    const settledDates = getSettledDates(context, accountId, debt.id);
    return dueExtras.flatMap((event) => {
      const paymentDate = getEffectiveDate(debt, event);
      const isPaid = settledDates.has(paymentDate) || isInDebtBalance(context.plan, debt, event);
      if (isPaid || owed === 0 || paymentDate <= today) return [];
      return { event, debt, accountId, amount: toMoney(Math.min(event.amount, owed)), paymentDate };
    });
  });
}
