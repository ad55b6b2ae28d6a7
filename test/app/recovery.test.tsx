import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createDeviceStore } from '../../device/store/deviceStore';
import { buildPlan } from '../builders';
import { importCsv } from '../support/csv';
import { createFaultyAsyncStorage } from '../standIns/faultyAsyncStorage';
import { createLockedSecrets } from '../standIns/lockedSecrets';
import { buildStoredData, encodeEntries, reloadData } from '../support/storedData';
import {
  changeAppState,
  fillFields,
  pressButton,
  pressControl,
  queryTab,
  renderApp,
} from './renderApp';

/** Renders the app on the device Store, after `injectFault` has configured its AsyncStorage. */
async function renderOnDeviceStore(injectFault?) {
  const storage = createFaultyAsyncStorage(await encodeEntries(buildStoredData()));
  injectFault?.(storage);
  await renderApp({ store: createDeviceStore(storage) });
  return storage;
}

async function addAccount(name) {
  await pressButton('Add account');
  await fillFields({ Name: name, Balance: '10' });
  await pressButton('Save');
}

describe('a failed write', () => {
  let storage;

  beforeEach(async () => {
    storage = await renderOnDeviceStore();
    storage.failWritesAfter(0);
    await pressButton(/^Account, /);
    await pressButton('Manage accounts');
    await addAccount('Wallet');
  });

  async function expectSavedAccounts(...addedNames) {
    const { accounts } = (await reloadData(storage)).data;
    expect(accounts.map(({ name }) => name)).toEqual(['Current account', ...addedNames]);
    expect(screen.queryByText('Could not save, try again')).not.toBeOnTheScreen();
  }

  test('keeps the change on screen under a warning that does not expire', async () => {
    await act(async () => jest.advanceTimersByTime(60_000));
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(screen.getByText('Wallet')).toBeOnTheScreen();
  });

  test('is retried with the next change', async () => {
    storage.clearFaults();
    await addAccount('Savings');
    await expectSavedAccounts('Wallet', 'Savings');
  });

  test('is retried by Retry', async () => {
    storage.clearFaults();
    await pressButton('Retry');
    await expectSavedAccounts('Wallet');
  });

  test('is retried on going to the background', async () => {
    storage.clearFaults();
    await changeAppState('background');
    await expectSavedAccounts('Wallet');
  });

  test('that fails again suggests a cause', async () => {
    await pressButton('Retry');
    expect(screen.getByText('Check that your phone has free space')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('a failed read offers Retry and writes nothing', async () => {
    const storage = await renderOnDeviceStore((faulty) => faulty.failReads());
    expect(screen.getByText('Could not open your data')).toBeOnTheScreen();
    storage.clearFaults();
    await pressButton('Retry');
    expect(queryTab('Forecast')).toBeOnTheScreen();
    expect(storage.writeCount).toBe(0);
  });

  test('erasing is offered only once a retry has failed too', async () => {
    await renderOnDeviceStore((faulty) => faulty.failReads());
    expect(screen.queryByText('Erase all data')).not.toBeOnTheScreen();
    await pressButton('Retry');
    expect(screen.getByText('Erase all data')).toBeOnTheScreen();
  });

  test('a read that hangs offers Retry after 5 s', async () => {
    const storage = await renderOnDeviceStore((faulty) => {
      faulty.beforeRead = () => new Promise(() => {});
    });
    await act(async () => jest.advanceTimersByTime(5000));
    expect(screen.getByText('This is taking longer than usual')).toBeOnTheScreen();
    storage.clearFaults();
    await pressButton('Retry');
    expect(queryTab('Forecast')).toBeOnTheScreen();
  });

  test('an inaccessible keychain keeps the data closed until Retry finds the lock', async () => {
    const secrets = Object.assign(await createLockedSecrets(), { isFailing: true });
    await renderApp({ plan: buildPlan(), secrets });
    expect(queryTab('Forecast')).not.toBeOnTheScreen();
    secrets.isFailing = false;
    await pressButton('Retry');
    expect(screen.getByText('Tideline is locked')).toBeOnTheScreen();
  });
});

describe('a screen that crashes', () => {
  let isCrashing;
  let services;

  function CrashingGradient(props) {
    if (isCrashing) throw new Error('Simulated render error');
    return <View {...props} />;
  }

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    isCrashing = true;
    services = await renderApp({ plan: buildPlan(), Gradient: CrashingGradient });
  });
  afterEach(() => console.error.mockRestore());

  test('leads back to Forecast', async () => {
    isCrashing = false;
    await pressButton('Back to Forecast');
    expect(queryTab('Forecast')).toBeOnTheScreen();
  });

  test('still exports the whole plan', async () => {
    await pressButton('Export CSV');
    await pressButton('Save as a file');
    await act(async () => jest.advanceTimersByTime(1000));
    expect(importCsv(services.files.sentFiles[0].text)).toEqual(buildPlan());
  });

  test('can erase data that crashes on every launch', async () => {
    await pressButton('Erase all data');
    await pressControl('checkbox', /^I understand/);
    isCrashing = false;
    await pressButton('Erase everything');
    expect(services.store.data).toBeUndefined();
    expect(queryTab('Forecast')).toBeOnTheScreen();
  });
});
