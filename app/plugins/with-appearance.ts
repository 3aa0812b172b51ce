import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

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

/** Configures the icons, the splash screen and the photo picker. */
const withAppearance: ConfigPlugin = (config) =>
  withPlugins(
    {
      ...config,
      icon: `${ICON_DIRECTORY}/${DEFAULT_APP_ICON_ID}.png`,
      android: { ...config.android, adaptiveIcon: createAdaptiveIcon(DEFAULT_APP_ICON_ID) },
    },
    [
      // Manifest mods run in reverse order, so this one sees the aliases that the next one adds.
      withAliasUrlFilters,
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
