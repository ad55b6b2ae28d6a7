import { buildAccount, buildBudget, buildPlan, buildSettlement, buildSpend } from '../builders';
import { getBudgetCard, openSpendSheet } from './support/budgets';
import { expectBalances } from './support/calendar';
import { expect, test } from './support/fixtures';

const budgets = [buildBudget()];
const cashAccount = buildAccount({ id: 'cash', name: 'Cash', type: 'cash', balance: '50.00' });

test('three taps and the amount log a spend, and the forecast moves', async ({ app, page }) => {
  const accounts = [buildAccount({ balanceDate: '2027-04-10' })];
  await app.launch({ plan: buildPlan({ accounts, budgets }), today: '2027-04-10' });
  await expectBalances(app, '2027-04-30', '790.00');
  await app.pressButton('Add');
  await app.pressButton('Log spend in Groceries');
  await expect(app.getField('Amount')).toBeFocused();
  await page.keyboard.type('150');
  await app.pressButton('Save');
  await expect(app.getText('£150.00 logged. £7.14 a day left.')).toBeVisible();
  await expectBalances(app, '2027-04-30', '700.00');
});

test('a spend with no budget takes a category added inside the sheet', async ({ app }) => {
  await app.launchOnTab('Budgets', buildPlan({ budgets }));
  await app.pressButton('Add');
  await app.pressButton('Log other spend');
  await app.fillFields({ Amount: '18' });
  await app.pressButton('Category, Uncategorised');
  await app.pressButton('New category');
  await app.pressButton('Add Transport');
  await app.saveFields();
  await expect(getBudgetCard(app)).toContainText('Nothing logged');
  await app.pressButton('Spending');
  await expect(app.getRow('Transport, £18.00, 100%')).toBeVisible();
});

test('choosing a budget selects its account', async ({ app }) => {
  const accounts = [buildAccount(), cashAccount];
  await app.launch({
    plan: buildPlan({ accounts, budgets: [buildBudget({ accountId: 'cash' })] }),
  });
  await app.pressButton('Add');
  await app.pressButton('Log other spend');
  await app.pickOption('Budget', 'Groceries');
  await expect(app.getButton('Account, Cash')).toBeVisible();
});

test('a future date is refused, and offered as a one-off', async ({ app }) => {
  await app.launch({ plan: buildPlan({ budgets }) });
  await openSpendSheet(app);
  await app.saveFields({ Amount: '40', Note: 'Party food', Date: '20/01/2027' });
  await expect(app.getText('This cannot be later than today')).toBeVisible();
  await app.pressButton('Plan it as a one-off');
  await expect(app.getField('Name')).toHaveValue('Party food');
  await expect(app.getField('Amount')).toHaveValue('40.00');
  await expect(app.getField('Date')).toHaveValue('20/01/2027');
});

test('a spend that the balance already includes is not deducted again', async ({ app }) => {
  await app.launch({ plan: buildPlan() });
  await app.pressButton('Add');
  await app.pressButton('Log spend');
  await app.getByRole('switch', 'Already in the balance').click();
  await app.saveFields({ Amount: '25' });
  await expect(app.getText('£25.00 logged')).toBeVisible();
  await expectBalances(app, '2027-01-07', '1000.00');
});

test.describe('a stored spend', () => {
  test.beforeEach(async ({ app }) => {
    const spends = [buildSpend({ budgetId: 'budget', note: 'Bread' })];
    await app.launchOnTab('Budgets', buildPlan({ budgets, spends }));
    await getBudgetCard(app).click();
    await app.pressButton(/^Bread, /);
  });

  test('can be edited', async ({ app }) => {
    await app.saveFields({ Amount: '12.34' });
    await expect(app.getRow('Remaining, £287.66')).toBeVisible();
  });

  test('can be deleted, and restored by Undo', async ({ app }) => {
    await app.pressButton('Delete spend');
    await app.pressButton('Delete');
    await expect(app.getRow('Spent, £0.00')).toBeVisible();
    await app.pressButton('Undo');
    await expect(app.getRow('Spent, £10.00')).toBeVisible();
  });
});

test.describe('a settled spend', () => {
  test.beforeEach(async ({ app }) => {
    const plan = buildPlan({
      accounts: [buildAccount(), buildAccount({ ...cashAccount, balanceDate: '2027-01-01' })],
      spends: [buildSpend({ note: 'Bread' })],
      settlements: [buildSettlement({ sourceId: 'spend' })],
    });
    await app.launchOnTab('Budgets', plan, '2027-01-08');
    await app.pressButton('Spending');
    await app.pressButton(/^Uncategorised, /);
    await app.pressButton(/^Bread, /);
  });

  async function expectTotalAfterSave(app, expectedTotal) {
    await app.pressButton('Save');
    await app.pressButton('Back');
    await app.pressButton('Back');
    await expectBalances(app, '2027-01-08', expectedTotal);
  }

  test('is not deducted again when its date changes', async ({ app }) => {
    await app.fillFields({ Date: '08/01/2027' });
    await expectTotalAfterSave(app, '1050.00');
  });

  test('is deducted once when it moves to an account with an older balance', async ({ app }) => {
    await app.pickOption('Account', 'Cash');
    await expectTotalAfterSave(app, '1040.00');
  });
});
