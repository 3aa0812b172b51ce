import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import { useMemo } from 'react';
import { z } from 'zod';

import { isSameVerse, toVerseKey } from '../../domain/quran/verse-reference';
import { mergeListsById } from '../../domain/storage/merge-lists';
import { servicesAtom } from '../core/services';
import { createStoredAtom } from '../storage/stored-atoms';
import { verseReferenceSchema } from './verse-reference-schema';

/** Newest first. */
export const bookmarksAtom = createStoredAtom({
  key: 'quranBookmarks',
  version: 1,
  schema: z.array(verseReferenceSchema),
  defaultValue: [],
  isBackedUp: true,
  merge: (localBookmarks, remoteBookmarks) => mergeListsById(localBookmarks, remoteBookmarks, toVerseKey),
  summary: {
    icon: 'bookmark',
    getLabel: (t) => t('backup.summary.items.bookmarks'),
    countItems: (bookmarks) => bookmarks.length,
  },
});

const bookmarkKeysAtom = atom((get) => new Set(get(bookmarksAtom).map(toVerseKey)));

export const toggleBookmarkAtom = atom(null, (get, set, { surah, ayah }: VerseReference) => {
  const bookmarks = get(bookmarksAtom);
  const otherBookmarks = bookmarks.filter((bookmark) => !isSameVerse(bookmark, { surah, ayah }));
  set(
    bookmarksAtom,
    otherBookmarks.length < bookmarks.length ? otherBookmarks : [{ surah, ayah }, ...bookmarks],
  );
  get(servicesAtom).haptics.playPattern('selection');
});

/** Renders its component again only when the bookmark of `verse` changes. */
export function useIsBookmarked(verse: VerseReference): boolean {
  const verseKey = toVerseKey(verse);
  return useAtomValue(useMemo(() => atom((get) => get(bookmarkKeysAtom).has(verseKey)), [verseKey]));
}
