import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Store, StoredData } from '../../src/services/store';
import { createStorageReader, type CommitBase } from './readStorage';
import { EMPTY_ROOT, writeRoot, type RootRecord } from './rootRecord';
import { removeUnreferencedKeys, writeCommit } from './writeStorage';

interface Batch {
  changes: Partial<StoredData>;
  completion: Promise<void>;
}

/** Creates the Store of the app. docs/storage-and-lock.md describes its format and protocol. */
export function createDeviceStore(storage: AsyncStorage): Store {
  const readStorage = createStorageReader(storage);
  /** Undefined while writing is not allowed. */
  let base: CommitBase | undefined;
  /** The batch that accepts saves, until its commit starts. */
  let openBatch: Batch | undefined;
  /** The changes of the running commit and of failed ones. */
  let uncommittedChanges: Partial<StoredData> = {};
  let writeQueue: Promise<unknown> = Promise.resolve();
  /** Incremented by `load` and `clear`, each of which supersedes any load in progress. */
  let generation = 0;

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const completion = writeQueue.then(write);
    writeQueue = completion.catch(() => undefined);
    return completion;
  }

  async function commitChanges(changes: Partial<StoredData>) {
    if (openBatch?.changes === changes) openBatch = undefined;
    if (!base) throw new Error('Store.save requires a completed load of a supported version');
    uncommittedChanges = { ...uncommittedChanges, ...changes };
    const root = await writeCommit(storage, base, uncommittedChanges);
    await finishCommit(root);
  }

  async function finishCommit(root: RootRecord) {
    base = { root };
    uncommittedChanges = {};
    await removeUnreferencedKeys(storage, root);
  }

  return {
    async load() {
      const loadGeneration = ++generation;
      await writeQueue;
      base = undefined;
      // Reads stay out of the queue, so that a retry does not wait for a read that hangs.
      const snapshot = await readStorage();
      const isSuperseded = loadGeneration !== generation;
      if (isSuperseded) return snapshot.result;
      base = snapshot.base;
      uncommittedChanges = {};
      // Completes an interrupted `clear`.
      if (snapshot.result.status === 'empty') await enqueueWrite(() => finishCommit(EMPTY_ROOT));
      return snapshot.result;
    },

    save(collection, records) {
      if (!openBatch) {
        const changes = {};
        openBatch = { changes, completion: enqueueWrite(() => commitChanges(changes)) };
      }
      Object.assign(openBatch.changes, { [collection]: records });
      return openBatch.completion;
    },

    clear() {
      generation++;
      openBatch = undefined;
      return enqueueWrite(async () => {
        await writeRoot(storage, EMPTY_ROOT);
        await finishCommit(EMPTY_ROOT);
        // On iOS, an interrupted write leaves files that no key lists. The erase has already
        // committed, so a failure here must not reject.
        await storage.clear().catch(() => undefined);
      });
    },
  };
}
