import {
  addToAmount,
  applyItems,
  getMinimum,
  sampleAnswers,
  selectSamples,
} from '../../../test/support/answers';
import { buildAccount, parseDay, TODAY } from '../../../test/builders';
import { buildSavings, parseRange, projectView } from '../../../test/support/figures';
import { getHorizonEnd } from '../../domain/horizon';
import { findTargetSaving } from './targetSaving';

function findSaving(savingsFields, deadline, sourceFields = {}) {
  const { projection } = projectView({
    accounts: [buildAccount(sourceFields), buildSavings(savingsFields)],
  });
  const goal = {
    accountId: 'savings',
    sourceId: 'account',
    start: TODAY,
    deadline: parseDay(deadline),
  };
  return findTargetSaving(projection, goal);
}

test('the gap is divided among the payments, rounded up', () => {
  expect(findSaving({ target: '1500.00' }, '2027-03-07')).toMatchObject({
    paymentCount: 3,
    item: {
      kind: 'transfer',
      toAccountId: 'savings',
      expected: 333_34,
      end: parseDay('2027-03-07'),
    },
  });
});

test('credit interest lowers the payment', () => {
  // 31 days on 500.00 earn 15.50, and 25 days on the payment of 400.00 earn 10.00.
  expect(findSaving({ target: '925.50', creditApr: '36.5' }, '2027-02-01').item.expected).toBe(
    400_00,
  );
});

test('a balance exactly at the target is on track', () => {
  expect(findSaving({ target: '500.00' }, '2027-03-07')).toEqual({
    status: 'onTrack',
    balance: 500_00,
  });
});

test('a source that the payments take below zero is reported', () => {
  expect(findSaving({ target: '1500.00' }, '2027-03-07').sourceShortfall.date).toBe(
    parseDay('2027-03-07'),
  );
});

test('the first payment waits until both accounts have started', () => {
  expect(
    findSaving({ target: '900.00' }, '2027-03-07', { balanceDate: '2027-02-01' }).item,
  ).toMatchObject({
    start: parseDay('2027-02-01'),
    expected: 200_00,
  });
});

test.each(['2027-01-06', '2032-01-08'])('a deadline of %s is out of range', (deadline) => {
  expect(findSaving({ target: '900.00' }, deadline)).toEqual({
    status: 'outOfRange',
    allowedDays: parseRange('2027-01-07', '2032-01-07'),
  });
});

test('the payment reaches a seeded target, and a penny less does not', () => {
  const samples = sampleAnswers(({ projection, account, horizon }) => {
    const sourceId = projection.accounts.find((series) => series.account !== account)?.account.id;
    const deadline = getHorizonEnd(TODAY, horizon);
    return findTargetSaving(projection, {
      accountId: account.id,
      sourceId,
      start: TODAY,
      deadline,
    });
  });

  selectSamples(samples, 15, ({ answer }) => answer.item).forEach(
    ({ projection, account, answer }) => {
      const range = { first: answer.item.end, last: answer.item.end };
      const getClosing = (item) => getMinimum(applyItems(projection, [item]), account.id, range);

      expect(getClosing(answer.item)).toBeGreaterThanOrEqual(account.target);
      expect(getClosing(addToAmount(answer.item, -1))).toBeLessThan(account.target);
    },
  );
});
