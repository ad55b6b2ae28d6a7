import fc from 'fast-check';
import { planArbitrary } from '../../../test/arbitraries/plans';
import {
  buildAccount,
  buildDebt,
  buildDebtEvent,
  buildItem,
  buildPlan,
  buildSettlement,
  buildSpend,
  parseDay,
  parseMoney,
  TODAY,
} from '../../../test/builders';
import {
  buildSavings,
  buildTransfer,
  projectView,
  readBalances,
} from '../../../test/support/figures';
import { validateEdit } from '../../domain/validation/validateEdit';
import { createId } from '../../state/createId';
import { listBalanceReviews } from '../checkIn/balanceReview';
import { listCheckIns } from '../checkIn/checkIn';
import { createContext } from '../context';
import { confirmBalances } from './confirmBalances';

const STALE_ACCOUNT = buildAccount({ balanceDate: '2027-01-01' });

/** Checks in on 7 January. `answer` applies to the entries of `sourceId`; late ones move to the 20th. */
function confirmCheckIn(records, { sourceId, answer, balance } = {}) {
  const plan = buildPlan({ accounts: [STALE_ACCOUNT], ...records });
  const reviews = listBalanceReviews(createContext(plan, TODAY), listCheckIns(plan, TODAY));
  const keys = reviews
    .flatMap((review) => review.entries)
    .filter((entry) => [sourceId].flat().includes((entry.extra?.event ?? entry.posting.source).id))
    .map((entry) => entry.key);
  const confirmation = {
    answers: new Map(keys.map((key) => [key, answer])),
    newDates: new Map(keys.map((key) => [key, parseDay('2027-01-20')])),
    balances: new Map([['account', balance && parseMoney(balance)]]),
  };
  return confirmBalances(reviews, confirmation, TODAY, createId)(plan);
}

function readAccount(plan, accountId, ...dates) {
  return readBalances(projectView(plan, { accountId }), ...dates);
}

test('confirming stores the expected balance as of today', () => {
  const plan = confirmCheckIn({ items: [buildItem({ start: '2027-01-02' })] });
  expect(plan.accounts).toEqual([buildAccount({ balance: '800.00' })]);
});

test('a typed balance replaces the expected one', () => {
  expect(confirmCheckIn({}, { balance: '12.34' }).accounts).toEqual([
    buildAccount({ balance: '12.34' }),
  ]);
});

test('a bill ticked as paid early is taken once', () => {
  const plan = confirmCheckIn(
    { items: [buildItem({ start: '2027-01-10' })] },
    { sourceId: 'item', answer: true },
  );
  expect(readAccount(plan, 'account', '2027-01-07', '2027-01-10')).toEqual(['800.00', '800.00']);
});

test('unticking a settled bill puts it back in the balance and in the forecast', () => {
  const records = {
    items: [buildItem({ start: '2027-01-10' })],
    settlements: [buildSettlement({ date: '2027-01-10' })],
  };
  const plan = confirmCheckIn(records, { sourceId: 'item', answer: false });
  expect(readAccount(plan, 'account', '2027-01-07', '2027-01-10')).toEqual(['1200.00', '1000.00']);
});

test("today's spend does not come off a typed balance again", () => {
  const plan = confirmCheckIn({ spends: [buildSpend()] }, { balance: '990.00' });
  expect(readAccount(plan, 'account', '2027-01-07')).toEqual(['990.00']);
});

test('a late invoice arrives on its new date', () => {
  const items = [buildItem({ direction: 'in', start: '2027-01-02' })];
  const plan = confirmCheckIn({ items }, { sourceId: 'item', answer: false });
  expect(readAccount(plan, 'account', '2027-01-19', '2027-01-20')).toEqual(['1000.00', '1200.00']);
});

test('a late transfer moves once, in both accounts', () => {
  const accounts = [STALE_ACCOUNT, buildSavings({ balanceDate: '2027-01-01' })];
  const items = [buildTransfer({ start: '2027-01-02', scheduleUnit: 'month' })];
  const plan = confirmCheckIn({ accounts, items }, { sourceId: 'item', answer: false });
  expect(readAccount(plan, 'account', '2027-01-19', '2027-01-20')).toEqual(['1000.00', '900.00']);
  expect(readAccount(plan, 'savings', '2027-01-19', '2027-01-20')).toEqual(['500.00', '600.00']);
});

