import { buildAccount, buildDebt, buildItem, buildPlan, TODAY } from '../../../test/builders';
import { buildSavings, parseRange, projectView, readBalances } from '../../../test/support/figures';
import { formatIsoDay } from '../../domain/day';
import { MAX_MONEY } from '../../domain/money';
import { getCallouts } from '../views/callouts';
import { getSeriesRange } from '../series';
import { getSpending } from '../budgets/spending';

const RUNAWAY_RISE = { risePercent: '2000', riseFrom: '2027-02-01' };

it('stays exact with the largest amount posting daily for five years', () => {
  const items = [buildItem({ scheduleUnit: 'day', start: TODAY, expected: MAX_MONEY })];
  expect(readBalances(projectView({ items }), '2032-01-07')).toEqual(['-18269999998981.73']);
});

describe('a balance that outgrows exact arithmetic', () => {
  // The third payment is 21^3 times the largest amount, which is above 2^53.
  const items = [buildItem({ scheduleUnit: 'year', expected: MAX_MONEY, ...RUNAWAY_RISE })];
  const records = { accounts: [buildAccount(), buildSavings()], items };

  it.each(['account', undefined])('ends its lines on the day before (view: %s)', (accountId) => {
    const view = projectView(records, { accountId });
    const days = [getSeriesRange(view).last, view.tooLargeFrom];
    expect(days.map(formatIsoDay)).toEqual(['2029-01-31', '2029-02-01']);
  });

  it('leaves other accounts whole', () => {
    const view = projectView(records, { accountId: 'savings' });
    expect(readBalances(view, '2032-01-07')).toEqual(['500.00']);
  });

  it('has callouts from its exact days', () => {
    const { lowest } = getCallouts(projectView(records), '5Y');
    expect(lowest.expected.balance).toBe(1500_00 - MAX_MONEY * (21 + 21 * 21));
  });
});

it('reports a total that is too large although each account is not', () => {
  const accounts = ['a', 'b', 'c', 'd', 'e'].map((id) => buildAccount({ id, balance: '0' }));
  const items = accounts.map(({ id }) =>
    buildItem({
      id: `item-${id}`,
      accountId: id,
      scheduleUnit: 'day',
      start: TODAY,
      expected: MAX_MONEY,
    }),
  );
  expect(projectView({ accounts, items }).tooLargeFrom).toBe(TODAY + 1800);
});

it('reports a debt compounding since 1900 as too large, with the account that pays it', () => {
  const view = projectView({ debts: [buildDebt({ apr: '2000', balanceDate: '1900-01-01' })] });
  expect(view.projection.debts[0]).toMatchObject({
    payoff: { status: 'tooLarge' },
    totalInterest: NaN,
  });
  expect(view.tooLargeFrom).toBe(TODAY);
});

it('reports a Spending total that is too large as NaN', () => {
  const items = [buildItem({ start: '1900-01-01', ...RUNAWAY_RISE, riseFrom: '1900-01-01' })];
  const spending = getSpending(buildPlan({ items }), TODAY, parseRange('2027-01-01', '2027-01-31'));
  expect(spending).toEqual({ total: NaN, categories: [] });
});
