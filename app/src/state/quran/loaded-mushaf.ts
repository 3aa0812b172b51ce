import { getFontFileName } from '@remembrance/content/quran/mushaf-files';
import { loadQuranMetadata } from '@remembrance/content/quran/surahs';
import type { MushafData, MushafId, Pagination } from '@remembrance/content/types/mushaf';
import { atom } from 'jotai/vanilla';

import { createAtomFamily } from '../core/atom-family';
import { mushafIdAtom } from './mushaf-settings';

/** Null until the edition is read. An edition with one font is set only once that font is registered. */
export const getMushafDataAtom = createAtomFamily((_editionId: string) => atom<MushafData | null>(null));

export const mushafDataAtom = atom((get) => get(getMushafDataAtom(get(mushafIdAtom))));

export const getRegisteredFamiliesAtom = createAtomFamily((_editionId: string) =>
  atom<ReadonlySet<string>>(new Set<string>()),
);

/** iOS registers a font by its URL, so it can draw glyph codes in a fallback font once the file is deleted. */
export const unloadMushafAtom = atom(null, (_get, set, editionId: string) => {
  set(getMushafDataAtom(editionId), null);
  set(getRegisteredFamiliesAtom(editionId), new Set());
});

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
    const editionId = get(mushafIdAtom);
    const fontFamily = toFontFamily(editionId, getFontFileName(data, page));
    return get(getRegisteredFamiliesAtom(editionId)).has(fontFamily) ? fontFamily : null;
  }),
);
