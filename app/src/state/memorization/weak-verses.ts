import type { VerseReference } from '@remembrance/content/types/quran';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { isSameVerse, toVerseKey } from '../../domain/quran/verse-reference';
import { mergeListsById } from '../../domain/storage/merge-lists';
import { pushUndoAtom } from '../core/undo';
import { verseReferenceSchema } from '../quran/verse-reference-schema';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';

function mergeVerses(
  firstVerses: VerseReference[],
  secondVerses: VerseReference[],
  baseVerses?: VerseReference[],
): VerseReference[] {
  return mergeListsById(firstVerses, secondVerses, toVerseKey, baseVerses).sort(
    (first, second) => first.surah - second.surah || first.ayah - second.ayah,
  );
}

/** The verses that needed help when they were last recited, in the order of the mushaf. */
export const weakVersesAtom = createStoredAtom({
  key: 'weakVerses',
  version: 1,
  schema: v.array(verseReferenceSchema),
  defaultValue: [],
  isBackedUp: true,
  merge: mergeVerses,
});

export const addWeakVerseAtom = atom(null, (_get, set, { surah, ayah }: VerseReference) =>
  set(weakVersesAtom, (verses) => mergeVerses(verses, [{ surah, ayah }])),
);

export const removeWeakVersesAtom = atom(
  null,
  (_get, set, shouldRemove: (verse: VerseReference) => boolean) =>
    set(weakVersesAtom, (verses) =>
      verses.some(shouldRemove) ? verses.filter((verse) => !shouldRemove(verse)) : verses,
    ),
);

/** Removes `verse`, and offers to undo that. */
export const dismissWeakVerseAtom = atom(null, (get, set, verse: VerseReference) => {
  set(removeWeakVersesAtom, (weakVerse) => isSameVerse(weakVerse, verse));
  set(pushUndoAtom, {
    message: get(localeAtom).t('memorization.weak.removed'),
    undoChange: () => set(addWeakVerseAtom, verse),
  });
});
