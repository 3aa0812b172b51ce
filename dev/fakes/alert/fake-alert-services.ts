import type { FakeDeviceServices } from '../device/fake-device-services';

export type FakeAlertServices = object;

export function createFakeAlertServices(_device: FakeDeviceServices): FakeAlertServices {
  return {};
}