test('a late debt payment leaves the account on its new date', () => {
  const debts = [buildDebt({ balanceDate: '2027-01-01', paymentDay: 2 })];
  const plan = confirmCheckIn({ debts }, { sourceId: 'debt', answer: false });
  expect(readAccount(plan, 'account', '2027-01-19', '2027-01-20')).toEqual(['1000.00', '900.00']);
});

describe.each(['2027-01-04', '2027-01-07'])('an extra of 300.00 dated %s and ticked', (date) => {
  const records = {
    debts: [buildDebt({ balanceDate: '2027-01-01' })],
    debtEvents: [buildDebtEvent({ type: 'extra_payment', amount: '300.00', date })],
  };
  const plan = confirmCheckIn(records, { sourceId: 'debtEvent', answer: true });

  test('is not taken from the account again', () => {
    expect(readAccount(plan, 'account', '2027-01-07', '2027-01-15')).toEqual(['700.00', '600.00']);
  });

  test('reduces the debt once', () => {
    expect(projectView(plan).projection.debts[0].rows[0]).toMatchObject({ closing: 600_00 });
  });
});

test('a ticked extra counts once if the payment that it joins is in the balance too', () => {
  const records = {
    debts: [buildDebt({ balanceDate: '2027-01-01', paymentDay: 10 })],
    debtEvents: [buildDebtEvent({ type: 'extra_payment', amount: '300.00', date: '2027-01-04' })],
  };
  const plan = confirmCheckIn(records, { sourceId: ['debt', 'debtEvent'], answer: true });
  expect(readAccount(plan, 'account', '2027-01-07', '2027-01-10')).toEqual(['600.00', '600.00']);
});

test('an extra whose payment is already settled cannot come off the balance again', () => {
  const records = {
    debts: [buildDebt({ balanceDate: '2027-01-01' })],
    debtEvents: [buildDebtEvent({ type: 'extra_payment', amount: '300.00', date: '2027-01-04' })],
    settlements: [buildSettlement({ sourceId: 'debt', date: '2027-01-15' })],
  };
  const plan = confirmCheckIn(records, { sourceId: 'debtEvent', answer: true });
  expect(readAccount(plan, 'account', '2027-01-07', '2027-01-15')).toEqual(['1000.00', '1000.00']);
});

test('a ticked extra reduces a minimum payment that would have cleared the debt', () => {
  const records = {
    debts: [buildDebt({ balanceDate: '2027-01-01', minFixed: '1000.00' })],
    debtEvents: [buildDebtEvent({ type: 'extra_payment', amount: '300.00', date: '2027-01-04' })],
  };
  const plan = confirmCheckIn(records, { sourceId: 'debtEvent', answer: true, balance: '700.00' });
  expect(readAccount(plan, 'account', '2027-01-15')).toEqual(['0.00']);
});

test.each(['2027-01-01', '2027-01-07'])(
  "a ticked extra clears today's purchase on a card that owed nothing on %s",
  (balanceDate) => {
    const records = {
      debts: [buildDebt({ balance: '0', balanceDate })],
      debtEvents: [
        buildDebtEvent({ id: 'purchase', date: TODAY }),
        buildDebtEvent({ type: 'extra_payment', date: TODAY }),
      ],
    };
    const plan = confirmCheckIn(records, { sourceId: 'debtEvent', answer: true });
    expect(readAccount(plan, 'account', '2027-01-07', '2027-01-15')).toEqual(['900.00', '900.00']);
  },
);

test('confirming any plan leaves it valid', () => {
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      expect(validateEdit(plan, confirmCheckIn(plan))).toEqual([]);
    }),
  );
});

test('confirming a second time changes nothing', () => {
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const confirmedPlan = confirmCheckIn(plan);
      expect(confirmCheckIn(confirmedPlan)).toEqual(confirmedPlan);
    }),
  );
});
