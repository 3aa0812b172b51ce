import { atom } from 'jotai/vanilla';

import type { AudioTrack } from '../../domain/player/audio-queue';
import { servicesAtom } from '../core/services';
import { localeAtom } from '../settings/locale';
import { acquirePlayerAtom, releasePlayerAtom } from './player';

/** A single track, such as the full adhan or a preview. The caller chooses `id`. */
export interface Sound extends AudioTrack {
  id: string;
}

const soundIdAtom = atom<string | null>(null);

/** The `id` of the sound that is loading or playing, or null. */
export const playingSoundIdAtom = atom((get) => get(soundIdAtom));

/** Plays `sound` once. A recitation that was playing pauses and keeps its position. */
export const playSoundAtom = atom(null, (get, set, { id, ...track }: Sound) => {
  set(
    acquirePlayerAtom,
    { tracks: [track], startIndex: 0, startPositionMs: 0, rate: 1, isLooping: false, isMuted: false },
    {
      onRelease: () => set(soundIdAtom, null),
      onStatus({ state }) {
        if (state === 'buffering') set(soundIdAtom, id);
        // A sound is not resumed after a call or a pause on the lock screen.
        if (state === 'paused') set(releasePlayerAtom);
        if (state === 'failed')
          get(servicesAtom).toast.showMessage(get(localeAtom).t('recitation.errors.unavailable'), 'error');
      },
    },
  );
});

/** Stops the playing sound. Has no effect on a recitation. */
export const stopSoundAtom = atom(null, (get, set) => {
  if (get(soundIdAtom) !== null) set(releasePlayerAtom);
});
