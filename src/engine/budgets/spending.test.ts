import fc from 'fast-check';
import { planArbitrary } from '../../../test/arbitraries/plans';
import {
  buildBudget,
  buildDebt,
  buildItem,
  buildItemChange,
  buildOneOff,
  buildPlan,
  buildSettlement,
  buildSpend,
  TODAY,
} from '../../../test/builders';
import {
  buildSavings,
  buildTransfer,
  formatDated,
  parseRange,
} from '../../../test/support/figures';
import { sumMoney } from '../../domain/money';
import { getSpending } from './spending';

const RANGE = parseRange('2026-11-01', '2027-03-31');

const getWinterSpending = (records) => getSpending(buildPlan(records), TODAY, RANGE);

it('lists spends and the outflows through today, with changes applied, newest first', () => {
  const { categories } = getWinterSpending({
    items: [buildItem({ start: '2026-01-01', high: '900.00' })],
    itemChanges: [buildItemChange({ type: 'amount', amount: '250.00', from: '2027-01-01' })],
    spends: [buildSpend({ date: '2026-12-24' }), buildSpend({ id: 'old', date: '2026-10-31' })],
  });
  expect(categories[0].entries.map((entry) => formatDated(entry, 'amount'))).toEqual([
    '2027-01-01 250.00',
    '2026-12-24 10.00',
    '2026-12-01 200.00',
    '2026-11-01 200.00',
  ]);
});

it('leaves out income, transfers, scenarios, budget shares and debts', () => {
  const spending = getWinterSpending({
    items: [
      buildOneOff({ id: 'income', start: TODAY, direction: 'in' }),
      buildOneOff({ id: 'planned', start: TODAY, scenarioId: 'scenario' }),
      buildTransfer({ start: TODAY }),
    ],
    budgets: [buildBudget()],
    debts: [buildDebt({ paymentDay: 7 })],
  });
  expect(spending).toEqual({ total: 0, categories: [] });
});

it('counts a settled outflow of an archived account', () => {
  const { total } = getWinterSpending({
    accounts: [buildSavings({ archived: true })],
    items: [buildOneOff({ accountId: 'savings', start: TODAY })],
    settlements: [buildSettlement({ holderId: 'savings' })],
  });
  expect(total).toBe(200_00);
});

it('orders categories by total, and rounds percentages by largest remainder', () => {
  const { categories } = getWinterSpending({
    spends: [
      buildSpend({ id: 'a', categoryId: 'fun', amount: '10.70' }),
      buildSpend({ id: 'b', categoryId: 'food', amount: '60.60' }),
      buildSpend({ id: 'c', amount: '28.70' }),
    ],
  });
  expect(categories).toMatchObject([
    { categoryId: 'food', percent: 60 },
    { categoryId: undefined, percent: 29 },
    { categoryId: 'fun', percent: 11 },
  ]);
});

it('has categories that add up to its total and to 100%', () => {
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const { total, categories } = getWinterSpending(plan);
      expect(sumMoney(categories.map((category) => category.total))).toBe(total);
      expect(sumMoney(categories.map((category) => category.percent))).toBe(total > 0 ? 100 : 0);
    }),
  );
});
