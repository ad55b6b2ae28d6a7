import { launchAppStore } from '../../../test/support/appStore';
import { buildItem } from '../../../test/builders';
import { createLockedSecrets } from '../../../test/standIns/lockedSecrets';
import {
  buildStoredData,
  encodeEntries,
  openDeviceStore,
  reloadData,
} from '../../../test/support/storedData';
import { saveRecord } from '../../domain/edits/saveRecords';
import { EMPTY_PLAN } from '../../domain/plan';
import { editPlan } from '../editPlan';
import { eraseAllData } from './eraseAllData';

let app;
let storage;

beforeEach(async () => {
  const device = await openDeviceStore(await encodeEntries(buildStoredData()));
  storage = device.storage;
  app = await launchAppStore({ store: device.store, secrets: await createLockedSecrets() });
});

async function editDuringErase() {
  const erasure = app.dispatch(eraseAllData());
  app.dispatch(editPlan(saveRecord('items', buildItem())));
  await erasure;
  await new Promise(setImmediate);
}

test('erasing clears the storage, the keychain, the file cache and the state', async () => {
  expect(await app.dispatch(eraseAllData())).toBe(true);
  expect(storage.getEntries()).toEqual({});
  expect(app.services.secrets.entries.size).toBe(0);
  expect(app.services.files.cacheClearCount).toBe(1);
  expect(app.getState()).toMatchObject({
    plan: EMPTY_PLAN,
    lock: { mode: 'off', isLocked: false },
  });
});

test('a failed erase leaves the data locked', async () => {
  storage.failWritesAfter(0);
  expect(await app.dispatch(eraseAllData())).toBe(false);
  expect(app.getState().lock.isLocked).toBe(true);
  expect((await launchAppStore(app.services)).getState().lock.isLocked).toBe(true);
});

test('an edit during an erase is not saved', async () => {
  await editDuringErase();
  expect(storage.getEntries()).toEqual({});
});

test('an edit during a failed erase is saved', async () => {
  app.services.files.clearCache = () => Promise.reject(new Error('I/O error'));
  await editDuringErase();
  expect((await reloadData(storage)).data.items).toEqual([buildItem()]);
});
