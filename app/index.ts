import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { registerBackgroundRefresh } from './src/native/alert/background-refresh';
import { createNativeServices } from './src/native/create-native-services';
import { registerAndroidWidgetHandler } from './src/native/widget/android-widgets';
import { App } from './src/root/app';
import { createStoreLoader, refreshAppStore } from './src/state/create-app-store';
import { reconcileNotificationsAtom } from './src/state/notifications/reconcile-notifications';

void preventAutoHideAsync();

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL);
const loadStore = createStoreLoader(services);

void registerBackgroundRefresh(async () => {
  const store = await loadStore();
  await refreshAppStore(store, 'background');
  // A refreshed feed adds a notification, which must be scheduled before the system suspends the process.
  await store.set(reconcileNotificationsAtom);
});

registerAndroidWidgetHandler();
registerRootComponent(() =>
  createElement(App, { loadStore, deviceLocale: services.deviceLocale, onFirstFrame: hide }),
);
