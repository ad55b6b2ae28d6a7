import { buildAccount, buildOneOff, buildSettlement, parseDay } from '../../../test/builders';
import { formatDated, projectView, readBalances, readLines } from '../../../test/support/figures';
import { sumInterestPaid } from './projectAccount';

/** Projects an account at -200.00 and 36.5%, which accrues 0.1% a day. */
function projectOverdraft({ fields = {}, today = '2027-04-01', ...records } = {}) {
  const accounts = [buildAccount({ balance: '-200.00', overdraftApr: '36.5', ...fields })];
  return projectView({ accounts, ...records }, { today }).accounts[0];
}

it('accrues on each line from its own balances', () => {
  const items = [buildOneOff({ start: '2027-04-01', low: '0', expected: '100', high: '300' })];
  expect(readLines(projectOverdraft({ items }), '2027-05-01')).toEqual([
    '-515.00',
    '-309.00',
    '-206.00',
  ]);
});

it('accrues past the overdraft limit', () => {
  const projection = projectOverdraft({ fields: { overdraftLimit: '50.00' } });
  expect(readBalances(projection, '2027-05-01')).toEqual(['-206.00']);
});

it('divides by 365 in a leap year', () => {
  expect(readBalances(projectOverdraft({ today: '2028-02-01' }), '2028-03-01')).toEqual([
    '-205.80',
  ]);
});

it('rounds half a penny away from zero', () => {
  const projection = projectOverdraft({ fields: { balance: '-0.50' } });
  expect(readBalances(projection, '2027-05-01')).toEqual(['-0.52']);
});

it('uses every digit of a long rate', () => {
  const fields = { balance: '-0.50', overdraftApr: '36.49999999999999999999' };
  expect(readBalances(projectOverdraft({ fields }), '2027-05-01')).toEqual(['-0.51']);
});

it('posts overdraft and credit interest of one month separately', () => {
  const { interestPostings } = projectOverdraft({
    fields: { creditApr: '3.65' },
    items: [buildOneOff({ direction: 'in', start: '2027-04-11', expected: '1200.00' })],
  });
  expect(interestPostings.slice(0, 2).map((posting) => formatDated(posting, 'amount'))).toEqual([
    '2027-05-01 -2.00',
    '2027-05-01 2.00',
  ]);
});

it('assumes the stored balance since the last posting day, for the first posting only', () => {
  expect(projectOverdraft({ today: '2027-04-28' }).interestPostings.slice(0, 2)).toMatchObject([
    { amount: -6_00, hasAssumedDays: true },
    { amount: -6_39, hasAssumedDays: false },
  ]);
});

it('drops what had accrued when the interest is settled', () => {
  const settlements = [buildSettlement({ sourceId: 'account', date: '2027-05-01' })];
  const projection = projectOverdraft({ settlements });
  expect(readBalances(projection, '2027-05-01', '2027-06-01')).toEqual(['-200.00', '-206.20']);
});

it('totals the interest paid through a day', () => {
  expect(sumInterestPaid(projectOverdraft(), parseDay('2027-06-01'))).toBe(12_39);
});
