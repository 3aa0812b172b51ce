import { LANGUAGES } from '@remembrance/content/types/language';
import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';

import { APP_URL, WIDGET_NAMES } from '../../src/domain/widgets/widget-snapshot';
import { widgets as arabicTexts } from '../../src/i18n/ar/widgets';
import { widgets as englishTexts } from '../../src/i18n/en/widgets';
import {
  readAndroidManifest,
  readAppFile,
  readInfoPlist,
  readPlist,
  resolveAppPath,
} from './prebuild-output';

const APP_GROUP = 'group.app.remembrance.prayer';
const EXTENSION_DIRECTORY = 'ios/ExpoWidgetsTarget';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

describe('the iOS widget extension', () => {
  const readProject = () => readAppFile('ios/Remembrance.xcodeproj/project.pbxproj');

  it('is embedded in the app', () => {
    expect(readProject()).toContain('ExpoWidgetsTarget.appex in Embed Foundation Extensions');
  });

  it.each([
    'ios/Remembrance/Remembrance.entitlements',
    `${EXTENSION_DIRECTORY}/ExpoWidgetsTarget.entitlements`,
  ])('has the app group in %s', (entitlementsPath) => {
    expect(readPlist(entitlementsPath)['com.apple.security.application-groups']).toEqual([APP_GROUP]);
  });

  it('reads the app group that the app writes', () => {
    expect(readInfoPlist().ExpoWidgetsAppGroupIdentifier).toBe(APP_GROUP);
    expect(readPlist(`${EXTENSION_DIRECTORY}/Info.plist`).ExpoWidgetsAppGroupIdentifier).toBe(APP_GROUP);
  });

  it.each([
    ['NextPrayerWidget', '[.systemSmall, .accessoryCircular, .accessoryRectangular, .accessoryInline]'],
    ['PrayerTimesWidget', '[.systemMedium]'],
    ['RemembranceWidget', '[.systemMedium]'],
  ])('offers %s in the families %s', (name, families) => {
    expect(readAppFile(`${EXTENSION_DIRECTORY}/index.swift`)).toContain(`${name}()`);
    expect(readAppFile(`${EXTENSION_DIRECTORY}/${name}.swift`)).toContain(`.supportedFamilies(${families})`);
  });

  it.each(WIDGET_NAMES)('translates the name of %s', (name) => {
    expect(readAppFile('ios/Remembrance/Supporting/ar.lproj/Localizable.strings')).toContain(
      `"${englishTexts.names[name]}" = "${arabicTexts.names[name]}";`,
    );
  });

  it('bundles the strings of every language, as the app does', () => {
    expect(readProject().match(/Localizable\.strings in Resources \*\/,/g)).toHaveLength(
      2 * LANGUAGES.length,
    );
  });

  it('opens a URL scheme of the app', () => {
    const schemes = readInfoPlist().CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

    expect(schemes.map((scheme) => `${scheme}://`)).toContain(APP_URL);
  });

  it('declares Live Activities', () => {
    expect(readInfoPlist().NSSupportsLiveActivities).toBe(true);
  });

  it('has the Live Activity in its bundle', () => {
    expect(readAppFile(`${EXTENSION_DIRECTORY}/index.swift`)).toContain('WidgetLiveActivity()');
  });
});

describe.each(WIDGET_NAMES)('the Android provider %s', (name) => {
  const resourceName = name.toLowerCase();

  it('has a class and a receiver for updates', async () => {
    const { receiver } = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest());

    const provider = receiver.find(({ $ }) => $['android:name'] === `.widget.${name}`);

    expect(JSON.stringify(provider['intent-filter'])).toContain('android.appwidget.action.APPWIDGET_UPDATE');
    expect(readAppFile(`android/app/src/main/java/app/remembrance/prayer/widget/${name}.java`)).toContain(
      `class ${name} extends RNWidgetProvider`,
    );
  });

  it('refreshes every 30 minutes', () => {
    expect(readAppFile(`${RESOURCE_DIRECTORY}/xml/widgetprovider_${resourceName}.xml`)).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  it('has a picker image', () => {
    expect(existsSync(resolveAppPath(`${RESOURCE_DIRECTORY}/drawable/${resourceName}_preview.png`))).toBe(
      true,
    );
  });

  it.each([
    ['values', englishTexts],
    ['values-b+ar', arabicTexts],
  ])('has its name and description in %s', (directory, texts) => {
    const strings = readAppFile(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`);

    expect(strings).toContain(`"${name}_label">${texts.names[name]}<`);
    expect(strings).toContain(`"${name}_summary">${texts.descriptions[name]}<`);
  });

  it('refers to its translated description by an unescaped resource reference', () => {
    expect(readAppFile(`${RESOURCE_DIRECTORY}/values/strings.xml`)).toContain(`>@string/${name}_summary<`);
  });
});
