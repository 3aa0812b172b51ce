import { XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { readAndroidManifest, readAppFile, readInfoPlist, resolveAppPath } from './prebuild-output';

function runAutolinking(command: string) {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync('npx', commandArguments, { cwd: resolveAppPath('.'), encoding: 'utf8' }));
}

function listLibraryManifestPaths() {
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const reactNativeProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  return [...expoProjects, ...reactNativeProjects]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

function listPermissions({ manifest }, { isBlocked }) {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace(/^android\.permission\./, ''));
}

it('registers the URL scheme on both platforms', () => {
  expect(readInfoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
    'remembrance',
  );
  expect(readAppFile('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="remembrance"');
});

it('supports a right-to-left layout on Android', async () => {
  expect((await readAndroidManifest()).manifest.application[0].$['android:supportsRtl']).toBe('true');
});

describe('Android permissions', () => {
  it('are only those in use, after merging the manifests of the linked libraries', async () => {
    const appManifest = await readAndroidManifest();
    const libraryManifests = await Promise.all(
      listLibraryManifestPaths().map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
    );
    const blockedNames = listPermissions(appManifest, { isBlocked: true });

    const mergedNames = [appManifest, ...libraryManifests]
      .flatMap((manifest) => listPermissions(manifest, { isBlocked: false }))
      .filter((name) => !blockedNames.includes(name));

    expect([...new Set(mergedNames)].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RUN_USER_INITIATED_JOBS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  // Gradle downloads these libraries, so their manifests are not in node_modules.
  it.each([
    ['androidx.biometric', 'USE_BIOMETRIC'],
    ['Firebase Messaging', 'com.google.android.c2dm.permission.RECEIVE'],
    ['Install Referrer', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
    ['ShortcutBadger', 'READ_APP_BADGE'],
  ])('exclude the one that %s declares', async (_libraryName, permissionName) => {
    expect(listPermissions(await readAndroidManifest(), { isBlocked: true })).toContain(permissionName);
  });
});

describe('iOS purpose strings', () => {
  // A build phase of expo-dev-launcher removes its local network string from release builds.
  const listPurposeKeys = () =>
    Object.keys(readInfoPlist()).filter(
      (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

  it('exist only for the permissions in use', () => {
    expect(listPurposeKeys().sort()).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(['en', 'ar'])('are translated into %s', (language) => {
    const strings = readAppFile(`ios/Remembrance/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(listPurposeKeys().filter((key) => !strings.includes(key))).toEqual([]);
  });
});

it('keeps the enums of expo-haptics in a minified Android build', () => {
  expect(readAppFile('android/app/proguard-rules.pro')).toContain(
    '-keep enum expo.modules.haptics.arguments.**',
  );
});
