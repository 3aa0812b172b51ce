import { AndroidConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';

import { BASE_COLORS } from '../../src/ui/tokens/colors';
import { readAndroidManifest, readAppFile, readInfoPlist, resolveAppPath } from './prebuild-output';

const ALTERNATE_NAMES = ['Night', 'Ivory', 'Dusk'];
const ANDROID_RESOURCES = 'android/app/src/main/res';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;
const IOS_ASSETS = 'ios/Remembrance/Images.xcassets';

async function readAliasFilters(iconName: string) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest());
  const alias = application['activity-alias'].find(
    ({ $ }) => $['android:name'] === `.MainActivity${iconName}`,
  );
  return alias['intent-filter'].map((filter) =>
    Object.values(filter)
      .flat()
      .flatMap(({ $ }) => Object.values($)),
  );
}

describe('Android', () => {
  it.each(ALTERNATE_NAMES)('opens from the launcher and from a deep link with the %s icon', async (name) => {
    expect(await readAliasFilters(name)).toEqual([
      ['android.intent.action.MAIN', 'android.intent.category.LAUNCHER'],
      [
        'android.intent.action.VIEW',
        'android.intent.category.DEFAULT',
        'android.intent.category.BROWSABLE',
        'remembrance',
      ],
    ]);
  });

  it.each(['', '_night', '_ivory', '_dusk'])(
    'has the three layers of the adaptive icon ic_launcher%s',
    (suffix) => {
      const iconXml = readAppFile(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher${suffix}.xml`);

      for (const layer of ['background', 'foreground', 'monochrome'])
        expect(iconXml).toContain(`<${layer} android:drawable="@mipmap/ic_launcher_${layer}${suffix}"`);
    },
  );

  it.each([
    ['values', BASE_COLORS.light.background],
    ['values-night', BASE_COLORS.dark.background],
  ])('has the splash color of its scheme in %s', (directory, color) => {
    expect(readAppFile(`${ANDROID_RESOURCES}/${directory}/colors.xml`)).toContain(
      `"splashscreen_background">${color}<`,
    );
  });

  it.each(['CAMERA', 'RECORD_AUDIO'])('removes the %s permission', async (name) => {
    const { manifest } = await readAndroidManifest();

    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    });
  });
});

describe('iOS', () => {
  it.each(['AppIcon', ...ALTERNATE_NAMES])('has an image without alpha in the %s icon set', (name) => {
    const directory = `${IOS_ASSETS}/${name}.appiconset`;
    const { images } = JSON.parse(readAppFile(`${directory}/Contents.json`));

    const image = readFileSync(resolveAppPath(`${directory}/${images[0].filename}`));

    expect(image[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });

  it('compiles the alternate icons', () => {
    expect(readAppFile('ios/Remembrance.xcodeproj/project.pbxproj')).toMatch(
      /ALTERNATE_APPICON_NAMES = \(\s*Night,\s*Ivory,\s*Dusk,/,
    );
  });

  it('has a dark splash color', () => {
    const { colors } = JSON.parse(readAppFile(`${IOS_ASSETS}/SplashScreenBackground.colorset/Contents.json`));

    expect(colors.flatMap(({ appearances = [] }) => appearances)).toEqual([
      { appearance: 'luminosity', value: 'dark' },
    ]);
  });

  it.each(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription'])('has no %s', (key) => {
    expect(readInfoPlist()).not.toHaveProperty(key);
  });
});
