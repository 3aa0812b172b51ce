import type { Logger } from '../services/device-services';
import type { Services } from '../services/services';
import { createNativeAlertServices } from './alert/create-native-alert-services';
import { createNativeAppearanceServices } from './appearance/create-native-appearance-services';
import { createNativeBackupServices } from './backup/create-native-backup-services';
import { createNativeDeviceServices } from './device/create-native-device-services';
import { createNativeMediaServices } from './media/create-native-media-services';
import { createNativeWidgetServices } from './widget/create-native-widget-services';

/** `apiUrl` is the backend's origin. Only a development build can lack one. */
export function createNativeServices(apiUrl: string | undefined, logger: Logger): Services {
  return {
    ...createNativeDeviceServices(logger),
    ...createNativeAlertServices(),
    ...createNativeAppearanceServices(),
    ...createNativeBackupServices(apiUrl),
    ...createNativeMediaServices(apiUrl, logger),
    ...createNativeWidgetServices(),
  };
}
