import {
  buildAccount,
  buildBudget,
  buildDebt,
  buildDebtEvent,
  buildItem,
  buildItemChange,
  buildScenario,
  buildSpend,
  parseDay,
} from '../../test/builders';
import {
  buildSavings,
  buildTransfer,
  formatDated,
  projectView,
  readBalances,
  readLines,
} from '../../test/support/figures';
import { getBudgetCard } from './budgets/cards';

it('drops by a monthly expense on each of the next three 1sts', () => {
  const view = projectView({ items: [buildItem({ expected: '200.00', start: '2027-02-01' })] });
  expect(readBalances(view, '2027-01-31', '2027-02-01')).toEqual(['1000.00', '800.00']);
  expect(readBalances(view, '2027-02-28', '2027-03-01')).toEqual(['800.00', '600.00']);
  expect(readBalances(view, '2027-03-31', '2027-04-01')).toEqual(['600.00', '400.00']);
});

it('posts an income set on the 31st on the last day of February', () => {
  const view = projectView({ items: [buildItem({ direction: 'in', start: '2027-01-31' })] });
  expect(readBalances(view, '2027-02-27', '2027-02-28')).toEqual(['1200.00', '1400.00']);
  expect(readBalances(view, '2028-02-28', '2028-02-29')).toEqual(['3600.00', '3800.00']);
});

it('puts the worst line 40 below and the best 30 above after an expense of 50/80/120', () => {
  const view = projectView({ items: [buildItem({ low: '50', expected: '80', high: '120' })] });
  expect(readLines(view, '2027-02-01')).toEqual(['880.00', '920.00', '950.00']);
});

it('projects 450 for a budget of 300 with 150 logged on day 10 of 30', () => {
  const spends = [buildSpend({ budgetId: 'budget', amount: '150.00', date: '2027-04-10' })];
  expect(getBudgetCard(buildBudget(), spends, parseDay('2027-04-10'))).toMatchObject({
    remaining: 150_00,
    allowance: 7_14,
    projected: 450_00,
    projectedOver: 150_00,
  });
});

it('diverges from an unchanged baseline on the date that a scenario pauses an item', () => {
  const records = {
    items: [buildItem({ start: '2027-01-15' })],
    scenarios: [buildScenario()],
    itemChanges: [buildItemChange({ scenarioId: 'scenario', from: '2027-02-01' })],
  };
  const baseline = projectView(records);
  const scenario = projectView(records, { scenarioId: 'scenario' });
  expect(readBalances(baseline, '2027-02-14', '2027-02-15')).toEqual(['800.00', '600.00']);
  expect(readBalances(scenario, '2027-02-14', '2027-02-15')).toEqual(['800.00', '800.00']);
});

it('accrues no interest on a purchase through its last interest-free day', () => {
  const { projection } = projectView({
    debts: [buildDebt({ type: 'credit_card', balance: '0', apr: '36.5', minFixed: '50.00' })],
    debtEvents: [
      buildDebtEvent({ amount: '1000.00', date: '2027-01-20', interestFreeUntil: '2027-07-20' }),
    ],
  });
  const firstCharge = projection.debts[0].rows.find((row) => row.interest > 0);
  // 700.00 remains, and bears 0.70 a day from 21 July through 14 August.
  expect(formatDated(firstCharge, 'interest')).toBe('2027-08-15 17.50');
});

it('posts 6.00 on the 1st after a month at -200 and 36.5%, and 6.39 a month later', () => {
  const accounts = [buildAccount({ balance: '-200.00', overdraftApr: '36.5' })];
  const view = projectView({ accounts }, { today: '2027-04-01' });
  expect(readBalances(view, '2027-04-30', '2027-05-01')).toEqual(['-200.00', '-206.00']);
  expect(readBalances(view, '2027-05-31', '2027-06-01')).toEqual(['-206.00', '-212.39']);
});

it.each([
  ['account', ['1000.00', '900.00']],
  ['savings', ['500.00', '600.00']],
  [undefined, ['1500.00', '1500.00']],
])('moves both accounts by a transfer, and not their total (view: %s)', (accountId, expected) => {
  const records = { accounts: [buildAccount(), buildSavings()], items: [buildTransfer()] };
  const view = projectView(records, { accountId });
  expect(readBalances(view, '2027-01-09', '2027-01-10')).toEqual(expected);
});
