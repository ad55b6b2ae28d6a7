import { configureStore } from '@reduxjs/toolkit';
import { readToday } from '../services/clock';
import type { Services } from '../services/services';
import { saveMiddleware } from './persistence/saveMiddleware';
import { rootReducer } from './rootReducer';

export function createAppStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { today: readToday(services.clock) },
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole plan on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(saveMiddleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
