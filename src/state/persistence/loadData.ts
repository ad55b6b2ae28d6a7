import { DEFAULT_STORED_DATA } from '../../services/store';
import type { AppThunk } from '../rootReducer';
import { dataLoaded, loadFailed } from '../slices/storageSlice';

export function loadData(): AppThunk<Promise<void>> {
  return async (dispatch, _, { store }) => {
    const result = await store.load().catch(() => ({ status: 'unreadable' as const }));
    if (result.status === 'loaded') dispatch(dataLoaded(result.data));
    else if (result.status === 'empty') dispatch(dataLoaded(DEFAULT_STORED_DATA));
    else dispatch(loadFailed(result.status));
  };
}
