import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredData } from '../../services/store';

export type LoadFailure = 'unreadable' | 'corrupt' | 'newerVersion';

interface StorageState {
  status: 'loading' | 'ready' | LoadFailure;
  hasSaveFailed: boolean;
}

const initialState: StorageState = { status: 'loading', hasSaveFailed: false };

/** Replaces the plan and the preferences with what the Store holds. */
export const dataLoaded = createAction<StoredData>('storage/dataLoaded');

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    loadFailed(state, action: PayloadAction<LoadFailure>) {
      state.status = action.payload;
    },
    saveSettled(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSaveFailed = action.payload.hasFailed;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataLoaded, (state) => {
      state.status = 'ready';
    }),
});

export const { loadFailed, saveSettled } = storageSlice.actions;
