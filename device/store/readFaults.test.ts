import fc from 'fast-check';
import { DEFAULT_STORED_DATA } from '../../src/services/store';
import { buildAccount, buildItem } from '../../test/builders';
import { createFaultyAsyncStorage } from '../../test/standIns/faultyAsyncStorage';
import {
  buildStoredData,
  encodeEntries,
  openDeviceStore,
  reloadData,
} from '../../test/support/storedData';
import { createDeviceStore } from './deviceStore';
import { ROOT_KEY } from './rootRecord';

const DATA = buildStoredData({
  items: [buildItem()],
  settings: { currency: '€', weekStart: 0, defaultHorizon: '1Y' },
  preferences: { theme: 'dark', isChecklistDismissed: true },
});
const ITEMS_KEY = 'chunk:1:items:0';
const SETTINGS_KEY = 'chunk:1:settings:0';
const NEW_ACCOUNTS = [buildAccount({ name: 'New account' })];

/** Opens DATA with some stored values replaced, or removed where the replacement is undefined. */
async function openCorruptData(replacements) {
  const entries = Object.entries({ ...(await encodeEntries(DATA)), ...replacements });
  return openDeviceStore(Object.fromEntries(entries.filter(([, value]) => value !== undefined)));
}

describe.each([
  ['a truncated root', { [ROOT_KEY]: '{"version":"1","chunkK' }],
  ['a null root', { [ROOT_KEY]: 'null' }],
  ['a root without chunk keys', { [ROOT_KEY]: '{"version":"1"}' }],
  ['a missing root', { [ROOT_KEY]: undefined }],
  ['a truncated chunk', { [ITEMS_KEY]: '[{"id":"it' }],
  ['a missing chunk', { [ITEMS_KEY]: undefined }],
  ['a null record', { [ITEMS_KEY]: '[null]' }],
  ['an invalid field', { [ITEMS_KEY]: JSON.stringify([buildItem({ expected: 1.5 })]) }],
  ['a dangling reference', { [ITEMS_KEY]: JSON.stringify([buildItem({ accountId: 'deleted' })]) }],
])('%s', (_, replacements) => {
  test('loads as corrupt without a write', async () => {
    const { storage, result } = await openCorruptData(replacements);
    expect(result).toEqual({ status: 'corrupt' });
    expect(storage.writeCount).toBe(0);
  });

  test('keeps every stored value through later saves and restarts', async () => {
    const { storage, store } = await openCorruptData(replacements);
    const corruptValues = Object.values(storage.getEntries());
    await store.save('accounts', NEW_ACCOUNTS);
    const reopened = await openDeviceStore(storage.getEntries());
    await reopened.store.save('items', []);
    expect(Object.values(reopened.storage.getEntries())).toEqual(
      expect.arrayContaining(corruptValues),
    );
  });
});

test('a root with a misspelt collection name loads as corrupt', async () => {
  const rootText = (await encodeEntries(DATA))[ROOT_KEY].replace('items', 'itemz');
  expect((await openCorruptData({ [ROOT_KEY]: rootText })).result).toEqual({ status: 'corrupt' });
});

test('no JSON value in a chunk makes load reject', () =>
  fc.assert(
    fc.asyncProperty(fc.json(), async (json) => {
      const { result } = await openCorruptData({ [ITEMS_KEY]: `[${json}]` });
      expect(result).toEqual({ status: 'corrupt' });
    }),
  ));

test('the first save after corruption starts from an empty plan', async () => {
  const { storage, store } = await openCorruptData({ [ITEMS_KEY]: '[' });
  await store.save('accounts', NEW_ACCOUNTS);
  expect((await reloadData(storage)).data).toEqual({
    ...DEFAULT_STORED_DATA,
    accounts: NEW_ACCOUNTS,
  });
});

test('clear removes quarantined data', async () => {
  const { storage, store } = await openCorruptData({ [ITEMS_KEY]: '[' });
  await store.save('accounts', NEW_ACCOUNTS);
  await store.clear();
  expect(storage.getEntries()).toEqual({});
});

describe('damaged options', () => {
  test.each(['settings', 'preferences'])('unreadable %s revert to their defaults', async (name) => {
    const { result } = await openCorruptData({ [`chunk:1:${name}:0`]: '{"' });
    expect(result.data).toEqual({ ...DATA, [name]: DEFAULT_STORED_DATA[name] });
  });

  test('an invalid setting does not affect the valid ones', async () => {
    const { result } = await openCorruptData({
      [SETTINGS_KEY]: JSON.stringify({ ...DATA.settings, weekStart: 9 }),
    });
    expect(result.data.settings).toEqual({ currency: '€', weekStart: 1, defaultHorizon: '1Y' });
  });

  test('the damaged value is quarantined', async () => {
    const { storage, store } = await openCorruptData({ [SETTINGS_KEY]: '{"' });
    await store.save('settings', DATA.settings);
    expect(storage.getEntries()[SETTINGS_KEY]).toBe('{"');
  });
});

describe('data from a newer version', () => {
  const replacements = { [ROOT_KEY]: '{"version":"2","tables":"[]"}' };

  test('is reported as such', async () => {
    expect((await openCorruptData(replacements)).result).toEqual({ status: 'newerVersion' });
  });

  test('cannot be overwritten', async () => {
    const { storage, store } = await openCorruptData(replacements);
    await expect(store.save('accounts', [])).rejects.toThrow('supported version');
    expect(storage.writeCount).toBe(0);
  });
});

describe('a failed or slow read', () => {
  let storage;
  let store;

  beforeEach(async () => {
    storage = createFaultyAsyncStorage(await encodeEntries(DATA));
    store = createDeviceStore(storage);
  });

  test.each([ROOT_KEY, ITEMS_KEY])(
    'of %s rejects instead of reporting corruption',
    async (failingKey) => {
      storage.beforeRead = (key) => key === failingKey && Promise.reject(new Error('I/O error'));
      await expect(store.load()).rejects.toThrow('I/O error');
    },
  );

  test('is not reported as corruption by a retry for which iOS has dropped the key', async () => {
    storage.failReads();
    await store.load().catch(() => undefined);
    storage.clearFaults();
    await storage.removeItem(ITEMS_KEY);
    await expect(store.load()).rejects.toThrow('Simulated read failure');
  });

  test('blocks saves', async () => {
    storage.failReads();
    await store.load().catch(() => undefined);
    await expect(store.save('accounts', [])).rejects.toThrow('completed load');
    expect(storage.writeCount).toBe(0);
  });

  test('that finishes after a retry does not affect later saves', async () => {
    let slowLoad;
    const resumeRead = await new Promise((onReadStart) => {
      storage.beforeRead = () => new Promise((resolve) => onReadStart(resolve));
      slowLoad = store.load();
    });
    storage.clearFaults();
    await store.load();
    await store.save('accounts', NEW_ACCOUNTS);
    resumeRead();
    await slowLoad;
    await store.save('items', []);
    expect((await reloadData(storage)).data).toEqual({
      ...DATA,
      accounts: NEW_ACCOUNTS,
      items: [],
    });
  });
});
