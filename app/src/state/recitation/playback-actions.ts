import { getSurah } from '@remembrance/content/quran/surahs';
import { atom } from 'jotai/vanilla';

import {
  createSequence,
  getCurrentStep,
  type SequenceRequest,
  type StepRequest,
} from '../../domain/recitation/passage-sequence';
import { createRecitationTrack } from '../../domain/recitation/recitation-track';
import { dispatchPlaybackAtom } from './dispatch-playback';
import { selectedReciterAtom } from './reciters';

/** Plays from `ayah` if the selected reciter's recording has verse timings, and from the start otherwise. */
export const playSurahAtom = atom(null, (get, set, surah: number, ayah: number = 1) => {
  const track = createRecitationTrack(get(selectedReciterAtom), surah);
  set(dispatchPlaybackAtom, { type: 'opened', track, ayah, sequence: null });
});

/** Plays passages from any surahs in order, by the selected reciter, and then pauses. `steps` must not be empty. */
export const playSequenceAtom = atom(null, (get, set, request: SequenceRequest) => {
  const sequence = createSequence(request, (surah) => getSurah(surah).verseCount);
  const { surah, firstAyah } = getCurrentStep(sequence);
  const track = createRecitationTrack(get(selectedReciterAtom), surah);
  set(dispatchPlaybackAtom, { type: 'opened', track, ayah: firstAyah, sequence });
});

export const repeatVersesAtom = atom(null, (_get, set, step: StepRequest) =>
  set(playSequenceAtom, { id: 'repeat', steps: [step] }),
);
