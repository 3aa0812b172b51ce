import { LANGUAGES, type Language } from '@remembrance/content/types/language';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withPlugins, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import type { Widget as AndroidWidget } from 'react-native-android-widget';

import { WIDGET_NAMES, type WidgetName } from '../src/domain/widgets/widget-snapshot';
import { createLocale } from '../src/i18n/locale';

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

const english = createLocale({ language: 'en' });

/** The texts of the system's widget picker. iOS looks one up by its English text, Android by `resourceName`. */
function listPickerTexts(language: Language): { resourceName: string; englishText: string; text: string }[] {
  const { t } = createLocale({ language });
  return WIDGET_NAMES.flatMap((name) => [
    { resourceName: `${name}_label`, key: `widgets.names.${name}` as const },
    { resourceName: `${name}_summary`, key: `widgets.descriptions.${name}` as const },
  ]).map(({ resourceName, key }) => ({ resourceName, englishText: english.t(key), text: t(key) }));
}

/** Returns the contents of the locale file of `language`, with the picker's texts added. */
function extendLocale(language: Language): NonNullable<ExpoConfig['locales']>[string] {
  const { ios, android } = JSON.parse(readFileSync(require.resolve(`../locales/${language}.json`), 'utf8'));
  const pickerTexts = listPickerTexts(language);
  const iosStrings = Object.fromEntries(pickerTexts.map(({ englishText, text }) => [englishText, text]));
  const androidStrings = Object.fromEntries(
    pickerTexts.map(({ resourceName, text }) => [resourceName, text]),
  );
  return { ios: { ...ios, 'Localizable.strings': iosStrings }, android: { ...android, ...androidStrings } };
}

const withPickerTexts: ConfigPlugin = (config) =>
  withStringsXml(
    {
      ...config,
      locales: Object.fromEntries(LANGUAGES.map((language) => [language, extendLocale(language)])),
    },
    (stringsConfig) => {
      const items = listPickerTexts('en').map(({ resourceName, text }) =>
        AndroidConfig.Resources.buildResourceItem({ name: resourceName, value: text }),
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
          displayName: english.t(`widgets.names.${name}`),
          description: english.t(`widgets.descriptions.${name}`),
          // No initialLayout: expo-widgets 58.0.34 bundles it without Metro's module system, which fails the build.
          ios: { supportedFamilies: IOS_FAMILIES[name] },
        })),
      },
    ],
    [
      'react-native-android-widget',
      {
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
