import {
  getActionFromState,
  getStateFromPath,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useStore } from 'jotai/react';
import { useEffect } from 'react';

import type { RootRoutes } from '../routes/root-routes';
import { useServices } from '../state/core/services';
import { lastOpenedDeliveryIdAtom } from '../state/launch/launch-links';
import { LINKING } from './linking';

/** Follows the link of each opened notification once `isReady` is true, the one that launched the app included. */
export function useNotificationLinks(navigation: NavigationContainerRef<RootRoutes>, isReady: boolean): void {
  const { notifications } = useServices();
  const store = useStore();
  useEffect(() => {
    if (!isReady) return undefined;
    return notifications.subscribeToOpens((link, deliveryId) => {
      if (deliveryId === store.get(lastOpenedDeliveryIdAtom)) return;
      store.set(lastOpenedDeliveryIdAtom, deliveryId);
      const state = getStateFromPath(link, LINKING.config);
      const target = state?.routes.at(-1);
      if (state === undefined || target === undefined) return;
      // Navigating to a tab or to the open screen would keep its scroll position, however old.
      if (target.name === 'Tabs') return navigation.resetRoot(state);
      const action =
        target.name === navigation.getCurrentRoute()?.name
          ? StackActions.replace(target.name, target.params)
          : getActionFromState(state, LINKING.config);
      if (action) navigation.dispatch(action);
    });
  }, [navigation, notifications, store, isReady]);
}
