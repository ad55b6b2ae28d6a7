import { buildCategory, buildPlan, buildSpend } from '../builders';
import { getBudgetCard } from './support/budgets';
import { expect, test } from './support/fixtures';

const plan = buildPlan({
  categories: [buildCategory()],
  spends: [buildSpend({ categoryId: 'category' })],
});

test.describe('the Categories screen', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchOnTab('Budgets', plan);
    await app.pressButton('Spending');
    await app.pressButton('Categories');
  });

  test('adds a suggestion in one tap, with the next unused colour', async ({ app }) => {
    await app.pressButton('Add Transport');
    await expect(app.getButton('Add Transport')).toHaveCount(0);
    await app.pressButton('Transport, Not used yet');
    await expect(app.getByRole('radio', 'Blue')).toBeChecked();
  });

  test('renames and recolours a category', async ({ app }) => {
    await app.pressButton('Food, 1 spend');
    await app.selectOption('Pink');
    await app.saveFields({ Name: 'Treats' });
    await app.pressButton('Treats, 1 spend');
    await expect(app.getByRole('radio', 'Pink')).toBeChecked();
  });

  test('refuses a duplicate name', async ({ app }) => {
    await app.pressButton('Add category');
    await app.saveFields({ Name: ' food' });
    await expect(app.getText('This name is already in use')).toBeVisible();
  });

  test('moves the records of a deleted category to Uncategorised', async ({ app }) => {
    await app.pressButton('Food, 1 spend');
    await app.pressButton('Delete category');
    await app.pressButton('Delete');
    await app.pressButton('Back');
    await expect(app.getRow('Uncategorised, £10.00, 100%')).toBeVisible();
  });
});

test.describe('the category picker', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchOnTab('Budgets', plan);
    await app.pressButton('Add budget');
    await app.pressButton('Category, Same as the name');
    await app.pressButton('New category');
  });

  test('selects the existing category for a duplicate name', async ({ app }) => {
    await app.fillFields({ 'New category': 'FOOD' });
    await app.pressButton('Add category');
    await expect(app.getButton('Category, Food')).toBeVisible();
  });

  test('adds a typed name when the editor is saved', async ({ app }) => {
    await app.saveFields({ Name: 'Vet', Amount: '30', 'New category': 'Pets' });
    await getBudgetCard(app, 'Vet').click();
    await app.pressButton('Edit budget');
    await expect(app.getButton('Category, Pets')).toBeVisible();
  });
});
