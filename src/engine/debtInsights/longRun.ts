import { addMonths, getLaterDay, type Day } from '../../domain/day';
import type { Money } from '../../domain/money';
import type { Debt } from '../../domain/records';
import type { ForecastContext } from '../context';
import { getFinalPayoffDate, isOwedAtEnd } from '../debts/payoff';
import { projectDebt, type DebtProjection } from '../debts/projectDebt';
import type { Projection } from '../projectPlan';

const LONG_RUN_MONTHS = 50 * 12;

export function getLongRunEnd(today: Day): Day {
  return addMonths(today, LONG_RUN_MONTHS);
}

export function projectLongRun(context: ForecastContext, debt: Debt): DebtProjection {
  return projectDebt(context, debt, getLongRunEnd(context.today));
}

interface LongRunPayoff {
  readonly date: Day;
  readonly totalInterest: Money;
}

/** Extends a `projection` that ends in debt. Undefined if it does not, or never clears in 50 years. */
export function findLongRunPayoff(
  context: ForecastContext,
  projection: DebtProjection,
): LongRunPayoff | undefined {
  if (!isOwedAtEnd(projection.payoff)) return undefined;
  const longRun = projectLongRun(context, projection.debt);
  const date = getFinalPayoffDate(longRun.payoff);
  return date === undefined ? undefined : { date, totalInterest: longRun.totalInterest };
}

/** Returns the day, today at the earliest, from which nothing is owed; undefined beyond 50 years. */
export function findDebtFreeDate(projection: Projection): Day | undefined {
  let latestDate = projection.today;
  for (const debt of projection.debts) {
    if (debt.payoff.status === 'nothingOwed') continue;
    const date = getFinalPayoffDate(debt.payoff) ?? findLongRunPayoff(projection, debt)?.date;
    if (date === undefined) return undefined;
    latestDate = getLaterDay(latestDate, date);
  }
  return latestDate;
}
