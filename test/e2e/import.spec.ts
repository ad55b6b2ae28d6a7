import { exportPlan } from '../../src/csv/exportPlan';
import { buildAccount, buildPlan } from '../builders';
import { buildAccountRow, buildCsv, buildItemRow, importCsv, readFixture } from '../support/csv';
import { downloadCsv, uploadCsv } from './support/csvFiles';
import { expect, test } from './support/fixtures';

const PLAN = buildPlan({
  accounts: [buildAccount(), buildAccount({ id: 'cash', name: 'Wallet' })],
});
const UPDATE_CSV = buildCsv([
  buildAccountRow({ balance: '1.250,50' }),
  buildAccountRow({ id: 'pot', name: 'Holiday pot' }),
]);

async function launchImport(app) {
  await app.launch({ plan: PLAN });
  await app.pressButton('Settings');
  await app.pressButton(/^Import from CSV/);
}

async function expectCounts(app, counts) {
  for (const [label, count] of Object.entries(counts)) {
    await expect(app.getRow(`${label}, ${count}`)).toBeVisible();
  }
}

async function openAccountsFromSettings(app) {
  await app.pressButton('Settings');
  await app.pressButton(/^Accounts/);
}

async function exportFromSettings(app) {
  await app.pressButton('Settings');
  await app.pressButton(/^Export as CSV/);
  return downloadCsv(app);
}

async function readFiveYearForecast(app) {
  await app.selectOption('5 years');
  await expect(app.getRow(/^Safe to spend, .* 2032$/)).toBeVisible();
  const snapshot = await app.activeLayer.ariaSnapshot();
  return snapshot.split('\n').filter((line) => line.includes('$'));
}

test('export, erase and import restore every record and the forecast', async ({ app }) => {
  const plan = importCsv(exportPlan(importCsv(readFixture('cases/family.csv'))));
  await app.launch({ plan });
  const forecast = await readFiveYearForecast(app);
  const file = await exportFromSettings(app);
  expect(file).toEqual({ name: 'tideline-2027-01-07.csv', text: exportPlan(plan) });

  await app.pressButton('Erase all data');
  await app.getByRole('checkbox', /^I understand/).click();
  await app.pressButton('Erase everything');
  await expect(app.getButton('Add your first account')).toBeVisible();

  await app.pressButton(/^Import/);
  await uploadCsv(app, file.text);
  await expectCounts(app, { Added: 29, Skipped: 0 });
  await app.pressButton('Import');
  expect(await readFiveYearForecast(app)).toEqual(forecast);

  await app.page.reload();
  expect(await exportFromSettings(app)).toEqual(file);
});

test('merge updates by id, adds, and keeps the rest', async ({ app }) => {
  await launchImport(app);
  await uploadCsv(app, UPDATE_CSV);
  await expectCounts(app, { Added: 1, Changed: 1, Removed: 0 });
  await app.pressButton('Import');
  await openAccountsFromSettings(app);
  await expect(app.getRow(/^Current account/)).toContainText('£1,250.50');
  await expect(app.getRow(/^(Holiday pot|Wallet)/)).toHaveCount(2);
});

test.describe('replace all', () => {
  test.beforeEach(async ({ app }) => {
    await launchImport(app);
    await uploadCsv(app, UPDATE_CSV);
    await app.selectOption(/^Replace all/);
    await app.pressButton('Replace my plan');
    await expect(app.getText('1 record on this phone will be removed.')).toBeVisible();
    await app.pressButton('Replace');
  });

  test('keeps only the records of the file', async ({ app }) => {
    expect((await exportFromSettings(app)).text).toBe(exportPlan(importCsv(UPDATE_CSV)));
  });

  test('is undone from the toast', async ({ app }) => {
    await app.pressButton('Undo');
    expect((await exportFromSettings(app)).text).toBe(exportPlan(PLAN));
  });
});

test('leaving the preview writes nothing', async ({ app }) => {
  await launchImport(app);
  await uploadCsv(app, UPDATE_CSV);
  await expectCounts(app, { Added: 1 });
  await app.pressButton('Back');
  await expect(app.getRow('Accounts, 2')).toBeVisible();
});

test('bad rows, their dependants and unknown columns are listed and left out', async ({ app }) => {
  await launchImport(app);
  const rows = [
    buildAccountRow({ id: 'good', name: 'Good', Bank: 'Ours' }),
    buildAccountRow({ id: 'bad', name: 'Bad', balance: 'lots' }),
    buildItemRow({ accountId: 'bad' }),
  ];
  await uploadCsv(app, buildCsv(rows));
  await expect(app.getText(/ignored: Bank$/)).toBeVisible();
  await app.pressButton('See why');
  await expect(
    app.getRow('Line 3, Bad, Column balance: “lots”, This is not a number'),
  ).toBeInViewport();
  await expect(app.getRow(/^Line 4, Rent/)).toContainText('This depends on line 3');
  await app.pressButton('Import');
  await openAccountsFromSettings(app);
  await expect(app.getRow(/^(Good|Bad)/)).toHaveText([/Good/]);
});

test('an ambiguous date and amount are read as the user answers', async ({ app }) => {
  await launchImport(app);
  await uploadCsv(
    app,
    buildCsv([buildAccountRow({ balance: '1.200', balanceDate: '01/06/2027' })]),
  );
  await app.selectOption('Month first, 01/06/2027 is 6 Jan 2027');
  await app.pressButton('Continue');
  await expect(app.getButton('Continue')).toBeDisabled();
  await app.selectOption('A comma, as in 12,50, 1.200 is 1200');
  await app.pressButton('Continue');
  await app.pressButton('Import');
  await openAccountsFromSettings(app);
  await expect(app.getRow(/^Current account/)).toContainText(/£1,200\.00.*6 Jan/);
});

test('a file that is not UTF-8 is refused, and another can be chosen', async ({ app }) => {
  await launchImport(app);
  const text = buildCsv([buildAccountRow({ name: 'Café' })]);
  await uploadCsv(app, Buffer.from(text, 'latin1'));
  await expect(app.getText('Save the file as CSV UTF-8')).toBeVisible();
  await uploadCsv(app, text);
  await expectCounts(app, { Changed: 1 });
});

test('a long file shows its progress and can be cancelled', async ({ app }) => {
  await launchImport(app);
  // Each step waits for a timer, so a paused clock holds the import at its start.
  await app.page.clock.pauseAt('2027-01-07T10:00:00Z');
  await uploadCsv(app, UPDATE_CSV);
  await expect(app.getByRole('progressbar', 'Checking the file')).toBeVisible();
  await app.pressButton('Cancel');
  await app.page.clock.runFor(1000);
  await expect(app.getButton('Choose a file')).toBeVisible();
});
