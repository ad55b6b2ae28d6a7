import { buildAccount, buildItem, buildPlan } from '../builders';
import { expectBalances } from './support/calendar';
import { expect, test } from './support/fixtures';

const PLAN = buildPlan({
  accounts: [buildAccount(), buildAccount({ id: 'savings', name: 'Savings', balance: '500.00' })],
  items: [buildItem({ start: '2027-01-10' })],
});

async function openCurrentAccount(app, options = {}) {
  await app.launch({ plan: PLAN, ...options });
  await app.openAccounts();
  await app.pressButton(/^Current account/);
}

async function finishAndReturn(app, buttonName) {
  await app.pressButton(buttonName);
  await expect(app.getByRole('heading', 'Accounts')).toBeVisible();
  await app.pressButton('Back');
}

test('deleting an account can reassign its items', async ({ app }) => {
  await openCurrentAccount(app);
  await app.pressButton('Delete account');
  await app.selectOption('Move to Savings');
  await finishAndReturn(app, 'Delete');
  await expectBalances(app, '2027-01-10', '300.00');
});

test('deleting an account can delete its items', async ({ app }) => {
  await openCurrentAccount(app);
  await app.pressButton('Delete account');
  await app.selectOption('Delete them too');
  await finishAndReturn(app, 'Delete');
  await expectBalances(app, '2027-01-10', '500.00');
});

test('an archived account leaves the forecast', async ({ app }) => {
  await openCurrentAccount(app);
  await app.pressButton(/^More options/);
  await app.getByRole('switch', 'Archived').click();
  await finishAndReturn(app, 'Save');
  await expectBalances(app, '2027-01-10', '500.00');
});

test('the amount owed on a credit account is stored as a negative balance', async ({ app }) => {
  await openCurrentAccount(app);
  await app.selectOption('Credit');
  await app.fillFields({ 'Amount owed': '250' });
  await app.pressButton('Save');
  await expect(app.getRow(/^Current account/)).toContainText('−£250.00');
});

test('an overdraft rate typed as EAR is stored as the nominal rate', async ({ app }) => {
  await openCurrentAccount(app);
  await app.pressButton(/^More options/);
  await app.fillFields({ 'Overdraft rate': '29.94' });
  await app.selectOption('EAR');
  await app.pressButton('Save');
  await app.pressButton(/^Current account/);
  await app.pressButton(/^More options/);
  await expect(app.getField('Overdraft rate')).toHaveValue('26.4782');
});

test('a new balance is dated today and can include what is due today', async ({ app }) => {
  await openCurrentAccount(app, { today: '2027-01-10' });
  await app.fillFields({ Balance: '800' });
  await expect(app.getField('As of')).toHaveValue('10/01/2027');
  await app.getByRole('checkbox', /^Rent/).click();
  await finishAndReturn(app, 'Save');
  await expectBalances(app, '2027-01-10', '1300.00');
});
