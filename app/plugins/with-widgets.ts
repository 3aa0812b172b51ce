import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withPlugins, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';
import type { Widget as AndroidWidget } from 'react-native-android-widget';

import arabicLocale from '../locales/ar.json';
import englishLocale from '../locales/en.json';
import { WIDGET_NAMES, type WidgetName } from '../src/domain/widgets/widget-snapshot';
import { widgets as arabicTexts } from '../src/i18n/ar/widgets';
import { widgets as englishTexts } from '../src/i18n/en/widgets';

/** Android ignores a shorter period. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const IOS_FAMILIES: Record<WidgetName, string[]> = {
  NextPrayerWidget: ['systemSmall', 'accessoryCircular', 'accessoryRectangular', 'accessoryInline'],
  PrayerTimesWidget: ['systemMedium'],
  RemembranceWidget: ['systemMedium'],
};

const ANDROID_OPTIONS: Record<
  WidgetName,
  Pick<AndroidWidget, 'minWidth' | 'targetCellWidth' | 'previewImage'>
> = {
  NextPrayerWidget: {
    minWidth: '110dp',
    targetCellWidth: 2,
    previewImage: './assets/widgets/next-prayer.png',
  },
  PrayerTimesWidget: {
    minWidth: '250dp',
    targetCellWidth: 4,
    previewImage: './assets/widgets/prayer-times.png',
  },
  RemembranceWidget: {
    minWidth: '250dp',
    targetCellWidth: 4,
    previewImage: './assets/widgets/remembrance.png',
  },
};

/** An Android widget selects a font by its file name. */
const ANDROID_FONT_PATHS = [
  require.resolve('@expo-google-fonts/readex-pro/400Regular/ReadexPro_400Regular.ttf'),
  require.resolve('@expo-google-fonts/readex-pro/500Medium/ReadexPro_500Medium.ttf'),
  require.resolve('@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf'),
];

/** The texts of the system's widget picker. iOS looks one up by its English text, Android by `resourceName`. */
const PICKER_TEXTS = WIDGET_NAMES.flatMap((name) => [
  { resourceName: `${name}_label`, en: englishTexts.names[name], ar: arabicTexts.names[name] },
  {
    resourceName: `${name}_summary`,
    en: englishTexts.descriptions[name],
    ar: arabicTexts.descriptions[name],
  },
]);

/** Returns the contents of the locale file of `language`, with the picker's texts added. */
function extendLocale(language: 'en' | 'ar'): NonNullable<ExpoConfig['locales']>[string] {
  const { ios, android } = language === 'ar' ? arabicLocale : englishLocale;
  const iosStrings = Object.fromEntries(PICKER_TEXTS.map((texts) => [texts.en, texts[language]]));
  const androidStrings = Object.fromEntries(
    PICKER_TEXTS.map((texts) => [texts.resourceName, texts[language]]),
  );
  return { ios: { ...ios, 'Localizable.strings': iosStrings }, android: { ...android, ...androidStrings } };
}

const withPickerTexts: ConfigPlugin = (config) =>
  withStringsXml(
    { ...config, locales: { en: extendLocale('en'), ar: extendLocale('ar') } },
    (stringsConfig) => {
      const items = PICKER_TEXTS.map(({ resourceName, en }) =>
        AndroidConfig.Resources.buildResourceItem({ name: resourceName, value: en }),
      );
      stringsConfig.modResults = AndroidConfig.Strings.setStringItem(items, stringsConfig.modResults);
      return stringsConfig;
    },
  );

/** Adds the iOS widget extension, with its Live Activity, and the Android widget providers. */
const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    withPickerTexts,
    [
      'expo-widgets',
      {
        bundleIdentifier: `${config.ios?.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
        widgets: WIDGET_NAMES.map((name) => ({
          name,
          displayName: englishTexts.names[name],
          description: englishTexts.descriptions[name],
          // No initialLayout: expo-widgets 58.0.34 bundles it without Metro's module system, which fails the build.
          ios: { supportedFamilies: IOS_FAMILIES[name] },
        })),
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: ANDROID_FONT_PATHS,
        widgets: WIDGET_NAMES.map((name): AndroidWidget => ({
          name,
          label: `@string/${name}_label`,
          description: `@string/${name}_summary`,
          ...ANDROID_OPTIONS[name],
          minHeight: '110dp',
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          updatePeriodMillis: UPDATE_PERIOD_MS,
        })),
      },
    ],
  ]);

export default withWidgets;
