import { loadQuranMetadata } from '@remembrance/content/quran/surahs';
import type { MushafData } from '@remembrance/content/types/mushaf';
import { useAtomValue } from 'jotai/react';
import { useMemo } from 'react';

import { combineResourceAtoms, type ResourceAtom } from '../../../state/core/resource-atom';
import { getPageFontFamilyAtom, mushafDataAtom } from '../../../state/quran/loaded-mushaf';
import { createPageSurahsAtom } from '../../../state/quran/quran-text';
import { useQuranText, type QuranText } from '../../../state/quran/use-quran-text';
import { typesetBundledPage, typesetEditionPage, type TypesetPage } from './typeset-page';

function createBundledPageAtom(page: number): ResourceAtom<TypesetPage> {
  return combineResourceAtoms([createPageSurahsAtom(page, loadQuranMetadata())], (text) =>
    typesetBundledPage(page, text),
  );
}

function createEditionPageAtom(
  data: MushafData,
  page: number,
  fontFamily: string,
): ResourceAtom<TypesetPage> {
  return combineResourceAtoms([createPageSurahsAtom(page, data)], ({ verses }) =>
    typesetEditionPage(data, page, verses, fontFamily),
  );
}

/** Returns `page` in the font of the chosen edition, and in the bundled font until that one is registered. */
export function useTypesetPage(page: number): QuranText<TypesetPage> {
  const data = useAtomValue(mushafDataAtom);
  const fontFamily = useAtomValue(getPageFontFamilyAtom(page));
  const pageAtom = useMemo(
    () =>
      data && fontFamily !== null
        ? createEditionPageAtom(data, page, fontFamily)
        : createBundledPageAtom(page),
    [data, fontFamily, page],
  );
  return useQuranText(pageAtom);
}
