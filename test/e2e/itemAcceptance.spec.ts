import { expectBalances, openDay } from './support/calendar';
import { expect, test } from './support/fixtures';
import {
  addItem,
  addSavingsAccount,
  fillControls,
  launchAndAddAccount,
  saveEditor,
} from './support/items';

const RENT = { Name: 'Rent', Amount: '200', 'First date': '01/02/2027' };
const ONCE = { Repeats: { option: 'Once' }, Date: '20/01/2027' };

test('a monthly expense of 200 lowers the balance on each of the next three 1sts', async ({
  app,
}) => {
  await launchAndAddAccount(app);
  await addItem(app, 'Expense', RENT);
  await app.selectOption('3 months');
  await expect(app.getRow(/^Lowest balance, £400.00, .*1 Apr/)).toBeVisible();
  await expectBalances(app, '2027-01-31', '1000.00');
  await expectBalances(app, '2027-02-01', '800.00');
  await expectBalances(app, '2027-03-01', '600.00');
  await expectBalances(app, '2027-04-01', '400.00');
});

test('a monthly income on the 31st posts on the last day of February', async ({ app }) => {
  await launchAndAddAccount(app);
  await addItem(app, 'Income', { Name: 'Salary', Amount: '500', 'First date': '31/01/2027' });
  for (const isoDay of ['2027-02-28', '2028-02-29']) {
    await openDay(app, isoDay);
    await expect(app.getRow('Salary, +£500.00')).toBeVisible();
    await app.closeSheet();
  }
});

test('an expense of 50, 80 or 120 puts the worst line 40 below and the best 30 above', async ({
  app,
}) => {
  await launchAndAddAccount(app);
  await addItem(app, 'Expense', { ...RENT, Amount: '80', moreOptions: { Low: '50', High: '120' } });
  await expectBalances(app, '2027-02-01', ['880.00', '920.00', '950.00']);
});

test('200 overdrawn at 36.5% costs 6.00 over a 30-day month', async ({ app }) => {
  const moreOptions = { 'Overdraft rate': '36.5', 'Interest is added on day': '1' };
  await launchAndAddAccount(app, { Balance: '-200', moreOptions }, { today: '2027-04-01' });
  await expectBalances(app, '2027-04-30', '-200.00');
  await expectBalances(app, '2027-05-01', '-206.00');
});

test('a transfer moves each account by 100 and leaves the total unchanged', async ({ app }) => {
  await launchAndAddAccount(app);
  await addSavingsAccount(app, { Name: 'Rainy day', Balance: '500' });
  await addItem(app, 'Transfer', { Name: 'Saving', Amount: '100', ...ONCE });
  await expectBalances(app, '2027-01-20', '1500.00');
  await app.pickOption('Account', 'Current account');
  await expectBalances(app, '2027-01-20', '900.00');
  await app.pickOption('Account', 'Rainy day');
  await expectBalances(app, '2027-01-20', '600.00');
});

test('a pause in a scenario diverges from its date and leaves the baseline unchanged', async ({
  app,
}) => {
  await launchAndAddAccount(app);
  await addItem(app, 'Expense', { ...RENT, 'First date': '15/01/2027' });
  await app.pressButton('What if');
  await app.pressButton('New scenario');
  await app.fillFields({ Name: 'New job' });
  await app.pressButton('Create');
  await app.pressButton('Pause');
  await fillControls(app, { Item: { option: 'Rent' }, From: '01/02/2027' });
  await saveEditor(app);
  await app.pressButton('Compare with Baseline');
  await app.selectOption('3 months');
  await expect(app.getRow(/^End balance, .*£400.00.*£800.00/)).toBeVisible();
  await expectBalances(app, '2027-01-31', '800.00');
  await expectBalances(app, '2027-02-15', '600.00');
  await app.pickOption('Scenario', 'New job');
  await expectBalances(app, '2027-02-15', '800.00');
  await expectBalances(app, '2027-01-31', '800.00');
});

test('an account and its items survive a reload', async ({ app, page }) => {
  await launchAndAddAccount(app);
  await addItem(app, 'Expense', RENT);
  await expectBalances(app, '2027-02-01', '800.00');
  await page.reload();
  await expectBalances(app, '2027-02-01', '800.00');
});
