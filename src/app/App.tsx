import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { ToastHost } from '../components/overlays/ToastHost';
import { ServicesContext, type Services } from '../services/services';
import { createAppStore } from '../state/store';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { LocaleProvider } from './providers/LocaleProvider';
import { StorageGate } from './StorageGate';
import { useTodayUpdates } from './useTodayUpdates';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  useTodayUpdates(store, services.clock);

  return (
    <ServicesContext value={services}>
      <ReduxProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <LocaleProvider>
              <AppearanceProvider>
                <OverlayProvider isHidden={false}>
                  <StorageGate>
                    <RootNavigator />
                  </StorageGate>
                  <ToastHost />
                </OverlayProvider>
              </AppearanceProvider>
            </LocaleProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ReduxProvider>
    </ServicesContext>
  );
}
