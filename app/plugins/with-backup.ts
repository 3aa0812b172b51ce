import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

import { EXCLUDED_DIRECTORIES } from '../src/domain/storage/excluded-directories';

import { validateApiUrl } from './validate-api-url';

/** The default is 6 MB. A restore also needs room for its write-ahead log and the rollback copies. */
const ANDROID_STORAGE_LIMIT_MB = 500;

/** AsyncStorage is in the database domain. The token's key stays in the Keystore, so a copy would be unreadable. */
const ANDROID_BACKUP_RULES = {
  include: ['database', 'sharedpref', 'file'].map((domain) => ({ $: { domain, path: '.' } })),
  exclude: [
    { $: { domain: 'sharedpref', path: 'SecureStore.xml' } },
    // The city and the times of the scheduled adhans reveal the GPS position.
    {
      $: { domain: 'sharedpref', path: 'expo.modules.notifications.SharedPreferencesNotificationsStore.xml' },
    },
    ...EXCLUDED_DIRECTORIES.map((directory) => ({ $: { domain: 'file', path: directory } })),
  ],
};

const ANDROID_RULE_RESOURCES = {
  backup_rules: { 'full-backup-content': ANDROID_BACKUP_RULES },
  data_extraction_rules: {
    'data-extraction-rules': {
      'cloud-backup': ANDROID_BACKUP_RULES,
      'device-transfer': ANDROID_BACKUP_RULES,
    },
  },
};

const withIosBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

const withAndroidRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resourceDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(ANDROID_RULE_RESOURCES)) {
        await XML.writeXMLAsync({ path: path.join(resourceDirectory, `${name}.xml`), xml });
      }
      return mod;
    },
  ]);

const withAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      // Android 11 and earlier read the first attribute, later versions the second.
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

const withAndroidStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_LIMIT_MB),
    );
    return mod;
  });

/** Puts the user's data, but no download, token or GPS position, in the phone's own backup and device transfer. */
const withBackup: ConfigPlugin = (config) => {
  // Stops an EAS build before it compiles. metro.config.js checks every other release bundle.
  if ((process.env.EAS_BUILD_PROFILE ?? 'development') !== 'development')
    validateApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return withPlugins(config, [
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    withIosBackup,
    withAndroidRuleFiles,
    withAndroidBackup,
    withAndroidStorageLimit,
  ]);
};

export default withBackup;
