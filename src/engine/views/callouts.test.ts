import { buildAccount, buildItem, buildOneOff, parseDay } from '../../../test/builders';
import { buildSavings, formatDated, projectView } from '../../../test/support/figures';
import { getCallouts } from './callouts';

const findCallouts = (records, horizon = '1Y') => getCallouts(projectView(records), horizon);

/** Formats the expected and the worst point of a callout. */
function formatPoints({ expected, worst }) {
  return [expected, worst].map(
    (point) => point && `${formatDated(point, 'balance')} ${point.account?.id ?? 'total'}`,
  );
}

describe('the lowest balance', () => {
  it('is on the earliest of equal days, for each line', () => {
    const { lowest } = findCallouts({ items: [buildOneOff({ high: '300.00' })] });
    expect(formatPoints(lowest)).toEqual(['2027-02-01 800.00 total', '2027-02-01 700.00 total']);
  });

  it('includes the last day of the horizon, and nothing later', () => {
    const items = [buildItem({ scheduleUnit: 'day', start: '2027-01-14' })];
    expect(formatPoints(findCallouts({ items }, '1W').lowest)[0]).toBe('2027-01-14 800.00 total');
  });

  it('ignores the days before any account has started', () => {
    const { lowest } = findCallouts({ accounts: [buildAccount({ balanceDate: '2027-03-01' })] });
    expect(formatPoints(lowest)[0]).toBe('2027-03-01 1000.00 total');
  });

  it('is absent without accounts', () => {
    expect(formatPoints(findCallouts({ accounts: [] }).lowest)).toEqual([undefined, undefined]);
  });
});

describe('below zero and past the limit', () => {
  const card = buildAccount({ id: 'card', type: 'credit', balance: '-1200.00' });
  const records = {
    accounts: [buildSavings({ balance: '9000.00' }), buildAccount({ overdraftLimit: '200.00' })],
    items: [buildItem({ high: '400.00' })],
  };

  it('name the account below zero under a healthy total; exactly zero is not below', () => {
    expect(formatPoints(findCallouts(records).belowZero)).toEqual([
      '2027-07-01 -200.00 account',
      '2027-04-01 -200.00 account',
    ]);
  });

  it('name the account past its limit; exactly at the limit is not past it', () => {
    expect(formatPoints(findCallouts(records).pastLimit)).toEqual([
      '2027-08-01 -400.00 account',
      '2027-05-01 -600.00 account',
    ]);
  });

  it('never call out a credit account that has no limit', () => {
    const { belowZero, pastLimit } = findCallouts({ accounts: [card] });
    expect([belowZero.expected, pastLimit.expected]).toEqual([undefined, undefined]);
  });

  it('call out a credit account past its limit', () => {
    const { pastLimit } = findCallouts({ accounts: [{ ...card, overdraftLimit: 1199_99 }] });
    expect(formatPoints(pastLimit)[0]).toBe('2027-01-07 -1200.00 card');
  });

  it('give the total when only a credit account takes it below zero', () => {
    const { belowZero } = findCallouts({ accounts: [buildAccount(), card] });
    expect(formatPoints(belowZero)[0]).toBe('2027-01-07 -200.00 total');
  });
});

describe('a target', () => {
  const accounts = [buildAccount({ target: '1400.00' })];
  const saving = buildItem({ direction: 'in', low: '0' });

  it('is reached exactly at its amount, on each line that gets there', () => {
    expect(findCallouts({ accounts, items: [saving] }).targets).toMatchObject([
      { expected: { date: parseDay('2027-03-01'), fallsBelowDate: undefined }, worst: undefined },
    ]);
  });

  it('gives the day on which the balance falls below it again', () => {
    const items = [saving, buildOneOff({ id: 'fee', start: '2027-03-20', expected: '0.01' })];
    const [{ expected }] = findCallouts({ accounts, items }).targets;
    expect(expected.fallsBelowDate).toBe(parseDay('2027-03-20'));
  });
});
