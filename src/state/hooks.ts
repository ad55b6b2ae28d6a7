import { createContext } from 'react';
import {
  createSelectorHook,
  useDispatch,
  useStore,
  type ReactReduxContextValue,
} from 'react-redux';
import type { RootState } from './rootReducer';
import type { AppStore } from './store';

/** The state that components render. Under a `StateMirror`, it can lag behind the store. */
export const RenderedStateContext = createContext<ReactReduxContextValue | null>(null);

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = createSelectorHook(RenderedStateContext).withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
