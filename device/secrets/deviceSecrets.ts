import type * as Keychain from 'react-native-keychain';
import { SECRET_NAMES, type SecretName, type Secrets } from '../../src/services/secrets';
import { BIOMETRIC_SERVICE, createBiometrics } from './biometrics';

/** The keychain holds one entry per service. */
function getService(name: SecretName): string {
  return `tideline.${name}`;
}

export function createDeviceSecrets(keychain: typeof Keychain): Secrets {
  return {
    ...createBiometrics(keychain),

    async read(name) {
      const credentials = await keychain.getGenericPassword({ service: getService(name) });
      return credentials ? credentials.password : undefined;
    },

    async write(name, value) {
      const result = await keychain.setGenericPassword(name, value, {
        service: getService(name),
        // iOS can prewarm the app while the phone is locked, which rules out WHEN_UNLOCKED.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keychain did not store the secret "${name}"`);
    },

    async clear() {
      const services = [...SECRET_NAMES.map(getService), BIOMETRIC_SERVICE];
      await Promise.all(services.map((service) => keychain.resetGenericPassword({ service })));
    },
  };
}
