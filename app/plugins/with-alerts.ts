import { getAdhanFileNames } from '@remembrance/content/media/adhan-file-names';
import { ADHAN_VOICES } from '@remembrance/content/media/media-manifest';
import { AndroidConfig, withEntitlementsPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { getToneFileName, TONE_IDS } from '../src/domain/alerts/tones';
import { BASE_COLORS } from '../src/ui/tokens/colors';
import { withKeepRules } from './with-keep-rules';
import { withNotificationLimit } from './with-notification-limit';

const SOUND_DIRECTORY = path.join(__dirname, '../assets/sounds');

/** WorkManager calls these constructors by reflection at launch, and expo-background-task 58 does not keep them. */
const WORK_MANAGER_KEEP_RULES = [
  '-keep class * extends androidx.room.RoomDatabase { <init>(); }',
  '-keep class * extends androidx.work.InputMerger { <init>(); }',
];

/** Returns the tones and both files of each imported voice. Throws for a production build without an adhan. */
export function listSoundPaths(soundDirectory: string, buildProfile: string | undefined): string[] {
  const importDirectory = path.join(soundDirectory, 'imported');
  const listVoicePaths = (voiceId: string): string[] =>
    Object.values(getAdhanFileNames(voiceId)).map((fileName) => path.join(importDirectory, fileName));
  const voices = ADHAN_VOICES.filter(({ id }) => listVoicePaths(id).every(existsSync));

  if (buildProfile === 'production' && voices.every(({ isFajr }) => isFajr)) {
    throw new Error(
      `EAS_BUILD_PROFILE=production requires an adhan recording for every prayer in ${importDirectory}. Run "npm run import:media".`,
    );
  }
  return [
    ...TONE_IDS.map((toneId) => path.join(soundDirectory, getToneFileName(toneId))),
    ...voices.flatMap(({ id }) => listVoicePaths(id)),
  ];
}

const withTimeSensitiveEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return modConfig;
  });

/** Configures local notifications, their sounds, exact alarms and the background refresh. */
const withAlerts: ConfigPlugin = (config) => {
  const sounds = listSoundPaths(SOUND_DIRECTORY, process.env.EAS_BUILD_PROFILE);
  const extra = { ...config.extra, soundFileNames: sounds.map((soundPath) => path.basename(soundPath)) };
  return withPlugins({ ...config, extra }, [
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification-icon.png',
        color: BASE_COLORS.light.primary,
        sounds,
        enableRemoteNotifications: false,
      },
    ],
    'expo-background-task',
    [withKeepRules, WORK_MANAGER_KEEP_RULES],
    withNotificationLimit,
    withTimeSensitiveEntitlement,
    [AndroidConfig.Permissions.withPermissions, ['android.permission.SCHEDULE_EXACT_ALARM']],
  ]);
};

export default withAlerts;
