import { getLaterDay, type Day, type DayRange } from '../../domain/day';
import { skipSettledPayments } from '../../domain/debts/debtDates';
import { sumMoney } from '../../domain/money';
import type { Debt, DebtEvent } from '../../domain/records';
import type { ForecastContext } from '../context';
import { getAmountOwed } from '../debtInsights/balances';
import { projectDebt, type DebtProjection } from '../debts/projectDebt';
import type { DebtRow } from '../debts/simulateDebt';
import type { Projection } from '../projectPlan';
import { listMonthlyDays } from '../schedule/scheduledDays';

/** What a plan needs to know of one debt. It depends on neither the strategy nor the extra. */
export interface Participant {
  readonly debt: Debt;
  /** The debt without the plan. */
  readonly baseline: DebtProjection;
  /** The payment date of each month of the plan. */
  readonly paymentDates: readonly Day[];
  /** Today's balance, or for a debt that owes nothing yet, the balance at its first payment. */
  readonly rankedBalance: number;
  /** The first minimum of the plan, plus open-ended monthly extras. It rolls on once freed. */
  readonly regularPayment: number;
  /** Ascending. */
  readonly lastFreeDays: readonly Day[];
}

/** The debts that share a plan, projected through `range.last`. */
export interface PayoffScope {
  readonly context: ForecastContext;
  readonly range: DayRange;
  readonly participants: readonly Participant[];
}

/** Lists the debts that an extra payment could shorten, which a card paid in full is not. */
export function listPayoffCandidates({ debts, today }: Projection): DebtProjection[] {
  return debts.filter(({ rows }) => rows.some((row) => row.date > today && row.closing > 0));
}

function getRegularPayment(firstRow: DebtRow, events: readonly DebtEvent[]): number {
  const standingExtras = events
    .filter(({ repeatMonthly, until }) => repeatMonthly && until === undefined)
    .filter(({ date }) => date <= firstRow.date);
  return firstRow.payment - firstRow.extra + sumMoney(standingExtras.map(({ amount }) => amount));
}

function createParticipant(context: ForecastContext, debt: Debt, range: DayRange): Participant {
  const baseline = projectDebt(context, debt, range.last);
  const events = context.eventsByDebt.get(debt.id) ?? [];
  const firstRow = baseline.rows.find((row) => row.date >= range.first);
  const firstBalance = firstRow ? firstRow.payment + firstRow.closing : 0;
  return {
    debt,
    baseline,
    paymentDates: listMonthlyDays(debt.paymentDay, range),
    rankedBalance: getAmountOwed(baseline, context.today) || firstBalance,
    regularPayment: firstRow ? getRegularPayment(firstRow, events) : 0,
    lastFreeDays: events.flatMap((event) => event.interestFreeUntil ?? []).sort((a, b) => a - b),
  };
}

/** Prepares `debts` for planning. The range is made to start after any settled payment. */
export function createPayoffScope(
  context: ForecastContext,
  debts: readonly Debt[],
  range: DayRange,
): PayoffScope {
  const { plan, today } = context;
  const first = debts
    .map((debt) => skipSettledPayments(plan.settlements, debt, range.first, today))
    .reduce(getLaterDay, range.first);
  if (first > range.first) return createPayoffScope(context, debts, { ...range, first });
  return {
    context,
    range,
    participants: debts.map((debt) => createParticipant(context, debt, range)),
  };
}
