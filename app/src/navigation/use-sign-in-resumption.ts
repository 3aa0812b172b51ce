import type { NavigationContainerRef } from '@react-navigation/native';
import { useStore } from 'jotai/react';
import { useEffect } from 'react';

import type { RootRoutes } from '../routes/root-routes';
import { findUnexpiredChallenge } from '../state/backup/sign-in-challenge';

const SIGN_IN_ROUTE_NAMES = ['Tabs', 'Backup', 'BackupEmail', 'BackupCode'];

/** Reopens the code screen if the app ended on it, unless a link has launched the app at another screen. */
export function useSignInResumption(navigation: NavigationContainerRef<RootRoutes>, isReady: boolean): void {
  const store = useStore();
  useEffect(() => {
    if (!isReady || findUnexpiredChallenge(store.get)?.isDismissed !== false) return;
    if (navigation.getRootState()?.routes.every(({ name }) => SIGN_IN_ROUTE_NAMES.includes(name)))
      navigation.resetRoot({ routes: SIGN_IN_ROUTE_NAMES.map((name) => ({ name })) });
  }, [navigation, store, isReady]);
}
