import { addDays, getDayInMonth, getMonthIndex, type Day } from '../day';
import type { Debt, DebtEvent, Settlement } from '../records';
import { hasSettlement } from '../settlements';

/** Returns the first payment date of `debt` on or after `day`. */
export function getNextPaymentDate({ paymentDay }: Pick<Debt, 'paymentDay'>, day: Day): Day {
  const monthIndex = getMonthIndex(day);
  const candidate = getDayInMonth(monthIndex, paymentDay);
  return candidate >= day ? candidate : getDayInMonth(monthIndex + 1, paymentDay);
}

/** Returns the date on which `event` first applies. An extra waits for the next payment date. */
export function getEffectiveDate(debt: Debt, event: DebtEvent): Day {
  return event.type === 'extra_payment' ? getNextPaymentDate(debt, event.date) : event.date;
}

/** Tells whether a settlement places `sourceId` in the stored balance of `debt`. */
export function isSettledInDebt(settlements: readonly Settlement[], debt: Debt, sourceId: string) {
  return hasSettlement(settlements, { holderId: debt.id, sourceId, date: debt.balanceDate });
}

/**
 * Returns the first day from `day` whose next payment is not already settled. An extra that joined
 * a settled payment would never leave the paying account.
 */
export function skipSettledPayments(
  settlements: readonly Settlement[],
  debt: Debt,
  day: Day,
  today: Day,
): Day {
  const paymentDate = getNextPaymentDate(debt, day);
  const isSettled = settlements.some(
    ({ holderId, sourceId, date }) =>
      sourceId === debt.id &&
      date === paymentDate &&
      (holderId === debt.id ? date === debt.balanceDate : date >= today),
  );
  return isSettled ? skipSettledPayments(settlements, debt, addDays(paymentDate, 1), today) : day;
}
