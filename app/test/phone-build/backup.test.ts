import { AndroidConfig, XML } from 'expo/config-plugins';
import { spawnSync } from 'node:child_process';

import { readAndroidManifest, readAppFile, readInfoPlist, resolveAppPath } from './prebuild-output';

async function readApplicationAttributes() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest()).$;
}

async function readRuleResource(attributeName) {
  const resourcePath = (await readApplicationAttributes())[attributeName].replace('@', '');
  return XML.readXMLAsync({ path: resolveAppPath(`android/app/src/main/res/${resourcePath}.xml`) });
}

const listRules = (elements) => elements.map(({ $ }) => `${$.domain}:${$.path}`);

describe('iOS', () => {
  it('includes AsyncStorage in the device backup', () => {
    expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('does not ask for Face ID', () => {
    expect(readInfoPlist().NSFaceIDUsageDescription).toBeUndefined();
  });
});

describe('Android', () => {
  it('allows the device backup', async () => {
    expect((await readApplicationAttributes())['android:allowBackup']).toBe('true');
  });

  it.each([
    ['a backup on Android 11', 'android:fullBackupContent', (xml) => xml['full-backup-content']],
    [
      'a cloud backup',
      'android:dataExtractionRules',
      (xml) => xml['data-extraction-rules']['cloud-backup'][0],
    ],
    [
      'a device transfer',
      'android:dataExtractionRules',
      (xml) => xml['data-extraction-rules']['device-transfer'][0],
    ],
  ])(
    'puts the data, but no token, download or GPS position, in %s',
    async (_name, attributeName, selectRules) => {
      const rules = selectRules(await readRuleResource(attributeName));

      expect(listRules(rules.include)).toEqual(['database:.', 'sharedpref:.', 'file:.']);
      expect(listRules(rules.exclude)).toEqual([
        'sharedpref:SecureStore.xml',
        'sharedpref:expo.modules.notifications.SharedPreferencesNotificationsStore.xml',
        'file:recitations',
        'file:editions',
        'file:device-only',
      ]);
    },
  );

  it('raises the AsyncStorage limit to 500 MB', () => {
    expect(readAppFile('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=500$/m);
  });
});

describe('a release build', () => {
  it.each([
    ['export --platform ios', { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: '' }],
    ['config', { EAS_BUILD_PROFILE: 'preview', EXPO_PUBLIC_API_URL: 'http://api.example.com' }],
  ])('fails in "expo %s" with %j', (command, environment) => {
    const { status, stderr } = spawnSync('npx', ['expo', ...command.split(' ')], {
      cwd: resolveAppPath('.'),
      env: { ...process.env, ...environment },
      encoding: 'utf8',
    });

    expect(status).toBe(1);
    expect(stderr).toContain('EXPO_PUBLIC_API_URL must be an https:// URL');
  });
});
