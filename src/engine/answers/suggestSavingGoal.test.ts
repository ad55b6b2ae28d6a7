import { parseDay, TODAY } from '../../../test/builders';
import { buildSavings, projectView } from '../../../test/support/figures';
import { RENTER } from '../../../test/support/households';
import { suggestSavingGoal } from './suggestSavingGoal';

test('saving begins on the next payday, from the account that is paid', () => {
  expect(suggestSavingGoal(projectView(RENTER).projection, 'savings')).toEqual({
    accountId: 'savings',
    sourceId: 'current',
    start: parseDay('2027-01-31'),
    deadline: parseDay('2028-01-07'),
  });
});

test('without a current account, saving begins today from outside the plan', () => {
  const { projection } = projectView({ accounts: [buildSavings()] });

  expect(suggestSavingGoal(projection, 'savings')).toMatchObject({
    sourceId: undefined,
    start: TODAY,
  });
});
