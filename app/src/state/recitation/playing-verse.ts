import type { VerseReference } from '@remembrance/content/types/quran';
import { atom } from 'jotai/vanilla';

import { clampNumber } from '../../domain/math/clamp-number';
import { getCurrentAyah, getTrackTimings } from '../../domain/player/playback-state';
import { findRecording } from '../../domain/recitation/reciter';
import { hasQueueAtom, playbackAtom, positionMsAtom, trackAtom } from './playback';
import { getReciterAtom } from './reciters';

/** Until this position, a recording is taken to be at the opening words of its surah. */
const OPENING_DURATION_MS = 3000;

export const hasTimingsAtom = atom((get) => getTrackTimings(get(playbackAtom)) !== null);

/** The verse at the player's position, or null without timings. */
export const currentAyahAtom = atom((get) => getCurrentAyah(get(playbackAtom)));

/** True with timings, and at the start of a recording that has them, because they load after its audio starts. */
export const isVerseKnownAtom = atom((get) => {
  if (get(hasTimingsAtom)) return true;
  const track = get(trackAtom);
  const recording = track && findRecording(get(getReciterAtom(track.reciterId)), track.surah);
  return recording?.hasTimings === true && get(positionMsAtom) < OPENING_DURATION_MS;
});

/** The recited fraction of the current verse, from 0 to 1. It is 0 without a current verse. */
export const verseProgressAtom = atom((get) => {
  const ayah = get(currentAyahAtom);
  const range = ayah === null ? undefined : getTrackTimings(get(playbackAtom))?.[ayah - 1];
  if (range === undefined) return 0;
  return clampNumber((get(positionMsAtom) - range.startMs) / Math.max(range.endMs - range.startMs, 1), 0, 1);
});

const queuedSurahAtom = atom((get) => (get(hasQueueAtom) ? get(trackAtom)?.surah : undefined));

/** The verse that is playing or paused. Its identity changes only with the verse. */
export const playingVerseAtom = atom((get): VerseReference | null => {
  const surah = get(queuedSurahAtom);
  const ayah = get(currentAyahAtom);
  return surah === undefined || ayah === null ? null : { surah, ayah };
});
