import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { RenderedStateContext } from '../../state/hooks';
import type { AppStore } from '../../state/store';

export function StateProvider({ store, children }: { store: AppStore; children: ReactNode }) {
  return (
    <Provider store={store}>
      <Provider store={store} context={RenderedStateContext}>
        {children}
      </Provider>
    </Provider>
  );
}
