import { useFonts } from 'expo-font';
import { Provider } from 'jotai/react';
import type { Store } from 'jotai/vanilla';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from '../navigation/root-navigator';
import type { DeviceLocale } from '../services/device-services';
import { servicesAtom } from '../state/core/services';
import { completeLaunch, type StoreLoader } from '../state/create-app-store';
import { ReducedMotionProvider } from '../ui/reduced-motion';
import { AppThemeProvider } from './app-theme-provider';
import { ErrorBoundary } from './error-boundary';
import { FONT_SOURCES } from './fonts';
import { LoadFailureScreen } from './load-failure-screen';
import { UndoProvider } from './undo-provider';
import { UnsavedChangesNotice } from './unsaved-changes-notice';

interface AppProps {
  loadStore: StoreLoader;
  /** Selects the language of the message for a store that failed to load. */
  deviceLocale: DeviceLocale;
  onFirstFrame?: () => void;
}

function LoadedApp({ store }: { store: Store }): ReactNode {
  // Also after a crash, so that a screen that fails cannot prevent the scheduling of adhans.
  const scheduleLaunch = (): void =>
    void store.get(servicesAtom).clock.scheduleTimeout(() => void completeLaunch(store), 0);
  return (
    <Provider store={store}>
      <AppThemeProvider>
        <UnsavedChangesNotice>
          <ErrorBoundary onError={scheduleLaunch}>
            {(hasRecovered) => (
              <UndoProvider>
                <RootNavigator startsAtHome={hasRecovered} onReady={scheduleLaunch} />
              </UndoProvider>
            )}
          </ErrorBoundary>
        </UnsavedChangesNotice>
      </AppThemeProvider>
    </Provider>
  );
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
          <ReducedMotionProvider>
            <LoadedApp store={store} />
          </ReducedMotionProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
