import type { RootState } from '../rootReducer';

export const selectLockMode = (state: RootState) => state.lock.mode;
