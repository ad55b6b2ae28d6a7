import { buildAccount, buildOneOff, buildSpend, TODAY } from '../../../test/builders';
import { parseRange, projectView } from '../../../test/support/figures';
import { countDays } from '../../domain/dayRange';
import { getHorizonRange, getStartingBalance, getViewRange, summariseRange } from './viewSummary';

const laterAccount = buildAccount({ id: 'later', balance: '50.00', balanceDate: '2027-01-20' });

test('a view covers five years from today', () => {
  expect(getViewRange(projectView({}))).toEqual(parseRange('2027-01-07', '2032-01-07'));
});

test('a view with no included account covers no days', () => {
  const view = projectView({ accounts: [buildAccount({ includeInCombined: false })] });
  expect(countDays(getViewRange(view))).toBe(0);
});

test('a horizon begins when the first account starts, and still ends relative to today', () => {
  const view = projectView({ accounts: [laterAccount] });
  expect(getHorizonRange(view, '1M')).toEqual(parseRange('2027-01-20', '2027-02-07'));
});

test("the starting balance is before today's postings", () => {
  expect(getStartingBalance(projectView({ items: [buildOneOff({ start: TODAY })] }))).toBe(1000_00);
});

test('the starting balance is after the spends logged since the balance date', () => {
  const accounts = [buildAccount({ balanceDate: '2027-01-05' })];
  const view = projectView({ accounts, spends: [buildSpend({ date: '2027-01-06' })] });
  expect(getStartingBalance(view)).toBe(990_00);
});

test('the starting balance leaves out an account that starts later', () => {
  expect(getStartingBalance(projectView({ accounts: [buildAccount(), laterAccount] }))).toBe(
    1000_00,
  );
});

test("a range's net leaves out the balance of an account that joins within it", () => {
  const accounts = [buildAccount(), laterAccount];
  const view = projectView({ accounts, items: [buildOneOff({ start: '2027-01-10' })] });
  expect(summariseRange(view, parseRange('2027-01-01', '2027-01-31'))).toEqual({
    net: -200_00,
    lowestBalance: 800_00,
    closingBalance: 850_00,
  });
});

test('a range in the past has no summary', () => {
  expect(summariseRange(projectView({}), parseRange('2026-12-01', '2026-12-31'))).toBeUndefined();
});
