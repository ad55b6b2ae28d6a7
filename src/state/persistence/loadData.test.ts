import { createDeviceStore } from '../../../device/store/deviceStore';
import { launchAppStore } from '../../../test/support/appStore';
import { createFaultyAsyncStorage } from '../../../test/standIns/faultyAsyncStorage';
import { createLockedSecrets } from '../../../test/standIns/lockedSecrets';
import { createMemorySecrets } from '../../../test/standIns/memorySecrets';
import { createMemoryStore } from '../../../test/standIns/memoryStore';
import { buildStoredData, encodeEntries } from '../../../test/support/storedData';
import { loadData } from './loadData';

describe('the lock', () => {
  test('of an earlier install is removed from an empty app', async () => {
    const secrets = await createLockedSecrets();
    const { getState } = await launchAppStore({ store: createMemoryStore(), secrets });
    expect(getState().lock).toMatchObject({ mode: 'off', isLocked: false });
    expect(secrets.entries.size).toBe(0);
  });

  test.each(['chunk:1:settings:0', 'chunk:1:preferences:0', 'persist:tideline'])(
    'applies although %s is corrupt',
    async (key) => {
      const entries = { ...(await encodeEntries(buildStoredData())), [key]: '{' };
      const store = createDeviceStore(createFaultyAsyncStorage(entries));
      const { getState } = await launchAppStore({ store, secrets: await createLockedSecrets() });
      expect(getState().lock.isLocked).toBe(true);
    },
  );

  test('withholds the data if its own entry is corrupt', async () => {
    const secrets = createMemorySecrets();
    await secrets.write('lock', '{"mode":"off"}');
    const { getState } = await launchAppStore({ secrets });
    expect(getState().storage.status).toBe('lockUnreadable');
    expect(getState().plan.accounts).toEqual([]);
  });
});

describe('a load that has timed out', () => {
  const SLOW_DATA = buildStoredData({ preferences: { theme: 'dark' } });
  let app;
  let finishSlowLoad;

  beforeEach(async () => {
    jest.useFakeTimers();
    app = await launchAppStore();
    jest
      .spyOn(app.services.store, 'load')
      .mockReturnValueOnce(
        new Promise((resolve) => setTimeout(resolve, 8000, { status: 'loaded', data: SLOW_DATA })),
      );
    const slowLoad = app.dispatch(loadData());
    jest.advanceTimersByTime(5000);
    finishSlowLoad = () => Promise.all([slowLoad, jest.runAllTimersAsync()]);
  });
  afterEach(() => jest.useRealTimers());

  test('applies when it finishes', async () => {
    expect(app.getState().storage.status).toBe('timedOut');
    await finishSlowLoad();
    expect(app.getState()).toMatchObject({
      storage: { status: 'ready' },
      preferences: { theme: 'dark' },
    });
  });

  test('is ignored after a retry', async () => {
    await app.dispatch(loadData());
    await finishSlowLoad();
    expect(app.getState().preferences.theme).toBe('system');
  });
});
