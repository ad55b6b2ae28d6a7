import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a later render, so that the top of a screen paints without them. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
