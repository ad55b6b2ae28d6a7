import type { BiometricPrompt } from '../../services/secrets';
import { flushData } from '../persistence/saveData';
import type { AppThunk } from '../rootReducer';
import { LOCK_OFF, lockConfigured, type LockMode } from '../slices/lockSlice';
import { readLockEntry, readLockState, writeLockEntry } from './lockEntries';
import { hashPin } from './pinHash';

interface LockChange {
  mode: LockMode;
  /** Absent to keep the current PIN. Required if the lock is off. */
  newPin?: string;
  /** Present to enrol biometrics. If enrolment does not succeed, the mode becomes `pin`. */
  enrolmentPrompt?: BiometricPrompt;
}

function writeLock({ mode, newPin, enrolmentPrompt }: LockChange): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secrets }) => {
    if (mode === 'off') {
      await secrets.clear();
      dispatch(lockConfigured(LOCK_OFF));
      return;
    }
    // The next launch would discard the lock of a Store that has never had a commit.
    if (getState().lock.mode === 'off' && !(await dispatch(flushData()))) {
      throw new Error('The commit that precedes enabling the lock failed');
    }
    const pinHash = newPin === undefined ? await readLockEntry(secrets) : await hashPin(newPin);
    if (!pinHash) throw new Error(`Lock mode "${mode}" requires a PIN`);
    const hasEnrolmentFailed =
      enrolmentPrompt && (await secrets.enrolBiometrics(enrolmentPrompt)) !== 'success';
    const storedMode = hasEnrolmentFailed ? 'pin' : mode;
    await writeLockEntry(secrets, { ...pinHash, mode: storedMode });
    dispatch(lockConfigured({ mode: storedMode, pinLength: pinHash.pinLength }));
  };
}

/**
 * Applies `change`, for which the caller has verified the current PIN. Resolves to the resulting
 * mode, or to undefined on failure.
 */
export function configureLock(change: LockChange): AppThunk<Promise<LockMode | undefined>> {
  return async (dispatch, getState, { secrets }) => {
    try {
      await dispatch(writeLock(change));
      return getState().lock.mode;
    } catch {
      // A failed write can have deleted the entry, and a lock without one could never be opened.
      dispatch(lockConfigured(await readLockState(secrets).catch(() => getState().lock)));
      return undefined;
    }
  };
}
