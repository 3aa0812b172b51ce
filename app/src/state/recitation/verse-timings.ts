import { atom } from 'jotai/vanilla';

import { findRecording } from '../../domain/recitation/reciter';
import type { VerseTimings } from '../../domain/recitation/verse-timings';
import { servicesAtom } from '../core/services';
import { readStoredTimings } from '../downloads/offline-timings';
import { createRecordingAtomFamily } from '../downloads/recording-atom-family';
import { trackAtom } from './playback';
import { getReciterAtom } from './reciters';

const getTimingsAtom = createRecordingAtomFamily(() => atom<VerseTimings | null>(null));

/** The timings of the surah in the player, or null if it has none or they are not loaded. */
export const verseTimingsAtom = atom((get) => {
  const track = get(trackAtom);
  return track && get(getTimingsAtom(track));
});

/** Loads from the download if there is one, and from the server otherwise. A failure leaves them absent. */
export const loadVerseTimingsAtom = atom(null, async (get, set) => {
  const track = get(trackAtom);
  if (track === null || get(verseTimingsAtom) !== null) return;
  if (!findRecording(get(getReciterAtom(track.reciterId)), track.surah)?.hasTimings) return;
  const { mediaSource, logger } = get(servicesAtom);
  const timings =
    readStoredTimings(get, track) ??
    (await mediaSource.fetchVerseTimings(track).catch((error: unknown) => {
      logger.logWarning('fetchVerseTimings failed', error);
      return null;
    }));
  if (timings !== null) set(getTimingsAtom(track), timings);
});
