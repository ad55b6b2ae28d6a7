import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Returns a ref to the most recently rendered `value`, for callbacks that outlive a render. */
export function useLatest<T>(value: T): RefObject<T> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
