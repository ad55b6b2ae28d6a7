import {
  addDays,
  addMonths,
  getEarlierDay,
  MAX_DAY,
  type Day,
  type DayRange,
} from '../../domain/day';
import { toMoney, type Money } from '../../domain/money';
import { countDays, filterByDate } from '../../domain/dayRange';
import { getDebtBalance, type DebtProjection } from '../debts/projectDebt';
import type { DebtRow } from '../debts/simulateDebt';
import { sumExact } from '../math/exact';
import type { Line } from '../series';

/**
 * Returns the closing balance on `day`: the stored balance before the projection starts, and NaN
 * once it is too large.
 */
export function getAmountOwed(projection: DebtProjection, day: Day): Money {
  if (day < projection.start) return projection.debt.balance;
  return getDebtBalance(projection, day) ?? toMoney(NaN);
}

export function sumAmountsOwed(projections: readonly DebtProjection[], day: Day): Money {
  return sumExact(projections.map((projection) => getAmountOwed(projection, day)));
}

export function sumTotalInterest(projections: readonly DebtProjection[]): Money {
  return sumExact(projections.map(({ totalInterest }) => totalInterest));
}

export function listUpcomingRows({ rows, start }: DebtProjection): DebtRow[] {
  return rows.filter((row) => row.date >= start);
}

/** Sums the payments from `today` up to the same day of the next month, exclusive. */
export function sumPaymentsWithinMonth(projections: readonly DebtProjection[], today: Day): Money {
  const range = { first: today, last: addDays(addMonths(today, 1), -1) };
  const rows = projections.flatMap((projection) => filterByDate(projection.rows, range));
  return sumExact(rows.map(({ payment }) => payment));
}

/** Totals the balances of each day of `range`, stopping where any becomes too large. */
export function sumDailyBalances(projections: readonly DebtProjection[], range: DayRange): Line {
  const last = projections
    .map(({ tooLargeFrom = MAX_DAY }) => addDays(tooLargeFrom, -1))
    .reduce(getEarlierDay, range.last);
  const totals = new Float64Array(countDays({ first: range.first, last }));
  projections.forEach(({ debt, start, balances }) => {
    const offset = start - range.first;
    for (let index = 0, { length } = totals; index < length; index++) {
      totals[index]! += index < offset ? debt.balance : balances[index - offset]!;
    }
  });
  return totals;
}
