import { atom, type Getter } from 'jotai/vanilla';
import * as v from 'valibot';

import { getReciterDirectory, getTimingsPath } from '../../domain/downloads/download-paths';
import { findRecording, type RecordingReference } from '../../domain/recitation/reciter';
import type { VerseTimings } from '../../domain/recitation/verse-timings';
import { MediaConnectionError, verseTimingsSchema } from '../../services/media-services';
import { isOnlineAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { downloadedRecitersAtom, getReciterAtom } from '../recitation/reciters';
import {
  downloadCollection,
  getDownloadStatusAtom,
  getFilePathsAtom,
  invalidateFilePathsAtom,
} from './downloads';

/** Returns null for an absent file. Deletes an invalid one, so that it is fetched again. */
export function readStoredTimings(get: Getter, reference: RecordingReference): VerseTimings | null {
  const { mediaFiles, logger } = get(servicesAtom);
  const text = mediaFiles.readText(getTimingsPath(reference));
  if (text === null) return null;
  try {
    return v.parse(verseTimingsSchema, JSON.parse(text));
  } catch (error) {
    logger.logWarning(`Invalid timings at path=${getTimingsPath(reference)}`, error);
    mediaFiles.deleteFile(getTimingsPath(reference));
    return null;
  }
}

function listMissingTimings(get: Getter): RecordingReference[] {
  const finishedDownloads = get(downloadedRecitersAtom).flatMap(({ id, recordings }) =>
    recordings.map(({ surah }) => ({ reciterId: id, surah })),
  );
  return [...finishedDownloads, ...get(downloadCollection.recordsAtom)].filter(
    ({ reciterId, surah }) =>
      !get(getFilePathsAtom(reciterId)).has(getTimingsPath({ reciterId, surah })) &&
      findRecording(get(getReciterAtom(reciterId)), surah)?.hasTimings,
  );
}

const latestRunAtom = atom(0);

/** Stores the verse timings of every queued or finished download beside its audio. Supersedes an earlier call. */
export const storeMissingTimingsAtom = atom(null, async (get, set) => {
  const { mediaSource, mediaFiles, logger } = get(servicesAtom);
  const runNumber = get(latestRunAtom) + 1;
  set(latestRunAtom, runNumber);
  set(invalidateFilePathsAtom);
  for (const reference of listMissingTimings(get)) {
    if (get(latestRunAtom) !== runNumber || !get(isOnlineAtom)) return;
    try {
      const timings = await mediaSource.fetchVerseTimings(reference);
      if (get(getDownloadStatusAtom(reference)) === 'remote') continue;
      mediaFiles.createDirectory(getReciterDirectory(reference.reciterId));
      mediaFiles.writeText(getTimingsPath(reference), JSON.stringify(timings));
    } catch (error) {
      logger.logWarning(`Storing path=${getTimingsPath(reference)} failed`, error);
      // The audio plays without timings, and the next return to the foreground fetches them again.
      if (error instanceof MediaConnectionError) return;
    }
  }
});
