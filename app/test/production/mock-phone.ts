import { ASSET_DIRECTORY } from '@remembrance/content/files/node-content-reader';
import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createScenarioServices } from '../../../dev/scenario';
import { createNotificationsModule, createNotificationSystem } from './mock-notifications';

const createSubscription = () => ({ remove: jest.fn() });

function createStorageModule(entries: Map<string, string>) {
  return {
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, text) => void entries.set(key, text),
    removeItem: async (key) => void entries.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => entries.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

/** Acts as Metro, which turns a required asset into a reference. Here the reference is the file's path. */
export function mockAssetReferences() {
  for (const entry of readdirSync(ASSET_DIRECTORY, { recursive: true, withFileTypes: true })) {
    const assetPath = path.join(entry.parentPath, entry.name);
    if (entry.isFile() && !entry.name.endsWith('.js')) jest.doMock(assetPath, () => assetPath);
  }
}

function createAssetModule() {
  const { File, Paths } = require('expo-file-system');
  const copyAsset = async (assetPath: string) => {
    const file = new File(Paths.cache, randomUUID());
    file.writeSync(new Uint8Array(readFileSync(assetPath)));
    return { localUri: file.uri };
  };
  // The path also serves as the name of Android's raw resource, which has no scheme.
  const scheme = require('react-native').Platform.OS === 'android' ? '' : 'file://';
  const fromModule = (assetPath) => ({ uri: scheme + assetPath, downloadAsync: () => copyAsset(assetPath) });
  return { Asset: { fromModule } };
}

/** Acts as a backend that has only its catalog of reciters. */
async function fetchFromBackend(url: string) {
  const reciters = await createScenarioServices().mediaSource.listReciters();
  return {
    status: url.endsWith('/media/catalog.json') ? 200 : 404,
    text: async () => JSON.stringify({ reciters, adhanVoices: [] }),
  };
}

function createSensor() {
  return {
    isAvailableAsync: async () => true,
    setUpdateInterval: jest.fn(),
    addListener: createSubscription,
  };
}

/** Mocks the third-party native modules with a new phone in Cairo, and returns the state that outlasts a process. */
export function mockPhone() {
  const phone = {
    storageEntries: new Map<string, string>(),
    notifications: createNotificationSystem(),
    tasks: new Map(),
    /** jest-expo keeps its files in memory, so one instance of the module is one disk. */
    fileSystem: undefined,
    fetch: fetchFromBackend,
    registerRootComponent: jest.fn(),
    reloadAppAsync: jest.fn(),
    shareAsync: jest.fn(),
    updateTimeline: jest.fn(),
    /** These two libraries run their own JavaScript on the mocks. */
    nativeModules: {
      AndroidWidget: { drawWidgetById: jest.fn(), getWidgetInfo: async () => [] },
      RNBackgroundDownloader: {
        TaskRunning: 0,
        TaskSuspended: 1,
        download: jest.fn(),
        pauseTask: jest.fn(),
        resumeTask: jest.fn(),
        stopTask: jest.fn(),
        completeHandler: jest.fn(),
        setNotificationGroupingConfig: jest.fn(),
        getExistingDownloadTasks: jest.fn(async () => []),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
      },
    },
  };

  const moduleFactories = {
    '@react-native-async-storage/async-storage': () => createStorageModule(phone.storageEntries),
    '@react-native-community/datetimepicker': () => ({}),
    burnt: () => ({ toast: jest.fn() }),
    expo: () => ({
      ...jest.requireActual('expo'),
      isRunningInExpoGo: () => false,
      registerRootComponent: phone.registerRootComponent,
      reloadAppAsync: phone.reloadAppAsync,
    }),
    'expo-alternate-app-icons': () => ({ getAppIconName: () => null }),
    'expo-asset': createAssetModule,
    'expo-audio': () => ({
      setAudioModeAsync: async () => undefined,
      createAudioPlaylist: () => ({ addListener: createSubscription, setActiveForLockScreen: jest.fn() }),
    }),
    'expo-background-task': () => ({
      registerTaskAsync: jest.fn(),
      BackgroundTaskResult: { Success: 1, Failed: 2 },
    }),
    'expo-battery': () => ({ isBatteryOptimizationEnabledAsync: async () => false }),
    'expo-crypto': () => ({
      randomUUID,
      CryptoDigestAlgorithm: { SHA256: 'sha256' },
      digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    }),
    'expo-file-system': () => (phone.fileSystem ??= jest.requireActual('expo-file-system')),
    'expo-file-system/legacy': () => ({ readAsStringAsync: async (uri) => readFileSync(uri, 'utf8') }),
    'expo-font': () => ({ useFonts: () => [true, null], loadAsync: async () => undefined }),
    'expo-keep-awake': () => ({
      activateKeepAwakeAsync: async () => undefined,
      deactivateKeepAwake: jest.fn(),
    }),
    'expo-localization': () => ({
      getCalendars: () => [{ timeZone: 'Africa/Cairo', uses24hourClock: false }],
      getLocales: () => [{ languageCode: 'en', languageTag: 'en-US', textDirection: 'ltr' }],
    }),
    'expo-network': () => ({
      NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
      getNetworkStateAsync: async () => ({ type: 'WIFI', isConnected: true }),
      addNetworkStateListener: createSubscription,
    }),
    'expo-notifications': () => createNotificationsModule(phone.notifications),
    'expo-secure-store': () => ({ getItemAsync: async () => null }),
    'expo-sensors': () => ({
      Accelerometer: createSensor(),
      DeviceMotion: createSensor(),
      Magnetometer: createSensor(),
    }),
    'expo-sharing': () => ({ shareAsync: phone.shareAsync }),
    'expo-splash-screen': () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }),
    'expo-task-manager': () => ({ defineTask: (name, runTask) => phone.tasks.set(name, runTask) }),
    'expo-widgets': () => ({
      createWidget: (name) => ({ updateTimeline: (entries) => phone.updateTimeline(name, entries) }),
      createLiveActivity: () => ({ getInstances: () => [] }),
    }),
    'react-native-view-shot': () => ({ captureRef: async () => '/cache/image.png' }),
  };
  for (const [moduleName, createModule] of Object.entries(moduleFactories))
    jest.doMock(moduleName, createModule);
  jest.dontMock('react-native-svg');
  mockAssetReferences();
  return phone;
}
