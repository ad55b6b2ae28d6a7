import {
  SECRET_NAMES,
  type BiometricPrompt,
  type BiometricResult,
  type SecretName,
  type Secrets,
} from '../../src/services/secrets';

async function showPrompt({ title }: BiometricPrompt): Promise<BiometricResult> {
  return window.confirm(`${title}\n\nOK simulates a recognised face.`) ? 'success' : 'failure';
}

/** Stands in for the keychain with localStorage, and for Face ID with a confirmation dialog. */
export function createBrowserSecrets(namespace: string): Secrets {
  const getKey = (name: SecretName) => `${namespace}:secrets:${name}`;
  return {
    read: async (name) => localStorage.getItem(getKey(name)) ?? undefined,
    write: async (name, value) => localStorage.setItem(getKey(name), value),
    clear: async () => SECRET_NAMES.forEach((name) => localStorage.removeItem(getKey(name))),
    getBiometryType: async () => 'faceId',
    enrolBiometrics: showPrompt,
    authenticate: showPrompt,
  };
}
