import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createNativeServices } from './src/native/create-native-services';
import { App } from './src/root/app';
import { createStoreLoader } from './src/state/create-app-store';

void preventAutoHideAsync();

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL);
const loadStore = createStoreLoader(services);

registerRootComponent(() =>
  createElement(App, { loadStore, deviceLocale: services.deviceLocale, onFirstFrame: hide }),
);
