import { DEFAULT_STORED_DATA } from '../../src/services/store';

/**
 * Creates an in-memory Store. `initialData` is a plan or any part of StoredData; without it, the
 * store loads as empty. `data` exposes what is saved, and `isFailing` makes every write reject.
 */
export function createMemoryStore(initialData?) {
  let stagedData = {};

  const store = {
    data: initialData && { ...DEFAULT_STORED_DATA, ...initialData },
    isFailing: false,
    load: async () => (store.data ? { status: 'loaded', data: store.data } : { status: 'empty' }),
    async save(collection, records) {
      stagedData[collection] = records;
      commitData({ ...DEFAULT_STORED_DATA, ...store.data, ...stagedData });
    },
    clear: async () => commitData(undefined),
  };

  function commitData(data) {
    if (store.isFailing) throw new Error('Simulated write failure');
    store.data = data;
    stagedData = {};
  }

  return store;
}
