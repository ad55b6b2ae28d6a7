import fc from 'fast-check';
import { buildAccount, buildBudget, buildSpend, TODAY } from '../../../test/builders';
import { projectView, readBalances, readLines } from '../../../test/support/figures';
import { MAX_MONEY, scaleMoney, sumMoney } from '../../domain/money';
import { BUDGET_PERIODS } from '../../domain/records';
import { getBudgetPeriod } from './periods';
import { tabulateBudgetShares } from './shares';

/** Projects 1,000.00 held on day 10 of a 30-day month, with a monthly budget of 300.00. */
function projectApril({ spent, today = '2027-04-10', ...budgetFields } = {}) {
  const records = {
    accounts: [buildAccount({ balanceDate: '2027-04-10' })],
    budgets: [buildBudget(budgetFields)],
    spends: spent ? [buildSpend({ budgetId: 'budget', amount: spent, date: '2027-04-10' })] : [],
  };
  return projectView(records, { today });
}

it('does not catch up on past days when nothing is logged', () => {
  expect(readBalances(projectApril(), '2027-04-30')).toEqual(['790.00']);
});

it.each(['2027-04-10', '2027-04-11'])('spreads the remainder of a spend, seen on %s', (today) => {
  expect(readBalances(projectApril({ spent: '150.00', today }), '2027-04-30')).toEqual(['700.00']);
});

it('spreads nothing more once overspent, and rolls nothing over', () => {
  const view = projectApril({ spent: '350.00' });
  expect(readBalances(view, '2027-04-30', '2027-05-31')).toEqual(['650.00', '350.00']);
});

it('spreads high on the worst line and low on the best', () => {
  const view = projectApril({ spent: '150.00', low: '100.00', high: '400.00' });
  expect(readLines(view, '2027-04-30')).toEqual(['600.00', '700.00', '850.00']);
});

it('books nothing before its start', () => {
  const view = projectApril({ start: '2027-06-01' });
  expect(readBalances(view, '2027-05-31', '2027-06-01')).toEqual(['1000.00', '990.00']);
});

describe('the shares of a period', () => {
  const periodArbitrary = fc
    .tuple(fc.integer({ min: 1, max: MAX_MONEY }), fc.constantFrom(...BUDGET_PERIODS), fc.nat(60))
    .map(([amount, period, index]) => {
      const budget = buildBudget({ amount, period });
      const { expected } = tabulateBudgetShares(budget, [], TODAY, getBudgetPeriod(budget, index));
      return { amount, shares: Array.from(expected) };
    });

  it('add up to the amount', () => {
    fc.assert(
      fc.property(periodArbitrary, ({ amount, shares }) => {
        expect(sumMoney(shares)).toBe(amount);
      }),
    );
  });

  it('are the differences between rounded running totals', () => {
    fc.assert(
      fc.property(periodArbitrary, ({ amount, shares }) => {
        const getTotal = (dayCount) => scaleMoney(amount, dayCount, shares.length);
        expect(shares).toEqual(shares.map((_, index) => getTotal(index + 1) - getTotal(index)));
      }),
    );
  });
});
