import { buildItem, buildItemChange, buildPlan, buildScenario } from '../builders';
import { expectBalances } from './support/calendar';
import { expect, test } from './support/fixtures';
import { editChange, addItem, saveEditor, startItem } from './support/items';

const DATE_TILE = /^(Mon|Tue|Wed|Thu|Fri|Sat|Sun), /;

test.describe('a new item', () => {
  test.beforeEach(({ app }) => app.launchOnTab('Items', buildPlan()));

  test('previews its next three dates and the new low point', async ({ app }) => {
    await startItem(app, 'Expense', {
      Amount: '400',
      Repeats: { option: 'Last working day of the month' },
    });
    await expect(app.getRow(DATE_TILE)).toContainText(['29 Jan', '26 Feb', '31 Mar']);
    await expect(app.getRow('Lowest balance, 31 Mar, −£200.00, was £1,000.00')).toBeVisible();
  });

  test('can fall on an nth weekday and end after a number of payments', async ({ app }) => {
    await startItem(app, 'Expense', {
      Amount: '10',
      Repeats: { option: 'Monthly on a set weekday' },
      'On the': { option: 'second' },
      Weekday: { option: 'Friday' },
      moreOptions: { Ends: { option: 'After a number of payments' }, 'Number of payments': '2' },
    });
    await expect(
      app.getByRole('heading', 'Monthly on the second Friday, until 12 Feb'),
    ).toBeVisible();
  });

  test('can rise every year', async ({ app }) => {
    const moreOptions = { 'Yearly rise': '10', 'First rise': '01/01/2028' };
    await startItem(app, 'Income', { Amount: '100', Repeats: { option: 'Yearly' }, moreOptions });
    await expect(app.getRow(DATE_TILE)).toContainText(['£100.00', '£110.00', '£121.00']);
  });

  test('can be given a new category', async ({ app }) => {
    await startItem(app, 'Expense', { Name: 'Vet', Amount: '80', moreOptions: {} });
    await app.pressButton(/^Category, /);
    await app.pressButton('New category');
    await app.getField(/category/i).fill('Pets');
    await saveEditor(app);
    await app.pressButton(/^Vet/);
    await app.pressButton(/^More options/);
    await expect(app.getButton('Category, Pets')).toBeVisible();
  });

  test('is refused while low is above the amount', async ({ app }) => {
    await startItem(app, 'Expense', { Name: 'Gas', Amount: '80', moreOptions: { Low: '90' } });
    await app.pressButton('Save');
    await expect(app.getByRole('alert')).toHaveText('Low cannot be more than the expected amount');
  });

  test('is not counted twice if it is already in the balance', async ({ app }) => {
    await startItem(app, 'Income', { Name: 'Salary', Amount: '500' });
    await app.getByRole('checkbox', /^Already in my balance of £1,000.00/).click();
    await saveEditor(app);
    await expectBalances(app, '2027-01-07', '1000.00');
  });

  test('can be followed by another, each named with one tap', async ({ app }) => {
    await app.pressButton('Add pay or a bill');
    await app.pressButton('Rent');
    await app.fillFields({ Amount: '950' });
    await app.pressButton('Save and add another');
    await expect(app.getField('Amount')).toHaveValue('');
    await app.pressButton('Council tax');
    await app.fillFields({ Amount: '142' });
    await saveEditor(app);
    await expect(app.getRow(/Due today$/)).toContainText([/Rent.*950/, /Council tax.*142/]);
  });

  test('that is a transfer asks for a second account and then uses it', async ({ app }) => {
    await startItem(app, 'Transfer', { Name: 'Saving' });
    await app.pressButton('Add an account');
    await app.fillFields({ Balance: '0', Name: 'Rainy day' });
    await app.pressButton('Save');
    await expect(app.getButton('To account, Rainy day')).toBeVisible();
    await expect(app.getField('Name')).toHaveValue('Saving');
  });
});

