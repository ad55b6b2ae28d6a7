import { buildBudget, buildCategory, buildItem, buildPlan, buildSpend } from '../builders';
import { getBudgetCard } from './support/budgets';
import { expectBalances, getDayCell, openMonth } from './support/calendar';
import { expect, test } from './support/fixtures';

test('acceptance 5: 150 of 300 logged on day 10 of 30 projects 450', async ({ app }) => {
  await app.launchOnTab('Budgets', buildPlan(), '2027-04-10');
  await app.pressButton('Add budget');
  await app.saveFields({ Name: 'Groceries', Amount: '300' });
  await getBudgetCard(app).click();
  await app.pressButton('Log spend');
  await app.saveFields({ Amount: '150' });
  await app.pressButton('Back');
  await expect(getBudgetCard(app).getByRole('group')).toHaveText([
    'Budget£300.00',
    'Spent£150.00',
    'Remaining£150.00',
    'Daily allowance£7.1421 days left',
    'Projected£450.00+\u2060£150.00 over',
  ]);
});

test('daily shares reach the Calendar, Day detail and all three lines', async ({ app }) => {
  await app.launchOnTab('Budgets', buildPlan());
  await app.pressButton('Add budget');
  await app.selectOption('Week');
  await app.pressButton(/^More options/);
  await app.saveFields({ Name: 'Lunches', Amount: '70', Low: '35', High: '140' });
  await openMonth(app, '2027-01-08');
  await expect(getDayCell(app, '2027-01-08')).toHaveAccessibleName(/−£10\.00.*£980\.00/);
  await getDayCell(app, '2027-01-08').click();
  await expect(app.getRow('Lunches, Budget share, −£10.00')).toBeVisible();
  await app.closeSheet();
  await expectBalances(app, '2027-01-10', ['920.00', '960.00', '980.00']);
});

test('the editor previews each of the five periods from its default start', async ({ app }) => {
  await app.launchOnTab('Budgets', buildPlan());
  await app.pressButton('Add budget');
  await app.fillFields({ Amount: '700' });
  for (const [period, expectedText] of [
    ['Week', '4 Jan to 10 Jan, at about £100.00'],
    ['Fortnight', '4 Jan to 17 Jan, at about £50.00'],
    ['Month', '1 Jan to 31 Jan, at about £22.58'],
    ['Quarter', '1 Jan to 31 Mar, at about £7.78'],
    ['Year', '1 Jan to 31 Dec, at about £1.92'],
  ]) {
    await app.selectOption(period);
    await expect(app.getText(expectedText)).toBeVisible();
  }
});

test('a start on payday is kept when the period changes', async ({ app }) => {
  await app.launchOnTab('Budgets', buildPlan());
  await app.pressButton('Add budget');
  await app.pressButton('Groceries');
  await app.fillFields({ Amount: '900', 'Starts on': '25/12/2026' });
  await app.selectOption('Quarter');
  await app.saveFields();
  await expect(getBudgetCard(app)).toContainText('25 Dec 2026 to 24 Mar 2027');
});

test('a low above the amount is refused', async ({ app }) => {
  await app.launchOnTab('Budgets', buildPlan({ budgets: [buildBudget({ low: '250.00' })] }));
  await getBudgetCard(app).click();
  await app.pressButton('Edit budget');
  await app.saveFields({ Amount: '200' });
  await expect(app.getText('Low cannot be more than the expected amount')).toBeVisible();
});

test('the editor says that a recurring outflow of the category also counts', async ({ app }) => {
  const items = [buildItem({ name: 'Veg box', categoryId: 'category' })];
  await app.launchOnTab('Budgets', buildPlan({ categories: [buildCategory()], items }));
  await app.pressButton('Add budget');
  await app.pickOption('Category', 'Food');
  await expect(app.getText('Both will be counted')).toBeVisible();
  await expect(app.getText('Veg box is already a recurring expense')).toBeVisible();
});

test('a new budget gets a category of its own name', async ({ app }) => {
  await app.launchOnTab('Budgets', buildPlan());
  await app.pressButton('Add budget');
  await app.saveFields({ Name: 'Lunches', Amount: '70' });
  await getBudgetCard(app, 'Lunches').click();
  await app.pressButton('Edit budget');
  await expect(app.getButton('Category, Lunches')).toBeVisible();
});

test('a new budget can be left uncategorised', async ({ app }) => {
  await app.launchOnTab('Budgets', buildPlan());
  await app.pressButton('Add budget');
  await app.fillFields({ Name: 'Lunches', Amount: '70' });
  await app.getByRole('checkbox', 'Categorise as Lunches').click();
  await app.pressButton('Save');
  await app.pressButton('Settings');
  await expect(app.getRow('Categories, 0')).toBeVisible();
});

test('a budget that has not started has no figures', async ({ app }) => {
  await app.launchOnTab('Budgets', buildPlan({ budgets: [buildBudget({ start: '2027-02-01' })] }));
  await expect(getBudgetCard(app)).toHaveAccessibleName(
    'Groceries, £300.00 a month, Starts on 1 Feb',
  );
});

test('nothing rolls over into the next period', async ({ app }) => {
  const spends = [buildSpend({ budgetId: 'budget' })];
  await app.launchOnTab('Budgets', buildPlan({ budgets: [buildBudget()], spends }));
  await expect(getBudgetCard(app)).toHaveAccessibleName(/Remaining £290\.00.*just 7 days/);
  await app.resumeOn('2027-02-01');
  await expect(getBudgetCard(app)).toHaveAccessibleName(/1 Feb to 28 Feb.*Remaining £300\.00/);
});

test('Budget detail steps back as far as the first period', async ({ app }) => {
  const budgets = [buildBudget({ start: '2026-12-01' })];
  const spends = [
    buildSpend({ budgetId: 'budget', amount: '320.00', date: '2026-12-23', note: 'Turkey' }),
  ];
  await app.launchOnTab('Budgets', buildPlan({ budgets, spends }));
  await getBudgetCard(app).click();
  await app.pressButton('Previous period');
  await expect(app.getText('£20.00 over budget')).toBeVisible();
  await expect(app.getRow('Turkey, 23 Dec 2026 · Current account, £320.00')).toBeVisible();
  await expect(app.getButton('Previous period')).toBeDisabled();
});

test('a deleted budget leaves its spends in Spending', async ({ app }) => {
  const spends = [buildSpend({ budgetId: 'budget' })];
  await app.launchOnTab('Budgets', buildPlan({ budgets: [buildBudget()], spends }));
  await getBudgetCard(app).click();
  await app.pressButton('Edit budget');
  await app.pressButton('Delete budget');
  await app.pressButton('Delete');
  await expect(app.getText('No budgets yet')).toBeVisible();
  await app.pressButton('Spending');
  await expect(app.getRow('Uncategorised, £10.00, 100%')).toBeVisible();
});

test('a period of 20,000 spends scrolls without rendering them all', async ({ app, page }) => {
  const spends = Array.from({ length: 20_000 }, (_, index) =>
    buildSpend({ id: `spend-${index}`, budgetId: 'budget', note: `Receipt ${20_000 - index}` }),
  );
  await app.launchOnTab('Budgets', buildPlan({ budgets: [buildBudget()], spends }));
  await getBudgetCard(app).click();
  await expect(app.getRow('Spent, £200,000.00')).toBeVisible();
  await app.getRow(/^Receipt 1, /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await app.getRow(/^Receipt 150, /).count()).toBe(1);
  }).toPass({ intervals: [20] });
  expect(await app.getRow(/^Receipt /).count()).toBeLessThan(100);
});
