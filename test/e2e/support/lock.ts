import { expect } from '@playwright/test';

const DEMO_PIN = '2468';

export async function enterPin(app, pin) {
  await expect(app.getByRole('img', '0 digits entered')).toBeVisible();
  for (const digit of pin) await app.pressButton(digit);
}

export function getLockHeading(app) {
  return app.getByRole('heading', 'Tideline is locked');
}

export async function unlockApp(app, pin = DEMO_PIN) {
  await expect(getLockHeading(app)).toBeVisible();
  await enterPin(app, pin);
  await expect(getLockHeading(app)).toBeHidden();
}

export function launchLockedDemo(app) {
  return app.launch({ path: '/?demo&lock' });
}

export async function leaveAppFor(app, durationMs) {
  await app.setVisibility('hidden');
  await app.page.clock.fastForward(durationMs);
  await app.setVisibility('visible');
}
