import { atom } from 'jotai/vanilla';

import { createRecitationTrack } from '../../domain/recitation/recitation-track';
import type { Reciter } from '../../domain/recitation/reciter';
import { servicesAtom } from '../core/services';
import { playingSoundIdAtom, playSoundAtom, stopSoundAtom } from '../player/sound';
import { localeAtom } from '../settings/locale';
import { loadErrorAtom } from './playback';
import { createAudioTrack, listPlayableSurahs } from './recitation-queue';

const SOUND_ID_PREFIX = 'reciterPreview:';

export const previewedReciterIdAtom = atom((get) => {
  const soundId = get(playingSoundIdAtom);
  return soundId?.startsWith(SOUND_ID_PREFIX) ? soundId.slice(SOUND_ID_PREFIX.length) : null;
});

/** Plays the reciter's first surah or, without a connection, the first one that is downloaded. */
export const playPreviewAtom = atom(null, (get, set, reciter: Reciter) => {
  const [surah] = listPlayableSurahs(get, reciter);
  if (surah === undefined) {
    const message = get(localeAtom).t(`recitation.shortErrors.${get(loadErrorAtom)}`);
    get(servicesAtom).toast.showMessage(message, 'error');
    return;
  }
  set(playSoundAtom, {
    id: SOUND_ID_PREFIX + reciter.id,
    ...createAudioTrack(get, createRecitationTrack(reciter, surah)),
  });
});

/** Has no effect on an adhan. */
export const stopPreviewAtom = atom(null, (get, set) => {
  if (get(previewedReciterIdAtom) !== null) set(stopSoundAtom);
});
