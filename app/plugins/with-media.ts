import { withAppDelegate, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { EXCLUDED_DIRECTORIES } from '../src/domain/storage/excluded-directories';
import { withKeepRules } from './with-keep-rules';

const LAUNCH_RETURN_STATEMENT =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)\n  }\n';

/**
 * For downloads, as Apple requires, device-only values, and the app group's UserDefaults, where the widgets' city and
 * times reveal a GPS position. No installed library exposes the flag.
 */
const BACKUP_EXCLUSION_STATEMENTS = `
    var excludedUrls = ${JSON.stringify(EXCLUDED_DIRECTORIES)}.map { URL.documentsDirectory.appendingPathComponent($0) }
    if let groupId = Bundle.main.object(forInfoDictionaryKey: "ExpoWidgetsAppGroupIdentifier") as? String,
      let groupUrl = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: groupId) {
      excludedUrls.append(groupUrl.appendingPathComponent("Library/Preferences"))
    }
    for var directoryUrl in excludedUrls {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: directoryUrl, withIntermediateDirectories: true)
      try? directoryUrl.setResourceValues(resourceValues)
    }

`;

/**
 * The downloader releases its URLSession on a notification that React Native no longer posts. After a reload, the old
 * module would stay the delegate of the one background session, and JavaScript would get no download event.
 */
const RELOAD_OBSERVER_STATEMENT = `    _ = NotificationCenter.default.addObserver(
      forName: Notification.Name("RCTTriggerReloadCommandNotification"), object: nil, queue: nil
    ) { _ in
      NotificationCenter.default.post(name: Notification.Name("RCTJavaScriptWillStartLoadingNotification"), object: nil)
    }

`;

const BACKGROUND_SESSION_METHOD = `
  public override func application(
    _ application: UIApplication,
    handleEventsForBackgroundURLSession identifier: String,
    completionHandler: @escaping () -> Void
  ) {
    if identifier.hasSuffix(".backgrounddownloadtask") {
      RNBackgroundDownloader.setCompletionHandlerWithIdentifier(identifier, completionHandler: completionHandler)
    } else {
      super.application(application, handleEventsForBackgroundURLSession: identifier, completionHandler: completionHandler)
    }
  }
`;

const withDownloadsInAppDelegate: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(BACKGROUND_SESSION_METHOD)) return modConfig;
    if (!contents.includes(LAUNCH_RETURN_STATEMENT))
      throw new Error(`AppDelegate.swift must contain "${LAUNCH_RETURN_STATEMENT.trim()}"`);
    modConfig.modResults.contents = contents.replace(
      LAUNCH_RETURN_STATEMENT,
      BACKUP_EXCLUSION_STATEMENTS +
        RELOAD_OBSERVER_STATEMENT +
        LAUNCH_RETURN_STATEMENT +
        BACKGROUND_SESSION_METHOD,
    );
    return modConfig;
  });

/** The downloader stores its paused tasks by reflection, and has no rule that keeps R8 from changing their classes. */
const DOWNLOADER_KEEP_RULE = '-keep class com.eko.** { *; }';

/** Configures background playback, without a microphone, and background downloads. */
const withMedia: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    '@kesha-antonov/react-native-background-downloader',
    // The downloader's plugin adds its method to the wrong class unless the file already has one. Mods run in
    // reverse order, so this one precedes it.
    withDownloadsInAppDelegate,
    [withKeepRules, [DOWNLOADER_KEEP_RULE]],
  ]);

export default withMedia;
