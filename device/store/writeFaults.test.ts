import { buildAccount, buildCategory, buildItem, buildSpend } from '../../test/builders';
import {
  buildStoredData,
  encodeEntries,
  openDeviceStore,
  reloadData,
  saveCollections,
} from '../../test/support/storedData';
import { ROOT_KEY } from './rootRecord';

const OLD_DATA = buildStoredData({
  accounts: [buildAccount(), buildAccount({ id: 'joint' })],
  items: [buildItem()],
  spends: [buildSpend()],
});
const OLD_RESULT = { status: 'loaded', data: OLD_DATA };
const EMPTY_RESULT = { status: 'empty' };
const IMPORTED_DATA = buildStoredData({
  accounts: [buildAccount({ id: 'imported' })],
  spends: Array.from({ length: 60 }, (_, index) =>
    buildSpend({ id: `spend-${index}`, accountId: 'imported', note: 'n'.repeat(10_000) }),
  ),
});

async function openOldData() {
  return openDeviceStore(await encodeEntries(OLD_DATA));
}

describe('a failed write', () => {
  const categories = [buildCategory()];

  async function failSave(allowedWriteCount, changes) {
    const { storage, store } = await openOldData();
    storage.failWritesAfter(allowedWriteCount);
    await expect(saveCollections(store, changes)).rejects.toThrow('Simulated write failure');
    storage.clearFaults();
    return { storage, store };
  }

  test.each([
    ['chunk', 0],
    ['root', 1],
  ])('of the %s is retried by the next save of another collection', async (_, writeCount) => {
    const { storage, store } = await failSave(writeCount, { categories });
    await store.save('spends', []);
    expect((await reloadData(storage)).data).toEqual({ ...OLD_DATA, categories, spends: [] });
  });

  test('is superseded by a later save of the same collection', async () => {
    const { storage, store } = await failSave(0, { categories });
    await store.save('categories', []);
    expect(await reloadData(storage)).toEqual(OLD_RESULT);
  });

  test('is not retried after clear', async () => {
    const { storage, store } = await failSave(0, { categories });
    await store.clear();
    await store.save('accounts', [buildAccount()]);
    expect((await reloadData(storage)).data.categories).toEqual([]);
  });

  test('of one chunk removes the chunks written before it', async () => {
    const { storage, store } = await openOldData();
    const entriesBefore = storage.getEntries();
    storage.beforeWrite = jest
      .fn()
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('Disk full'));
    await expect(saveCollections(store, IMPORTED_DATA)).rejects.toThrow('Disk full');
    expect(storage.getEntries()).toEqual(entriesBefore);
  });

  test('that reached the storage is not damaged by an interrupted retry', async () => {
    const { storage, store } = await openOldData();
    storage.afterWrite = (key) => key === ROOT_KEY && Promise.reject(new Error('Timeout'));
    await expect(store.save('categories', categories)).rejects.toThrow('Timeout');
    storage.failWritesAfter(1);
    await expect(store.save('categories', [])).rejects.toThrow('Simulated write failure');
    expect((await reloadData(storage)).data).toEqual({ ...OLD_DATA, categories });
  });

  test('makes clear reject and keep the data', async () => {
    const { storage, store } = await openOldData();
    storage.failWritesAfter(0);
    await expect(store.clear()).rejects.toThrow('Simulated write failure');
    expect(await reloadData(storage)).toEqual(OLD_RESULT);
  });
});

describe('process termination', () => {
  /** Terminates `operation` after each of its writes, and lists the distinct states that load. */
  async function listReloadedStates(entries, operation) {
    const { storage, store } = await openDeviceStore(entries);
    const states = [await reloadData(storage)];
    storage.afterWrite = async () => states.push(await reloadData(storage));
    await operation(store);
    return states.filter(
      (state, index) => JSON.stringify(state) !== JSON.stringify(states[index - 1]),
    );
  }

  test('at any write of the first save leaves no data or all of it', async () => {
    const states = await listReloadedStates({}, (store) => saveCollections(store, OLD_DATA));
    expect(states).toEqual([EMPTY_RESULT, OLD_RESULT]);
  });

  test('at any write of an import leaves the old plan or the imported one', async () => {
    const states = await listReloadedStates(await encodeEntries(OLD_DATA), (store) =>
      saveCollections(store, IMPORTED_DATA),
    );
    expect(states).toEqual([OLD_RESULT, { status: 'loaded', data: IMPORTED_DATA }]);
  });

  test('at any write of a delete with reassignment leaves it wholly undone or done', async () => {
    const changes = {
      accounts: [buildAccount({ id: 'joint' })],
      items: [buildItem({ accountId: 'joint' })],
      spends: [buildSpend({ accountId: 'joint' })],
    };
    const states = await listReloadedStates(await encodeEntries(OLD_DATA), (store) =>
      saveCollections(store, changes),
    );
    expect(states).toEqual([OLD_RESULT, { status: 'loaded', data: { ...OLD_DATA, ...changes } }]);
  });

  test('at any write of an erase leaves all data or none', async () => {
    const states = await listReloadedStates(await encodeEntries(OLD_DATA), (store) =>
      store.clear(),
    );
    expect(states).toEqual([OLD_RESULT, EMPTY_RESULT]);
  });

  test('at any write that shortens a long root leaves all data or none', async () => {
    const spends = Array.from({ length: 800 }, (_, index) =>
      buildSpend({ id: `spend-${index}`, note: 'n'.repeat(10_000) }),
    );
    const entries = await encodeEntries(buildStoredData({ spends }));
    expect(entries[ROOT_KEY].trim().length).toBeGreaterThan(1024);
    const states = await listReloadedStates(entries, (store) => store.clear());
    expect(states.map(({ status }) => status)).toEqual(['loaded', 'empty']);
  });

  test('leaves values that iOS does not list, which a later erase removes', async () => {
    const { storage, store } = await openOldData();
    storage.getAllKeys = async () => [ROOT_KEY];
    await store.clear();
    expect(storage.getEntries()).toEqual({});
  });

  test('at any write of a recovery leaves the corrupt data or the new data', async () => {
    const states = await listReloadedStates({ [ROOT_KEY]: '{"vers' }, (store) =>
      saveCollections(store, OLD_DATA),
    );
    expect(states).toEqual([{ status: 'corrupt' }, OLD_RESULT]);
  });

  test('during an erase is followed by its completion on the next load', async () => {
    const { storage, store } = await openOldData();
    storage.failWritesAfter(1);
    await store.clear();
    const reopened = await openDeviceStore(storage.getEntries());
    expect(reopened.storage.getEntries()).toEqual({});
  });
});
