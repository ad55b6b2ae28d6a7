import { buildAccount, buildDebt, buildPlan, buildSettlement, TODAY } from '../../../test/builders';
import { buildSavings, projectView, readBalances } from '../../../test/support/figures';
import { createId } from '../../state/createId';
import { findUnconfirmedPayer, saveEditedDebt } from './saveEditedDebt';

test.each([{ paymentDay: 18 }, { accountId: 'savings' }])(
  'a payment made early is not taken again after a change to %j',
  (fields) => {
    const plan = buildPlan({
      accounts: [buildAccount(), buildSavings()],
      debts: [buildDebt()],
      settlements: [buildSettlement({ sourceId: 'debt', date: '2027-01-15' })],
    });
    const view = projectView(saveEditedDebt(buildDebt(fields), [], TODAY, createId)(plan));
    expect(readBalances(view, '2027-01-31', '2027-02-28')).toEqual(['1500.00', '1400.00']);
  },
);

describe('a debt balance dated after the payment of 5 January', () => {
  const debt = buildDebt({ balanceDate: '2027-01-01', paymentDay: 5 });

  function findPayerId(accountBalanceDate, settlements = []) {
    const accounts = [buildAccount({ balanceDate: accountBalanceDate })];
    const plan = buildPlan({ accounts, debts: [debt], settlements });
    return findUnconfirmedPayer(plan, { ...debt, balanceDate: TODAY }, TODAY)?.id;
  }

  test('needs a check-in of an account whose balance lacks the payment', () => {
    expect(findPayerId('2027-01-05')).toBe('account');
  });

  test('needs none if the account balance is dated after the payment', () => {
    expect(findPayerId('2027-01-06')).toBeUndefined();
  });

  test('needs none if the payment is settled in the account', () => {
    const settlement = buildSettlement({ sourceId: 'debt', date: '2027-01-05' });
    expect(findPayerId('2027-01-01', [settlement])).toBeUndefined();
  });
});
