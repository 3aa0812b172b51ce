import { findPassage } from '@remembrance/content/editions/edition-text';
import { listEditions } from '@remembrance/content/editions/editions';
import type { Edition, EditionPassage } from '@remembrance/content/types/edition';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { atom, type Getter } from 'jotai/vanilla';
import { useMemo } from 'react';

import { isEditionReady, preferredTafsirAtom } from './edition-choices';
import { getEditionTextAtom } from './edition-texts';

export interface Commentary {
  edition: Edition;
  /** Null until `edition` is loaded. */
  passage: EditionPassage | null;
  /** The tafsir that `edition` replaces because its entry is withheld. */
  withheldEdition?: Edition;
}

/** Returns the preferred tafsir's entry or, if that is not on the phone or is withheld, a bundled tafsir's. */
export function findCommentary(get: Getter, verse: VerseReference): Commentary {
  const bundledEditions = listEditions('tafsir').filter(({ delivery }) => delivery === 'bundled');
  const editions = [get(preferredTafsirAtom), ...bundledEditions].filter((edition) =>
    isEditionReady(get, edition),
  );
  for (const [index, edition] of editions.entries()) {
    const text = get(getEditionTextAtom(edition.id)).value;
    if (text === undefined) return { edition, passage: null };
    const passage = findPassage(text, verse);
    if (passage !== null) return { edition, passage, withheldEdition: index > 0 ? editions[0] : undefined };
  }
  throw new Error(`Every bundled tafsir withholds verse ${verse.surah}:${verse.ayah}`);
}

export function useCommentary({ surah, ayah }: VerseReference): Commentary {
  return useAtomValue(useMemo(() => atom((get) => findCommentary(get, { surah, ayah })), [surah, ayah]));
}
