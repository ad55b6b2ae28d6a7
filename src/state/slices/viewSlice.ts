import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Horizon } from '../../domain/horizon';
import { dataLoaded } from './storageSlice';

/** The current selection. It is not saved, so each launch opens on the baseline. */
interface ViewState {
  /** Undefined for the combined view. */
  accountId?: string;
  /** Undefined for the baseline. */
  scenarioId?: string;
  isComparing: boolean;
  /** Undefined for the baseline. */
  comparedScenarioId?: string;
  /** Undefined for the default horizon in the settings. */
  horizon?: Horizon;
}

const initialState: ViewState = { isComparing: false };

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    viewChanged: (state, action: PayloadAction<Partial<ViewState>>) => ({
      ...state,
      ...action.payload,
    }),
    viewReset: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(dataLoaded, () => initialState),
});

export const { viewChanged, viewReset } = viewSlice.actions;
