import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useCallback, useEffect, useState } from 'react';
import ErrorState from './components/ui/ErrorState.js';
import { AppContext } from './contexts/AppContext.js';
import { loadAppRuntime } from './loadAppRuntime.js';

/** Renders `children` once the runtime has loaded. The splash screen covers the wait. */
export default function RuntimeProvider({ device, children }) {
  const [{ runtime, error }, setResult] = useState({});

  const loadRuntime = useCallback(() => {
    loadAppRuntime(device)
      .then((loadedRuntime) => setResult({ runtime: loadedRuntime }))
      .catch((loadError) => {
        setResult({ error: loadError });
        device.application.hideSplashScreen();
      });
  }, [device]);
  useEffect(() => loadRuntime(), [loadRuntime]);

  if (error) return <ErrorState error={error} onRetry={loadRuntime} />;
  if (!runtime) return null;
  return (
    <AppContext value={runtime}>
      <PersistQueryClientProvider
        client={runtime.queryClient}
        persistOptions={runtime.persistOptions}
        onSuccess={device.application.hideSplashScreen}
        onError={device.application.hideSplashScreen}
      >
        {children}
      </PersistQueryClientProvider>
    </AppContext>
  );
}
