import type { BiometricPrompt, BiometricResult } from '../../services/secrets';
import type { AppThunk } from '../rootReducer';
import { appUnlocked, attemptsChanged } from '../slices/lockSlice';
import { readLockEntry, writeAttempts } from './lockEntries';
import {
  addFailure,
  clampFailureTime,
  getLockoutSeconds,
  NO_ATTEMPTS,
  type PinAttempts,
} from './pinAttempts';
import { matchesPinHash } from './pinHash';

export type PinResult = 'correct' | 'incorrect' | 'lockedOut' | 'keychainError';

function saveAttempts(attempts: PinAttempts): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secrets }) => {
    if (attempts === getState().lock.attempts) return;
    // If the write fails, as on a full disk, the count in memory still enforces the lockout.
    await writeAttempts(secrets, attempts).catch(() => undefined);
    dispatch(attemptsChanged(attempts));
  };
}

/** Limits the lockout to its normal duration after the clock has been set back. */
export function clampLockout(): AppThunk<Promise<void>> {
  return (dispatch, getState, { clock }) =>
    dispatch(saveAttempts(clampFailureTime(getState().lock.attempts, clock.getTime())));
}

/** Checks `pin`. A failure is stored before it is reported, so a restart cannot erase it. */
export function verifyPin(pin: string): AppThunk<Promise<PinResult>> {
  return async (dispatch, getState, { secrets, clock }) => {
    if (getLockoutSeconds(getState().lock.attempts, clock.getTime()) > 0) return 'lockedOut';
    const entry = await readLockEntry(secrets).catch(() => undefined);
    if (!entry) return 'keychainError';
    const isCorrect = await matchesPinHash(pin, entry);
    const { attempts } = getState().lock;
    await dispatch(saveAttempts(isCorrect ? NO_ATTEMPTS : addFailure(attempts, clock.getTime())));
    return isCorrect ? 'correct' : 'incorrect';
  };
}

export function unlockWithBiometrics(
  prompt: BiometricPrompt,
  signal: AbortSignal,
): AppThunk<Promise<BiometricResult>> {
  return async (dispatch, _, { secrets }) => {
    const result = await secrets.authenticate(prompt, signal);
    if (result === 'success') {
      dispatch(appUnlocked());
      await dispatch(saveAttempts(NO_ATTEMPTS));
    }
    return result;
  };
}
