import { addDays, getLaterDay, type Day } from '../../domain/day';
import { getNextPaymentDate, skipSettledPayments } from '../../domain/debts/debtDates';
import { toMoney, type Money } from '../../domain/money';
import { findById } from '../../domain/plan';
import type { DebtEvent } from '../../domain/records';
import { findLargestInteger } from '../math/bisect';
import type { ForecastContext } from '../context';
import { filterByDate } from '../../domain/dayRange';
import { projectDebt, type DebtProjection } from '../debts/projectDebt';

/** A purchase that is not cleared by its last interest-free day. */
export interface UnpaidFreePurchase {
  readonly purchase: DebtEvent;
  readonly lastFreeDay: Day;
  readonly remaining: Money;
}

/** The smallest monthly extra that clears a purchase while it is interest-free. */
interface ClearingPayment {
  readonly extra: Pick<DebtEvent, 'type' | 'amount' | 'date' | 'repeatMonthly' | 'until'>;
  /** The whole payment on `extra.date`, minimum included. */
  readonly firstPayment: Money;
}

/** Lists the purchases that will start to bear interest, by earliest end of their free period. */
export function listUnpaidFreePurchases(
  context: ForecastContext,
  { debt, interestFreeRemainders }: DebtProjection,
): UnpaidFreePurchase[] {
  if (debt.apr === '0') return [];
  return interestFreeRemainders
    .filter(({ lastFreeDay, remaining }) => lastFreeDay >= context.today && remaining > 0)
    .flatMap(({ eventId, lastFreeDay, remaining }) => {
      const purchase = findById(context.eventsByDebt.get(debt.id) ?? [], eventId);
      return purchase ? { purchase, lastFreeDay, remaining } : [];
    });
}

function hasRemainder({ interestFreeRemainders }: DebtProjection, purchase: DebtEvent): boolean {
  return interestFreeRemainders.some((part) => part.eventId === purchase.id && part.remaining > 0);
}

/**
 * Finds the extra for a `purchase` that `projection` leaves unpaid on `lastFreeDay`. Returns
 * undefined if no payment falls after today and within the interest-free period.
 */
export function findClearingPayment(
  context: ForecastContext,
  projection: DebtProjection,
  purchase: DebtEvent,
  lastFreeDay: Day,
): ClearingPayment | undefined {
  const { plan, today } = context;
  const { debt, start, rows } = projection;
  const earliest = [addDays(today, 1), start, purchase.date].reduce(getLaterDay);
  const date = getNextPaymentDate(
    debt,
    skipSettledPayments(plan.settlements, debt, earliest, today),
  );
  const lastRow = filterByDate(rows, { first: date, last: lastFreeDay }).pop();
  if (!lastRow) return undefined;

  const createExtra = (amount: number): ClearingPayment['extra'] => ({
    type: 'extra_payment',
    amount: toMoney(amount),
    date,
    repeatMonthly: true,
    until: lastFreeDay,
  });
  const projectWithExtra = (amount: number) =>
    projectDebt(context, debt, lastFreeDay, [{ ...createExtra(amount), id: '', debtId: debt.id }]);
  // An extra as large as the last closing balance clears the whole debt on that date.
  const amount =
    1 +
    findLargestInteger(0, lastRow.closing, (extra) =>
      hasRemainder(projectWithExtra(extra), purchase),
    );
  const firstRow = projectWithExtra(amount).rows.find((row) => row.date === date);
  return firstRow && { extra: createExtra(amount), firstPayment: firstRow.payment };
}
