import { useEffect, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { loadData } from '../state/persistence/loadData';

/** Loads the stored data, and renders `children` only once it is ready. */
export function StorageGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(loadData()), [dispatch]);
  return useAppSelector((state) => state.storage.status) === 'ready' ? children : null;
}
