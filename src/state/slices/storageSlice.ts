import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredData } from '../../services/store';

export type LoadFailure = 'timedOut' | 'unreadable' | 'lockUnreadable' | 'corrupt' | 'newerVersion';

interface StorageState {
  status: 'loading' | 'ready' | LoadFailure;
  /** Identifies the most recent load. */
  loadId: number;
  isErasing: boolean;
  /** The number of consecutive saves that have failed. */
  saveFailureCount: number;
}

const initialState: StorageState = {
  status: 'loading',
  loadId: 0,
  isErasing: false,
  saveFailureCount: 0,
};

/** Replaces the plan and the preferences with what the Store holds. */
export const dataLoaded = createAction<StoredData>('storage/dataLoaded');

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    loadStarted: (state) => ({ ...initialState, loadId: state.loadId + 1 }),
    loadFailed(state, action: PayloadAction<LoadFailure>) {
      state.status = action.payload;
    },
    eraseStarted(state) {
      state.isErasing = true;
    },
    eraseFailed(state) {
      state.isErasing = false;
    },
    saveSettled(state, action: PayloadAction<{ isSaved: boolean }>) {
      state.saveFailureCount = action.payload.isSaved ? 0 : state.saveFailureCount + 1;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataLoaded, (state) => {
      state.status = 'ready';
    }),
});

export const { loadStarted, loadFailed, eraseStarted, eraseFailed, saveSettled } =
  storageSlice.actions;
