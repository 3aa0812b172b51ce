import { useAtomValue, useSetAtom } from 'jotai/react';
import { useEffect } from 'react';

import { isOnlineAtom } from '../../../state/core/device';
import { useEditionCatalogRefresh } from '../../../state/editions/edition-catalog';
import { loadMushafAtom, loadPageFontAtom, mushafStatusAtom } from '../../../state/quran/load-mushaf';
import { mushafDataAtom } from '../../../state/quran/loaded-mushaf';
import { mushafIdAtom } from '../../../state/quran/mushaf-settings';
import { useIsOnScreen } from '../use-is-on-screen';

/**
 * Loads the chosen mushaf, and then its fonts from `firstPage` to `lastPage`. What failed is tried again at the next
 * page, when the connection returns, and when a download ends.
 */
export function useMushafLoading(firstPage: number, lastPage: number): void {
  useEditionCatalogRefresh();
  const editionId = useAtomValue(mushafIdAtom);
  const status = useAtomValue(mushafStatusAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const isOnScreen = useIsOnScreen();
  const isLoaded = useAtomValue(mushafDataAtom) !== null;
  const loadMushaf = useSetAtom(loadMushafAtom);
  const loadPageFont = useSetAtom(loadPageFontAtom);
  useEffect(() => {
    if (!isOnScreen) return;
    if (!isLoaded) {
      void loadMushaf();
      return;
    }
    for (let page = firstPage; page <= lastPage; page++) void loadPageFont(page);
  }, [editionId, status, isOnline, isOnScreen, isLoaded, firstPage, lastPage, loadMushaf, loadPageFont]);
}
