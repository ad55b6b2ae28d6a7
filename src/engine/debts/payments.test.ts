import fc from 'fast-check';
import { planArbitrary } from '../../../test/arbitraries/plans';
import { buildDebt, buildSettlement, parseDay, TODAY } from '../../../test/builders';
import {
  formatDebtRows,
  projectOneDebt,
  projectView,
  readLines,
} from '../../../test/support/figures';
import { sumMoney } from '../../domain/money';
import { projectPlan } from '../projectPlan';
import { getDebtBalance } from './projectDebt';

const PERCENT_MINIMUM = { apr: '36.5', minFixed: undefined, minPercent: '3', minFloor: '25.00' };

it('costs 103.00 to pay off 100 at 36.5% after 30 days', () => {
  const fields = { balance: '100.00', apr: '36.5', minFixed: '500.00', balanceDate: '2027-04-16' };
  expect(formatDebtRows(projectOneDebt(fields), 2)).toEqual(['2027-05-15 3.00 103.00 0.00']);
});

it('ends 1,000 at 333.33 a month with a fourth payment of 0.01', () => {
  const { rows } = projectOneDebt({ minFixed: '333.33' });
  expect(rows.map((row) => row.payment)).toEqual([333_33, 333_33, 333_33, 1]);
});

it.each([
  ['a percentage of the balance after interest', {}, '31.00 30.93 1000.07'],
  ['at least the floor', { minFloor: '40.00' }, '31.00 40.00 991.00'],
  ['a percentage before interest, plus interest', { minPlusInterest: true }, '31.00 61.00 970.00'],
])('takes as the minimum %s', (_rule, fields, expected) => {
  expect(formatDebtRows(projectOneDebt({ ...PERCENT_MINIMUM, ...fields }))).toEqual([
    `2027-01-15 ${expected}`,
  ]);
});

it('runs from a past balanceDate, and totals interest from today', () => {
  const debt = projectOneDebt({ balanceDate: '2026-12-01', apr: '36.5', minFixed: '930.00' });
  expect([getDebtBalance(debt, TODAY), debt.totalInterest]).toEqual([100_00, 3_10]);
});

it('takes the payment from the paying account in all three lines', () => {
  expect(readLines(projectView({ debts: [buildDebt()] }), '2027-01-15')).toEqual([
    '900.00',
    '900.00',
    '900.00',
  ]);
});

it('drops the interest, payment and extras of a settled balanceDate', () => {
  const settlement = buildSettlement({ holderId: 'debt', sourceId: 'debt' });
  const debt = projectOneDebt(
    { apr: '36.5', paymentDay: 7 },
    [{ type: 'extra_payment', date: TODAY }],
    [settlement],
  );
  expect(formatDebtRows(debt)).toEqual(['2027-02-07 31.00 100.00 931.00']);
});

it('still takes a payment that is settled only in the paying account', () => {
  const debt = projectOneDebt({ paymentDay: 7 }, [], [buildSettlement({ sourceId: 'debt' })]);
  expect(getDebtBalance(debt, TODAY)).toBe(900_00);
});

describe('an extra payment', () => {
  const projectExtra = (event) =>
    projectOneDebt({}, [{ type: 'extra_payment', amount: '50.00', ...event }]);
  const listExtras = (event) =>
    projectExtra(event)
      .rows.slice(0, 4)
      .map((row) => row.extra / 100);

  it.each([
    ['is taken with the next payment', { date: '2027-01-16' }, [0, 50, 0, 0]],
    ['is taken with the payment of its own date', { date: '2027-01-15' }, [50, 0, 0, 0]],
    ['is already in the balance if dated before it', { date: '2027-01-06' }, [0, 0, 0, 0]],
    [
      'repeats through its last day',
      { date: '2026-06-01', repeatMonthly: true, until: '2027-03-15' },
      [50, 50, 50, 0],
    ],
    ['is capped at what the minimum leaves', { date: TODAY, amount: '5000.00' }, [900]],
  ])('%s', (_behaviour, event, expected) => {
    expect(listExtras(event)).toEqual(expected);
  });

  it('reports the date on which it is first taken', () => {
    const { extraPaymentDates } = projectExtra({ date: '2027-01-16', repeatMonthly: true });
    expect(extraPaymentDates.get('event-0')).toBe(parseDay('2027-02-15'));
  });
});

it('closes at its opening balance plus purchases, fees and interest, less payments', () => {
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const { debts, end } = projectPlan({ ...plan, settlements: [] }, TODAY);
      for (const projected of debts) {
        const { debt, rows } = projected;
        const charges = plan.debtEvents
          .filter(({ debtId, scenarioId }) => debtId === debt.id && scenarioId === undefined)
          .filter(
            ({ type, date }) => ['purchase', 'fee'].includes(type) && date >= debt.balanceDate,
          )
          .map(({ amount }) => amount);
        const changes = rows.map(({ interest, payment }) => interest - payment);
        expect(getDebtBalance(projected, end)).toBe(
          sumMoney([debt.balance, ...charges, ...changes]),
        );
      }
    }),
  );
});
