import { buildItem, buildPlan } from '../builders';
import { expect, test } from './support/fixtures';
import { launchAndAddAccount } from './support/items';

const salary = buildItem({ id: 'salary', name: 'Salary', direction: 'in' });

test('a fresh install shows the disclaimer, "Add your first account" and no records', async ({
  app,
}) => {
  await app.launch();
  await expect(app.getButton('Add your first account')).toBeInViewport({ ratio: 1 });
  await expect(app.getRow(/^Estimates, not advice/)).toBeVisible();
  await expect(app.getText('£')).toHaveCount(0);

  for (const tab of ['Calendar', 'Items', 'Budgets', 'Debts']) {
    await app.openTab(tab);
    await expect(app.getByRole('heading', tab)).toBeVisible();
    await expect(app.getText('£')).toHaveCount(0);
  }
});

test('the first account leads to a forecast and a checklist', async ({ app }) => {
  await app.launch();
  await app.pressButton('Add your first account');
  await app.fillFields({ Name: 'Main', Balance: '640' });
  await app.pressButton('Save');

  await expect(app.getRow('Balance today, £640.00')).toBeVisible();
  await expect(app.getButton(/^Add your pay/)).toBeInViewport();
  await expect(app.getText('Nothing is due in the next month.')).toBeVisible();
});

test("the checklist's pay step adds an income", async ({ app }) => {
  await app.launch({ plan: buildPlan() });
  await app.pressButton(/^Add your pay/);
  await app.fillFields({ Name: 'Salary', Amount: '1800' });
  await app.pressButton('Save');

  await expect(app.getButton('Add your pay, 1 added')).toBeVisible();
  await expect(app.getRow('Salary, Today, +£1,800.00')).toBeVisible();
});

test('a suggested bill needs only its amount, and the other suggestions stay', async ({ app }) => {
  await app.launch({ plan: buildPlan({ items: [salary] }) });
  await app.pressButton('Add Council tax');
  await app.fillFields({ Amount: '142' });
  await app.pressButton('Save');

  await expect(app.getRow('Council tax, Today, −£142.00')).toBeVisible();
  await expect(app.getButton('Add Council tax')).toHaveCount(0);
  await expect(app.getButton('Add Water')).toBeVisible();
});

test('the checklist can be dismissed', async ({ app }) => {
  await app.launch({ plan: buildPlan() });
  await app.pressButton('Dismiss the checklist');
  await expect(app.getText('Finish your forecast')).toHaveCount(0);
});

test.describe('on a phone in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the first account is in dollars', async ({ app }) => {
    await launchAndAddAccount(app);
    await expect(app.getRow(/^Balance today, \$1,000.00/)).toBeVisible();
  });

  test('British bills are not suggested', async ({ app }) => {
    await launchAndAddAccount(app);
    await app.pressButton(/^Add your bills/);
    await expect(app.getButton('Rent')).toBeVisible();
    await expect(app.getButton('Council tax')).toBeHidden();
  });
});
