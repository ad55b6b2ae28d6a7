import type { AppThunk } from '../rootReducer';
import { eraseFailed, eraseStarted } from '../slices/storageSlice';
import { loadData } from './loadData';
import { saveChangesSince } from './saveData';

/**
 * Deletes the cached files, the stored data and the lock, and restarts on the first-run screen.
 * Resolves to false if the data could not be deleted, in which case the lock also remains.
 */
export function eraseAllData(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { store, files }) => {
    const previousState = getState();
    // Suspends saving: a later commit would write part of the old plan into the cleared Store.
    dispatch(eraseStarted());
    try {
      await files.clearCache();
      await store.clear();
    } catch {
      dispatch(eraseFailed());
      dispatch(saveChangesSince(previousState));
      return false;
    }
    // Loading an empty Store clears the keychain.
    await dispatch(loadData());
    return true;
  };
}
