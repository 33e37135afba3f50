import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './src/components/frame/AppFrame';
import CrashScreen from './src/components/frame/CrashScreen';
import { restoreLanguage } from './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import { watchConnection } from './src/services/connection';
import { persistOptions, queryClient } from './src/services/queryCache';
import { useSession } from './src/stores/session';

const App = () => {
  const [restored, setRestored] = useState(false);

  useEffect(watchConnection, []);
  useEffect(() => {
    Promise.allSettled([
      restoreLanguage(),
      useSession.persist.rehydrate(),
    ]).then(() => setRestored(true));
  }, []);

  return (
    <SafeAreaProvider>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
        >
          {restored && (
            <AppFrame>
              <RootNavigator />
            </AppFrame>
          )}
        </PersistQueryClientProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
};

export default App;
