import {
  buildAccount,
  buildBudget,
  buildCategory,
  buildDebt,
  buildDebtEvent,
  buildItem,
  buildItemChange,
  buildOneOff,
  buildScenario,
  buildSettlement,
  buildSpend,
} from '../../test/builders';
import { importCsv, readFixture } from '../../test/support/csv';

const VERSION_1_PLAN = {
  settings: { currency: '€', weekStart: 0, defaultHorizon: '1Y' },
  accounts: [
    buildAccount({
      balance: '-1234.56',
      overdraftLimit: '2000.00',
      overdraftApr: '39.9',
      interestPostDay: 28,
    }),
    buildAccount({
      id: 'savings',
      name: '=Rainy "day", 雨',
      type: 'savings',
      target: '5000.00',
      creditApr: '4.125',
      includeInCombined: false,
      archived: true,
    }),
  ],
  categories: [buildCategory()],
  scenarios: [buildScenario()],
  items: [
    buildItem({
      categoryId: 'category',
      low: '0.00',
      high: '250.50',
      end: '2030-12-31',
      scheduleEvery: 1,
      scheduleDayOfMonth: 15,
      scheduleSecondDay: 31,
      weekendShift: 'earlier',
      risePercent: '3.5',
      riseFrom: '2028-02-29',
    }),
    buildOneOff({ id: 'refund', direction: 'in' }),
    buildItem({
      id: 'transfer',
      kind: 'transfer',
      toAccountId: 'savings',
      scenarioId: 'scenario',
      scheduleNth: -1,
      scheduleWeekday: 5,
    }),
  ],
  itemChanges: [
    buildItemChange({ scenarioId: 'scenario', until: '2027-03-31' }),
    buildItemChange({ id: 'rise', type: 'amount', amount: '210.00' }),
  ],
  budgets: [buildBudget({ categoryId: 'category', low: '250.00', high: '400.00' })],
  spends: [buildSpend({ budgetId: 'budget', categoryId: 'category', note: 'Café;\nlunch' })],
  debts: [
    buildDebt({
      id: 'card',
      type: 'credit_card',
      apr: '24.9',
      minFixed: undefined,
      minPercent: '1',
      minFloor: '25.00',
      minPlusInterest: true,
      limit: '3000.00',
    }),
    buildDebt(),
  ],
  debtEvents: [
    buildDebtEvent({ debtId: 'card', interestFreeUntil: '2027-07-20', note: '-10% sofa' }),
    buildDebtEvent({
      id: 'extra',
      type: 'extra_payment',
      scenarioId: 'scenario',
      repeatMonthly: true,
      until: '2028-01-20',
    }),
  ],
  settlements: [buildSettlement()],
};

// The fixture is frozen: users hold files like it, so it must never be regenerated.
it('opens a version 1 export that uses every column', () => {
  expect(importCsv(readFixture('v1/export.csv'))).toEqual(VERSION_1_PLAN);
});
