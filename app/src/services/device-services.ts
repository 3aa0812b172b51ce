import type { Coordinates } from '../domain/location/coordinates';
import type { CompassSample } from '../domain/qibla/heading';

export type Unsubscribe = () => void;

export type StorageEntry = [key: string, value: string];

export interface KeyValueStorage {
  /** Returns the entries whose key starts with `keyPrefix`. */
  readEntries(keyPrefix: string): Promise<StorageEntry[]>;
  writeEntries(entries: StorageEntry[]): Promise<void>;
  removeEntries(keys: string[]): Promise<void>;
}

export interface Clock {
  getNow(): Date;
  getTimeZone(): string;
  /** Returns a function that cancels the timeout. */
  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  uses24HourClock(): boolean;
  /** The first day of the week in the user's region. 0 is Sunday. */
  getFirstWeekday(): number;
}

export interface LayoutDirection {
  /** Sets the direction of native views from the next start of the JavaScript runtime. */
  setRightToLeft(isRightToLeft: boolean): void;
  /** Restarts the JavaScript runtime, after `prepareReload`, if it was started with the other direction. */
  reloadIfChanged(isRightToLeft: boolean, prepareReload: () => Promise<void>): Promise<void>;
}

export type PositionError = 'permissionDenied' | 'servicesDisabled' | 'timeout' | 'unavailable';
export type PositionResult =
  { position: Coordinates; error?: undefined } | { position?: undefined; error: PositionError };

export interface Geolocation {
  /** Shows the permission dialog only if `canRequestPermission` is true. Never rejects. */
  getPosition(options: { canRequestPermission: boolean }): Promise<PositionResult>;
}

export interface Compass {
  /** False if the samples are right only while the display is upright. */
  reportsDisplayRotation: boolean;
  isAvailable(): Promise<boolean>;
  subscribe(listener: (sample: CompassSample) => void): Unsubscribe;
}

/** `success` marks a reached target, and the longer `completion` the last of a series of targets. */
export type HapticPattern = 'selection' | 'tap' | 'success' | 'completion';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}

export interface Toast {
  /** iOS shows `message` on one line, so it must be short. */
  showMessage(message: string, kind: 'success' | 'error'): void;
}

export interface ViewImageOptions {
  /** Without an extension. */
  fileName: string;
  /** In pixels. Corrects rounding only: iOS crops and does not scale, so the view must have this size. */
  size?: { width: number; height: number };
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Shares a PNG of `view`, the instance of a mounted View with `collapsable={false}`. */
  shareViewImage(view: object, options: ViewImageOptions): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): Unsubscribe;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Also true on Ethernet. */
  isOnWifi(): Promise<boolean>;
  /** Also reports a change between Wi-Fi and mobile data. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface IdGenerator {
  createId(): string;
}

/** Records the cause of a failure on the device. Nothing is sent anywhere. */
export interface Logger {
  /** For a fault. */
  logError(message: string, cause: unknown): void;
  /** For an expected failure, such as a request without a connection or a write to full storage. */
  logWarning(message: string, cause: unknown): void;
}

/** The device services that several features share. */
export interface DeviceServices {
  storage: KeyValueStorage;
  clock: Clock;
  appLifecycle: AppLifecycle;
  deviceLocale: DeviceLocale;
  layoutDirection: LayoutDirection;
  geolocation: Geolocation;
  compass: Compass;
  haptics: Haptics;
  toast: Toast;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  screenWakeLock: ScreenWakeLock;
  network: Network;
  systemLinks: SystemLinks;
  idGenerator: IdGenerator;
  logger: Logger;
}
