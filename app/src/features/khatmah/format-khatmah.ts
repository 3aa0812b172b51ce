import type { KhatmahProgress } from '../../domain/khatmah/khatmah-plan';
import type { Locale } from '../../i18n/locale';

/** Writes "Pages 22–42" or "Page 22". */
export function formatPortion({ t }: Locale, { portion: { firstPage, lastPage } }: KhatmahProgress): string {
  return firstPage === lastPage
    ? t('quran.page', { page: firstPage })
    : t('khatmah.pageRange', { firstPage, lastPage });
}

/** Writes "5 pages left today", or that none is. */
export function formatTodayStatus({ t }: Locale, { portion }: KhatmahProgress): string {
  return portion.unreadPageCount === 0
    ? t('khatmah.todayDone')
    : t('khatmah.unreadToday', { count: portion.unreadPageCount });
}