test.describe('a bill with past payments', () => {
  test.beforeEach(async ({ app }) => {
    const itemChanges = [buildItemChange({ from: '2027-03-01', until: '2027-03-31' })];
    await app.launchOnTab(
      'Items',
      buildPlan({ items: [buildItem({ start: '2026-10-01' })], itemChanges }),
    );
    await app.pressButton(/^Rent/);
  });

  test('takes a new amount from its next payment', async ({ app }) => {
    await app.fillFields({ Amount: '250' });
    await app.pressButton('Save');
    await expect(app.getField('From')).toHaveValue('01/02/2027');
    await saveEditor(app);
    await app.pressButton(/^Rent.*−£250.00/);
    await expect(app.getField('Amount')).toHaveValue('200.00');
    await expect(app.getRow('£250.00 from 1 Feb')).toBeVisible();
  });

  test('takes a new amount for always', async ({ app }) => {
    await app.fillFields({ Amount: '250' });
    await app.pressButton('Save');
    await app.selectOption(/^Always/);
    await saveEditor(app);
    await app.pressButton(/^Rent/);
    await expect(app.getField('Amount')).toHaveValue('250.00');
  });

  test('saves an edited change', async ({ app }) => {
    await editChange(app, 'Paused from 1 Mar to 31 Mar', { From: '01/02/2027' });
    await saveEditor(app);
    await expect(app.getRow(/^Rent.*Paused, back 1 Apr$/)).toBeVisible();
  });

  test('saves the removal of a change', async ({ app }) => {
    await app.pressButton(/^Paused from/);
    await app.pressButton('Remove');
    await saveEditor(app);
    await expectBalances(app, '2027-03-01', '600.00');
  });

  test('counts an added change as an unsaved edit', async ({ app }) => {
    await editChange(app, 'Pause', { From: '01/06/2027' });
    await app.pressButton('Back');
    await expect(app.getByRole('heading', 'Discard your changes?')).toBeVisible();
  });

  test('closes without a question if nothing was edited', async ({ app }) => {
    await app.pressButton(/^More options/);
    await app.pressButton('Back');
    await expect(app.getByRole('heading', 'Items')).toBeVisible();
  });

  test('can be ended', async ({ app }) => {
    await app.pressButton('End');
    await expect(app.getText('The last payment falls on 1 Jan.')).toBeVisible();
    await app.pressButton('End item');
    await expect(app.getRow(/^Rent.*Ended$/)).toBeVisible();
  });

  test('can be deleted, and the deletion undone', async ({ app }) => {
    await app.pressButton('Delete');
    await app.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(app.getText('No pay or bills yet')).toBeVisible();
    await app.pressButton('Undo');
    await expect(app.getRow(/^Rent/)).toBeVisible();
  });

  test('can be duplicated with its changes', async ({ app }) => {
    await app.pressButton('Duplicate');
    await expect(app.getField('Name')).toHaveValue('Rent (copy)');
    await saveEditor(app);
    await expectBalances(app, '2027-03-01', '600.00');
  });
});

test('the earliest of many changes is listed on request', async ({ app }) => {
  const itemChanges = Array.from({ length: 9 }, (_, index) =>
    buildItemChange({ id: `change-${index}`, from: `2027-0${index + 1}-01` }),
  );
  await app.launchOnTab('Items', buildPlan({ items: [buildItem()], itemChanges }));
  await app.pressButton(/^Rent/);
  await app.pressButton('Show earlier changes');
  await expect(app.getRow('Paused from 1 Jan')).toBeVisible();
});

test.describe('with a scenario in view', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchOnTab(
      'Items',
      buildPlan({ items: [buildItem({ start: '2026-10-01' })], scenarios: [buildScenario()] }),
    );
    await app.pickOption('Scenario', 'New job');
  });

  test('a new item goes into that scenario alone', async ({ app }) => {
    await addItem(app, 'Expense', { Name: 'Train', Amount: '90' });
    await expect(app.getRow(/^Train/)).toContainText('Only in “New job”');
    await app.pickOption('Scenario', 'Baseline');
    await expect(app.getRow(/^(Rent|Train)/)).toContainText(['Rent']);
    await expect(app.getRow(/^Train/)).toHaveCount(0);
  });

  test('a new item can be switched to the baseline', async ({ app }) => {
    await startItem(app, 'Expense', { Name: 'Train', Amount: '90' });
    await app.selectOption('Baseline');
    await saveEditor(app);
    await app.pickOption('Scenario', 'Baseline');
    await expect(app.getRow(/^Train/)).toBeVisible();
  });

  test('a new amount of a baseline item can be limited to the scenario', async ({ app }) => {
    await app.pressButton(/^Rent/);
    await expect(app.getText(/^You are editing your Baseline/)).toBeVisible();
    await app.fillFields({ Amount: '250' });
    await app.pressButton('Save');
    await app.selectOption(/^Only in “New job”/);
    await saveEditor(app);
    await expect(app.getRow(/^Rent/)).toContainText('£250.00');
    await app.pickOption('Scenario', 'Baseline');
    await expect(app.getRow(/^Rent/)).toContainText('£200.00');
  });
});
