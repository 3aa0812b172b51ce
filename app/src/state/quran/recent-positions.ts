import { getPageNumber } from '@remembrance/content/quran/positions';
import type { VerseReference } from '@remembrance/content/types/quran';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { isSameVerse } from '../../domain/quran/verse-reference';
import { createStoredAtom } from '../storage/stored-atoms';
import { verseReferenceSchema } from './verse-reference-schema';

const MAX_EARLIER_VERSE_COUNT = 2;

/** The verse that "continue reading" opens. */
export const lastReadVerseAtom = createStoredAtom({
  key: 'quranLastReadVerse',
  version: 1,
  schema: v.nullable(verseReferenceSchema),
  defaultValue: null,
  isBackedUp: true,
  prefersEditedValue: true,
});

/** The other recent positions, newest first. */
export const earlierVersesAtom = createStoredAtom({
  key: 'quranEarlierVerses',
  version: 1,
  schema: v.pipe(v.array(verseReferenceSchema), v.maxLength(MAX_EARLIER_VERSE_COUNT)),
  defaultValue: [],
  isBackedUp: true,
  prefersEditedValue: true,
});

export interface PositionChange {
  verse: VerseReference;
  /** The recent position that `verse` replaces. */
  replacedVerse: VerseReference | null;
  /** False for a verse that was only opened. It is added last, and only if that displaces no other position. */
  hasMoved: boolean;
  /** A reading that began at a shortcut never changes `lastReadVerseAtom`. */
  isShortcut: boolean;
}

/** Records a position. For a verse that was only opened, returns the recent position on its page, if there is one. */
export const recordPositionAtom = atom(
  null,
  (get, set, change: PositionChange): VerseReference | undefined => {
    const { replacedVerse, hasMoved, isShortcut } = change;
    const verse = { surah: change.verse.surah, ayah: change.verse.ayah };
    const maxCount = MAX_EARLIER_VERSE_COUNT + (isShortcut ? 0 : 1);
    const verses = [isShortcut ? null : get(lastReadVerseAtom), ...get(earlierVersesAtom)].filter(
      (recent) => recent !== null,
    );
    const isOnSamePage = (recent: VerseReference): boolean => getPageNumber(recent) === getPageNumber(verse);
    if (!hasMoved && verses.some(isOnSamePage)) return verses.find(isOnSamePage);

    const otherVerses = verses.filter(
      (recent) => !isSameVerse(replacedVerse, recent) && !isOnSamePage(recent),
    );
    const newVerses = (hasMoved ? [verse, ...otherVerses] : [...otherVerses, verse]).slice(0, maxCount);
    if (!isShortcut) set(lastReadVerseAtom, newVerses.shift() ?? null);
    set(earlierVersesAtom, newVerses);
    return undefined;
  },
);
