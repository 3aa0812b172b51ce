import { CATALOG_KEY, mediaCatalogSchema, type MediaCatalog } from '@remembrance/api/media-catalog';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';

import type { Recording } from '../../app/src/domain/recitation/reciter';
import type { ReciterEntry, VoiceEntry } from './manifest';
import { replaceFile } from './publish-file';

export async function readCatalog(mediaDirectory: string): Promise<MediaCatalog> {
  const catalogPath = path.join(mediaDirectory, CATALOG_KEY);
  if (!existsSync(catalogPath)) return { reciters: [], adhanVoices: [] };
  return v.parse(mediaCatalogSchema, JSON.parse(await readFile(catalogPath, 'utf8')));
}

function writeCatalog(mediaDirectory: string, catalog: MediaCatalog): Promise<void> {
  return replaceFile(path.join(mediaDirectory, CATALOG_KEY), (outputPath) =>
    writeFile(outputPath, JSON.stringify(catalog)),
  );
}

/** Replaces the entry that has the same id, or appends `entry`. */
export function upsertEntry<Entry extends { id: string }>(entries: Entry[], entry: Entry): Entry[] {
  const index = entries.findIndex(({ id }) => id === entry.id);
  return index === -1 ? [...entries, entry] : entries.with(index, entry);
}

export async function addRecording(
  mediaDirectory: string,
  { id, name, style }: ReciterEntry,
  recording: Recording,
): Promise<void> {
  const catalog = await readCatalog(mediaDirectory);
  const earlierRecordings = catalog.reciters.find((reciter) => reciter.id === id)?.recordings ?? [];
  const recordings = [...earlierRecordings.filter(({ surah }) => surah !== recording.surah), recording];
  recordings.sort((first, second) => first.surah - second.surah);
  const reciters = upsertEntry(catalog.reciters, { id, name, style, recordings });
  await writeCatalog(mediaDirectory, { ...catalog, reciters });
}

export async function addVoice(mediaDirectory: string, { id, name, isFajr }: VoiceEntry): Promise<void> {
  const catalog = await readCatalog(mediaDirectory);
  const adhanVoices = upsertEntry(catalog.adhanVoices, { id, name, isFajr });
  await writeCatalog(mediaDirectory, { ...catalog, adhanVoices });
}
