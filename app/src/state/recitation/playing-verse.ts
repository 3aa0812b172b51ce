import type { VerseReference } from '@remembrance/content/types/quran';
import { atom } from 'jotai/vanilla';

import { getCurrentAyah, getTrackTimings } from '../../domain/player/playback-state';
import { hasQueueAtom, playbackAtom, trackAtom } from './playback';

export const hasTimingsAtom = atom((get) => getTrackTimings(get(playbackAtom)) !== null);

/** The verse at the player's position, or null without timings. */
export const currentAyahAtom = atom((get) => getCurrentAyah(get(playbackAtom)));

const queuedSurahAtom = atom((get) => (get(hasQueueAtom) ? get(trackAtom)?.surah : undefined));

/** The verse that is playing or paused. Its identity changes only with the verse. */
export const playingVerseAtom = atom((get): VerseReference | null => {
  const surah = get(queuedSurahAtom);
  const ayah = get(currentAyahAtom);
  return surah === undefined || ayah === null ? null : { surah, ayah };
});
