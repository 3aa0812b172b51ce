import path from 'node:path';

import { readCatalog } from '../../scripts/import-media/catalog-file';
import { getMediaDirectory } from '../../scripts/import-media/media-directory';
import { writeSampleMedia } from './write-sample-media';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../.cache/sample-media');

/** Returns MEDIA_DIRECTORY if an import has put recitations in it, and a directory of sample tones otherwise. */
export async function prepareDevMediaDirectory(): Promise<string> {
  const mediaDirectory = getMediaDirectory();
  const { reciters } = await readCatalog(mediaDirectory);
  if (reciters.length > 0) return mediaDirectory;
  await writeSampleMedia(SAMPLE_DIRECTORY);
  return SAMPLE_DIRECTORY;
}
