import { JUZ_COUNT, VERSE_COUNT } from '@remembrance/content/quran/quran-format';
import { listSurahs } from '@remembrance/content/quran/surahs';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import {
  addSpan,
  clipSpans,
  containsSpan,
  countVerses,
  memorizedSpanSchema,
  mergeSpans,
  spliceSpans,
  type MemorizedSpan,
  type VerseSpan,
} from '../../domain/memorization/memorized-spans';
import { servicesAtom } from '../core/services';
import { pushUndoAtom } from '../core/undo';
import { todayAtom } from '../prayer/today';
import { paginationAtom } from '../quran/loaded-mushaf';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';
import { getJuzSpan, getSurahSpan, measurePages } from './verse-spans';

export const memorizedSpansAtom = createStoredAtom<MemorizedSpan[]>({
  key: 'memorizedSpans',
  version: 1,
  schema: v.array(
    v.pipe(
      memorizedSpanSchema,
      v.check(({ end }) => end <= VERSE_COUNT),
    ),
  ),
  defaultValue: [],
  isBackedUp: true,
  merge: mergeSpans,
  summary: { icon: 'sealCheck', getLabel: (t) => t('memorization.memorizedVerses'), countItems: countVerses },
});

export const hasMemorizedAtom = atom((get) => get(memorizedSpansAtom).length > 0);

export const memorizedPageCountAtom = atom((get) =>
  measurePages(get(memorizedSpansAtom), get(paginationAtom)),
);

/** From 0 to 1. */
export const memorizedFractionAtom = atom(
  (get) => get(memorizedPageCountAtom) / get(paginationAtom).pageStartIndexes.length,
);

export const memorizedSurahCountAtom = atom(
  (get) =>
    listSurahs().filter(({ number }) => containsSpan(get(memorizedSpansAtom), getSurahSpan(number))).length,
);

/** The memorized share of each juz by pages. It is exactly 1 for a whole juz. */
export const juzFractionsAtom = atom((get) => {
  const spans = get(memorizedSpansAtom);
  const pagination = get(paginationAtom);
  return Array.from({ length: JUZ_COUNT }, (_, index) => {
    const juzSpan = getJuzSpan(index + 1);
    if (containsSpan(spans, juzSpan)) return 1;
    return measurePages(clipSpans(spans, juzSpan), pagination) / measurePages([juzSpan], pagination);
  });
});

export const markMemorizedAtom = atom(null, (get, set, span: VerseSpan) => {
  set(memorizedSpansAtom, (spans) => addSpan(spans, span, get(todayAtom)));
  get(servicesAtom).haptics.playPattern('selection');
});

/** Offers to undo, because the schedule of `span` is removed with it. */
export const unmarkMemorizedAtom = atom(null, (get, set, span: VerseSpan) => {
  const removedSpans = clipSpans(get(memorizedSpansAtom), span);
  if (removedSpans.length === 0) return;
  set(memorizedSpansAtom, (spans) => spliceSpans(spans, span));
  set(pushUndoAtom, {
    message: get(localeAtom).t('memorization.unmarked'),
    undoChange: () => set(memorizedSpansAtom, (spans) => spliceSpans(spans, span, removedSpans)),
  });
});
