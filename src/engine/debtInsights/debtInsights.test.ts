import {
  buildAccount,
  buildDebt,
  buildDebtEvent,
  buildPlan,
  parseDay,
  parseMoney,
  TODAY,
} from '../../../test/builders';
import { projectPlan } from '../projectPlan';
import { sumAmountsOwed, sumDailyBalances, sumPaymentsWithinMonth } from './balances';
import { measureExtraEffect } from './extraEffect';
import { findDebtFreeDate, findLongRunPayoff } from './longRun';
import { rebaseChangedTerms } from './termsChange';
import { listDebtWarnings } from './warnings';

function projectDebts(...debts) {
  return projectPlan(buildPlan({ debts }), TODAY);
}

describe('totals', () => {
  const { debts } = projectDebts(
    buildDebt({ paymentDay: 7 }),
    buildDebt({ id: 'later', balance: '500.00', balanceDate: '2027-03-01' }),
  );

  test("the amount owed counts today's payment and a balance that is dated later", () => {
    expect(sumAmountsOwed(debts, TODAY)).toBe(parseMoney('1400.00'));
  });

  test('a month of payments counts a payment day once', () => {
    expect(sumPaymentsWithinMonth(debts, TODAY)).toBe(parseMoney('100.00'));
  });

  test('daily totals align debts that start on different days', () => {
    const totals = sumDailyBalances(debts, { first: TODAY, last: parseDay('2027-03-15') });
    expect(Array.from(totals.slice(-2))).toEqual([parseMoney('1200.00'), parseMoney('1100.00')]);
  });
});

describe('the long run', () => {
  test('gives a payoff date beyond five years', () => {
    const projection = projectDebts(buildDebt({ balance: '36000.00' }));
    expect(findLongRunPayoff(projection, projection.debts[0])).toEqual({
      date: parseDay('2056-12-15'),
      totalInterest: 0,
    });
  });

  test('gives no debt-free date beyond 50 years', () => {
    expect(findDebtFreeDate(projectDebts(buildDebt({ balance: '60000.01' })))).toBeUndefined();
  });

  test('ignores a debt that never owes anything', () => {
    const projection = projectDebts(buildDebt({ id: 'unused', balance: '0' }), buildDebt());
    expect(findDebtFreeDate(projection)).toBe(parseDay('2027-10-15'));
  });
});

describe('warnings', () => {
  test('name the first payment that is below its interest', () => {
    const projection = projectDebts(buildDebt({ apr: '36.5', minFixed: '30.99' }));
    expect(listDebtWarnings(projection, projection.debts[0])).toMatchObject([
      {
        kind: 'uncoveredInterest',
        row: { date: parseDay('2027-01-15'), interest: parseMoney('31.00') },
      },
    ]);
  });

  test('treat an archived paying account as none', () => {
    const projection = projectPlan(
      buildPlan({ accounts: [buildAccount({ archived: true })], debts: [buildDebt()] }),
      TODAY,
    );
    expect(listDebtWarnings(projection, projection.debts[0])).toEqual([{ kind: 'noAccount' }]);
  });
});

describe('the effect of an extra', () => {
  const debt = buildDebt();
  const measureExtraOn = (date) =>
    measureExtraEffect(
      buildPlan({ debts: [debt] }),
      debt,
      buildDebtEvent({ type: 'extra_payment', date }),
      TODAY,
    );

  test('gives the date taken and both payoff dates', () => {
    expect(measureExtraOn('2027-01-20')).toEqual({
      takenDate: parseDay('2027-02-15'),
      interestSaved: 0,
      payoffDate: parseDay('2027-09-15'),
      previousPayoffDate: parseDay('2027-10-15'),
    });
  });

  test('is undefined after the debt is paid off', () => {
    expect(measureExtraOn('2027-10-20')).toBeUndefined();
  });
});

describe('changed terms', () => {
  const stored = buildDebt({ balanceDate: '2026-11-01' });
  const plan = buildPlan({ debts: [stored] });

  test('can start today, from the balance that the old terms left', () => {
    expect(rebaseChangedTerms(plan, { ...stored, apr: '5' }, TODAY)).toEqual(
      buildDebt({ apr: '5', balance: '800.00' }),
    );
  });

  test('do not replace a balance that the user entered with them', () => {
    expect(rebaseChangedTerms(plan, { ...stored, apr: '5', balance: 1 }, TODAY)).toBeUndefined();
  });

  test('exclude the name', () => {
    expect(rebaseChangedTerms(plan, { ...stored, name: 'Van' }, TODAY)).toBeUndefined();
  });
});
