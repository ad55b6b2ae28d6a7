import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_ATTEMPTS, type PinAttempts } from '../lock/pinAttempts';

export const LOCK_MODES = ['off', 'pin', 'biometric'] as const;
export type LockMode = (typeof LOCK_MODES)[number];

/** Derived from the keychain, and never saved to the Store. It excludes the PIN hash. */
export interface LockState {
  mode: LockMode;
  pinLength: number;
  attempts: PinAttempts;
  isLocked: boolean;
  hasBeenUnlocked: boolean;
  /** The number of background timeouts since launch. */
  timeoutCount: number;
}

export const LOCK_OFF: LockState = {
  mode: 'off',
  pinLength: 0,
  attempts: NO_ATTEMPTS,
  isLocked: false,
  hasBeenUnlocked: true,
  timeoutCount: 0,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState: LOCK_OFF,
  reducers: {
    lockLoaded: (_, action: PayloadAction<LockState>) => action.payload,
    lockConfigured(state, { payload }: PayloadAction<Pick<LockState, 'mode' | 'pinLength'>>) {
      return payload.mode === 'off'
        ? LOCK_OFF
        : { ...state, mode: payload.mode, pinLength: payload.pinLength };
    },
    attemptsChanged(state, action: PayloadAction<PinAttempts>) {
      state.attempts = action.payload;
    },
    appLocked(state) {
      state.isLocked = state.mode !== 'off';
      state.timeoutCount++;
    },
    appUnlocked(state) {
      state.isLocked = false;
      state.hasBeenUnlocked = true;
    },
  },
});

export const { lockLoaded, lockConfigured, attemptsChanged, appLocked, appUnlocked } =
  lockSlice.actions;
