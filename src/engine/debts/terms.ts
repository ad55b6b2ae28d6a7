import type { Day } from '../../domain/day';
import type { Money } from '../../domain/money';
import type { Debt, DebtEvent } from '../../domain/records';
import { createPercentCalculator } from '../math/exact';
import { compareIds } from '../../domain/ordering';

const SAME_DAY_ORDER = { limit_change: 0, purchase: 1, fee: 2, extra_payment: 3 };

/** Orders events as they apply. A scenario's event follows the baseline's, and so overrides it. */
export function compareDebtEvents(first: DebtEvent, second: DebtEvent): number {
  return (
    first.date - second.date ||
    SAME_DAY_ORDER[first.type] - SAME_DAY_ORDER[second.type] ||
    Number(first.scenarioId !== undefined) - Number(second.scenarioId !== undefined) ||
    compareIds(first, second)
  );
}

/** Returns the credit limit on `day`. `events` are the debt's own, under one scenario. */
export function getCreditLimit(
  debt: Debt,
  events: readonly DebtEvent[],
  day: Day,
): Money | undefined {
  const changes = events.filter((event) => event.type === 'limit_change' && event.date <= day);
  return changes.sort(compareDebtEvents).pop()?.amount ?? debt.limit;
}

/** Gives the minimum payment, before it is capped at the balance. */
type MinimumCalculator = (balanceBeforeInterest: number, interest: number) => number;

export function createMinimumCalculator(debt: Debt): MinimumCalculator {
  const { minFixed = 0, minPercent, minFloor = 0 } = debt;
  if (minPercent === undefined) return () => minFixed;
  const calculatePercent = createPercentCalculator(minPercent);
  return debt.minPlusInterest
    ? (balance, interest) => Math.max(minFloor, calculatePercent(balance) + interest)
    : (balance, interest) => Math.max(minFloor, calculatePercent(balance + interest));
}
