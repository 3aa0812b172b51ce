import { SURAH_COUNT } from '@remembrance/content/quran/quran-format';
import { CATEGORY_IDS } from '@remembrance/content/types/adhkar';
import { atom } from 'jotai/vanilla';
import { z } from 'zod';

import { getDhikrAtom } from '../adhkar/resolved-adhkar';
import { verseReferenceSchema } from '../quran/verse-reference-schema';
import { createStoredAtom } from '../storage/stored-atoms';
import { SCREEN_NAMES } from './searched-screens';

const MAX_RECENT_COUNT = 6;

const searchTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('screen'), name: z.enum(SCREEN_NAMES) }),
  z.object({ kind: z.literal('category'), id: z.enum(CATEGORY_IDS) }),
  z.object({ kind: z.literal('dhikr'), id: z.string() }),
  z.object({ kind: z.literal('surah'), surah: z.int().min(1).max(SURAH_COUNT) }),
  z.object({ kind: z.literal('verse'), verse: verseReferenceSchema }),
]);

/** What a search result opens. */
export type SearchTarget = z.infer<typeof searchTargetSchema>;

/** The results that were opened, newest first. */
export const recentResultsAtom = createStoredAtom({
  key: 'searchRecentResults',
  version: 1,
  schema: z.array(searchTargetSchema).max(MAX_RECENT_COUNT),
  defaultValue: [],
  isBackedUp: true,
});

/** Parsing removes other properties, and gives the remaining ones a fixed order. */
export function getTargetKey(target: SearchTarget): string {
  return JSON.stringify(searchTargetSchema.parse(target));
}

export const recordResultAtom = atom(null, (get, set, target: SearchTarget) => {
  const otherTargets = get(recentResultsAtom).filter(
    (recent) => getTargetKey(recent) !== getTargetKey(target),
  );
  set(recentResultsAtom, [searchTargetSchema.parse(target), ...otherTargets].slice(0, MAX_RECENT_COUNT));
});

/** Leaves out a dhikr that has been deleted since. */
export const listedRecentResultsAtom = atom((get) =>
  get(recentResultsAtom).filter((target) => target.kind !== 'dhikr' || get(getDhikrAtom(target.id)) !== null),
);
