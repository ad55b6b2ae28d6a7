import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createPersistoid, getStoredState, KEY_PREFIX, purgeStoredState } from 'redux-persist';
import { isObject } from '../../src/domain/json';
import { DEFAULT_STORED_DATA, type StoredData } from '../../src/services/store';

const STORAGE_VERSION = 1;
const PERSIST_KEY = 'tideline';
export const ROOT_KEY = KEY_PREFIX + PERSIST_KEY;

// iOS keeps a value of this length or more in a file, which it replaces atomically. Replacing it
// with a shorter value deletes the file first, so the root is always padded to this length.
const MIN_ROOT_LENGTH = 1025;

/** The index of the stored data. Writing it is the commit point of every change. */
export interface RootRecord {
  version: number;
  chunkKeys: { readonly [Name in keyof StoredData]?: readonly string[] };
  /** The keys of corrupt data, which only `clear` removes. */
  quarantinedKeys: readonly string[];
}

export const EMPTY_ROOT: RootRecord = {
  version: STORAGE_VERSION,
  chunkKeys: {},
  quarantinedKeys: [],
};

export function listChunkKeys(root: RootRecord): string[] {
  return Object.values(root.chunkKeys).flat();
}

export function listReferencedKeys(root: RootRecord): string[] {
  return [...listChunkKeys(root), ...root.quarantinedKeys];
}

export function isEmptyRoot(root: RootRecord): boolean {
  return listReferencedKeys(root).length === 0;
}

function isKeyList(value: unknown): boolean {
  return Array.isArray(value) && value.every((key) => typeof key === 'string');
}

function isRootRecord(value: unknown): value is RootRecord {
  return (
    isObject(value) &&
    value.version === STORAGE_VERSION &&
    isKeyList(value.quarantinedKeys) &&
    isObject(value.chunkKeys) &&
    Object.entries(value.chunkKeys).every(
      ([name, keys]) => name in DEFAULT_STORED_DATA && isKeyList(keys),
    )
  );
}

/**
 * Parses `rootText`, the value of ROOT_KEY. The caller reads it, because `getStoredState` rejects
 * in the same way for a failed read and for invalid JSON.
 */
export async function parseRoot(
  storage: AsyncStorage,
  rootText: string | null,
): Promise<RootRecord | 'corrupt' | 'newerVersion'> {
  const root = await getStoredState({
    key: PERSIST_KEY,
    storage: { ...storage, getItem: async () => rootText },
  }).catch(() => undefined);
  if (isRootRecord(root)) return root;
  const isNewer =
    isObject(root) && typeof root.version === 'number' && root.version > STORAGE_VERSION;
  return isNewer ? 'newerVersion' : 'corrupt';
}

export async function writeRoot(storage: AsyncStorage, root: RootRecord): Promise<void> {
  // A persistoid skips values that it has seen, even if their write failed, so each write has its
  // own. It swallows write errors unless `writeFailHandler` rethrows them.
  const persistoid = createPersistoid({
    key: PERSIST_KEY,
    storage: {
      ...storage,
      setItem: (key, text: string) => storage.setItem(key, text.padEnd(MIN_ROOT_LENGTH)),
    },
    writeFailHandler(error) {
      throw error;
    },
  });
  persistoid.update(root);
  await persistoid.flush();
}

export async function removeRoot(storage: AsyncStorage): Promise<void> {
  await purgeStoredState({ key: PERSIST_KEY, storage });
}
