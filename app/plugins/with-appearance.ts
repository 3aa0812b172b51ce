import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import englishStrings from '../locales/en.json';
import {
  APP_ICON_IDS,
  DEFAULT_APP_ICON_ID,
  NATIVE_ICON_NAMES,
  type AppIconId,
} from '../src/domain/appearance/appearance';
import { BASE_COLORS } from '../src/ui/tokens/colors';

const ICON_DIRECTORY = './assets/icons';

/** Android clips the splash image to a circle of 192 dp. */
const SPLASH_IMAGE_WIDTH = 160;

type AdaptiveIcon = NonNullable<ExpoConfig['android']>['adaptiveIcon'];

function createAdaptiveIcon(iconId: AppIconId): AdaptiveIcon {
  return {
    foregroundImage: `${ICON_DIRECTORY}/${iconId}-foreground.png`,
    backgroundImage: `${ICON_DIRECTORY}/${iconId}-background.png`,
    monochromeImage: `${ICON_DIRECTORY}/monochrome.png`,
  };
}

const ALTERNATE_ICONS = APP_ICON_IDS.filter((id) => id !== DEFAULT_APP_ICON_ID).map((id) => ({
  name: NATIVE_ICON_NAMES[id],
  ios: `${ICON_DIRECTORY}/${id}.png`,
  android: createAdaptiveIcon(id),
}));

/** An alternate icon disables MainActivity and its URL filter, so each icon's alias needs its own. */
const withAliasUrlFilters: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const alias of application['activity-alias'] ?? []) {
      alias['intent-filter']?.push({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        category: ['DEFAULT', 'BROWSABLE'].map((name) => ({
          $: { 'android:name': `android.intent.category.${name}` },
        })),
        data: AndroidConfig.Scheme.getScheme(config).map((scheme) => ({ $: { 'android:scheme': scheme } })),
      });
    }
    return manifestConfig;
  });

/** expo-alternate-app-icons re-encodes each icon with an alpha channel, which App Store icons must not have. */
const withOpaqueIosIcons: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (iosConfig) => {
      const { projectRoot, platformProjectRoot, projectName } = iosConfig.modRequest;
      for (const { name, ios: imagePath } of ALTERNATE_ICONS) {
        const iconSetDirectory = `${platformProjectRoot}/${projectName}/Images.xcassets/${name}.appiconset`;
        await copyFile(
          path.join(projectRoot, imagePath),
          path.join(iconSetDirectory, path.basename(imagePath)),
        );
      }
      return iosConfig;
    },
  ]);

/** Configures the icons, the splash screen and the photo picker. */
const withAppearance: ConfigPlugin = (config) =>
  withPlugins(
    {
      ...config,
      icon: `${ICON_DIRECTORY}/${DEFAULT_APP_ICON_ID}.png`,
      android: { ...config.android, adaptiveIcon: createAdaptiveIcon(DEFAULT_APP_ICON_ID) },
    },
    [
      // Mods run in reverse order, so these two see the output of the third.
      withAliasUrlFilters,
      withOpaqueIosIcons,
      ['expo-alternate-app-icons', ALTERNATE_ICONS],
      [
        'expo-splash-screen',
        {
          imageWidth: SPLASH_IMAGE_WIDTH,
          image: `${ICON_DIRECTORY}/splash-light.png`,
          backgroundColor: BASE_COLORS.light.background,
          dark: { image: `${ICON_DIRECTORY}/splash-dark.png`, backgroundColor: BASE_COLORS.dark.background },
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: englishStrings.ios.NSPhotoLibraryUsageDescription,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
    ],
  );

export default withAppearance;
