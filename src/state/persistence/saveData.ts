import type { StoredData } from '../../services/store';
import type { AppThunk, RootState } from '../rootReducer';
import { saveSettled } from '../slices/storageSlice';

function selectStoredData({ plan, preferences }: RootState): StoredData {
  return { ...plan, preferences };
}

/** Saves `collections` in one tick, and therefore in one commit. Tells whether it succeeded. */
function saveCollections(collections: readonly (keyof StoredData)[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { store }) => {
    const { status, isErasing } = getState().storage;
    if (status !== 'ready' || isErasing) return false;
    const data = selectStoredData(getState());
    // A new install's settings come from the phone's region, so they are unsaved though unchanged.
    const names = [...new Set([...collections, 'settings' as const])];
    const isSaved = await Promise.all(names.map((name) => store.save(name, data[name]))).then(
      () => true,
      () => false,
    );
    dispatch(saveSettled({ isSaved }));
    return isSaved;
  };
}

export function saveChangesSince(previousState: RootState): AppThunk {
  return (dispatch, getState) => {
    const before = selectStoredData(previousState);
    const after = selectStoredData(getState());
    const changedCollections = (Object.keys(after) as (keyof StoredData)[]).filter(
      (name) => after[name] !== before[name],
    );
    if (changedCollections.length > 0) void dispatch(saveCollections(changedCollections));
  };
}

/** Forces a commit, which includes all that failed commits left staged in the Store. */
export function flushData(): AppThunk<Promise<boolean>> {
  return saveCollections(['preferences']);
}
