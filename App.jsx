import { useEffect, useState } from 'react';
import ErrorBoundary from './src/components/ErrorBoundary';
import { AppProviders } from './src/context/AppProviders';
import RootNavigator from './src/navigation/RootNavigator';
import { createStore } from './src/store/createStore';

/** `services` holds every device capability; see src/native/services.js. */
export default function App({ services }) {
  const [{ store, start }] = useState(() => createStore(services));

  useEffect(start, [start]);

  return (
    <AppProviders services={services} store={store}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
