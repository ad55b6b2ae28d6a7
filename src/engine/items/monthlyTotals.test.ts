import {
  buildAccount,
  buildDebt,
  buildItem,
  buildItemChange,
  buildOneOff,
  buildPlan,
  TODAY,
} from '../../../test/builders';
import { projectPlan } from '../projectPlan';
import { getMonthlyTotals } from './monthlyTotals';

const getTotals = (records) => getMonthlyTotals(projectPlan(buildPlan(records), TODAY));

test('items of any interval are averaged by month', () => {
  const items = [
    buildItem({ direction: 'in', scheduleUnit: 'week', start: '2027-01-08', expected: '300.00' }),
    buildItem({ id: 'insurance', scheduleUnit: 'year', expected: '120.00' }),
  ];
  expect(getTotals({ items })).toEqual({ in: 1300_00, out: 10_00 });
});

test('a replaced income is not counted twice', () => {
  const items = [
    buildItem({ direction: 'in' }),
    buildItem({ id: 'new', direction: 'in', start: '2027-06-01' }),
  ];
  expect(getTotals({ items, itemChanges: [buildItemChange({ from: '2027-06-01' })] }).in).toBe(
    200_00,
  );
});

test('debt payments count as going out', () => {
  expect(getTotals({ debts: [buildDebt({ balance: '5000.00' })] }).out).toBe(100_00);
});

test('one-offs, transfers and archived accounts are left out', () => {
  const accounts = [buildAccount(), buildAccount({ id: 'old', archived: true })];
  const items = [
    buildOneOff(),
    buildItem({ id: 'transfer', kind: 'transfer', toAccountId: 'old' }),
    buildItem({ id: 'archived', accountId: 'old' }),
  ];
  expect(getTotals({ accounts, items })).toEqual({ in: 0, out: 0 });
});
