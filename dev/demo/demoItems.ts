import { addDays, addMonths, getDayOfMonth, type Day } from '../../src/domain/day';
import { toMoney, toRate } from '../../src/domain/money';
import type { Plan } from '../../src/domain/plan';
import type { Item } from '../../src/domain/records';

const HISTORY_MONTHS = 3;

export function buildDemoItems(today: Day): Pick<Plan, 'items' | 'itemChanges' | 'scenarios'> {
  function buildOneOff(
    name: string,
    amount: number,
    dayOffset: number,
    fields?: Partial<Item>,
  ): Item {
    return {
      id: name,
      name,
      accountId: 'current',
      kind: 'oneoff',
      direction: 'out',
      expected: toMoney(amount),
      start: addDays(today, dayOffset),
      ...fields,
    };
  }

  function buildMonthly(name: string, amount: number, dayOffset: number, fields?: Partial<Item>) {
    const nextDate = addDays(today, dayOffset);
    return buildOneOff(name, amount, dayOffset, {
      kind: 'recurring',
      scheduleUnit: 'month',
      scheduleDayOfMonth: getDayOfMonth(nextDate),
      start: addMonths(nextDate, -HISTORY_MONTHS),
      ...fields,
    });
  }

  const newJobStart = addDays(today, 75);
  return {
    scenarios: [
      { id: 'job', name: 'New job', createdAt: today },
      { id: 'holiday', name: 'Family holiday', createdAt: today },
    ],
    items: [
      buildMonthly('Salary', 2480_00, 18, {
        direction: 'in',
        weekendShift: 'earlier',
        risePercent: toRate(2),
        riseFrom: addMonths(today, 9),
      }),
      buildOneOff('Part-time pay', 410_00, -90, {
        kind: 'recurring',
        direction: 'in',
        scheduleUnit: 'week',
        scheduleEvery: 2,
        low: toMoney(360_00),
        high: toMoney(470_00),
      }),
      buildMonthly('Rent', 1050_00, 12, {
        categoryId: 'home',
        risePercent: toRate(4),
        riseFrom: addMonths(today, 8),
      }),
      buildMonthly('Council tax', 164_00, 24, {
        risePercent: toRate(5),
        riseFrom: addMonths(today, 11),
        categoryId: 'home',
      }),
      buildMonthly('Gas and electricity', 132_40, 9, {
        categoryId: 'bills',
        low: toMoney(98_00),
        high: toMoney(185_00),
      }),
      buildMonthly('Water', 38_75, 22, { categoryId: 'bills' }),
      buildMonthly('Broadband and phones', 61_00, 3, { categoryId: 'bills' }),
      buildMonthly('After-school club', 180_00, 25, {
        risePercent: toRate(8),
        riseFrom: addMonths(today, 10),
        categoryId: 'children',
      }),
      buildMonthly('Monthly saving', 150_00, 20, { kind: 'transfer', toAccountId: 'savings' }),
      buildOneOff('Car insurance', 486_00, 235, {
        kind: 'recurring',
        scheduleUnit: 'year',
        categoryId: 'transport',
      }),
      buildMonthly('Pocket money', 60_00, 21, { kind: 'transfer', toAccountId: 'personal' }),
      buildMonthly('Gym', 34_00, 6, { accountId: 'personal', categoryId: 'leisure' }),
      buildMonthly('Music and TV', 21_98, 16, { accountId: 'personal', categoryId: 'leisure' }),
      buildOneOff('Week by the sea', 1350_00, 205, {
        accountId: 'savings',
        kind: 'recurring',
        scheduleUnit: 'year',
        categoryId: 'leisure',
      }),
      buildOneOff('Clothes and presents', 450_00, 175, {
        risePercent: toRate(8),
        riseFrom: addMonths(today, 12),
        kind: 'recurring',
        scheduleUnit: 'month',
        scheduleEvery: 3,
        categoryId: 'children',
      }),
      buildOneOff('Car service', 240_00, 14, { categoryId: 'transport', high: toMoney(420_00) }),
      buildMonthly('Salary at the new job', 2790_00, 75, {
        direction: 'in',
        start: newJobStart,
        scenarioId: 'job',
      }),
      buildMonthly('Rail season ticket', 128_00, 75, {
        start: newJobStart,
        categoryId: 'transport',
        scenarioId: 'job',
      }),
      buildOneOff('Flights and hotel', 1650_00, 40, {
        accountId: 'savings',
        categoryId: 'leisure',
        scenarioId: 'holiday',
      }),
    ],
    itemChanges: [
      {
        id: 'old-job-ends',
        itemId: 'Salary',
        scenarioId: 'job',
        type: 'pause',
        from: addDays(today, 60),
      },
    ],
  };
}
