import type { Day } from '../day';
import { compareDates } from '../ordering';
import { isSameBalance } from '../settlements';
import { getEffectiveDate, getNextPaymentDate, isSettledInDebt } from './debtDates';
import { findById, type Plan } from '../plan';
import type { Debt, DebtEvent } from '../records';

/** Something that a newly entered balance may or may not include. */
export interface BalanceQuestion {
  /** The id of `event`, or of the debt. */
  readonly sourceId: string;
  /** Undefined for the payment that is due on the balance date. */
  readonly event?: DebtEvent;
  readonly date: Day;
  readonly isIncludedByDefault: boolean;
}

export function isCharge({ type }: DebtEvent): boolean {
  return type === 'purchase' || type === 'fee';
}

/** Tells whether `event` moves the balance exactly once, so that a balance can include it. */
export function isOneOffMovement(event: DebtEvent): boolean {
  return event.type !== 'limit_change' && !event.repeatMonthly;
}

/** Tells whether the stored balance of `debt` already includes `event`. */
export function isInDebtBalance({ settlements }: Plan, debt: Debt, event: DebtEvent): boolean {
  if (!isOneOffMovement(event)) return false;
  if (event.date < debt.balanceDate || isSettledInDebt(settlements, debt, event.id)) return true;
  return (
    event.type === 'extra_payment' &&
    getEffectiveDate(debt, event) === debt.balanceDate &&
    isSettledInDebt(settlements, debt, debt.id)
  );
}

function listPaymentQuestions(plan: Plan, debt: Debt): BalanceQuestion[] {
  const { id: sourceId, balanceDate: date } = debt;
  if (getNextPaymentDate(debt, date) !== date) return [];
  return [
    { sourceId, date, isIncludedByDefault: isSettledInDebt(plan.settlements, debt, debt.id) },
  ];
}

function listEventQuestions(plan: Plan, previous: Debt, debt: Debt): BalanceQuestion[] {
  const { balanceDate } = debt;
  return plan.debtEvents
    .filter((event) => event.debtId === debt.id && isOneOffMovement(event))
    .sort(compareDates)
    .flatMap((event) => {
      const question = { sourceId: event.id, event, date: event.date };
      if (isInDebtBalance(plan, previous, event)) {
        const isIncludedByDefault = balanceDate >= previous.balanceDate;
        return event.date < balanceDate ? [] : [{ ...question, isIncludedByDefault }];
      }
      const hasHappened =
        event.scenarioId === undefined && getEffectiveDate(previous, event) < balanceDate;
      const isCertain = event.date > balanceDate || (hasHappened && event.type !== 'extra_payment');
      return isCertain ? [] : [{ ...question, isIncludedByDefault: hasHappened }];
    });
}

/** Tells whether saving `debt` changes what its stored balance stands for. */
export function hasNewBalance(plan: Plan, debt: Debt): boolean {
  const previous = findById(plan.debts, debt.id);
  return !isSameBalance(previous, debt) || previous?.paymentDay !== debt.paymentDay;
}

/** Lists what the user must confirm before `debt` is saved, so that nothing is lost or repeated. */
export function listBalanceQuestions(plan: Plan, debt: Debt): BalanceQuestion[] {
  if (!hasNewBalance(plan, debt)) return [];
  const previous = findById(plan.debts, debt.id);
  const eventQuestions = previous ? listEventQuestions(plan, previous, debt) : [];
  return listPaymentQuestions(plan, debt).concat(eventQuestions);
}

/** Returns the stored version of `event`, if it has the same type and date. */
export function findUnmovedEvent(plan: Plan, event: DebtEvent): DebtEvent | undefined {
  const previous = findById(plan.debtEvents, event.id);
  return previous?.type === event.type && previous.date === event.date ? previous : undefined;
}

/** Tells whether the balance includes the edited `event`; undefined if only the user can say. */
export function inferIsInBalance(plan: Plan, debt: Debt, event: DebtEvent): boolean | undefined {
  if (!isOneOffMovement(event)) return false;
  const previous = findUnmovedEvent(plan, event);
  if (previous && isOneOffMovement(previous)) {
    if (!isInDebtBalance(plan, debt, previous)) return false;
    return previous.amount === event.amount ? true : undefined;
  }
  const isAfterBalance =
    event.type === 'extra_payment' ? event.date >= debt.balanceDate : event.date > debt.balanceDate;
  return isAfterBalance ? false : undefined;
}
