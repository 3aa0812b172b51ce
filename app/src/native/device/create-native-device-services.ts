import { toast } from 'burnt';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type { DeviceServices, Logger } from '../../services/device-services';
import { appLifecycle } from './app-lifecycle';
import { compass } from './compass';
import { createGeolocation } from './geolocation';
import { haptics } from './haptics';
import { layoutDirection } from './layout-direction';
import { clock, deviceLocale } from './localization';
import { network } from './network';
import { screenWakeLock } from './screen-wake-lock';
import { shareSheet } from './share-sheet';
import { storage } from './storage';

const TOAST_DURATION_SECONDS = 3;

export function createNativeDeviceServices(logger: Logger): DeviceServices {
  return {
    storage,
    clock,
    appLifecycle,
    deviceLocale,
    layoutDirection,
    geolocation: createGeolocation(logger),
    compass,
    haptics,
    shareSheet,
    screenWakeLock,
    network,
    toast: {
      showMessage: (title, kind) =>
        toast({ title, preset: kind === 'success' ? 'done' : 'error', duration: TOAST_DURATION_SECONDS }),
    },
    clipboard: {
      copyText: async (text) => {
        await setStringAsync(text);
      },
    },
    systemLinks: { openAppSettings: () => Linking.openSettings(), openUrl: (url) => Linking.openURL(url) },
    idGenerator: { createId: randomUUID },
    logger,
  };
}
