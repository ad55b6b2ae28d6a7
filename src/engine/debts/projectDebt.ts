import { addDays, getLaterDay, type Day, type DayRange } from '../../domain/day';
import { toMoney, type Money } from '../../domain/money';
import type { Debt, DebtEvent } from '../../domain/records';
import { getSettledDates, type ForecastContext } from '../context';
import { countDays, filterByDate } from '../../domain/dayRange';
import { sumExact } from '../math/exact';
import type { Line } from '../series';
import type { InterestFreePart } from './ledger';
import { getPayoff, type Payoff } from './payoff';
import { simulateDebt, type BalanceStep, type DebtRow } from './simulateDebt';
import { compareDebtEvents } from './terms';

export interface DebtProjection {
  readonly debt: Debt;
  /** The later of today and the debt's balanceDate. */
  readonly start: Day;
  /** Closing balances, indexed by `day - start`. They stop before `tooLargeFrom`. */
  readonly balances: Line;
  readonly tooLargeFrom: Day | undefined;
  /** From the debt's balanceDate, so the first rows may be dated before today. */
  readonly rows: readonly DebtRow[];
  /** The interest that posts from `start` on; NaN if the balance becomes too large. */
  readonly totalInterest: Money;
  readonly payoff: Payoff;
  /** The purchases that leave the balance above the limit of their day. */
  readonly overLimitPurchaseIds: ReadonlySet<string>;
  /** What is unpaid of each purchase whose free period ends within the projection. */
  readonly interestFreeRemainders: readonly Readonly<InterestFreePart>[];
  /** The date on which each extra is first taken, by event id; absent if it is never taken. */
  readonly extraPaymentDates: ReadonlyMap<string, Day>;
}

function expandSteps(steps: readonly BalanceStep[], range: DayRange): Line {
  const balances = new Float64Array(countDays(range));
  const getIndex = (step: BalanceStep | undefined) =>
    step ? Math.max(0, step.date - range.first) : balances.length;
  steps.forEach((step, index) => {
    balances.fill(step.balance, getIndex(step), getIndex(steps[index + 1]));
  });
  return balances;
}

/** Sums the interest that posts within `range`. */
export function sumDebtInterest(rows: readonly DebtRow[], range: DayRange): Money {
  return sumExact(filterByDate(rows, range).map((row) => row.interest));
}

/**
 * Projects one debt through `end`, which may be up to 50 years ahead. `addedEvents` apply on top
 * of those in the plan.
 */
export function projectDebt(
  context: ForecastContext,
  debt: Debt,
  end: Day,
  addedEvents: readonly DebtEvent[] = [],
): DebtProjection {
  const isSettled = (sourceId: string) =>
    getSettledDates(context, debt.id, sourceId).has(debt.balanceDate);
  const events = (context.eventsByDebt.get(debt.id) ?? [])
    .concat(addedEvents)
    .map((event) =>
      event.type !== 'limit_change' && isSettled(event.id)
        ? { ...event, date: addDays(debt.balanceDate, -1) }
        : event,
    )
    .sort(compareDebtEvents);
  const history = simulateDebt(debt, events, isSettled(debt.id), end);
  const { rows, tooLargeFrom } = history;
  const range = {
    first: getLaterDay(context.today, debt.balanceDate),
    last: tooLargeFrom === undefined ? end : addDays(tooLargeFrom, -1),
  };
  return {
    debt,
    start: range.first,
    balances: expandSteps(history.steps, range),
    tooLargeFrom,
    rows,
    totalInterest: tooLargeFrom === undefined ? sumDebtInterest(rows, range) : toMoney(NaN),
    payoff: getPayoff(debt, history, end),
    overLimitPurchaseIds: history.overLimitPurchaseIds,
    interestFreeRemainders: history.freeParts.filter((part) => part.lastFreeDay <= range.last),
    extraPaymentDates: history.extraPaymentDates,
  };
}

/** Returns the closing balance on `day`, or undefined outside the projection. */
export function getDebtBalance({ start, balances }: DebtProjection, day: Day): Money | undefined {
  return balances[day - start] as Money | undefined;
}
