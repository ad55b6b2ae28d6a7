import {
  buildAccount,
  buildCategory,
  buildDebt,
  buildItem,
  buildOneOff,
  buildPlan,
} from '../builders';
import { expect, test } from './support/fixtures';

const PLAN = buildPlan({
  accounts: [buildAccount(), buildAccount({ id: 'savings', name: 'Rainy day' })],
  categories: [buildCategory({ name: 'Health' })],
  debts: [buildDebt({ balance: '5000.00' })],
  items: [
    buildItem({ low: '150.00', high: '260.00' }),
    buildItem({
      id: 'pay',
      name: 'Salary',
      direction: 'in',
      expected: '2000.00',
      start: '2027-01-25',
    }),
    buildItem({ id: 'saving', name: 'Saving', kind: 'transfer', toAccountId: 'savings' }),
    buildOneOff({ id: 'dentist', name: 'Dentist', categoryId: 'category', start: '2027-01-04' }),
    buildOneOff({ id: 'sofa', name: 'Sofa', accountId: 'savings' }),
  ],
});
const ANY_ITEM = /^(Rent|Salary|Saving|Dentist|Sofa|Car loan), /;

test('with no account, the tab leads to the Account editor', async ({ app }) => {
  await app.launchOnTab('Items', undefined);
  await app.pressButton('Add an account');
  await expect(app.getField('Balance')).toBeVisible();
});

test.describe('with items', () => {
  test.beforeEach(({ app }) => app.launchOnTab('Items', PLAN));

  test('a row gives the schedule, the range, the amount and the next date', async ({ app }) => {
    await expect(
      app.getRow('Rent, Monthly on the 1st £150.00–£260.00, −£200.00, Next 1 Feb'),
    ).toBeVisible();
  });

  test('recurring items and debt payments are listed soonest first', async ({ app }) => {
    await expect(app.getRow(ANY_ITEM)).toHaveText([/Car loan/, /Salary/, /Rent/]);
  });

  test('the monthly totals include debt payments', async ({ app }) => {
    await expect(app.getRow(/^Monthly (in|out), /)).toContainText(['£2,000.00', '£300.00']);
  });

  test('a debt payment opens its debt instead of an editor', async ({ app }) => {
    await app.pressButton(/^Car loan/);
    await expect(app.getByRole('heading', 'Car loan')).toBeVisible();
  });

  test('one-offs are grouped by account', async ({ app }) => {
    await app.selectOption('One-off');
    const headings = app.getByRole('heading', /^(Current account|Rainy day)$/);
    await expect(headings.or(app.getRow(ANY_ITEM))).toHaveText([
      'Current account',
      /Dentist.*Past, 4 Jan/,
      'Rainy day',
      /Sofa.*Due 1 Feb/,
    ]);
  });

  test('a transfer names its destination', async ({ app }) => {
    await app.selectOption('Transfers');
    await expect(app.getRow(ANY_ITEM)).toHaveText([/Saving.*To Rainy day/]);
  });

  test('search finds items of every kind by name or category', async ({ app }) => {
    await app.pressButton('Search items');
    await app.fillFields({ 'Search items': 'AL' });
    await expect(app.getRow(ANY_ITEM)).toHaveText([/Salary/, /Dentist/]);
  });
});

test('the "+" in the header opens the editor for the kind in view', async ({ app }) => {
  await app.launch({ plan: buildPlan({ items: [buildItem()] }) });
  await app.openTab('Items');
  await app.selectOption('One-off');
  await app.pressButton('New item');
  await expect(app.getButton('Repeats, Once')).toBeVisible();
});
