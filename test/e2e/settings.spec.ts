import { buildPlan } from '../builders';
import { downloadCsv } from './support/csvFiles';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch({ plan: buildPlan() });
  await app.pressButton('Settings');
});

/** Leaves Settings, and runs `assertEffect` both before and after a reload. */
async function expectLastingEffect(app, assertEffect) {
  await app.pressButton('Back');
  await assertEffect();
  await app.page.reload();
  await assertEffect();
}

test('a common currency symbol applies and lasts', async ({ app }) => {
  await app.pressButton('Currency symbol, £');
  await app.selectOption('€');
  await app.pressButton('Save');
  await expectLastingEffect(app, () => expect(app.getText('€1,000.00').first()).toBeVisible());
});

test('a currency symbol can be typed, but cannot be blank', async ({ app }) => {
  await app.pressButton('Currency symbol, £');
  await app.fillFields({ Symbol: ' ' });
  await app.pressButton('Save');
  await expect(app.getText('This needs filling in')).toBeVisible();
  await app.fillFields({ Symbol: 'zł ' });
  await app.pressButton('Save');
  await expect(app.getRow('Currency symbol, zł')).toBeVisible();
});

test('the first day of the week applies and lasts', async ({ app }) => {
  await app.pickOption('First day of week', 'Sunday');
  await expectLastingEffect(app, async () => {
    await app.openTab('Calendar');
    await expect(app.activeLayer).toContainText('SunMonTueWedThuFriSat');
  });
});

test('the default horizon overrides the one in view, and lasts', async ({ app }) => {
  await app.pressButton('Back');
  await app.selectOption('1 week');
  await app.pressButton('Settings');
  await app.pickOption('Default horizon', '2 years');
  await expectLastingEffect(app, () => expect(app.getByRole('radio', '2 years')).toBeChecked());
});

test('the theme applies and lasts', async ({ app }) => {
  await app.pickOption('Theme', 'Dark');
  await expectLastingEffect(app, () =>
    expect(app.getByRole('tablist')).toHaveCSS('background-color', 'rgb(31, 31, 35)'),
  );
});

test('the date of the last export is shown and lasts', async ({ app }) => {
  await app.pressButton('Export as CSV, Not exported yet');
  await downloadCsv(app);
  await expectLastingEffect(app, async () => {
    await app.pressButton('Settings');
    await expect(app.getRow('Export as CSV, Last exported 7 Jan 2027')).toBeVisible();
  });
});

test('erasing can be cancelled after exporting first', async ({ app }) => {
  await app.pressButton('Erase all data');
  await app.pressButton('Export first');
  await downloadCsv(app);
  await expect(app.getButton('Erase everything')).toBeVisible();
  await app.pressButton('Cancel');
  await expect(app.getRow('Accounts, 1')).toBeVisible();
});

test('each chevron row opens its screen', async ({ app }) => {
  for (const title of ['Accounts', 'Categories', 'Scenarios', 'App lock']) {
    await app.pressButton(new RegExp(`^${title}, `));
    await expect(app.getByRole('heading', title)).toBeVisible();
    await app.pressButton('Back');
  }
});
