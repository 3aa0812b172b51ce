import { isValidReference } from '@remembrance/content/quran/positions';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import { useMemo } from 'react';
import * as v from 'valibot';

import { isSameVerse, toVerseKey } from '../../domain/quran/verse-reference';
import { mergeListsById } from '../../domain/storage/merge-lists';
import { limitCodePoints } from '../../domain/storage/primitive-schemas';
import { servicesAtom } from '../core/services';
import { pushUndoAtom } from '../core/undo';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';
import { verseReferenceSchema } from './verse-reference-schema';

export const MAX_BOOKMARK_NOTE_LENGTH = 500;

const bookmarkSchema = v.pipe(
  v.object({
    ...verseReferenceSchema.entries,
    note: v.optional(v.pipe(v.string(), v.nonEmpty(), limitCodePoints(MAX_BOOKMARK_NOTE_LENGTH))),
  }),
  v.check((bookmark) => isValidReference(bookmark)),
);

export type Bookmark = v.InferOutput<typeof bookmarkSchema>;

/** Returns `localNote` if the two notes together would exceed MAX_BOOKMARK_NOTE_LENGTH. */
function mergeNotes(localNote = '', remoteNote = ''): string {
  if (remoteNote.includes(localNote)) return remoteNote;
  const joinedNote = `${localNote}\n\n${remoteNote}`;
  return localNote.includes(remoteNote) || joinedNote.length > MAX_BOOKMARK_NOTE_LENGTH
    ? localNote
    : joinedNote;
}

function mergeBookmarks(
  localBookmarks: Bookmark[],
  remoteBookmarks: Bookmark[],
  baseBookmarks?: Bookmark[],
): Bookmark[] {
  return mergeListsById(localBookmarks, remoteBookmarks, toVerseKey, baseBookmarks, (local, remote) => ({
    ...local,
    note: mergeNotes(local.note, remote.note) || undefined,
  }));
}

/** Newest first. */
export const bookmarksAtom = createStoredAtom({
  key: 'quranBookmarks',
  version: 1,
  schema: v.array(bookmarkSchema),
  defaultValue: [],
  isBackedUp: true,
  merge: mergeBookmarks,
  summary: {
    icon: 'bookmark',
    getLabel: (t) => t('backup.summary.items.bookmarks'),
    countItems: (bookmarks) => bookmarks.length,
  },
});

const bookmarkKeysAtom = atom((get) => new Set(get(bookmarksAtom).map(toVerseKey)));

export const toggleBookmarkAtom = atom(null, (get, set, { surah, ayah }: VerseReference) => {
  const verse = { surah, ayah };
  const omitVerse = (bookmarks: Bookmark[]): Bookmark[] =>
    bookmarks.filter((bookmark) => !isSameVerse(bookmark, verse));
  const removedBookmark = get(bookmarksAtom).find((bookmark) => isSameVerse(bookmark, verse));
  set(bookmarksAtom, (bookmarks) => (removedBookmark ? omitVerse(bookmarks) : [verse, ...bookmarks]));
  get(servicesAtom).haptics.playPattern('selection');
  if (removedBookmark?.note === undefined) return;
  set(pushUndoAtom, {
    message: get(localeAtom).t('quran.bookmarks.removedWithNote'),
    undoChange: () => set(bookmarksAtom, (bookmarks) => [removedBookmark, ...omitVerse(bookmarks)]),
  });
});

/** A blank `text` removes the note. */
export const setBookmarkNoteAtom = atom(null, (_get, set, { surah, ayah }: VerseReference, text: string) => {
  const note = text.trim();
  const editedBookmark = note === '' ? { surah, ayah } : { surah, ayah, note };
  set(bookmarksAtom, (bookmarks) =>
    bookmarks.map((bookmark) => (isSameVerse(bookmark, editedBookmark) ? editedBookmark : bookmark)),
  );
});

/** Renders its component again only when the bookmark of `verse` changes. */
export function useIsBookmarked(verse: VerseReference): boolean {
  const verseKey = toVerseKey(verse);
  return useAtomValue(useMemo(() => atom((get) => get(bookmarkKeysAtom).has(verseKey)), [verseKey]));
}
