import { toVerseReference } from '@remembrance/content/quran/positions';
import { getSurah } from '@remembrance/content/quran/surahs';

import type { KhatmahProgress } from '../../domain/khatmah/khatmah-progress';
import type { Locale } from '../../i18n/locale';

/** Writes "Pages 22–42" or "Page 22". */
export function formatPortion({ t }: Locale, { portion: { firstPage, lastPage } }: KhatmahProgress): string {
  return firstPage === lastPage
    ? t('quran.page', { page: firstPage })
    : t('khatmah.pageRange', { firstPage, lastPage });
}

/** Writes "To the end of Surah Al-Kahf". */
export function formatPortionEnd({ t, localize }: Locale, { portionEnd }: KhatmahProgress): string {
  const { surah, ayah } = toVerseReference(portionEnd - 1);
  const { name, verseCount } = getSurah(surah);
  if (ayah === verseCount) return t('khatmah.toSurahEnd', { name: localize(name) });
  return t('khatmah.toVerseEnd', { name: localize(name), ayah });
}

/** Writes "5 pages left today", or that none is. */
export function formatTodayStatus({ t }: Locale, { portion }: KhatmahProgress): string {
  return portion.unreadPageCount === 0
    ? t('khatmah.todayDone')
    : t('khatmah.unreadToday', { count: portion.unreadPageCount });
}
