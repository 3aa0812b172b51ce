import { hasBasmala } from '@remembrance/content/adhkar/resolve-text';
import { useAtomValue, useSetAtom } from 'jotai/react';

import { getPassage, type ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import type { StepRequest } from '../../domain/recitation/passage-sequence';
import { playbackStatusAtom, sequenceAtom } from '../recitation/playback';
import { playSequenceAtom } from '../recitation/playback-actions';
import { pauseRecitationAtom, resumeRecitationAtom } from '../recitation/player-controls';

/** A recording has timings of whole verses only, so a passage that starts inside a verse plays all of it. */
function listSteps(adhkar: ResolvedDhikr[]): StepRequest[] {
  return adhkar.flatMap((dhikr) => {
    const passage = getPassage(dhikr);
    if (passage === null) return [];
    const { surah, firstAyah, lastAyah } = passage;
    return { surah, firstAyah, lastAyah, hasBasmala: hasBasmala(passage), passCount: dhikr.repeatTarget };
  });
}

/** Plays the Quran passages among `adhkar` in order, as the sequence `id`. `adhkar` must include one. */
export function usePassagePlayback(
  id: string,
  adhkar: ResolvedDhikr[],
): { isPlaying: boolean; togglePlayback: () => void } {
  const isLoaded = useAtomValue(sequenceAtom)?.id === id;
  const isPlaying = useAtomValue(playbackStatusAtom) !== 'paused' && isLoaded;
  const playSequence = useSetAtom(playSequenceAtom);
  const pauseRecitation = useSetAtom(pauseRecitationAtom);
  const resumeRecitation = useSetAtom(resumeRecitationAtom);
  return {
    isPlaying,
    togglePlayback() {
      if (isPlaying) pauseRecitation();
      else if (isLoaded) resumeRecitation();
      else playSequence({ id, steps: listSteps(adhkar) });
    },
  };
}
