import type { VerseReference } from '@remembrance/content/types/quran';
import { atom } from 'jotai/vanilla';

import { findAyahAtPosition } from '../../domain/recitation/verse-timings';
import { hasQueueAtom, positionMsAtom, trackAtom } from './playback';
import { verseTimingsAtom } from './verse-timings';

/** The verse at the player's position, or null without timings. */
export const currentAyahAtom = atom((get) => {
  const timings = get(verseTimingsAtom);
  return timings && findAyahAtPosition(timings, get(positionMsAtom));
});

const queuedSurahAtom = atom((get) => (get(hasQueueAtom) ? get(trackAtom)?.surah : undefined));

/** The verse that is playing or paused. Its identity changes only with the verse. */
export const playingVerseAtom = atom((get): VerseReference | null => {
  const surah = get(queuedSurahAtom);
  const ayah = get(currentAyahAtom);
  return surah === undefined || ayah === null ? null : { surah, ayah };
});
