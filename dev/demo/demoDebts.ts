import { addDays, addMonths, getDayOfMonth, type Day } from '../../src/domain/day';
import { toMoney, toRate } from '../../src/domain/money';
import type { Plan } from '../../src/domain/plan';

export function buildDemoDebts(today: Day): Pick<Plan, 'debts' | 'debtEvents'> {
  const buildTerms = (balance: number, apr: string, paymentOffset: number) => ({
    accountId: 'current',
    balance: toMoney(balance),
    balanceDate: today,
    apr: toRate(apr),
    paymentDay: getDayOfMonth(addDays(today, paymentOffset)),
  });
  return {
    debts: [
      {
        ...buildTerms(6420_00, '7.9', 21),
        id: 'car',
        name: 'Car loan',
        type: 'loan',
        minFixed: toMoney(215_00),
      },
      {
        ...buildTerms(2340_00, '24.9', 26),
        id: 'card',
        name: 'Credit card',
        type: 'credit_card',
        minPercent: toRate(1),
        minFloor: toMoney(25_00),
        minPlusInterest: true,
        limit: toMoney(4000_00),
      },
      {
        ...buildTerms(780_00, '29.9', 5),
        id: 'store',
        name: 'Furniture store card',
        type: 'store_card',
        minFixed: toMoney(45_00),
        limit: toMoney(1500_00),
      },
    ],
    debtEvents: [
      {
        id: 'sofa',
        debtId: 'store',
        type: 'purchase',
        note: 'Sofa',
        amount: toMoney(915_00),
        date: addMonths(today, -3),
        interestFreeUntil: addMonths(today, 9),
      },
      {
        id: 'holiday-spending',
        debtId: 'card',
        scenarioId: 'holiday',
        type: 'purchase',
        note: 'Spending money',
        amount: toMoney(600_00),
        date: addMonths(today, 5),
      },
    ],
  };
}
