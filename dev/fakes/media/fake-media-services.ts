import type { ContentReader } from '@remembrance/content/files/content-reader';

import type { FakeDeviceServices } from '../device/fake-device-services';
import { FakeAudioPlayer } from './fake-audio-player';
import { FakeContentReader } from './fake-content-reader';
import { FakeDownloader } from './fake-downloader';
import { FakeFileFetcher } from './fake-file-fetcher';
import { FakeFontRegistry } from './fake-font-registry';
import { FakeMediaFiles } from './fake-media-files';
import { FakeMediaSource, getFakeRecordingSize, parseRecordingUri } from './fake-media-source';

const BUNDLED_SOUND_DURATION_MS = 180_000;

export interface FakeMediaServices {
  mediaSource: FakeMediaSource;
  mediaFiles: FakeMediaFiles;
  contentReader: FakeContentReader;
  downloader: FakeDownloader;
  fileFetcher: FakeFileFetcher;
  fontRegistry: FakeFontRegistry;
  audioPlayer: FakeAudioPlayer;
}

export function createFakeMediaServices(
  { clock, network }: FakeDeviceServices,
  bundledContent: ContentReader,
): FakeMediaServices {
  const mediaSource = new FakeMediaSource(network);
  const mediaFiles = new FakeMediaFiles();

  const getDurationMs = (uri: string): number | null => {
    const surah = parseRecordingUri(uri)?.surah;
    if (surah === undefined) return BUNDLED_SOUND_DURATION_MS;
    const canLoad = uri.startsWith('file:')
      ? mediaFiles.getPath(uri) in mediaFiles.files
      : mediaSource.canServeSurah(surah);
    return canLoad ? getFakeRecordingSize(surah).durationMs : null;
  };

  return {
    mediaSource,
    mediaFiles,
    contentReader: new FakeContentReader(bundledContent, mediaFiles),
    downloader: new FakeDownloader(mediaFiles),
    fileFetcher: new FakeFileFetcher(mediaSource, mediaFiles),
    fontRegistry: new FakeFontRegistry(),
    audioPlayer: new FakeAudioPlayer(clock, getDurationMs),
  };
}
