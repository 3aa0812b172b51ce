import { atom } from 'jotai/vanilla';

import { findRecording, type RecordingReference } from '../../domain/recitation/reciter';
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
export const loadVerseTimingsAtom = atom(null, async (get, set, reference: RecordingReference) => {
  const recording = findRecording(get(getReciterAtom(reference.reciterId)), reference.surah);
  if (!recording?.hasTimings || get(getTimingsAtom(reference)) !== null) return;
  const { mediaSource } = get(servicesAtom);
  const timings =
    readStoredTimings(get, reference) ?? (await mediaSource.fetchVerseTimings(reference).catch(() => null));
  if (timings !== null) set(getTimingsAtom(reference), timings);
});
