import type { FieldDefinition, FieldTable } from '../../domain/collections';
import { isObject, parseJson } from '../../domain/json';
import { validateFields } from '../../domain/validation/validateRecord';
import type { SecretName, Secrets } from '../../services/secrets';
import { LOCK_OFF, type LockState } from '../slices/lockSlice';
import { NO_ATTEMPTS, type PinAttempts } from './pinAttempts';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH, type PinHash } from './pinHash';

/** The lock is off if this entry is absent. Either mode has a PIN. */
interface LockEntry extends PinHash {
  mode: 'pin' | 'biometric';
}

const LOCK_FIELDS: FieldTable<LockEntry> = {
  mode: { type: 'enum', values: ['pin', 'biometric'] },
  pinLength: { type: 'integer', min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH },
  salt: { type: 'text' },
  iterationCount: { type: 'integer', min: 1, max: Infinity },
  digest: { type: 'text' },
};

const ATTEMPT_FIELDS: FieldTable<PinAttempts> = {
  failureCount: { type: 'integer', min: 0, max: Infinity },
  lastFailureTime: { type: 'integer', min: -Infinity, max: Infinity },
};

/** Rejects if the entry is invalid, so that corruption is never mistaken for an absent lock. */
async function readEntry<Entry>(
  secrets: Secrets,
  name: SecretName,
  fields: Readonly<Record<keyof Entry, FieldDefinition>>,
): Promise<Entry | undefined> {
  const text = await secrets.read(name);
  if (text === undefined) return undefined;
  const entry = parseJson(text);
  if (isObject(entry) && validateFields(fields, entry).length === 0) return entry as Entry;
  throw new Error(`The keychain entry "${name}" is invalid`);
}

export function readLockEntry(secrets: Secrets): Promise<LockEntry | undefined> {
  return readEntry<LockEntry>(secrets, 'lock', LOCK_FIELDS);
}

export function writeLockEntry(secrets: Secrets, entry: LockEntry): Promise<void> {
  return secrets.write('lock', JSON.stringify(entry));
}

export function writeAttempts(secrets: Secrets, attempts: PinAttempts): Promise<void> {
  return secrets.write('pinAttempts', JSON.stringify(attempts));
}

/** Returns the state of the lock at launch. */
export async function readLockState(secrets: Secrets): Promise<LockState> {
  const entry = await readLockEntry(secrets);
  if (!entry) return LOCK_OFF;
  // An unreadable counter must not deny access to an owner who knows the PIN.
  const attempts = await readEntry<PinAttempts>(secrets, 'pinAttempts', ATTEMPT_FIELDS).catch(
    () => undefined,
  );
  return {
    ...LOCK_OFF,
    mode: entry.mode,
    pinLength: entry.pinLength,
    attempts: attempts ?? NO_ATTEMPTS,
    isLocked: true,
    hasBeenUnlocked: false,
  };
}
