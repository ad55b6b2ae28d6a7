import { buildPlan } from '../builders';
import { expect, test } from './support/fixtures';
import { enterPin, leaveAppFor, unlockApp } from './support/lock';

async function choosePin(app, pin, confirmation = pin) {
  await expect(app.getByRole('heading', 'Choose a PIN')).toBeVisible();
  await enterPin(app, pin);
  await app.pressButton('Continue');
  await enterPin(app, confirmation);
}

async function enablePin(app, pin) {
  await app.selectOption(/^PIN/);
  await choosePin(app, pin);
  await expect(app.getByRole('radio', /^PIN/)).toBeChecked();
}

test.beforeEach(async ({ app }) => {
  await app.launch({ plan: buildPlan() });
  await app.pressButton('Settings');
  await app.pressButton(/^App lock/);
});

test('a new PIN is required on the next launch', async ({ app, page }) => {
  await enablePin(app, '013579');
  await page.reload();
  await unlockApp(app, '013579');
});

test('a confirmation that differs leaves the lock off', async ({ app }) => {
  await app.selectOption(/^PIN/);
  await choosePin(app, '1357', '1358');
  await expect(app.getText('The PINs did not match')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByRole('radio', /^Off/)).toBeChecked();
});

test('changing the PIN asks for the current one', async ({ app }) => {
  await enablePin(app, '1357');
  await app.pressButton('Change PIN');
  await enterPin(app, '1357');
  await choosePin(app, '97531');
  await expect(app.getText('PIN changed')).toBeVisible();
  await leaveAppFor(app, 61_000);
  await unlockApp(app, '97531');
});

test('turning the lock off requires the correct PIN', async ({ app, page }) => {
  await enablePin(app, '1357');
  await app.selectOption(/^Off/);
  await enterPin(app, '1111');
  await expect(app.getText('Wrong PIN')).toBeVisible();
  await enterPin(app, '1357');
  await expect(app.getByRole('radio', /^Off/)).toBeChecked();
  await page.reload();
  await expect(app.getByRole('tab', 'Forecast')).toBeVisible();
});

test('Face ID needs a PIN first, and falls back to it', async ({ app, page }) => {
  page.once('dialog', (prompt) => prompt.accept());
  await app.selectOption(/^Face ID/);
  await choosePin(app, '1357');
  await expect(app.getByRole('radio', /^Face ID/)).toBeChecked();
  page.once('dialog', (prompt) => prompt.dismiss());
  await leaveAppFor(app, 61_000);
  await expect(app.getButton('Unlock with Face ID')).toBeVisible();
  await unlockApp(app, '1357');
});
