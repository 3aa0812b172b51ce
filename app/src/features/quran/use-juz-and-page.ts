import { getJuzNumber, getPageNumber } from '@remembrance/content/quran/positions';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';

import { paginationAtom } from '../../state/quran/loaded-mushaf';
import { useLocale } from '../../state/settings/locale';

/** Returns "Juz 29 · Page 562", with the page of the chosen mushaf. */
export function useJuzAndPage(verse: VerseReference): string {
  const { t, formatDetails } = useLocale();
  const page = getPageNumber(verse, useAtomValue(paginationAtom));
  return formatDetails([t('quran.juz', { juz: getJuzNumber(verse) }), t('quran.page', { page })]);
}
