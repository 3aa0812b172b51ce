import { DAILY_FEED_KEY } from '@remembrance/api/daily-feed';
import { EDITION_CATALOG_KEY } from '@remembrance/api/edition-catalog';
import { mkdir, rm, symlink } from 'node:fs/promises';
import path from 'node:path';

import { readCatalog } from '../../scripts/import-media/catalog-file';
import { getMediaDirectory } from '../../scripts/import-media/media-directory';
import { writeSampleMedia } from './write-sample-media';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../.cache/sample-media');

/** The editions, the daily feed and its images. */
const LINKED_DIRECTORY_NAMES = [path.dirname(EDITION_CATALOG_KEY), path.dirname(DAILY_FEED_KEY), 'bg'];

async function linkDirectory(mediaDirectory: string, directoryName: string): Promise<void> {
  const targetPath = path.join(mediaDirectory, directoryName);
  const linkPath = path.join(SAMPLE_DIRECTORY, directoryName);
  await mkdir(targetPath, { recursive: true });
  await rm(linkPath, { force: true });
  await symlink(targetPath, linkPath, 'junction');
}

/**
 * Returns MEDIA_DIRECTORY if an import has put recitations in it, and otherwise a directory with sample tones and
 * the editions and the feed of MEDIA_DIRECTORY.
 */
export async function prepareDevMediaDirectory(): Promise<string> {
  const mediaDirectory = getMediaDirectory();
  const { reciters } = await readCatalog(mediaDirectory);
  if (reciters.length > 0) return mediaDirectory;
  await writeSampleMedia(SAMPLE_DIRECTORY);
  for (const name of LINKED_DIRECTORY_NAMES) await linkDirectory(mediaDirectory, name);
  return SAMPLE_DIRECTORY;
}
