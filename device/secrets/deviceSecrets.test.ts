import * as keychainEnums from 'react-native-keychain/lib/commonjs/enums';
import { createDeviceSecrets } from './deviceSecrets';

const PROMPT = { title: 'Unlock', cancel: 'Use PIN' };
const TOKEN_SERVICE = 'tideline.biometricToken';

/** Creates the secrets on a stand-in for react-native-keychain, modelled on its native source. */
function createSecrets(platform, overrides = {}) {
  const entries = new Map();
  const keychain = {
    ...keychainEnums,
    getSupportedBiometryType: async () => (platform === 'ios' ? 'FaceID' : 'Fingerprint'),
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    resetGenericPassword: async ({ service }) => entries.delete(service),
    async setGenericPassword(username, password, options) {
      const storage = platform === 'ios' ? 'keychain' : options.storage;
      entries.set(options.service, { ...options, username, password, storage });
      return { service: options.service, storage };
    },
    ...overrides,
  };
  return { entries, keychain, secrets: createDeviceSecrets(keychain) };
}

function rejectWithCode(code) {
  return () => Promise.reject(Object.assign(new Error(code), { code }));
}

test('a missing entry reads as undefined', async () => {
  expect(await createSecrets('ios').secrets.read('lock')).toBeUndefined();
});

test('writing the attempts or the biometric token leaves the lock entry unchanged', async () => {
  const { secrets } = createSecrets('ios');
  await secrets.write('lock', 'hash');
  await secrets.write('pinAttempts', '1');
  await secrets.enrolBiometrics(PROMPT);
  expect(await secrets.read('lock')).toBe('hash');
});

test('a write that the keychain declines rejects', async () => {
  const { secrets } = createSecrets('ios', { setGenericPassword: async () => false });
  await expect(secrets.write('lock', 'hash')).rejects.toThrow('did not store');
});

test('clear removes every entry', async () => {
  const { secrets, entries } = createSecrets('ios');
  await secrets.write('lock', 'hash');
  await secrets.write('pinAttempts', '1');
  await secrets.enrolBiometrics(PROMPT);
  await secrets.clear();
  expect(entries.size).toBe(0);
});

describe('enrolment', () => {
  test.each(['ios', 'android'])(
    'binds the token to the current biometrics on %s',
    async (platform) => {
      const { secrets, entries } = createSecrets(platform);
      expect(await secrets.enrolBiometrics(PROMPT)).toBe('success');
      expect(entries.get(TOKEN_SERVICE).accessControl).toBe('BiometryCurrentSet');
    },
  );

  test('is unavailable if the phone has no enrolled biometric', async () => {
    const { secrets } = createSecrets('android', { getSupportedBiometryType: async () => null });
    expect(await secrets.enrolBiometrics(PROMPT)).toBe('unavailable');
  });

  test('is unavailable if Android stores the token without authentication', async () => {
    const { secrets } = createSecrets('android', {
      setGenericPassword: async () => ({ storage: 'KeystoreAESGCM_NoAuth' }),
    });
    expect(await secrets.enrolBiometrics(PROMPT)).toBe('unavailable');
  });

  test('fails on iOS if the first prompt is cancelled', async () => {
    const { secrets } = createSecrets('ios', {
      getGenericPassword: rejectWithCode('E_AUTH_CANCELED'),
    });
    expect(await secrets.enrolBiometrics(PROMPT)).toBe('failure');
  });
});

describe('authentication', () => {
  test('is unavailable once iOS has discarded the token', async () => {
    expect(await createSecrets('ios').secrets.authenticate(PROMPT)).toBe('unavailable');
  });

  test.each([
    ['E_AUTH_CANCELED', 'failure'],
    ['E_AUTH_ERROR', 'failure'],
    ['E_BIOMETRIC_NOT_ENROLLED', 'unavailable'],
    ['E_BIOMETRIC_LOCKOUT', 'unavailable'],
    ['E_AUTH_INVALIDATED', 'unavailable'],
  ])('maps %s to %s', async (code, expectedResult) => {
    const { secrets } = createSecrets('android', { getGenericPassword: rejectWithCode(code) });
    expect(await secrets.authenticate(PROMPT)).toBe(expectedResult);
  });
});

describe('within 5 s of unlocking an Android phone', () => {
  beforeEach(() => jest.useFakeTimers({ now: 0 }));
  afterEach(() => jest.useRealTimers());

  async function authenticateAfterUnlock(showPrompt, signal?) {
    const { secrets } = createSecrets('android', {
      async getGenericPassword() {
        if (Date.now() >= 5000) await showPrompt();
        return { storage: 'KeystoreAESGCM' };
      },
    });
    const result = secrets.authenticate(PROMPT, signal);
    await jest.runAllTimersAsync();
    return result;
  }

  test('a read without a prompt does not authenticate', async () => {
    expect(await authenticateAfterUnlock(rejectWithCode('E_AUTH_CANCELED'))).toBe('failure');
  });

  test('the prompt after that period authenticates', async () => {
    const acceptPrompt = () => new Promise((resolve) => setTimeout(resolve, 800));
    expect(await authenticateAfterUnlock(acceptPrompt)).toBe('success');
  });

  test('aborting prevents the delayed prompt', async () => {
    const showPrompt = jest.fn();
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 2000);
    await authenticateAfterUnlock(showPrompt, controller.signal);
    expect(showPrompt).not.toHaveBeenCalled();
  });
});
