import { buildAccount, buildItem, buildPlan } from '../../../test/builders';
import {
  buildSavings,
  buildTransfer,
  parseRange,
  projectView,
  readBalances,
} from '../../../test/figures';
import { createId } from '../../state/createId';
import { listPostings } from '../dayDetail';
import { toggleSettled } from './settlePosting';

const RENT_PLAN = buildPlan({ items: [buildItem()] });

function toggleFirstPosting(plan, { adjustsBalances }) {
  const [posting] = listPostings(projectView(plan), parseRange('2027-01-07', '2027-02-01'));
  return toggleSettled(posting, adjustsBalances, createId)(plan);
}

test('a bill that the stored balance already includes is not taken', () => {
  const view = projectView(toggleFirstPosting(RENT_PLAN, { adjustsBalances: false }));
  expect(readBalances(view, '2027-01-07', '2027-02-01')).toEqual(['1000.00', '1000.00']);
});

test('a bill paid since the stored balance comes off it now instead of on its date', () => {
  const view = projectView(toggleFirstPosting(RENT_PLAN, { adjustsBalances: true }));
  expect(readBalances(view, '2027-01-07', '2027-02-01')).toEqual(['800.00', '800.00']);
});

test('settling a transfer adjusts both of its accounts', () => {
  const plan = buildPlan({ accounts: [buildAccount(), buildSavings()], items: [buildTransfer()] });
  const { accounts } = toggleFirstPosting(plan, { adjustsBalances: true });
  expect(accounts.map((account) => account.balance)).toEqual([900_00, 600_00]);
});

test('unsettling reverses settling', () => {
  const settledPlan = toggleFirstPosting(RENT_PLAN, { adjustsBalances: true });
  expect(toggleFirstPosting(settledPlan, { adjustsBalances: true })).toEqual(RENT_PLAN);
});
