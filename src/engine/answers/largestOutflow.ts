import { addDays, type Day, type DayRange } from '../../domain/day';
import { toMoney, type Money } from '../../domain/money';
import type { AccountFlows } from '../accounts/flows';
import { findLargestInteger } from '../math/bisect';
import { intersectRanges } from '../../domain/dayRange';
import type { LineName } from '../series';
import { findLowPoint, runWithOutflow } from '../accounts/datedLine';

/** One line of an account must close at or above `floor` on every day of `range`. */
interface BalanceConstraint {
  readonly flows: AccountFlows;
  readonly lineName: LineName;
  readonly floor: number;
  readonly range: DayRange;
}

/**
 * Returns how much more than `amount` could leave on each of `dates` if interest did not change.
 * It is negative exactly when `amount` violates `constraint`.
 */
function measureSlack(constraint: BalanceConstraint, dates: readonly Day[], amount: number) {
  const { flows, lineName, floor, range } = constraint;
  const line = runWithOutflow(flows, lineName, dates, amount);
  return dates.reduce((slack, first, index) => {
    const nextDate = dates[index + 1];
    const last = nextDate === undefined ? range.last : addDays(nextDate, -1);
    const lowPoint = findLowPoint(line, intersectRanges({ first, last }, range));
    return lowPoint ? Math.min(slack, Math.floor((lowPoint.balance - floor) / (index + 1))) : slack;
  }, Infinity);
}

/**
 * Finds the largest amount that can leave on each of `dates` under `constraint`. A negative result
 * is the smallest inflow that satisfies it. The account must have a balance on `dates[0]` and
 * throughout the range, which must not begin before `dates[0]`.
 *
 * Interest only ever amplifies an added posting. The slack at 0 therefore overshoots the result,
 * and correcting it by its own slack undershoots. The two are equal if interest is unaffected.
 */
export function findLargestOutflow(constraint: BalanceConstraint, dates: readonly Day[]): Money {
  const estimate = measureSlack(constraint, dates, 0);
  const corrected = estimate + measureSlack(constraint, dates, estimate);
  const minimum = estimate < 0 ? estimate : Math.max(0, corrected);
  const maximum = estimate < 0 ? Math.min(-1, corrected) : estimate;
  const isAccepted = (amount: number) => measureSlack(constraint, dates, amount) >= 0;
  return toMoney(findLargestInteger(minimum, maximum, isAccepted));
}
