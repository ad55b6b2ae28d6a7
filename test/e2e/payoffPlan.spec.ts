import { buildAccount, buildDebt, buildItem } from '../builders';
import { openDebtsTab } from './support/debts';
import { expect, test } from './support/fixtures';

const LOAN = buildDebt();
const MORTGAGE = buildDebt({ id: 'home', name: 'Home', type: 'mortgage', balance: '11000.00' });

test("the demo household's largest extra is saved as a scenario that reproduces it", async ({
  app,
}) => {
  await app.launch({ path: '/?demo' });
  await app.openTab('Debts');
  await app.pressButton(/^Payoff plan/);
  await app.pressButton(/^Start from .* instead$/);
  await app.pressButton(/^Use £/);
  await expect(app.getRow(/^£.* extra a month could clear your debts by, /)).toBeVisible();
  const column = await app.getRow(/^Avalanche, /).getAttribute('aria-label');
  const [, expectedMonth] = /Debt-free, (.*?),/.exec(column);
  await expect(app.getRow(/^Minimums, /)).not.toContainText(expectedMonth);

  await app.pressButton('Save as a scenario');
  await expect(app.getButton(/^Scenario, Avalanche, £.* extra$/)).toBeVisible();
  await expect(app.getRow(`Debt-free, ${expectedMonth}`)).toBeVisible();
});

test('no extra is offered from a balance that is out of date', async ({ app }) => {
  const accounts = [buildAccount({ balanceDate: '2026-12-31' })];
  await openDebtsTab(app, { accounts, items: [buildItem({ start: '2027-01-01' })], debts: [LOAN] });
  await app.pressButton(/^Payoff plan/);
  await expect(app.getText('Confirm the balance of Current account')).toBeVisible();
});

test('a mortgage takes part once the user includes it', async ({ app }) => {
  await openDebtsTab(app, { debts: [LOAN, MORTGAGE] });
  await app.pressButton(/^Payoff plan/);
  await expect(app.getRow(/could clear the included debts by, October 2027$/)).toBeVisible();
  await app.pressButton('Debts and start date, 1 of 2 included');
  await app.getByRole('checkbox', /^Home/).click();
  await expect(app.getRow(/could clear your debts by, December 2031$/)).toBeVisible();
});

test('a plan with no extra payments is not saved', async ({ app }) => {
  await openDebtsTab(app, { debts: [LOAN] });
  await app.pressButton(/^Payoff plan/);
  await app.pressButton('Save as a scenario');
  await expect(app.getText('Enter an extra amount first')).toBeVisible();
});
