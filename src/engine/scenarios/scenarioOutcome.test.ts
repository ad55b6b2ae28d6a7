import { buildAccount, buildDebt, buildOneOff, TODAY } from '../../../test/builders';
import { projectView } from '../../../test/support/figures';
import { getScenarioOutcome } from './scenarioOutcome';

test('the end balance counts a posting on the last day of the horizon', () => {
  const view = projectView({ items: [buildOneOff({ start: '2027-02-07' })] });
  expect(getScenarioOutcome(view, '1M').endBalance).toBe(800_00);
});

test('there is no end balance before the first account starts', () => {
  const view = projectView({ accounts: [buildAccount({ balanceDate: '2027-06-01' })] });
  expect(getScenarioOutcome(view, '1M').endBalance).toBeUndefined();
});

test('a credit account past its limit is short before a current account goes below zero', () => {
  const card = buildAccount({
    id: 'card',
    type: 'credit',
    balance: '-101.00',
    overdraftLimit: '100.00',
  });
  const view = projectView({
    accounts: [buildAccount(), card],
    items: [buildOneOff({ expected: '2000.00' })],
  });
  expect(getScenarioOutcome(view, '3M').firstShort).toMatchObject({ account: card, date: TODAY });
});

test("interest paid adds an overdraft's 6.00 to a debt's 3.00", () => {
  const accounts = [buildAccount({ balance: '-200.00', overdraftApr: '36.5' })];
  const debts = [
    buildDebt({
      accountId: undefined,
      balance: '100.00',
      balanceDate: '2027-04-02',
      apr: '36.5',
      paymentDay: 1,
    }),
  ];
  const view = projectView({ accounts, debts }, { today: '2027-04-02' });
  expect(getScenarioOutcome(view, '1M').interestPaid).toBe(9_00);
});

test('the figures of a balance that grows too large are NaN', () => {
  const accounts = [buildAccount({ balance: '-1000000.00', overdraftApr: '2000' })];
  expect(getScenarioOutcome(projectView({ accounts }), '5Y')).toMatchObject({
    endBalance: NaN,
    interestPaid: NaN,
  });
});
