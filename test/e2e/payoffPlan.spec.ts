import { buildDebt } from '../builders';
import { openDebtsTab } from './support/debts';
import { expect, test } from './support/fixtures';

const LOAN = buildDebt();
const MORTGAGE = buildDebt({ id: 'home', name: 'Home', type: 'mortgage', balance: '11000.00' });

test('a mortgage takes part once the user includes it', async ({ app }) => {
  await openDebtsTab(app, { debts: [LOAN, MORTGAGE] });
  await app.pressButton(/^Payoff plan/);
  await expect(app.getRow(/could clear the included debts by, October 2027$/)).toBeVisible();
  await app.pressButton('Debts and start date, 1 of 2 included');
  await app.getByRole('checkbox', /^Home/).click();
  await expect(app.getRow(/could clear them all by, December 2031$/)).toBeVisible();
});

test('a plan with no extra payments is not saved', async ({ app }) => {
  await openDebtsTab(app, { debts: [LOAN] });
  await app.pressButton(/^Payoff plan/);
  await app.pressButton('Save as a scenario');
  await expect(app.getText('Enter an extra amount first')).toBeVisible();
});
