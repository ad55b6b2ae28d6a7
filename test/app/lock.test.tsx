import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { showToast } from '../../src/components/overlays/toast';
import { systemClock } from '../../device/clock';
import { toLocalDate } from '../../src/domain/day';
import { buildPlan, TODAY } from '../builders';
import { createLockedSecrets, TEST_PIN } from '../standIns/lockedSecrets';
import { changeAppState, fillFields, pressButton, queryTab, renderApp } from './renderApp';

async function renderLockedApp(options?) {
  jest.setSystemTime(toLocalDate(TODAY));
  return renderApp({
    plan: buildPlan(),
    clock: systemClock,
    secrets: await createLockedSecrets(options),
  });
}

async function enterPin() {
  for (const digit of TEST_PIN) await pressButton(digit);
}

async function leaveAppFor(durationMs, state = 'background') {
  await changeAppState(state);
  await act(async () => jest.advanceTimersByTime(durationMs));
  await changeAppState('active');
}

function expectLocked() {
  expect(screen.getByText('Tideline is locked')).toBeOnTheScreen();
  expect(queryTab('Forecast')).not.toBeOnTheScreen();
}

function expectUnlocked() {
  expect(screen.queryByText('Tideline is locked')).not.toBeOnTheScreen();
  expect(queryTab('Forecast')).toBeOnTheScreen();
}

describe('biometric mode', () => {
  test('a successful prompt unlocks on launch', async () => {
    await renderLockedApp({ mode: 'biometric', biometricResult: 'success' });
    expectUnlocked();
  });

  test.each(['failure', 'unavailable'])('%s falls back to the PIN', async (biometricResult) => {
    await renderLockedApp({ mode: 'biometric', biometricResult });
    expectLocked();
    await enterPin();
    expectUnlocked();
  });

  test('unavailable biometrics are explained', async () => {
    await renderLockedApp({ mode: 'biometric', biometricResult: 'unavailable' });
    expect(screen.getByText(/is not available/)).toBeOnTheScreen();
  });

  test('the keypad repeats a failed prompt', async () => {
    const { secrets } = await renderLockedApp({ mode: 'biometric', biometricResult: 'failure' });
    secrets.biometricResult = 'success';
    await pressButton('Unlock with Face ID');
    expectUnlocked();
  });

  test.each([
    [1000, 1],
    [60_000, 2],
  ])(
    'returning to the lock screen after %i ms makes %i prompts in all',
    async (durationMs, expectedCount) => {
      const { secrets } = await renderLockedApp({ mode: 'biometric', biometricResult: 'failure' });
      await leaveAppFor(durationMs);
      expect(secrets.promptCount).toBe(expectedCount);
    },
  );
});

describe('PIN mode', () => {
  let services;

  beforeEach(async () => {
    services = await renderLockedApp();
    await enterPin();
  });

  test('shows no biometric prompt', () => {
    expect(services.secrets.promptCount).toBe(0);
  });

  test('hides the screens as soon as the app is in the background', async () => {
    await changeAppState('background');
    expect(queryTab('Forecast')).not.toBeOnTheScreen();
  });

  test('does not count the time under a system prompt', async () => {
    await leaveAppFor(61_000, 'inactive');
    expectUnlocked();
  });

  test('does not announce a toast while locked', async () => {
    await leaveAppFor(61_000);
    await act(async () => showToast({ message: 'Rent saved' }));
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Rent saved');
  });

  test('Back while locked does not reach a half-filled form', async () => {
    await pressButton(/^Account, /);
    await pressButton('Manage accounts');
    await pressButton('Add account');
    await fillFields({ Name: 'Wallet' });
    await leaveAppFor(61_000);
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    expectLocked();
    await enterPin();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wallet');
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });
});
