import type { ContentReader } from '@remembrance/content/files/content-reader';

import { createFakeAlertServices, type FakeAlertServices } from './alert/fake-alert-services';
import {
  createFakeAppearanceServices,
  type FakeAppearanceServices,
} from './appearance/fake-appearance-services';
import { createFakeBackupServices, type FakeBackupServices } from './backup/fake-backup-services';
import { FakeDeviceServices } from './device/fake-device-services';
import { createFakeMediaServices, type FakeMediaServices } from './media/fake-media-services';
import { createFakeWidgetServices, type FakeWidgetServices } from './widget/fake-widget-services';

export type FakeServices = FakeDeviceServices &
  FakeAlertServices &
  FakeAppearanceServices &
  FakeBackupServices &
  FakeMediaServices &
  FakeWidgetServices;

export function createFakeServices(bundledContent: ContentReader): FakeServices {
  const device = new FakeDeviceServices();
  return {
    ...device,
    ...createFakeAlertServices(device),
    ...createFakeAppearanceServices(),
    ...createFakeBackupServices(device),
    ...createFakeMediaServices(device, bundledContent),
    ...createFakeWidgetServices(),
  };
}
