import fc from 'fast-check';
import { planArbitrary } from '../../../test/arbitraries/plans';
import {
  buildAccount,
  buildBudget,
  buildDebt,
  buildItem,
  buildOneOff,
  buildSettlement,
  buildSpend,
  parseDay,
  TODAY,
} from '../../../test/builders';
import {
  buildSavings,
  buildTransfer,
  formatPostings,
  parseRange,
  projectView,
} from '../../../test/support/figures';
import { sumMoney } from '../../domain/money';
import { getDayDetail, listPostings } from './dayDetail';
import { projectPlan } from '../projectPlan';
import { selectView } from './view';

const DATE = parseDay('2027-01-10');

function getTransferDetail(savingsFields, settlements = []) {
  const accounts = [buildAccount(), buildSavings(savingsFields)];
  return getDayDetail(projectView({ accounts, items: [buildTransfer()], settlements }), DATE);
}

it('lists every kind of posting', () => {
  const view = projectView({
    accounts: [buildAccount({ creditApr: '3.65', interestPostDay: 10 })],
    items: [buildOneOff({ start: DATE })],
    debts: [buildDebt({ paymentDay: 10 })],
    spends: [buildSpend({ date: DATE })],
    budgets: [buildBudget({ amount: '310.00', start: DATE })],
  });
  expect(formatPostings(getDayDetail(view, DATE).postings)).toEqual([
    '2027-01-10 -200.00 item counted',
    '2027-01-10 -100.00 debtPayment counted',
    '2027-01-10 -10.00 spend counted',
    '2027-01-10 -10.00 budgetShare counted',
    '2027-01-10 3.10 interest counted',
  ]);
});

it('lists a transfer within the view once, as internal', () => {
  expect(formatPostings(getTransferDetail({}).postings)).toEqual([
    '2027-01-10 -100.00 transfer internal',
  ]);
});

it('counts a transfer out of the view', () => {
  const { postings } = getTransferDetail({ includeInCombined: false });
  expect(formatPostings(postings)).toEqual(['2027-01-10 -100.00 transfer counted']);
});

it('marks a settled leg, and counts the other', () => {
  const { postings } = getTransferDetail({}, [buildSettlement({ date: DATE })]);
  expect(formatPostings(postings)).toEqual([
    '2027-01-10 -100.00 transfer settled',
    '2027-01-10 100.00 transfer counted',
  ]);
});

it('keeps a joining account out of the net', () => {
  expect(getTransferDetail({ balanceDate: DATE })).toMatchObject({
    openingBalance: 1000_00,
    joiningAccounts: [{ id: 'savings', balance: 500_00 }],
    net: 0,
    closing: { expected: 1500_00 },
  });
});

it('has no detail before today', () => {
  expect(getDayDetail(projectView({}), TODAY - 1)).toBeUndefined();
});

it('lists a range in date order, from today on', () => {
  const view = projectView({ items: [buildItem({ start: '2027-01-01' })], debts: [buildDebt()] });
  expect(formatPostings(listPostings(view, parseRange('2027-01-01', '2027-02-15')))).toEqual([
    '2027-01-15 -100.00 debtPayment counted',
    '2027-02-01 -200.00 item counted',
    '2027-02-15 -100.00 debtPayment counted',
  ]);
});

it('adds the counted postings up to the net, and the net up to the closing balance', () => {
  const dayArbitrary = fc.oneof(fc.nat(5), fc.nat(1826)).map((offset) => TODAY + offset);
  fc.assert(
    fc.property(planArbitrary, dayArbitrary, (plan, day) => {
      const projection = projectPlan(plan, TODAY, plan.scenarios[0]?.id);
      const views = [undefined, ...plan.accounts].map((account) =>
        selectView(projection, account?.id),
      );
      for (const view of views.filter(({ start }) => start <= day)) {
        const { openingBalance, joiningAccounts, postings, net } = getDayDetail(view, day);
        const counted = postings.filter(({ status }) => status === 'counted');
        const joined = sumMoney(joiningAccounts.map(({ balance }) => balance));
        expect(sumMoney(counted.map(({ amount }) => amount))).toBe(net);
        expect(openingBalance + joined + net).toBe(view.expected[day - view.start]);
      }
    }),
  );
});
