import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { StoredData } from '../../src/services/store';
import { createChunkEntries, getNextCommitNumber, listStoredChunkKeys } from './chunks';
import type { CommitBase } from './readStorage';
import {
  isEmptyRoot,
  listReferencedKeys,
  removeRoot,
  writeRoot,
  type RootRecord,
} from './rootRecord';

/** Returns the chunks of `changes`, and the root that refers to them. */
function encodeCommit(base: CommitBase, changes: Partial<StoredData>, commitNumber: number) {
  const entries = createChunkEntries(commitNumber, 'corruptRoot', base.corruptRootText ?? '');
  const quarantinedKeys = [...base.root.quarantinedKeys, ...Object.keys(entries)];
  let { chunkKeys } = base.root;
  for (const [name, records] of Object.entries(changes)) {
    const collectionEntries = createChunkEntries(commitNumber, name, JSON.stringify(records));
    Object.assign(entries, collectionEntries);
    chunkKeys = { ...chunkKeys, [name]: Object.keys(collectionEntries) };
  }
  return { entries, root: { ...base.root, chunkKeys, quarantinedKeys } };
}

/** Writes `changes` under unused keys, then the root that refers to them, which it returns. */
export async function writeCommit(
  storage: AsyncStorage,
  base: CommitBase,
  changes: Partial<StoredData>,
): Promise<RootRecord> {
  const usedKeys = [...(await listStoredChunkKeys(storage)), ...listReferencedKeys(base.root)];
  const { entries, root } = encodeCommit(base, changes, getNextCommitNumber(usedKeys));
  // A root precedes the first chunk, so that chunks without a root always indicate corruption.
  if (isEmptyRoot(base.root) && !base.corruptRootText) await writeRoot(storage, base.root);
  try {
    await storage.setMany(entries);
  } catch (error) {
    // On a full disk, the partial writes of each retry would otherwise accumulate.
    await storage.removeMany(Object.keys(entries));
    throw error;
  }
  await writeRoot(storage, root);
  return root;
}

/** Removes all that the committed `root` does not refer to, and an empty root itself. */
export async function removeUnreferencedKeys(storage: AsyncStorage, root: RootRecord) {
  const referencedKeys = new Set(listReferencedKeys(root));
  try {
    const keys = (await listStoredChunkKeys(storage)).filter((key) => !referencedKeys.has(key));
    if (keys.length > 0) await storage.removeMany(keys);
    if (isEmptyRoot(root)) await removeRoot(storage);
  } catch {
    // The commit has succeeded regardless, and the next one repeats the removal.
  }
}
