import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listSoundPaths } from '../../plugins/with-alerts';
import { getToneFileName, TONE_IDS } from '../../src/domain/alerts/tones';
import {
  readAndroidManifest,
  readAppFile,
  readInfoPlist,
  readPlist,
  resolveAppPath,
} from './prebuild-output';

const TONE_FILE_NAMES = TONE_IDS.map(getToneFileName);
const readEntitlements = () => readPlist('ios/Remembrance/Remembrance.entitlements');

describe.each(TONE_FILE_NAMES)('%s', (fileName) => {
  it('is a resource of the iOS target', () => {
    expect(readAppFile('ios/Remembrance.xcodeproj/project.pbxproj')).toContain(`${fileName} in Resources`);
  });

  it('is a raw resource on Android', () => {
    expect(existsSync(resolveAppPath(`android/app/src/main/res/raw/${fileName}`))).toBe(true);
  });

  it('is shorter than the 30 seconds that iOS plays', () => {
    const file = readFileSync(resolveAppPath(`ios/Remembrance/${fileName}`));
    const [bytesPerSecond, dataBytes] = [file.readUInt32LE(28), file.readUInt32LE(40)];

    expect(dataBytes / bytesPerSecond).toBeLessThan(30);
  });
});

it('lists the sounds in the configuration that the app reads', () => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'public', '--json'], {
    cwd: resolveAppPath('.'),
    encoding: 'utf8',
  });

  expect(JSON.parse(output).extra.soundFileNames).toEqual(expect.arrayContaining(TONE_FILE_NAMES));
});

it('has the time-sensitive entitlement', () => {
  expect(readEntitlements()['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

it('has no push entitlement', () => {
  expect(readEntitlements()['aps-environment']).toBeUndefined();
});

it('declares the background task on iOS', () => {
  expect(readInfoPlist()).toMatchObject({
    UIBackgroundModes: expect.arrayContaining(['processing']),
    BGTaskSchedulerPermittedIdentifiers: expect.arrayContaining([
      'com.expo.modules.backgroundtask.processing',
    ]),
  });
});

it('declares the exact-alarm permission on Android', async () => {
  const { manifest } = await readAndroidManifest();

  expect(manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM' },
  });
});

it.each(['androidx.room.RoomDatabase', 'androidx.work.InputMerger'])(
  'keeps the constructors of the subclasses of %s in a minified build',
  (className) => {
    expect(readAppFile('android/app/proguard-rules.pro')).toContain(
      `-keep class * extends ${className} { <init>(); }`,
    );
  },
);

it('dismisses old notifications on Android whenever the process starts', () => {
  const [sourcePath] = readdirSync(resolveAppPath('android/app/src/main/java'), { recursive: true }).filter(
    (filePath) => filePath.endsWith('MainApplication.kt'),
  );

  expect(readAppFile(`android/app/src/main/java/${sourcePath}`)).toMatch(
    /fun onCreate\(\).*activeNotifications.*\.drop\(12\).*manager\.cancel/s,
  );
});

it('sets the notification icon on Android', () => {
  expect(readAppFile('android/app/src/main/AndroidManifest.xml')).toContain('@drawable/notification_icon');
});

describe('a production build', () => {
  let soundDirectory: string;
  beforeEach(() => {
    soundDirectory = mkdtempSync(path.join(tmpdir(), 'sounds-'));
    mkdirSync(path.join(soundDirectory, 'imported'));
  });
  afterEach(() => rmSync(soundDirectory, { recursive: true }));

  it('fails without an adhan, naming the command', () => {
    expect(() => listSoundPaths(soundDirectory, 'production')).toThrow('npm run import:media');
  });

  it('bundles each voice that has both files', () => {
    for (const fileName of ['adhan_makkah_clip.wav', 'adhan_makkah_full.mp3', 'adhan_doha_clip.wav']) {
      writeFileSync(path.join(soundDirectory, 'imported', fileName), '');
    }

    const fileNames = listSoundPaths(soundDirectory, 'production').map((soundPath) =>
      path.basename(soundPath),
    );

    expect(fileNames).toEqual([...TONE_FILE_NAMES, 'adhan_makkah_clip.wav', 'adhan_makkah_full.mp3']);
  });

  it('uploads the imported sounds, and nothing else that git ignores', () => {
    const readRules = (fileName: string) =>
      readAppFile(`../${fileName}`)
        .split('\n')
        .filter((line) => /^[^#]/.test(line));

    const uploadedRules = readRules('.gitignore').filter((rule) => !readRules('.easignore').includes(rule));

    expect(uploadedRules).toEqual(['/app/assets/sounds/imported/']);
  });
});
