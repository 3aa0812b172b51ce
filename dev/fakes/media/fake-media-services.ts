import type { FakeDeviceServices } from '../device/fake-device-services';

export type FakeMediaServices = object;

export function createFakeMediaServices(_device: FakeDeviceServices): FakeMediaServices {
  return {};
}
