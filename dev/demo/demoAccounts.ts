import type { Day } from '../../src/domain/day';
import { toMoney, toRate } from '../../src/domain/money';
import type { Plan } from '../../src/domain/plan';

export function buildDemoAccounts(today: Day): Pick<Plan, 'accounts' | 'categories'> {
  const common = {
    balanceDate: today,
    interestPostDay: 1,
    includeInCombined: true,
    archived: false,
  };
  return {
    accounts: [
      {
        ...common,
        id: 'current',
        name: 'Joint account',
        type: 'current',
        balance: toMoney(1386_20),
        overdraftLimit: toMoney(500_00),
        overdraftApr: toRate('34.05'),
      },
      {
        ...common,
        id: 'savings',
        name: 'Rainy day',
        type: 'savings',
        balance: toMoney(2650_00),
        creditApr: toRate('4.1'),
        target: toMoney(3900_00),
      },
      {
        ...common,
        id: 'personal',
        name: 'Personal account',
        type: 'current',
        balance: toMoney(812_65),
      },
      { ...common, id: 'cash', name: 'Cash', type: 'cash', balance: toMoney(45_00) },
    ],
    categories: [
      { id: 'food', name: 'Food', colour: '#22C55E' },
      { id: 'home', name: 'Home', colour: '#3B82F6' },
      { id: 'bills', name: 'Bills', colour: '#F59E0B' },
      { id: 'transport', name: 'Transport', colour: '#8B5CF6' },
      { id: 'children', name: 'Children', colour: '#06B6D4' },
      { id: 'leisure', name: 'Leisure', colour: '#EC4899' },
    ],
  };
}
