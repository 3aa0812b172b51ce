import { getVerseEntry } from '@remembrance/content/editions/edition-text';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';

import { shownTranslationsAtom, verseEditionsAtom } from './edition-choices';
import { getEditionTextAtom } from './edition-texts';

export const areVerseEditionsLoadingAtom = atom((get) =>
  get(verseEditionsAtom)
    .map(({ id }) => get(getEditionTextAtom(id)).status)
    .includes('loading'),
);

const shownTranslationTextsAtom = atom((get) =>
  get(shownTranslationsAtom)
    .map(({ id }) => get(getEditionTextAtom(id)).value)
    .filter((editionText) => editionText !== undefined),
);

/** Returns `verse` in each shown translation that is loaded and does not withhold it. */
export function useVerseTranslations(verse: VerseReference): string[] {
  return useAtomValue(shownTranslationTextsAtom)
    .map((editionText) => getVerseEntry(editionText, verse))
    .filter(Boolean);
}
