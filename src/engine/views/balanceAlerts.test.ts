import fc from 'fast-check';
import { planArbitrary } from '../../../test/arbitraries/plans';
import { buildAccount, buildOneOff, TODAY } from '../../../test/builders';
import { projectView } from '../../../test/support/figures';
import { getAlertLevel, listBalanceAlerts } from './balanceAlerts';
import { getCallouts } from './callouts';

test.each([
  ['current', '0.00', undefined],
  ['current', '-0.01', 'belowZero'],
  ['current', '-100.00', 'belowZero'],
  ['current', '-100.01', 'pastLimit'],
  ['credit', '-100.00', undefined],
  ['credit', '-100.01', 'pastLimit'],
])('a %s account at %s with a limit of 100 has the level %s', (type, balance, expectedLevel) => {
  const accounts = [buildAccount({ type, balance, overdraftLimit: '100.00' })];
  expect(getAlertLevel(projectView({ accounts }), TODAY)).toBe(expectedLevel);
});

test('an account that is short only in the worst case is at risk, with that balance', () => {
  const view = projectView({ items: [buildOneOff({ start: TODAY, high: '1200.00' })] });
  expect(listBalanceAlerts(view, TODAY)).toMatchObject([
    { level: 'atRisk', breach: 'belowZero', balance: -200_00 },
  ]);
});

test('an overdrawn account is listed although the total is positive', () => {
  const overdrawn = buildAccount({ id: 'overdrawn', balance: '-5.00' });
  const view = projectView({ accounts: [buildAccount(), overdrawn] });
  expect(listBalanceAlerts(view, TODAY)).toMatchObject([{ account: overdrawn, balance: -5_00 }]);
});

test("the first day with the level pastLimit is the callout's", () => {
  const days = Array.from({ length: 32 }, (_, index) => TODAY + index);
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const view = projectView(plan);
      const firstDay = days.find((day) => getAlertLevel(view, day) === 'pastLimit');
      expect(firstDay).toBe(getCallouts(view, '1M').pastLimit.expected?.date);
    }),
  );
});
