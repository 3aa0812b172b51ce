import type {
  AppLifecycle,
  DeviceLocale,
  LayoutDirection,
  Network,
} from '../../../app/src/services/device-services';
import { ListenerSet } from '../listener-set';

export class FakeAppLifecycle extends ListenerSet<boolean> implements AppLifecycle {
  isActive = true;

  isForeground(): boolean {
    return this.isActive;
  }

  setForeground(isForeground: boolean): void {
    this.isActive = isForeground;
    this.notifyListeners(isForeground);
  }
}

export class FakeNetwork extends ListenerSet<boolean> implements Network {
  isConnected = true;
  hasWifi = true;

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  async isOnWifi(): Promise<boolean> {
    return this.isConnected && this.hasWifi;
  }

  setWifi(hasWifi: boolean): void {
    this.hasWifi = hasWifi;
    this.notifyListeners(this.isConnected);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.notifyListeners(isOnline);
  }
}

export class FakeDeviceLocale implements DeviceLocale {
  languageCodes = ['en'];
  has24HourClock = false;
  firstWeekday = 6;

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }

  uses24HourClock(): boolean {
    return this.has24HourClock;
  }

  getFirstWeekday(): number {
    return this.firstWeekday;
  }
}

export class FakeLayoutDirection extends ListenerSet<boolean> implements LayoutDirection {
  isRightToLeft = false;
  reloadRequestCount = 0;
  /** The direction that the app sets at launch. */
  private launchedRightToLeft: boolean | undefined;

  setRightToLeft(isRightToLeft: boolean): void {
    this.launchedRightToLeft ??= isRightToLeft;
    this.isRightToLeft = isRightToLeft;
    this.notifyListeners(isRightToLeft);
  }

  async reloadIfChanged(isRightToLeft: boolean): Promise<void> {
    if (isRightToLeft !== this.launchedRightToLeft) this.reloadRequestCount++;
  }
}
