import { launchAppStore } from '../../../test/support/appStore';
import version1LockEntry from '../../../test/fixtures/v1/lockEntry.json';
import { createLockedSecrets, TEST_PIN, WRONG_PIN } from '../../../test/standIns/lockedSecrets';
import { clampLockout, unlockWithBiometrics, verifyPin } from './authenticate';

let app;

beforeEach(async () => {
  app = await launchAppStore({ secrets: await createLockedSecrets() });
});

async function enterWrongPins(count) {
  for (let index = 0; index < count; index++) {
    expect(await app.dispatch(verifyPin(WRONG_PIN))).toBe('incorrect');
  }
}

function enterCorrectPinAfter(delayMs) {
  app.services.clock.time += delayMs;
  return app.dispatch(verifyPin(TEST_PIN));
}

test('four wrong PINs cause no lockout', async () => {
  await enterWrongPins(4);
  expect(await enterCorrectPinAfter(0)).toBe('correct');
});

test('five wrong PINs cause a lockout of exactly 30 s', async () => {
  await enterWrongPins(5);
  expect(await enterCorrectPinAfter(29_999)).toBe('lockedOut');
  expect(await enterCorrectPinAfter(1)).toBe('correct');
});

test('each wrong PIN after a lockout causes another', async () => {
  await enterWrongPins(5);
  app.services.clock.time += 30_000;
  await enterWrongPins(1);
  expect(await enterCorrectPinAfter(29_999)).toBe('lockedOut');
});

test.each([
  ['the correct PIN', () => verifyPin(TEST_PIN)],
  ['a biometric unlock', () => unlockWithBiometrics()],
])('%s resets the failure count', async (_, createUnlockThunk) => {
  await enterWrongPins(4);
  await app.dispatch(createUnlockThunk());
  await enterWrongPins(4);
  expect(await enterCorrectPinAfter(0)).toBe('correct');
});

test('the failure count and the lockout survive restarts', async () => {
  await enterWrongPins(3);
  app = await launchAppStore(app.services);
  await enterWrongPins(2);
  app = await launchAppStore(app.services);
  expect(await enterCorrectPinAfter(29_999)).toBe('lockedOut');
});

test('setting the clock back by a day restarts the lockout instead of adding a day', async () => {
  await enterWrongPins(5);
  app.services.clock.time -= 86_400_000;
  await app.dispatch(clampLockout());
  expect(await enterCorrectPinAfter(29_999)).toBe('lockedOut');
  expect(await enterCorrectPinAfter(1)).toBe('correct');
});

test('the lockout applies and ends when the keychain cannot be written', async () => {
  app.services.secrets.write = () => Promise.reject(new Error('Disk full'));
  await enterWrongPins(5);
  expect(await enterCorrectPinAfter(0)).toBe('lockedOut');
  expect(await enterCorrectPinAfter(30_000)).toBe('correct');
});

test('a keychain error is not counted as a wrong PIN', async () => {
  app.services.secrets.isFailing = true;
  expect(await enterCorrectPinAfter(0)).toBe('keychainError');
  expect(app.getState().lock.attempts.failureCount).toBe(0);
});

test('the lock entry of version 1 accepts its PIN', async () => {
  await app.services.secrets.write('lock', JSON.stringify(version1LockEntry));
  app = await launchAppStore(app.services);
  expect(await app.dispatch(verifyPin('135790'))).toBe('correct');
});
