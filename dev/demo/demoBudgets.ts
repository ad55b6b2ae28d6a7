import {
  addDays,
  getMonthIndex,
  getMonthStart,
  getWeekStart,
  type Day,
} from '../../src/domain/day';
import { toMoney } from '../../src/domain/money';
import type { Plan } from '../../src/domain/plan';
import type { Budget, Spend } from '../../src/domain/records';

/** Repeats `entries` every `intervalDays`, from yesterday back to the budget's start. */
function buildSpends(
  budget: Budget,
  today: Day,
  intervalDays: number,
  entries: [note: string, amount: number][],
): Spend[] {
  const count = Math.ceil((today - budget.start) / intervalDays);
  return Array.from({ length: count }, () => entries)
    .flat()
    .slice(0, count)
    .map(([note, amount], index) => ({
      id: `${budget.id}-${index}`,
      budgetId: budget.id,
      categoryId: budget.categoryId,
      accountId: budget.accountId,
      amount: toMoney(amount),
      date: addDays(today, -1 - index * intervalDays),
      note,
    }));
}

export function buildDemoBudgets(today: Day): Pick<Plan, 'budgets' | 'spends'> {
  const monthly = {
    accountId: 'current',
    period: 'month',
    start: getMonthStart(getMonthIndex(today) - 2),
  } as const;
  const groceries: Budget = {
    ...monthly,
    id: 'groceries',
    name: 'Groceries',
    categoryId: 'food',
    amount: toMoney(480_00),
    low: toMoney(430_00),
    high: toMoney(560_00),
  };
  const fuel: Budget = {
    ...monthly,
    id: 'fuel',
    name: 'Fuel',
    categoryId: 'transport',
    amount: toMoney(140_00),
  };
  const outings: Budget = {
    id: 'outings',
    name: 'Going out',
    accountId: 'current',
    categoryId: 'leisure',
    amount: toMoney(50_00),
    period: 'week',
    start: addDays(getWeekStart(today, 1), -8 * 7),
  };
  return {
    budgets: [groceries, fuel, outings],
    spends: [
      ...buildSpends(groceries, today, 3, [
        ['Weekly shop', 78_42],
        ['Bread and milk', 9_15],
        ['Market', 21_60],
        ['Supermarket', 69_87],
      ]),
      ...buildSpends(fuel, today, 11, [
        ['Petrol', 52_30],
        ['Petrol', 47_85],
      ]),
      ...buildSpends(outings, today, 3, [
        ['Cinema', 24_00],
        ['Coffee', 7_40],
        ['Takeaway', 31_50],
      ]),
    ],
  };
}
