import fc from 'fast-check';
import { DEFAULT_STORED_DATA } from '../../src/services/store';
import { planArbitrary } from '../../test/arbitraries/plans';
import { buildAccount, buildCategory, buildItem, buildSpend } from '../../test/builders';
import {
  buildStoredData,
  encodeEntries,
  openDeviceStore,
  reloadData,
  saveCollections,
} from '../../test/support/storedData';
import { MAX_CHUNK_LENGTH } from './chunks';
import { ROOT_KEY } from './rootRecord';

async function saveAndReload(data) {
  return (await openDeviceStore(await encodeEntries(data))).result;
}

test('a fresh install loads as empty and stores nothing', async () => {
  const { storage, result } = await openDeviceStore();
  expect(result).toEqual({ status: 'empty' });
  expect(storage.getEntries()).toEqual({});
});

test('any valid plan reloads unchanged', () =>
  fc.assert(
    fc.asyncProperty(planArbitrary, async (plan) => {
      const data = buildStoredData(plan);
      expect(await saveAndReload(data)).toEqual({ status: 'loaded', data });
    }),
  ));

test('collections that were never saved load with their defaults', async () => {
  const accounts = [buildAccount()];
  expect((await saveAndReload({ accounts })).data).toEqual({ ...DEFAULT_STORED_DATA, accounts });
});

test('the saves of one tick write their chunks, then one root, then remove the old chunks', async () => {
  const { storage, store } = await openDeviceStore(await encodeEntries(buildStoredData()));
  const writtenKeys = [];
  storage.afterWrite = (key) => writtenKeys.push(key);
  await saveCollections(store, { categories: [buildCategory()], items: [buildItem()] });
  expect(writtenKeys).toEqual([
    'chunk:2:categories:0',
    'chunk:2:items:0',
    ROOT_KEY,
    'chunk:1:categories:0',
    'chunk:1:items:0',
  ]);
});

test('a save during a commit is committed after it', async () => {
  const { storage, store } = await openDeviceStore();
  const laterAccounts = [buildAccount({ name: 'Later' })];
  let laterSave;
  storage.beforeWrite = () => {
    laterSave ??= store.save('accounts', laterAccounts);
  };
  await store.save('accounts', [buildAccount({ name: 'Earlier' })]);
  await laterSave;
  expect((await reloadData(storage)).data.accounts).toEqual(laterAccounts);
});

test('clear leaves no key in the storage', async () => {
  const { storage, store } = await openDeviceStore(await encodeEntries(buildStoredData()));
  await store.clear();
  expect(storage.getEntries()).toEqual({});
});

test('clear discards the saves before it and keeps the saves after it', async () => {
  const { storage, store } = await openDeviceStore();
  const categories = [buildCategory()];
  await Promise.all([
    store.save('accounts', [buildAccount()]),
    store.clear(),
    store.save('categories', categories),
  ]);
  expect((await reloadData(storage)).data).toEqual({ ...DEFAULT_STORED_DATA, categories });
});

test('50,000 spends reload when no value over 2 MB can be read', async () => {
  const spend = buildSpend({ note: '食料品と日用品'.repeat(5) });
  const spends = Array.from({ length: 50_000 }, (_, index) => ({ ...spend, id: `spend-${index}` }));
  const { data } = await saveAndReload(buildStoredData({ spends }));
  expect(JSON.stringify(data.spends)).toBe(JSON.stringify(spends));
});

test('a surrogate pair at a chunk boundary reloads intact', async () => {
  const spends = Array.from({ length: 30 }, (_, index) =>
    buildSpend({ id: `spend-${index}`, note: '😀'.repeat(5000) }),
  );
  expect(JSON.stringify(spends).slice(MAX_CHUNK_LENGTH - 1, MAX_CHUNK_LENGTH + 1)).toBe('😀');
  expect((await saveAndReload(buildStoredData({ spends }))).data.spends).toEqual(spends);
});
