import type { FakeDeviceServices } from '../device/fake-device-services';

export type FakeBackupServices = object;

export function createFakeBackupServices(_device: FakeDeviceServices): FakeBackupServices {
  return {};
}
