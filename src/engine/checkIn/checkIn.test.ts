import fc from 'fast-check';
import { planArbitrary } from '../../../test/arbitraries/plans';
import {
  buildAccount,
  buildBudget,
  buildDebt,
  buildItem,
  buildPlan,
  buildSettlement,
  buildSpend,
  parseDay,
  TODAY,
} from '../../../test/builders';
import { formatPostings } from '../../../test/support/figures';
import { listCheckIns } from './checkIn';
import { projectPlan } from '../projectPlan';

/** Checks in on 3 February an account that held 1,400.00 on 31 January. */
function getCheckIn(records, accountFields = {}) {
  const account = buildAccount({ balance: '1400.00', balanceDate: '2027-01-31', ...accountFields });
  return listCheckIns(buildPlan({ accounts: [account], ...records }), parseDay('2027-02-03'))[0];
}

it('suggests the stored balance less what fell due', () => {
  const { postings, suggestedBalance } = getCheckIn({ items: [buildItem({ expected: '950.00' })] });
  expect(formatPostings(postings)).toEqual(['2027-02-01 -950.00 item counted']);
  expect(suggestedBalance).toBe(450_00);
});

it('covers balanceDate through yesterday', () => {
  const items = [buildItem({ scheduleUnit: 'day', start: '2027-01-01', expected: '1.00' })];
  expect(getCheckIn({ items }).suggestedBalance).toBe(1397_00);
});

it('leaves out settled postings and scenarios', () => {
  const checkIn = getCheckIn({
    items: [buildItem(), buildItem({ id: 'planned', scenarioId: 'scenario' })],
    settlements: [buildSettlement({ date: '2027-02-01' })],
  });
  expect(checkIn).toMatchObject({ postings: [], suggestedBalance: 1400_00 });
});

it('includes interest and debt payments', () => {
  const { postings } = getCheckIn({ debts: [buildDebt({ paymentDay: 2 })] }, { creditApr: '3.65' });
  expect(formatPostings(postings)).toEqual([
    '2027-02-01 4.34 interest counted',
    '2027-02-02 -100.00 debtPayment counted',
  ]);
});

it('includes interest that posts today, which the forecast leaves out', () => {
  const { postings } = getCheckIn({}, { creditApr: '3.65', interestPostDay: 3 });
  expect(formatPostings(postings)).toEqual(['2027-02-03 4.34 interest counted']);
});

it('merges the shares of periods without spends, and takes the spends of the others', () => {
  const { postings } = getCheckIn({
    budgets: [buildBudget({ amount: '280.00' })],
    spends: [buildSpend({ budgetId: 'budget', date: '2027-01-31', amount: '7.00' })],
  });
  expect(formatPostings(postings)).toEqual([
    '2027-01-31 -7.00 spend counted',
    '2027-02-02 -20.00 budgetShare counted',
  ]);
});

it.each([{ balanceDate: '2027-02-03' }, { archived: true }])(
  'skips an account with %j',
  (fields) => {
    expect(getCheckIn({ items: [buildItem()] }, fields)).toBeUndefined();
  },
);

it('conserves money: confirming the suggestions keeps the earlier forecast', () => {
  fc.assert(
    fc.property(planArbitrary, fc.integer({ min: 1, max: 90 }), (generated, elapsedDayCount) => {
      // Account interest and the shares of a period with spends are estimated afresh each day.
      const overrides = { balanceDate: TODAY, overdraftApr: undefined, creditApr: undefined };
      const plan = {
        ...generated,
        spends: [],
        accounts: generated.accounts.map((account) => ({ ...account, ...overrides })),
      };
      const balanceDate = TODAY + elapsedDayCount;
      const accounts = listCheckIns(plan, balanceDate).map(({ account, suggestedBalance }) => ({
        ...account,
        balanceDate,
        balance: suggestedBalance,
      }));

      const before = projectPlan(plan, TODAY).combined.expected.subarray(elapsedDayCount);
      const after = projectPlan({ ...plan, accounts }, balanceDate).combined.expected;
      expect(after.subarray(0, before.length).join()).toBe(before.join());
    }),
  );
});
