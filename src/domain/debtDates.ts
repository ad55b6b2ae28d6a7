import { getDayInMonth, getMonthIndex, type Day } from './day';
import type { Debt } from './records';

/** Returns the first payment date of `debt` on or after `day`. */
export function getNextPaymentDate({ paymentDay }: Pick<Debt, 'paymentDay'>, day: Day): Day {
  const monthIndex = getMonthIndex(day);
  const candidate = getDayInMonth(monthIndex, paymentDay);
  return candidate >= day ? candidate : getDayInMonth(monthIndex + 1, paymentDay);
}
