import { getAdjacentVerse } from '@remembrance/content/quran/positions';
import { getSurah } from '@remembrance/content/quran/surahs';
import type { VerseReference } from '@remembrance/content/types/quran';
import { atom } from 'jotai/vanilla';

import { createDrillSteps } from '../../domain/memorization/drill';
import { containsSpan } from '../../domain/memorization/memorized-spans';
import type { Passage } from '../../domain/recitation/passage-sequence';
import { playSequenceAtom } from '../recitation/playback-actions';
import { memorizationSettingsAtom, updateMemorizationSettingsAtom } from './memorization-settings';
import { memorizedSpansAtom } from './memorized';
import { getPassageSpan } from './verse-spans';

const SUGGESTED_VERSE_COUNT = 7;

export function suggestPassage({ surah, ayah }: VerseReference): Passage {
  const lastAyah = Math.min(ayah + SUGGESTED_VERSE_COUNT - 1, getSurah(surah).verseCount);
  return { surah, firstAyah: ayah, lastAyah };
}

/** The passage of the latest drill until it is marked as memorized, otherwise null. */
export const learningPassageAtom = atom((get) => {
  const passage = get(memorizationSettingsAtom).drillPassage;
  return passage && !containsSpan(get(memorizedSpansAtom), getPassageSpan(passage)) ? passage : null;
});

/** The passage that is being learned, or else the verses after the latest drill, or else Al-Fatihah. */
export const nextDrillPassageAtom = atom((get) => {
  const passage = get(memorizationSettingsAtom).drillPassage;
  const nextVerse = passage && getAdjacentVerse({ surah: passage.surah, ayah: passage.lastAyah }, 1);
  return get(learningPassageAtom) ?? suggestPassage(nextVerse ?? { surah: 1, ayah: 1 });
});

export const startDrillAtom = atom(null, (get, set, passage: Passage) => {
  set(updateMemorizationSettingsAtom, { drillPassage: passage });
  set(playSequenceAtom, { id: 'drill', steps: createDrillSteps(passage, get(memorizationSettingsAtom)) });
});
