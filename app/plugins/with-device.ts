import { LANGUAGES } from '@remembrance/content/types/language';
import { AndroidConfig, withInfoPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import englishStrings from '../locales/en.json';
import { withKeepRules } from './with-keep-rules';

/** Declared by the template or by a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // androidx.biometric, from expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Install Referrer, from expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Firebase Messaging, from expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  // ShortcutBadger, from expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-haptics 58 converts its arguments to these enums by reflection, and does not keep them. */
const HAPTICS_KEEP_RULE = '-keep enum expo.modules.haptics.arguments.** { *; }';

/** iOS terminates an app without this string when the user chooses "Save Image" in the share sheet. */
const withImageSaving: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.NSPhotoLibraryAddUsageDescription =
      englishStrings.ios.NSPhotoLibraryAddUsageDescription;
    return plistConfig;
  });

/** Configures languages, foreground location, the compass sensors, haptics and the share sheet. */
const withDevice: ConfigPlugin = (config) =>
  withPlugins(config, [
    withImageSaving,
    ['expo-localization', { supportedLocales: [...LANGUAGES] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishStrings.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: false }],
    [withKeepRules, [HAPTICS_KEEP_RULE]],
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ANDROID_PERMISSIONS],
  ]);

export default withDevice;
