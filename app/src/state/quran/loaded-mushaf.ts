import { getFontFileName } from '@remembrance/content/quran/mushaf-files';
import { loadQuranMetadata } from '@remembrance/content/quran/surahs';
import type { MushafData, MushafId, Pagination } from '@remembrance/content/types/mushaf';
import { atom } from 'jotai/vanilla';

import { createAtomFamily } from '../core/atom-family';
import { mushafIdAtom } from './mushaf-settings';

/** Null until the edition is read. An edition with one font is set only once that font is registered. */
export const getMushafDataAtom = createAtomFamily((_editionId: MushafId) => atom<MushafData | null>(null));

export const mushafDataAtom = atom((get) => get(getMushafDataAtom(get(mushafIdAtom))));

export const registeredFontFamiliesAtom = atom<ReadonlySet<string>>(new Set<string>());

/** The pages that the user sees, and to which every page number refers. */
export const paginationAtom = atom((get): Pagination => get(mushafDataAtom) ?? loadQuranMetadata());

export function toFontFamily(editionId: MushafId, fileName: string): string {
  return `${editionId}-${fileName.replace('.ttf', '')}`;
}

/** The family of the edition's font for the page, or null until that font is registered. */
export const getPageFontFamilyAtom = createAtomFamily((page: number) =>
  atom((get) => {
    const data = get(mushafDataAtom);
    if (data === null) return null;
    const fontFamily = toFontFamily(get(mushafIdAtom), getFontFileName(data, page));
    return get(registeredFontFamiliesAtom).has(fontFamily) ? fontFamily : null;
  }),
);
