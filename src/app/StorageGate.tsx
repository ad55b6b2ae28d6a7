import { useState } from 'react';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { CrashScreen } from '../screens/recovery/CrashScreen';
import { LoadFailureScreen } from '../screens/recovery/LoadFailureScreen';
import { LoadingScreen } from '../screens/recovery/LoadingScreen';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { viewReset } from '../state/slices/viewSlice';
import { RootNavigator } from './navigation/RootNavigator';

/** Renders the app's screens once the data has loaded, and a way to recover otherwise. */
export function StorageGate() {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.storage.status);
  const loadId = useAppSelector((state) => state.storage.loadId);
  // The load whose corrupt data the user chose to replace with an import.
  const [importLoadId, setImportLoadId] = useState<number>();

  if (status === 'loading') return <LoadingScreen />;
  if (status !== 'ready') {
    return <LoadFailureScreen failure={status} onImport={() => setImportLoadId(loadId)} />;
  }

  function renderCrashScreen(remountScreens: () => void) {
    function restartOnForecast() {
      dispatch(viewReset());
      setImportLoadId(undefined);
      remountScreens();
    }
    return <CrashScreen onRestart={restartOnForecast} />;
  }

  return (
    <ErrorBoundary key={loadId} renderFallback={renderCrashScreen}>
      <RootNavigator startsOnImport={importLoadId === loadId} />
    </ErrorBoundary>
  );
}
