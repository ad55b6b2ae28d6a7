import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components/overlays/ToastHost';
import { ServicesContext, type Services } from '../services/services';
import { loadData } from '../state/persistence/loadData';
import { createAppStore } from '../state/store';
import { LockGate } from './LockGate';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { LocaleProvider } from './providers/LocaleProvider';
import { StateProvider } from './providers/StateProvider';
import { SaveFailureFrame } from './SaveFailureFrame';
import { StorageGate } from './StorageGate';
import { useTodayUpdates } from './useTodayUpdates';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => void store.dispatch(loadData()), [store]);
  useTodayUpdates(store, services.clock);

  return (
    <ServicesContext value={services}>
      <StateProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <LocaleProvider>
              <AppearanceProvider>
                <LockGate>
                  <SaveFailureFrame>
                    <StorageGate />
                    <ToastHost />
                  </SaveFailureFrame>
                </LockGate>
              </AppearanceProvider>
            </LocaleProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StateProvider>
    </ServicesContext>
  );
}
