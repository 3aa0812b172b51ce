import type { AlertServices } from './alert-services';
import type { AppearanceServices } from './appearance-services';
import type { BackupServices } from './backup-services';
import type { DeviceServices } from './device-services';
import type { MediaServices } from './media-services';
import type { WidgetServices } from './widget-services';

/** Everything that needs a device or the network. The entry point chooses the implementations. */
export type Services = DeviceServices &
  AlertServices &
  AppearanceServices &
  BackupServices &
  MediaServices &
  WidgetServices;
