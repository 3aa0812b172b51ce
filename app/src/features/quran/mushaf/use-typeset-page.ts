import { useAtomValue } from 'jotai/react';
import { useMemo } from 'react';

import { getPageFontFamilyAtom, mushafDataAtom } from '../../../state/quran/loaded-mushaf';
import { typesetBundledPage, typesetEditionPage, type TypesetPage } from './typeset-page';

/** Returns `page` in the font of the chosen edition, and in the bundled font until that one is registered. */
export function useTypesetPage(page: number): TypesetPage {
  const data = useAtomValue(mushafDataAtom);
  const fontFamily = useAtomValue(getPageFontFamilyAtom(page));
  return useMemo(
    () =>
      data && fontFamily !== null ? typesetEditionPage(data, page, fontFamily) : typesetBundledPage(page),
    [data, fontFamily, page],
  );
}
