import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MIN_DAY, type Day } from '../../domain/day';

/** The phone's local day. `createAppStore` preloads it from the clock. */
export const todaySlice = createSlice({
  name: 'today',
  initialState: MIN_DAY,
  reducers: { todayChanged: (_, action: PayloadAction<Day>) => action.payload },
});

export const { todayChanged } = todaySlice.actions;
