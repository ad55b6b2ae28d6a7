import type { Secrets } from '../../src/services/secrets';
import { writeLockEntry } from '../../src/state/lock/lockEntries';
import { hashPin } from '../../src/state/lock/pinHash';

const DEMO_PIN = '2468';

export async function seedDemoLock(secrets: Secrets): Promise<void> {
  if (await secrets.read('lock')) return;
  await writeLockEntry(secrets, { mode: 'pin', ...(await hashPin(DEMO_PIN)) });
}
