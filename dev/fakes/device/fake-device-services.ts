import type { DeviceServices, IdGenerator } from '../../../app/src/services/device-services';
import { FakeClock } from './fake-clock';
import {
  FakeClipboard,
  FakeHaptics,
  FakeLogger,
  FakeScreenWakeLock,
  FakeShareSheet,
  FakeSystemLinks,
  FakeToast,
} from './fake-outputs';
import { FakeCompass, FakeGeolocation } from './fake-sensors';
import { FakeStorage } from './fake-storage';
import { FakeAppLifecycle, FakeDeviceLocale, FakeLayoutDirection, FakeNetwork } from './fake-system';

export class FakeDeviceServices implements DeviceServices {
  storage = new FakeStorage();
  clock = new FakeClock();
  appLifecycle = new FakeAppLifecycle();
  deviceLocale = new FakeDeviceLocale();
  layoutDirection = new FakeLayoutDirection();
  geolocation = new FakeGeolocation();
  compass = new FakeCompass();
  haptics = new FakeHaptics();
  toast = new FakeToast();
  shareSheet = new FakeShareSheet();
  clipboard = new FakeClipboard();
  screenWakeLock = new FakeScreenWakeLock();
  network = new FakeNetwork();
  systemLinks = new FakeSystemLinks();
  idGenerator: IdGenerator = { createId: () => crypto.randomUUID() };
  logger = new FakeLogger();
}
