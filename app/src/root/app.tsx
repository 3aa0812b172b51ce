import { useFonts } from 'expo-font';
import { Provider } from 'jotai/react';
import type { Store } from 'jotai/vanilla';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from '../navigation/root-navigator';
import type { DeviceLocale } from '../services/device-services';
import type { StoreLoader } from '../state/create-app-store';
import { AppThemeProvider } from './app-theme-provider';
import { ErrorBoundary } from './error-boundary';
import { FONT_SOURCES } from './fonts';
import { LoadFailureScreen } from './load-failure-screen';
import { UnsavedChangesNotice } from './unsaved-changes-notice';

interface AppProps {
  loadStore: StoreLoader;
  /** Selects the language of the message for a store that failed to load. */
  deviceLocale: DeviceLocale;
  onFirstFrame?: () => void;
}

export function App({ loadStore, deviceLocale, onFirstFrame }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [store, setStore] = useState<Store | 'loading' | 'failed'>('loading');
  const startLoading = useCallback(
    () => void loadStore().then(setStore, () => setStore('failed')),
    [loadStore],
  );
  useEffect(startLoading, [startLoading]);

  const isReady = store !== 'loading' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) onFirstFrame?.();
  }, [isReady, onFirstFrame]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {store === 'failed' ? (
          <LoadFailureScreen deviceLocale={deviceLocale} onRetry={startLoading} />
        ) : (
          <Provider store={store}>
            <AppThemeProvider>
              <UnsavedChangesNotice>
                <ErrorBoundary>
                  {(hasRecovered) => <RootNavigator startsAtHome={hasRecovered} />}
                </ErrorBoundary>
              </UnsavedChangesNotice>
            </AppThemeProvider>
          </Provider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
