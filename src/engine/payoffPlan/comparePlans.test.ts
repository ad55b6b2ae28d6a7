import {
  buildDebt,
  buildDebtEvent,
  buildPlan,
  buildSettlement,
  parseDay,
  parseMoney,
  TODAY,
} from '../../../test/builders';
import { formatIsoDay } from '../../domain/day';
import { formatDecimalMoney } from '../../domain/money';
import { projectPlan } from '../projectPlan';
import { comparePlans } from './comparePlans';
import { listPayoffCandidates } from './participants';

const SMALL_LOAN = buildDebt({ id: 'small', balance: '350.00', minFixed: '50.00' });
const LARGE_LOAN = buildDebt({ id: 'large', balance: '1000.00', minFixed: '100.00' });

function compareDebts(collections, monthlyExtra = '100.00') {
  const plan = buildPlan(collections);
  return comparePlans(projectPlan(plan, TODAY), plan.debts, TODAY, parseMoney(monthlyExtra));
}

function formatExtras({ extras }) {
  return extras.map(({ debtId, amount, date, until = date }) =>
    [debtId, formatDecimalMoney(amount), formatIsoDay(date), formatIsoDay(until)].join(' '),
  );
}

function buildFreePurchase(debtId, amount, interestFreeUntil) {
  return buildDebtEvent({
    id: `${debtId}-purchase`,
    debtId,
    amount,
    date: '2026-12-01',
    interestFreeUntil,
  });
}

test('a snowball clears the smallest balance, then rolls its payment on', () => {
  expect(formatExtras(compareDebts({ debts: [LARGE_LOAN, SMALL_LOAN] }).snowball)).toEqual([
    'small 100.00 2027-01-15 2027-02-15',
    'large 100.00 2027-03-15 2027-03-15',
    'large 150.00 2027-04-15 2027-05-15',
  ]);
});

test('the debt-free date is that of the last debt to clear', () => {
  const { minimums, snowball } = compareDebts({ debts: [LARGE_LOAN, SMALL_LOAN] });
  expect(minimums.debtFreeDate).toBe(parseDay('2027-10-15'));
  expect(snowball.debtFreeDate).toBe(parseDay('2027-06-15'));
});

test('the unused part of a final payment rolls on in the same month', () => {
  const debts = [LARGE_LOAN, { ...SMALL_LOAN, balance: parseMoney('70.00') }];
  expect(formatExtras(compareDebts({ debts }, '0').snowball)[0]).toBe(
    'large 30.00 2027-02-15 2027-02-15',
  );
});

test('an open-ended monthly extra of a cleared debt rolls on', () => {
  const debtEvents = [
    buildDebtEvent({
      debtId: 'small',
      type: 'extra_payment',
      amount: '125.00',
      date: TODAY,
      repeatMonthly: true,
    }),
  ];
  const { snowball } = compareDebts({ debts: [LARGE_LOAN, SMALL_LOAN], debtEvents }, '0');
  expect(formatExtras(snowball)).toEqual(['large 175.00 2027-03-15 2027-05-15']);
});

test('an avalanche starts with the highest rate', () => {
  const debts = [
    { ...SMALL_LOAN, apr: '9' },
    { ...LARGE_LOAN, apr: '10' },
  ];
  expect(compareDebts({ debts }).avalanche.extras[0].debtId).toBe('large');
});

test('an avalanche leaves an interest-free balance until its free period ends', () => {
  const { avalanche } = compareDebts({
    debts: [
      { ...SMALL_LOAN, apr: '30' },
      { ...LARGE_LOAN, apr: '10' },
    ],
    debtEvents: [buildFreePurchase('small', '350.00', '2027-02-28')],
  });
  expect(formatExtras(avalanche).slice(0, 2)).toEqual([
    'large 100.00 2027-01-15 2027-02-15',
    'small 100.00 2027-03-15 2027-04-15',
  ]);
});

test('an avalanche pays only the interest-bearing part of a partly free card', () => {
  const { avalanche } = compareDebts({
    debts: [
      { ...SMALL_LOAN, apr: '36.5' },
      { ...LARGE_LOAN, apr: '10' },
    ],
    debtEvents: [buildFreePurchase('small', '250.00', '2028-01-01')],
  });
  // 100.00 bears 3.10 of interest, and the minimum pays 50.00 of it.
  expect(formatExtras(avalanche).slice(0, 2)).toEqual([
    'small 53.10 2027-01-15 2027-01-15',
    'large 46.90 2027-01-15 2027-01-15',
  ]);
});

test('with only free balances, an avalanche starts with the period that ends first', () => {
  const { avalanche } = compareDebts({
    debts: [
      { ...SMALL_LOAN, apr: '30' },
      { ...LARGE_LOAN, apr: '10' },
    ],
    debtEvents: [
      buildFreePurchase('small', '350.00', '2028-01-01'),
      buildFreePurchase('large', '1000.00', '2027-06-01'),
    ],
  });
  expect(avalanche.extras[0].debtId).toBe('large');
  expect(avalanche.totalInterest).toBe(0);
});

test('a plan starts after a payment that has already left the account', () => {
  const settlements = [buildSettlement({ sourceId: 'large', date: '2027-01-15' })];
  const { snowball } = compareDebts({ debts: [LARGE_LOAN], settlements });
  expect(snowball.extras[0].date).toBe(parseDay('2027-02-15'));
});

test('a debt that grows without bound has no debt-free date until the extra outweighs it', () => {
  const debts = [buildDebt({ apr: '120', minFixed: '10.00' })];
  const { minimums, avalanche } = compareDebts({ debts }, '2000.00');
  expect(minimums).toMatchObject({ debtFreeDate: undefined, totalInterest: NaN });
  expect(avalanche.debtFreeDate).toBe(parseDay('2027-01-15'));
});

test('a card that is paid in full is not a candidate', () => {
  const card = buildDebt({ id: 'card', minFixed: undefined, minPercent: '100', minFloor: '0' });
  const candidates = listPayoffCandidates(
    projectPlan(buildPlan({ debts: [card, SMALL_LOAN] }), TODAY),
  );
  expect(candidates.map(({ debt }) => debt.id)).toEqual(['small']);
});
