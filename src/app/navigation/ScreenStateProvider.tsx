import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { RenderedStateContext, useAppStore } from '../../state/hooks';
import type { AppStore } from '../../state/store';

/** Holds a hidden screen at the state it last showed, so that an edit renders only one screen. */
function ScreenStateProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const navigation = useNavigation();
  const [screenStore] = useState((): AppStore => {
    let renderedState = store.getState();
    return {
      ...store,
      getState() {
        const state = store.getState();
        if (state !== renderedState && navigation.isFocused()) renderedState = state;
        return renderedState;
      },
      subscribe(listener) {
        const unsubscribers = [
          store.subscribe(listener),
          navigation.addListener('focus', listener),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      },
    };
  });
  return (
    <Provider store={screenStore} context={RenderedStateContext}>
      {children}
    </Provider>
  );
}

/** The `screenLayout` of both navigators. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenStateProvider>{children}</ScreenStateProvider>;
}
