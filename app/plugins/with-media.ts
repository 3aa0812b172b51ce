import { withAppDelegate, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { RECITATIONS_DIRECTORY } from '../src/domain/downloads/download-paths';

const LAUNCH_RETURN_STATEMENT =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)\n  }\n';

/** Apple requires this of files that can be downloaded again, and no installed library exposes the flag. */
const BACKUP_EXCLUSION_STATEMENTS = `
    var recitationsUrl = URL.documentsDirectory.appendingPathComponent("${RECITATIONS_DIRECTORY}")
    var recitationsValues = URLResourceValues()
    recitationsValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: recitationsUrl, withIntermediateDirectories: true)
    try? recitationsUrl.setResourceValues(recitationsValues)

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
      BACKUP_EXCLUSION_STATEMENTS + LAUNCH_RETURN_STATEMENT + BACKGROUND_SESSION_METHOD,
    );
    return modConfig;
  });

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
  ]);

export default withMedia;
