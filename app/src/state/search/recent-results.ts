import { SURAH_COUNT } from '@remembrance/content/quran/quran-format';
import { CATEGORY_IDS } from '@remembrance/content/types/adhkar';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { integerSchema } from '../../domain/storage/primitive-schemas';
import { getDhikrAtom } from '../adhkar/resolved-adhkar';
import { verseReferenceSchema } from '../quran/verse-reference-schema';
import { createStoredAtom } from '../storage/stored-atoms';
import { SCREEN_NAMES } from './searched-screens';

const MAX_RECENT_COUNT = 6;

const searchTargetSchema = v.variant('kind', [
  v.object({ kind: v.literal('screen'), name: v.picklist(SCREEN_NAMES) }),
  v.object({ kind: v.literal('category'), id: v.picklist(CATEGORY_IDS) }),
  v.object({ kind: v.literal('dhikr'), id: v.string() }),
  v.object({
    kind: v.literal('surah'),
    surah: v.pipe(integerSchema, v.minValue(1), v.maxValue(SURAH_COUNT)),
  }),
  v.object({ kind: v.literal('verse'), verse: verseReferenceSchema }),
]);

/** What a search result opens. */
export type SearchTarget = v.InferOutput<typeof searchTargetSchema>;

/** The results that were opened, newest first. */
export const recentResultsAtom = createStoredAtom({
  key: 'searchRecentResults',
  version: 1,
  schema: v.pipe(v.array(searchTargetSchema), v.maxLength(MAX_RECENT_COUNT)),
  defaultValue: [],
  isBackedUp: true,
});

/** Parsing removes other properties, and gives the remaining ones a fixed order. */
export function getTargetKey(target: SearchTarget): string {
  return JSON.stringify(v.parse(searchTargetSchema, target));
}

export const recordResultAtom = atom(null, (get, set, target: SearchTarget) => {
  const otherTargets = get(recentResultsAtom).filter(
    (recent) => getTargetKey(recent) !== getTargetKey(target),
  );
  set(recentResultsAtom, [v.parse(searchTargetSchema, target), ...otherTargets].slice(0, MAX_RECENT_COUNT));
});

/** Leaves out a dhikr that has been deleted since. */
export const listedRecentResultsAtom = atom((get) =>
  get(recentResultsAtom).filter((target) => target.kind !== 'dhikr' || get(getDhikrAtom(target.id)) !== null),
);
