export const SECRET_NAMES = ['lock', 'pinAttempts'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

/** Android reports its sensors, not which of them is enrolled, so its type is `generic`. */
export type BiometryType = 'faceId' | 'touchId' | 'generic';

/** `failure` includes cancellation. After `unavailable`, another prompt would not succeed. */
export type BiometricResult = 'success' | 'failure' | 'unavailable';

export interface BiometricPrompt {
  title: string;
  cancel: string;
}

/** The keychain. `read`, `write` and `clear` reject if it is inaccessible; the others never do. */
export interface Secrets {
  read(name: SecretName): Promise<string | undefined>;
  /** Not atomic on iOS: an interrupted write can leave the entry absent. */
  write(name: SecretName, value: string): Promise<void>;
  clear(): Promise<void>;
  /** Resolves undefined if no biometric is enrolled or the app may not use it. */
  getBiometryType(): Promise<BiometryType | undefined>;
  /** Stores the token that `authenticate` reads, bound to the enrolled biometrics. */
  enrolBiometrics(prompt: BiometricPrompt): Promise<BiometricResult>;
  /** Shows the biometric prompt, unless `signal` aborts first. */
  authenticate(prompt: BiometricPrompt, signal?: AbortSignal): Promise<BiometricResult>;
}
