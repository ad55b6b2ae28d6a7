import { launchAppStore } from '../../../test/support/appStore';
import { createLockedSecrets, TEST_PIN } from '../../../test/standIns/lockedSecrets';
import { createMemoryStore } from '../../../test/standIns/memoryStore';
import { verifyPin } from './authenticate';
import { configureLock } from './configureLock';

const ENABLE_PIN = { mode: 'pin', newPin: '987654' };
const ENABLE_BIOMETRICS = {
  mode: 'biometric',
  enrolmentPrompt: { title: 'Unlock', cancel: 'Cancel' },
};

test('a PIN set before any data is entered locks the next launch', async () => {
  const { dispatch, services } = await launchAppStore({ store: createMemoryStore() });
  await dispatch(configureLock(ENABLE_PIN));
  const restarted = await launchAppStore(services);
  expect(restarted.getState().lock).toMatchObject({ mode: 'pin', pinLength: 6, isLocked: true });
});

test('the digest is stored only in the keychain', async () => {
  const { dispatch, getState, services } = await launchAppStore();
  await dispatch(configureLock(ENABLE_PIN));
  const { digest } = JSON.parse(await services.secrets.read('lock'));
  expect(JSON.stringify([getState(), services.store.data])).not.toContain(digest);
});

test('a new PIN replaces the old one', async () => {
  const { dispatch } = await launchAppStore({ secrets: await createLockedSecrets() });
  await dispatch(configureLock(ENABLE_PIN));
  expect(await dispatch(verifyPin(TEST_PIN))).toBe('incorrect');
  expect(await dispatch(verifyPin('987654'))).toBe('correct');
});

test('biometric mode cannot be enabled without a PIN', async () => {
  const { dispatch, getState } = await launchAppStore();
  expect(await dispatch(configureLock(ENABLE_BIOMETRICS))).toBeUndefined();
  expect(getState().lock.mode).toBe('off');
});

test.each([
  ['success', 'biometric'],
  ['failure', 'pin'],
  ['unavailable', 'pin'],
])('the enrolment result %s gives %s mode', async (biometricResult, expectedMode) => {
  const { dispatch } = await launchAppStore({
    secrets: await createLockedSecrets({ biometricResult }),
  });
  expect(await dispatch(configureLock(ENABLE_BIOMETRICS))).toBe(expectedMode);
});

test('turning the lock off empties the keychain', async () => {
  const { dispatch, services } = await launchAppStore({ secrets: await createLockedSecrets() });
  expect(await dispatch(configureLock({ mode: 'off' }))).toBe('off');
  expect(services.secrets.entries.size).toBe(0);
});

test('a failed write that deleted the entry is reported and leaves the lock off', async () => {
  const secrets = await createLockedSecrets();
  const { dispatch, getState } = await launchAppStore({ secrets });
  secrets.write = async (name) => {
    secrets.entries.delete(name);
    throw new Error('Insertion failed');
  };
  expect(await dispatch(configureLock(ENABLE_PIN))).toBeUndefined();
  expect(getState().lock.mode).toBe('off');
});
