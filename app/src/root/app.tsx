import { useFonts } from 'expo-font';
import { Provider } from 'jotai/react';
import type { Store } from 'jotai/vanilla';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '../navigation/crash-boundary';
import { ErrorBoundary } from '../navigation/error-boundary';
import { RootNavigator } from '../navigation/root-navigator';
import type { DeviceLocale } from '../services/device-services';
import { servicesAtom } from '../state/core/services';
import { completeLaunch, type StoreLoader } from '../state/create-app-store';
import { wasReloadedAtom } from '../state/launch/launch-links';
import { ReducedMotionProvider } from '../ui/reduced-motion';
import { AppThemeProvider } from './app-theme-provider';
import { FONT_SOURCES, loadInterfaceFontsAtom } from './fonts';
import { LoadFailureScreen } from './load-failure-screen';
import { UndoProvider } from './undo-provider';
import { UnsavedChangesNotice } from './unsaved-changes-notice';

interface AppProps {
  loadStore: StoreLoader;
  /** Selects the language of the message for a store that failed to load. */
  deviceLocale: DeviceLocale;
  onFirstFrame?: () => void;
}

async function loadStoreAndFonts(loadStore: StoreLoader): Promise<Store> {
  const store = await loadStore();
  await store.set(loadInterfaceFontsAtom);
  return store;
}

function LoadedApp({ store, deviceLocale }: { store: Store; deviceLocale: DeviceLocale }): ReactNode {
  const [hasCrashed, setHasCrashed] = useState(false);
  const scheduleLaunch = (): void =>
    void store.get(servicesAtom).clock.scheduleTimeout(() => void completeLaunch(store), 0);
  const handleCrash = (): void => {
    setHasCrashed(true);
    // A screen that fails must not prevent the scheduling of adhans.
    scheduleLaunch();
  };
  return (
    <Provider store={store}>
      {/* The crash screen needs the theme and the language, so their failure has its own fallback. */}
      <ErrorBoundary
        onError={handleCrash}
        renderFallback={(retryRender) => (
          <LoadFailureScreen deviceLocale={deviceLocale} onRetry={retryRender} />
        )}
      >
        <AppThemeProvider>
          <UnsavedChangesNotice>
            <CrashBoundary onError={handleCrash}>
              <UndoProvider>
                <RootNavigator
                  startsAtHome={hasCrashed || store.get(wasReloadedAtom)}
                  onReady={scheduleLaunch}
                />
              </UndoProvider>
            </CrashBoundary>
          </UnsavedChangesNotice>
        </AppThemeProvider>
      </ErrorBoundary>
    </Provider>
  );
}

export function App({ loadStore, deviceLocale, onFirstFrame }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [store, setStore] = useState<Store | 'loading' | 'failed'>('loading');
  const startLoading = useCallback(
    () => void loadStoreAndFonts(loadStore).then(setStore, () => setStore('failed')),
    [loadStore],
  );
  useEffect(startLoading, [startLoading]);

  useEffect(() => {
    if (fontError !== null && typeof store === 'object')
      store.get(servicesAtom).logger.logError('Loading FONT_SOURCES failed', fontError);
  }, [fontError, store]);

  const isReady = store !== 'loading' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) onFirstFrame?.();
  }, [isReady, onFirstFrame]);
  if (!isReady) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {store === 'failed' ? (
        <LoadFailureScreen deviceLocale={deviceLocale} onRetry={startLoading} />
      ) : (
        <ReducedMotionProvider>
          <LoadedApp store={store} deviceLocale={deviceLocale} />
        </ReducedMotionProvider>
      )}
    </SafeAreaProvider>
  );
}
