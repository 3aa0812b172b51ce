import { Platform } from 'react-native';

import type { AlertServices } from '../../services/alert-services';
import { alertPermissions } from './alert-permissions';
import { bundledSounds } from './bundled-sounds';
import { AndroidDateTimePicker, IosDateTimePicker } from './date-time-picker';
import { notificationCenter } from './notification-center';

export function createNativeAlertServices(): AlertServices {
  return {
    notifications: notificationCenter,
    alertPermissions,
    bundledSounds,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
