import {
  legacy_createStore as createStore,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createStoreHook, Provider } from 'react-redux';
import { RenderedStateContext } from './hooks';

const useParentStore = createStoreHook(RenderedStateContext);
const stateCopied = createAction<unknown>('mirror/stateCopied');

function mirrorReducer(state: unknown, action: UnknownAction): unknown {
  return stateCopied.match(action) ? action.payload : state;
}

function runImmediately(copyState: () => void): void {
  copyState();
}

interface StateMirrorProps {
  /** Holds `children` at the state that they last received. */
  isPaused?: boolean;
  /** Decides when a change reaches `children`. It must keep its identity between renders. */
  scheduleCopy?(copyState: () => void): void;
  children: ReactNode;
}

/** Gives the selectors of `children` a copy of the state that can lag. Dispatch is unaffected. */
export function StateMirror({
  isPaused,
  scheduleCopy = runImmediately,
  children,
}: StateMirrorProps) {
  const parent = useParentStore();
  const [mirror] = useState(() => createStore(mirrorReducer, parent.getState()));
  useLayoutEffect(() => {
    if (isPaused) return;
    const copyState = () => mirror.dispatch(stateCopied(parent.getState()));
    copyState();
    return parent.subscribe(() => scheduleCopy(copyState));
  }, [isPaused, scheduleCopy, parent, mirror]);
  return (
    <Provider store={mirror} context={RenderedStateContext}>
      {children}
    </Provider>
  );
}
