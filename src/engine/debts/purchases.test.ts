import {
  buildDebt,
  buildDebtEvent,
  buildSettlement,
  parseDay,
  TODAY,
} from '../../../test/builders';
import { formatDebtRows, projectOneDebt } from '../../../test/support/figures';
import { getDebtBalance } from './projectDebt';
import { getCreditLimit } from './terms';

function getRemainders({ interestFreeRemainders }) {
  return Object.fromEntries(interestFreeRemainders.map((part) => [part.eventId, part.remaining]));
}

it.each(['purchase', 'fee'])('charges interest on a %s from its date', (type) => {
  const debt = projectOneDebt({ apr: '36.5' }, [{ type, date: '2027-01-10' }]);
  expect(formatDebtRows(debt)).toEqual(['2027-01-15 31.50 100.00 1031.50']);
});

it('treats a purchase before balanceDate, or a settled one, as already in the balance', () => {
  const events = [
    { date: '2027-01-06', amount: '1.00' },
    { date: TODAY, amount: '2.00' },
    { date: TODAY, amount: '4.00' },
  ];
  const debt = projectOneDebt({}, events, [
    buildSettlement({ holderId: 'debt', sourceId: 'event-1' }),
  ]);
  expect(getDebtBalance(debt, TODAY)).toBe(1004_00);
});

describe('interest-free purchases', () => {
  it('are paid after the interest-bearing part, earliest expiry first', () => {
    const debt = projectOneDebt({ balance: '70.00' }, [
      { date: '2027-01-08', interestFreeUntil: '2027-02-10' },
      { date: '2027-01-09', interestFreeUntil: '2027-02-05' },
    ]);
    expect(getRemainders(debt)).toEqual({ 'event-0': 100_00, 'event-1': 70_00 });
  });

  it('are reported on each row as they stand before its payment', () => {
    const purchase = { date: TODAY, amount: '300.00', interestFreeUntil: '2027-02-15' };
    const { rows } = projectOneDebt({ balance: '70.00' }, [purchase]);
    expect(rows.map((row) => row.interestFree)).toEqual([300_00, 270_00, 0, 0]);
  });

  it('from before balanceDate keep their part of the balance free', () => {
    const purchase = { date: '2026-11-01', amount: '400.00', interestFreeUntil: '2027-06-30' };
    expect(formatDebtRows(projectOneDebt({ apr: '36.5' }, [purchase]))).toEqual([
      '2027-01-15 18.60 100.00 918.60',
    ]);
  });

  it('from before balanceDate mark the balance latest expiry first, up to the balance', () => {
    const debt = projectOneDebt({ balance: '130.00', minFixed: '0' }, [
      { date: '2026-11-01', interestFreeUntil: '2027-03-01' },
      { date: '2026-11-02', interestFreeUntil: '2027-09-01' },
    ]);
    expect(getRemainders(debt)).toEqual({ 'event-0': 30_00, 'event-1': 100_00 });
  });
});

describe('the credit limit', () => {
  const limitChange = { type: 'limit_change', date: '2027-01-12', amount: '2000.00' };

  it('flags the purchases that exceed it, after the limit change of their day', () => {
    const { overLimitPurchaseIds } = projectOneDebt({ limit: '1100.00' }, [
      { date: '2027-01-10', amount: '100.00' },
      { date: '2027-01-11', amount: '0.01' },
      { date: '2027-01-12', amount: '500.00' },
      limitChange,
    ]);
    expect([...overLimitPurchaseIds]).toEqual(['event-1']);
  });

  it('changes on the date of a limit change', () => {
    const debt = buildDebt({ limit: '1100.00' });
    const getLimit = (date) => getCreditLimit(debt, [buildDebtEvent(limitChange)], parseDay(date));
    expect(['2027-01-11', '2027-01-12'].map(getLimit)).toEqual([1100_00, 2000_00]);
  });
});
