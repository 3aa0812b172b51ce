import type { FakeDeviceServices } from '../device/fake-device-services';

export type FakeAppearanceServices = object;

export function createFakeAppearanceServices(_device: FakeDeviceServices): FakeAppearanceServices {
  return {};
}
