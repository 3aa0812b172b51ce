import type { Logger } from '../../services/device-services';
import { createHttpMediaSource } from '../../services/http-media-source';
import type { MediaServices } from '../../services/media-services';
import { createAudioPlayer } from './audio-player';
import { contentReader } from './content-reader';
import { createDownloader } from './downloader';
import { fileFetcher } from './file-fetcher';
import { fontRegistry } from './font-registry';
import { mediaFiles } from './media-files';

export function createNativeMediaServices(apiUrl: string | undefined, logger: Logger): MediaServices {
  return {
    // Without an origin every request fails, as with an unreachable server.
    mediaSource: createHttpMediaSource(apiUrl ?? ''),
    audioPlayer: createAudioPlayer(logger),
    downloader: createDownloader(),
    fileFetcher,
    fontRegistry,
    mediaFiles,
    contentReader,
  };
}
