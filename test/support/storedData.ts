import { createDeviceStore } from '../../device/store/deviceStore';
import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { buildPlan } from '../builders';
import { createFaultyAsyncStorage } from '../standIns/faultyAsyncStorage';

export function buildStoredData(overrides = {}) {
  return { preferences: DEFAULT_PREFERENCES, ...buildPlan(overrides) };
}

/** Saves the collections of `data` in one tick. */
export function saveCollections(store, data) {
  return Promise.all(Object.entries(data).map(([name, records]) => store.save(name, records)));
}

/** Opens a device Store on a copy of `entries`, as a new process would. */
export async function openDeviceStore(entries = {}) {
  const storage = createFaultyAsyncStorage(entries);
  const store = createDeviceStore(storage);
  return { storage, store, result: await store.load() };
}

/** Returns what a new process would load from `storage`. */
export async function reloadData(storage) {
  return (await openDeviceStore(storage.getEntries())).result;
}

/** Returns the AsyncStorage entries in which the device Store holds `data`. */
export async function encodeEntries(data) {
  const { storage, store } = await openDeviceStore();
  await saveCollections(store, data);
  return storage.getEntries();
}
