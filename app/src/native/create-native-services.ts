import type { Services } from '../services/services';
import { createNativeAlertServices } from './alert/create-native-alert-services';
import { createNativeAppearanceServices } from './appearance/create-native-appearance-services';
import { createNativeBackupServices } from './backup/create-native-backup-services';
import { createNativeDeviceServices } from './device/create-native-device-services';
import { createNativeMediaServices } from './media/create-native-media-services';
import { createNativeWidgetServices } from './widget/create-native-widget-services';

/** `apiUrl` is the backend's origin. Only a development build can lack one. */
export function createNativeServices(apiUrl: string | undefined): Services {
  return {
    ...createNativeDeviceServices(),
    ...createNativeAlertServices(),
    ...createNativeAppearanceServices(),
    ...createNativeBackupServices(apiUrl),
    ...createNativeMediaServices(apiUrl),
    ...createNativeWidgetServices(),
  };
}
