import { combineReducers, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { lockSlice } from './slices/lockSlice';
import { planReducer } from './slices/planSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { storageSlice } from './slices/storageSlice';
import { todaySlice } from './slices/todaySlice';
import { viewSlice } from './slices/viewSlice';

export const rootReducer = combineReducers({
  lock: lockSlice.reducer,
  plan: planReducer,
  preferences: preferencesSlice.reducer,
  storage: storageSlice.reducer,
  today: todaySlice.reducer,
  view: viewSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
