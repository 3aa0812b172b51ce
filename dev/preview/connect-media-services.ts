import { createHttpMediaSource } from '../../app/src/services/http-media-source';
import type { MediaServices } from '../../app/src/services/media-services';
import type { FakeServices } from '../fakes/create-fake-services';
import { parseRecordingUri } from '../fakes/media/fake-media-source';
import { BrowserAudioPlayer } from '../media/browser-audio-player';
import { BrowserDownloader } from '../media/browser-downloader';
import { createBrowserFileFetcher } from '../media/browser-file-fetcher';

/** Streams and downloads from the backend at `apiUrl`. Downloaded files last until the page is reloaded. */
export function connectMediaServices(apiUrl: string, { mediaFiles }: FakeServices): Partial<MediaServices> {
  const mediaSource = createHttpMediaSource(apiUrl);
  const downloader = new BrowserDownloader(mediaFiles);
  const audioPlayer = new BrowserAudioPlayer((uri) => {
    const reference = uri.startsWith('file:') ? parseRecordingUri(uri) : null;
    return (reference && downloader.objectUrls.get(mediaSource.getRecitationUrl(reference))) ?? uri;
  });
  return { mediaSource, downloader, fileFetcher: createBrowserFileFetcher(mediaFiles), audioPlayer };
}
