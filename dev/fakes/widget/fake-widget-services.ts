import type { FakeDeviceServices } from '../device/fake-device-services';

export type FakeWidgetServices = object;

export function createFakeWidgetServices(_device: FakeDeviceServices): FakeWidgetServices {
  return {};
}
