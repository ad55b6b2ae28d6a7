import type * as Keychain from 'react-native-keychain';
import { isObject } from '../../src/domain/json';
import type { BiometricPrompt, BiometricResult, BiometryType } from '../../src/services/secrets';

export const BIOMETRIC_SERVICE = 'tideline.biometricToken';

// For 5 s after the phone is unlocked, even by its passcode, Android decrypts the token without a
// prompt. A read that is too fast to have shown one is repeated until that period has expired.
const MIN_PROMPT_DURATION_MS = 400;
const RETRY_INTERVAL_MS = 500;
const MAX_READ_COUNT = 12;

export function createBiometrics(keychain: typeof Keychain) {
  const { ACCESS_CONTROL, ACCESSIBLE, BIOMETRY_TYPE, ERROR_CODE, STORAGE_TYPE } = keychain;
  const tokenOptions = {
    service: BIOMETRIC_SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  };
  const retryableCodes: unknown[] = [
    ERROR_CODE.AUTH_CANCELED,
    ERROR_CODE.AUTH_ERROR,
    ERROR_CODE.BIOMETRIC_TIMEOUT,
  ];

  function classifyError(error: unknown): BiometricResult {
    return isObject(error) && retryableCodes.includes(error.code) ? 'failure' : 'unavailable';
  }

  /** With nothing enrolled, Android can select a storage type that needs no authentication. */
  function isProtected(entry: Keychain.Result | false): entry is Keychain.Result {
    return entry && (entry.storage === 'keychain' || entry.storage === STORAGE_TYPE.AES_GCM);
  }

  async function getBiometryType(): Promise<BiometryType | undefined> {
    const type = await keychain.getSupportedBiometryType().catch(() => null);
    if (type === BIOMETRY_TYPE.FACE_ID) return 'faceId';
    if (type === BIOMETRY_TYPE.TOUCH_ID) return 'touchId';
    return type ? 'generic' : undefined;
  }

  async function readToken(
    authenticationPrompt: BiometricPrompt,
    signal?: AbortSignal,
  ): Promise<BiometricResult> {
    if (!(await getBiometryType())) return 'unavailable';
    for (let readCount = 0; readCount < MAX_READ_COUNT && !signal?.aborted; readCount++) {
      const startTime = Date.now();
      const token = await keychain.getGenericPassword({ ...tokenOptions, authenticationPrompt });
      if (!isProtected(token)) return 'unavailable';
      const isIos = token.storage === 'keychain';
      if (isIos || Date.now() - startTime >= MIN_PROMPT_DURATION_MS) return 'success';
      await new Promise<void>((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS));
    }
    return 'failure';
  }

  async function writeToken(authenticationPrompt: BiometricPrompt): Promise<BiometricResult> {
    if (!(await getBiometryType())) return 'unavailable';
    // Android would otherwise reuse a key that the system has invalidated.
    await keychain.resetGenericPassword({ service: BIOMETRIC_SERVICE });
    const token = await keychain.setGenericPassword('biometricToken', 'enrolled', {
      ...tokenOptions,
      authenticationPrompt,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    });
    if (!isProtected(token)) return 'unavailable';
    // Android prompts on the write. iOS prompts, and requests Face ID permission, only on a read.
    return token.storage === 'keychain' ? readToken(authenticationPrompt) : 'success';
  }

  return {
    getBiometryType,
    enrolBiometrics: (prompt: BiometricPrompt) => writeToken(prompt).catch(classifyError),
    authenticate: (prompt: BiometricPrompt, signal?: AbortSignal) =>
      readToken(prompt, signal).catch(classifyError),
  };
}
