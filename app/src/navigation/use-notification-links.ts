import { getActionFromState, getStateFromPath, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootRoutes } from '../routes/root-routes';
import { useServices } from '../state/core/services';
import { LINKING } from './linking';

/** Follows the link of each opened notification once `isReady` is true, the one that launched the app included. */
export function useNotificationLinks(navigation: NavigationContainerRef<RootRoutes>, isReady: boolean): void {
  const { notifications } = useServices();
  useEffect(() => {
    if (!isReady) return undefined;
    return notifications.subscribeToOpens((link) => {
      const state = getStateFromPath(link, LINKING.config);
      const action = state && getActionFromState(state, LINKING.config);
      if (action) navigation.dispatch(action);
    });
  }, [navigation, notifications, isReady]);
}
