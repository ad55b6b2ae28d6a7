import type { Middleware } from '@reduxjs/toolkit';
import type { Store, StoredData } from '../../services/store';
import type { RootState } from '../rootReducer';
import { dataLoaded, saveSettled } from '../slices/storageSlice';

function selectStoredData({ plan, preferences }: RootState): StoredData {
  return { ...plan, preferences };
}

/** Saves the collections that an action changed, in one tick and therefore in one commit. */
export function createSaveMiddleware(store: Store): Middleware<object, RootState> {
  return ({ getState, dispatch }) =>
    (next) =>
    (action) => {
      const before = selectStoredData(getState());
      const result = next(action);
      if (dataLoaded.match(action) || getState().storage.status !== 'ready') return result;
      const after = selectStoredData(getState());
      const saves = (Object.keys(after) as (keyof StoredData)[])
        .filter((collection) => after[collection] !== before[collection])
        .map((collection) => store.save(collection, after[collection]));
      if (saves.length > 0) {
        Promise.all(saves).then(
          () => dispatch(saveSettled({ hasFailed: false })),
          () => dispatch(saveSettled({ hasFailed: true })),
        );
      }
      return result;
    };
}
