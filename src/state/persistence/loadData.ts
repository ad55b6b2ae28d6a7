import type { UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../../services/services';
import type { LoadResult } from '../../services/store';
import { readLockState } from '../lock/lockEntries';
import type { AppThunk } from '../rootReducer';
import { lockLoaded } from '../slices/lockSlice';
import { dataLoaded, loadFailed, loadStarted } from '../slices/storageSlice';
import { createInitialData } from './initialData';

const LOAD_TIMEOUT_MS = 5000;

function createResultAction(result: LoadResult, locale: string): UnknownAction {
  if (result.status === 'loaded') return dataLoaded(result.data);
  return result.status === 'empty'
    ? dataLoaded(createInitialData(locale))
    : loadFailed(result.status);
}

/** Returns the actions that apply what is stored. Data is never applied without its lock. */
async function readStoredState({ store, secrets, locale }: Services): Promise<UnknownAction[]> {
  const result = await store.load().catch(() => undefined);
  if (!result) return [loadFailed('unreadable')];
  try {
    // A lock with no data remains from an erase or, on iOS, from an earlier install.
    if (result.status === 'empty') await secrets.clear();
    return [lockLoaded(await readLockState(secrets)), createResultAction(result, locale)];
  } catch {
    return [loadFailed('lockUnreadable')];
  }
}

/** Loads the data and the lock. A load that times out still applies, unless a retry has started. */
export function loadData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    dispatch(loadStarted());
    const { loadId } = getState().storage;
    function dispatchIfCurrent(action: UnknownAction) {
      if (getState().storage.loadId === loadId) dispatch(action);
    }

    const timer = setTimeout(() => dispatchIfCurrent(loadFailed('timedOut')), LOAD_TIMEOUT_MS);
    const actions = await readStoredState(services);
    clearTimeout(timer);
    actions.forEach(dispatchIfCurrent);
  };
}
