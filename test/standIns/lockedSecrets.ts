import { writeLockEntry } from '../../src/state/lock/lockEntries';
import { hashPin } from '../../src/state/lock/pinHash';
import { createMemorySecrets } from './memorySecrets';

export const TEST_PIN = '2468';
export const WRONG_PIN = '1111';

/** Creates an in-memory keychain in which the lock is on, with TEST_PIN. */
export async function createLockedSecrets({ mode = 'pin', ...options } = {}) {
  const secrets = createMemorySecrets(options);
  await writeLockEntry(secrets, { mode, ...(await hashPin(TEST_PIN)) });
  return secrets;
}
