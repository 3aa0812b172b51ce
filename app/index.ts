import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { registerBackgroundRefresh } from './src/native/alert/background-refresh';
import { registerActionTask } from './src/native/alert/notification-responses';
import { createNativeServices } from './src/native/create-native-services';
import { registerAndroidWidgetHandler } from './src/native/widget/android-widgets';
import { App } from './src/root/app';
import { consoleLogger } from './src/services/console-logger';
import { createStoreLoader, refreshAppStore } from './src/state/create-app-store';
import { handleActionAtom } from './src/state/notifications/handle-action';
import { refreshAlertsAtom } from './src/state/notifications/reconcile-notifications';
import { refreshWidgetsAfterTravel } from './src/state/widgets/widgets-module';

void preventAutoHideAsync();

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL, consoleLogger);
const loadStore = createStoreLoader(services);

void registerBackgroundRefresh(services.logger, async () => {
  const store = await loadStore();
  await refreshAppStore(store, 'background');
  // A refreshed feed adds a notification, which must be scheduled before the system suspends the process.
  await store.set(refreshAlertsAtom);
});
void registerActionTask(async (response) => (await loadStore()).set(handleActionAtom, response));
// The widget task is the only periodic one that Android runs without a network.
registerAndroidWidgetHandler(services.logger, async () => {
  const store = await loadStore();
  await store.set(refreshAlertsAtom);
  await refreshWidgetsAfterTravel(store);
});

registerRootComponent(() =>
  createElement(App, { loadStore, deviceLocale: services.deviceLocale, onFirstFrame: hide }),
);
