import { expect, test } from './support/fixtures';
import { enterPin, getLockHeading, launchLockedDemo, leaveAppFor, unlockApp } from './support/lock';

/** Checks the rendered text, ignoring icon glyphs, and the accessibility tree. */
async function expectOnlyLockScreen(app) {
  await expect(getLockHeading(app)).toBeVisible();
  const body = app.page.locator('body');
  const visibleWords = (await body.innerText()).match(/[!-~]+/g).join(' ');
  expect(visibleWords).toBe('Tideline is locked Enter your PIN 1 2 3 4 5 6 7 8 9 0 Forgot PIN?');
  expect(await body.ariaSnapshot()).not.toMatch(/£|account|Forecast|dialog|alert/i);
}

async function openNewAccount(app) {
  await app.openAccounts();
  await app.pressButton('Add account');
}

test.beforeEach(({ app }) => launchLockedDemo(app));

test('over 60 s in the background locks, and five wrong PINs cause a 30 s wait', async ({
  app,
  page,
}) => {
  await unlockApp(app);
  await leaveAppFor(app, 61_000);
  await expectOnlyLockScreen(app);
  for (const remainingCount of [4, 3, 2, 1]) {
    await enterPin(app, '1111');
    await expect(app.getText(`Wrong PIN. ${remainingCount} more`)).toBeVisible();
  }
  await page.clock.setFixedTime('2027-01-07T10:00:00Z');
  await enterPin(app, '1111');
  await expect(app.getText('Try again in 30 seconds')).toBeVisible();

  await page.clock.setFixedTime('2027-01-07T10:00:29Z');
  await page.reload();
  await expect(app.getText('Try again in 1 second.')).toBeVisible();
  await expect(app.getButton('2')).toBeDisabled();
  await page.clock.setFixedTime('2027-01-07T10:00:30Z');
  await unlockApp(app);
});

test('a short time in the background does not lock', async ({ app }) => {
  await unlockApp(app);
  await leaveAppFor(app, 30_000);
  await expect(app.getByRole('tab', 'Forecast')).toBeVisible();
});

test('setting the clock back locks', async ({ app }) => {
  await unlockApp(app);
  await app.resumeOn('2027-01-06');
  await expectOnlyLockScreen(app);
});

const OVERLAYS = {
  sheet: (app) => app.pressButton('Add'),
  async dialog(app) {
    await openNewAccount(app);
    await app.fillFields({ Name: 'Wallet' });
    await app.pressButton('Back');
  },
};

for (const [name, openOverlay] of Object.entries(OVERLAYS)) {
  test(`an open ${name} is hidden until the app is unlocked`, async ({ app, page }) => {
    await unlockApp(app);
    await openOverlay(app);
    await expect(page.getByRole('dialog')).toBeVisible();
    await leaveAppFor(app, 61_000);
    await expectOnlyLockScreen(app);
    await unlockApp(app);
    await expect(page.getByRole('dialog')).toBeVisible();
  });
}

test('an open dropdown is closed by the lock', async ({ app, page }) => {
  await unlockApp(app);
  await app.pressButton(/^Account, /);
  await expect(page.getByRole('dialog')).toBeVisible();
  await leaveAppFor(app, 61_000);
  await expectOnlyLockScreen(app);
});

test('a toast is hidden by the lock', async ({ app }) => {
  await unlockApp(app);
  await openNewAccount(app);
  await app.fillFields({ Name: 'Wallet', Balance: '12' });
  await app.pressButton('Save');
  await expect(app.getByRole('alert')).toBeVisible();
  await app.resumeOn('2027-01-08');
  await expectOnlyLockScreen(app);
});

test('a half-filled form is still there after unlocking', async ({ app }) => {
  await unlockApp(app);
  await openNewAccount(app);
  await app.fillFields({ Name: 'Wallet' });
  await leaveAppFor(app, 61_000);
  await expectOnlyLockScreen(app);
  await unlockApp(app);
  await expect(app.getField('Name')).toHaveValue('Wallet');
});

test('Forgot PIN offers only erasing everything', async ({ app }) => {
  await app.pressButton('Forgot PIN?');
  await expect(app.getByRole('button')).toHaveText(['Erase everything', 'Cancel']);
  await expect(app.getButton('Erase everything')).toBeDisabled();
  await app.getByRole('checkbox').click();
  await app.pressButton('Erase everything');
  await expect(app.getButton('Add your first account')).toBeVisible();
});
