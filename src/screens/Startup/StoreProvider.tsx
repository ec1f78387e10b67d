import {useEffect, type FC, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {createStore} from '../../core/createStore';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import {useServices} from '../../hooks/useServices';
import {StartupErrorScreen} from './StartupErrorScreen';

interface StoreProviderProps {
  children: ReactNode;
}

/** Loads the stored data behind the splash screen. A failed read shows an error, never an empty app. */
export const StoreProvider: FC<StoreProviderProps> = ({children}) => {
  const services = useServices();
  const store = useAsyncValue(() => createStore(services));

  useEffect(() => {
    if (store.status !== 'loading') {
      void services.splash.hide();
    }
  }, [store.status, services]);

  switch (store.status) {
    case 'loading':
      return null;
    case 'failed':
      return <StartupErrorScreen error={store.error} onRetry={store.retryLoad} />;
    case 'loaded':
      return <Provider store={store.value}>{children}</Provider>;
  }
};
