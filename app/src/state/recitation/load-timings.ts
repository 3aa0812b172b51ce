import type { Getter } from 'jotai/vanilla';

import type { TimingsBySurah } from '../../domain/player/playback-state';
import { findRecording, type RecordingReference } from '../../domain/recitation/reciter';
import type { VerseTimings } from '../../domain/recitation/verse-timings';
import { servicesAtom } from '../core/services';
import { readStoredTimings } from '../downloads/offline-timings';
import { getReciterAtom } from './reciters';

async function loadSurahTimings(get: Getter, reference: RecordingReference): Promise<VerseTimings | null> {
  if (!findRecording(get(getReciterAtom(reference.reciterId)), reference.surah)?.hasTimings) return null;
  const { mediaSource, logger } = get(servicesAtom);
  try {
    return readStoredTimings(get, reference) ?? (await mediaSource.fetchVerseTimings(reference));
  } catch (error) {
    logger.logWarning('fetchVerseTimings failed', error);
    return null;
  }
}

/** Loads from each download if there is one, and from the server otherwise. Omits a surah that fails. */
export async function loadTimings(get: Getter, reciterId: string, surahs: number[]): Promise<TimingsBySurah> {
  const entries = await Promise.all(
    surahs.map(async (surah) => {
      const timings = await loadSurahTimings(get, { reciterId, surah });
      return timings === null ? [] : [[surah, timings] as const];
    }),
  );
  return Object.fromEntries(entries.flat());
}
