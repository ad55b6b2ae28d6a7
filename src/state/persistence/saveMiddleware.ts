import type { Middleware } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '../rootReducer';
import { dataLoaded } from '../slices/storageSlice';
import { saveChangesSince } from './saveData';

type AppDispatch = Parameters<AppThunk>[0];

/** Starts saving whatever an action changed, with no debounce. */
export const saveMiddleware: Middleware<object, RootState, AppDispatch> =
  ({ getState, dispatch }) =>
  (next) =>
  (action) => {
    const previousState = getState();
    const result = next(action);
    if (!dataLoaded.match(action)) dispatch(saveChangesSince(previousState));
    return result;
  };
