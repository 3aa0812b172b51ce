import { AndroidConfig, withInfoPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import englishStrings from '../locales/en.json';

/** Declared by the template or by a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACTIVITY_RECOGNITION',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

/** iOS terminates an app without this string when the user chooses "Save Image" in the share sheet. */
const withImageSaving: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.NSPhotoLibraryAddUsageDescription =
      englishStrings.ios.NSPhotoLibraryAddUsageDescription;
    return plistConfig;
  });

/** Configures languages, foreground location, the compass sensors and the share sheet. */
const withDevice: ConfigPlugin = (config) =>
  withPlugins(config, [
    withImageSaving,
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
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
    [
      AndroidConfig.Permissions.withBlockedPermissions,
      UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    ],
  ]);

export default withDevice;
