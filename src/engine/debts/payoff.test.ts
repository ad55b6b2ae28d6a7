import { parseDay } from '../../../test/builders';
import { projectOneDebt } from '../../../test/support/figures';

/** When the default debt, 1,000.00 paid at 100.00 a month, reaches 0. */
const PAYOFF_DATE = parseDay('2027-10-15');

it('is the first day that closes at 0', () => {
  expect(projectOneDebt({}).payoff).toEqual({ status: 'paidOff', date: PAYOFF_DATE });
});

it('may be past', () => {
  expect(projectOneDebt({ balanceDate: '2020-01-01' }).payoff.date).toBe(parseDay('2020-10-15'));
});

it('gives the balance at five years if it is not paid off by then', () => {
  expect(projectOneDebt({ minFixed: '10.00' }).payoff).toEqual({
    status: 'notPaidOff',
    endBalance: 400_00,
  });
});

it('is not paid off if it starts after five years', () => {
  expect(projectOneDebt({ balanceDate: '2040-01-01' }).payoff.status).toBe('notPaidOff');
});

it('is not paid off if the last payment date closes higher than the one before', () => {
  const { payoff } = projectOneDebt({}, [{ date: '2031-12-01', amount: '300.00' }]);
  expect(payoff).toEqual({ status: 'notPaidOff', endBalance: 200_00 });
});

it('says when a card that is used again clears again', () => {
  expect(projectOneDebt({}, [{ date: '2028-03-01', amount: '200.00' }]).payoff).toEqual({
    status: 'usedAgain',
    date: PAYOFF_DATE,
    clearedAgainDate: parseDay('2028-04-15'),
    endBalance: 0,
  });
});

it('says what a card that is used again owes at five years', () => {
  const { payoff } = projectOneDebt({}, [{ date: '2032-01-01', amount: '200.00' }]);
  expect(payoff).toEqual({ status: 'usedAgain', date: PAYOFF_DATE, endBalance: 200_00 });
});

it('waits until something has been owed', () => {
  const { payoff } = projectOneDebt({ balance: '0' }, [{ date: '2027-06-01' }]);
  expect(payoff).toEqual({ status: 'paidOff', date: parseDay('2027-06-15') });
});

it('says that nothing is owed on a debt that stays at 0', () => {
  expect(projectOneDebt({ balance: '0' }).payoff).toEqual({ status: 'nothingOwed' });
});
