import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { LoadResult } from '../../src/services/store';
import { listStoredChunkKeys } from './chunks';
import { decodeData } from './decodeData';
import {
  EMPTY_ROOT,
  isEmptyRoot,
  listChunkKeys,
  parseRoot,
  ROOT_KEY,
  type RootRecord,
} from './rootRecord';

/** The state that the next commit extends. */
export interface CommitBase {
  root: RootRecord;
  /** The stored root of corrupt data, which the commit copies before it replaces it. */
  corruptRootText?: string;
}

interface ReadResult {
  result: LoadResult;
  /** Absent if the stored data must not be changed. */
  base?: CommitBase;
}

/** Reads and validates all stored data. Writes nothing. */
async function readStorage(storage: AsyncStorage): Promise<ReadResult> {
  const [rootText, storedKeys] = await Promise.all([
    storage.getItem(ROOT_KEY),
    listStoredChunkKeys(storage),
  ]);
  const empty: ReadResult = { result: { status: 'empty' }, base: { root: EMPTY_ROOT } };
  const corrupt: ReadResult = {
    result: { status: 'corrupt' },
    base: { root: { ...EMPTY_ROOT, quarantinedKeys: storedKeys }, corruptRootText: rootText ?? '' },
  };
  if (rootText === null && storedKeys.length === 0) return empty;

  const root = await parseRoot(storage, rootText);
  if (root === 'newerVersion') return { result: { status: 'newerVersion' } };
  if (root === 'corrupt') return corrupt;
  if (isEmptyRoot(root)) return empty;

  const decoded = decodeData(root, await storage.getMany(listChunkKeys(root)));
  if (!decoded) return corrupt;
  const quarantinedKeys = [...new Set([...root.quarantinedKeys, ...decoded.corruptKeys])];
  return {
    result: { status: 'loaded', data: decoded.data },
    base: { root: { ...root, quarantinedKeys } },
  };
}

/**
 * Returns `readStorage` for one process. After a failed read, iOS reports that key as absent until
 * the next launch, so later corruption is reported as the same read error.
 */
export function createStorageReader(storage: AsyncStorage): () => Promise<ReadResult> {
  let readError: unknown;
  return async () => {
    const snapshot = await readStorage(storage).catch((error: unknown) => {
      readError = error;
      throw error;
    });
    if (readError && snapshot.result.status === 'corrupt') throw readError;
    return snapshot;
  };
}
