import { readAndroidManifest, readAppFile, readInfoPlist } from './prebuild-output';

function readSwiftClass(className: string) {
  const source = readAppFile('ios/Remembrance/AppDelegate.swift');
  return new RegExp(`^class ${className}\\b.*?^}`, 'ms').exec(source)[0];
}

describe('iOS', () => {
  it('declares background audio', () => {
    expect(readInfoPlist().UIBackgroundModes).toContain('audio');
  });

  it('has no microphone purpose string', () => {
    expect(readInfoPlist()).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('handles background download events in AppDelegate, the only class that iOS calls', () => {
    expect(readSwiftClass('AppDelegate')).toContain(
      'RNBackgroundDownloader.setCompletionHandlerWithIdentifier',
    );
    expect(readSwiftClass('ReactNativeDelegate')).not.toContain('handleEventsForBackgroundURLSession');
  });

  it('makes the downloader release its background session before JavaScript reloads', () => {
    expect(readSwiftClass('AppDelegate')).toMatch(
      /addObserver.*"RCTTriggerReloadCommandNotification".*post.*"RCTJavaScriptWillStartLoadingNotification"/s,
    );
  });

  it('exposes the downloader to Swift', () => {
    expect(readAppFile('ios/Remembrance/Remembrance-Bridging-Header.h')).toContain(
      '#import <RNBackgroundDownloader.h>',
    );
  });

  it('excludes the downloads from the device backup', () => {
    expect(readSwiftClass('AppDelegate')).toMatch(
      /"recitations","editions","device-only".*isExcludedFromBackup = true/s,
    );
  });

  it("excludes the widgets' data from the device backup", () => {
    expect(readSwiftClass('AppDelegate')).toMatch(
      /"ExpoWidgetsAppGroupIdentifier".*"Library\/Preferences".*isExcludedFromBackup = true/s,
    );
    expect(readInfoPlist().ExpoWidgetsAppGroupIdentifier).toMatch(/^group\./);
  });
});

describe('Android', () => {
  it('declares the media playback service', async () => {
    const { manifest } = await readAndroidManifest();

    expect(manifest.application[0].service.map(({ $ }) => $)).toContainEqual(
      expect.objectContaining({
        'android:name': 'expo.modules.audio.service.AudioControlsService',
        'android:foregroundServiceType': 'mediaPlayback',
      }),
    );
  });

  it("keeps the downloader's classes in a minified build", () => {
    expect(readAppFile('android/app/proguard-rules.pro')).toContain('-keep class com.eko.** { *; }');
  });
});
