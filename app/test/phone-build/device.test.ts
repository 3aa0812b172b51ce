import { readAndroidManifest, readAppFile, readInfoPlist } from './prebuild-output';

it('registers the URL scheme on both platforms', () => {
  expect(readInfoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
    'remembrance',
  );
  expect(readAppFile('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="remembrance"');
});

it('supports a right-to-left layout on Android', async () => {
  expect((await readAndroidManifest()).manifest.application[0].$['android:supportsRtl']).toBe('true');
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
