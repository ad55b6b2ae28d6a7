import { buildPlan } from '../builders';
import { readFixture } from '../support/csv';
import { uploadCsv } from './support/csvFiles';
import { expect, test } from './support/fixtures';
import { callObjectStore, restartWithStoredValue, ROOT_KEY } from './support/storage';

const ACCOUNTS_KEY = 'chunk:1:accounts:0';

async function restartAfterRecoveryCommit(page) {
  await expect.poll(() => callObjectStore(page, 'get', ROOT_KEY)).toContain('corruptRoot');
  await page.reload();
}

test.beforeEach(async ({ app }) => {
  await app.launch({ plan: buildPlan() });
  await expect(app.getByRole('tab', 'Forecast')).toBeVisible();
});

test('corrupt data offers an empty start, which a restart keeps', async ({ app, page }) => {
  await restartWithStoredValue(page, ACCOUNTS_KEY, '[{"id":');
  await app.pressButton('Start empty');
  await expect(app.getButton('Add your first account')).toBeVisible();
  await restartAfterRecoveryCommit(page);
  await expect(app.getButton('Add your first account')).toBeVisible();
});

test('corrupt data can be replaced by a CSV import', async ({ app, page }) => {
  await restartWithStoredValue(page, ROOT_KEY, '{"vers');
  await app.pressButton('Import a CSV file');
  await uploadCsv(app, readFixture('cases/renter.csv'));
  await app.pressButton('Import');
  await restartAfterRecoveryCommit(page);
  await app.openTab('Items');
  await expect(app.getRow(/^Rent,/)).toBeVisible();
});

test('data from a newer version offers no action that could change it', async ({ app, page }) => {
  await restartWithStoredValue(page, ROOT_KEY, '{"version":"2"}');
  await expect(app.getByRole('heading', 'Update Tideline to continue')).toBeVisible();
  await expect(app.getByRole('button')).toHaveCount(0);
});

test('a failed save is reported until Retry succeeds', async ({ app, page }) => {
  const restoreWrites = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Simulated full disk', 'QuotaExceededError');
    };
    return () => Object.assign(IDBObjectStore.prototype, { put });
  });
  await app.openAccounts();
  await app.pressButton('Add account');
  await app.fillFields({ Name: 'Wallet', Balance: '12' });
  await app.pressButton('Save');
  await expect(app.getText('Could not save, try again')).toBeVisible();

  await restoreWrites.evaluate((restore) => void restore());
  await app.pressButton('Retry');
  await expect(app.getText('Could not save, try again')).toBeHidden();
  await page.reload();
  await app.pressButton(/^Account, /);
  await expect(app.getByRole('radio', 'Wallet')).toBeVisible();
});
