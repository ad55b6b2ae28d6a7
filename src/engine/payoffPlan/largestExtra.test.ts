import {
  buildAccount,
  buildDebt,
  buildItem,
  buildOneOff,
  buildPlan,
  parseDay,
  parseMoney,
  TODAY,
} from '../../../test/builders';
import { projectPlan } from '../projectPlan';
import { findLargestExtra } from './largestExtra';

const SALARY = buildItem({ direction: 'in', expected: '250.00', start: '2027-01-10' });
const EMPTY_ACCOUNT = buildAccount({ balance: '0' });
const EARLY_BILL = buildOneOff({ id: 'bill', expected: '40.00', start: '2027-01-08' });

function findLargestPlanExtra(collections, start = TODAY) {
  const plan = buildPlan({ debts: [buildDebt()], ...collections });
  return findLargestExtra(projectPlan(plan, TODAY), plan.debts, start, 'avalanche');
}

test('the largest extra is what is left each month after the minimum', () => {
  expect(findLargestPlanExtra({ accounts: [EMPTY_ACCOUNT], items: [SALARY] })).toEqual({
    status: 'limited',
    amount: parseMoney('150.00'),
  });
});

test('a later bill lowers the largest extra', () => {
  const bill = buildOneOff({ id: 'bill', expected: '350.00', start: '2027-03-20' });
  expect(findLargestPlanExtra({ accounts: [EMPTY_ACCOUNT], items: [SALARY, bill] })).toEqual({
    status: 'limited',
    amount: parseMoney('33.33'),
  });
});

test('an account that can clear the debt at once gives the extra that does so', () => {
  expect(findLargestPlanExtra({})).toEqual({ status: 'clearsAll', amount: parseMoney('900.00') });
});

test('an account that is short without an extra gives the day on which it recovers', () => {
  expect(
    findLargestPlanExtra({ accounts: [EMPTY_ACCOUNT], items: [SALARY, EARLY_BILL] }),
  ).toMatchObject({
    status: 'short',
    shortfall: { date: parseDay('2027-01-08'), recoveryDate: parseDay('2027-01-10') },
  });
});

test('a shortfall before the start does not limit the plan', () => {
  const collections = { accounts: [EMPTY_ACCOUNT], items: [SALARY, EARLY_BILL] };
  expect(findLargestPlanExtra(collections, parseDay('2027-01-10'))).toMatchObject({
    amount: parseMoney('110.00'),
  });
});

test('a credit account is short only past its limit', () => {
  const account = buildAccount({ type: 'credit', balance: '-400.00', overdraftLimit: '460.00' });
  expect(findLargestPlanExtra({ accounts: [account], items: [SALARY] })).toMatchObject({
    amount: parseMoney('170.00'),
  });
});

test('a debt with no paying account has no largest extra', () => {
  expect(findLargestPlanExtra({ debts: [buildDebt({ accountId: undefined })] }).status).toBe(
    'noAccount',
  );
});
