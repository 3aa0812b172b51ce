import type { RangeViolation } from '@remembrance/content/quran/search/resolve-reference';

import type { Locale } from '../../i18n/locale';

/** Writes "Al-Baqarah has 286 verses." */
export function formatRangeViolation({ t, localize }: Locale, violation: RangeViolation): string {
  switch (violation.kind) {
    case 'ayah':
      return t('quran.search.ayahRange', {
        name: localize(violation.surah.name),
        verses: t('quran.verseCount', { count: violation.surah.verseCount }),
      });
    case 'surah':
      return t('quran.search.surahRange');
    case 'page':
      return t('quran.search.pageRange', { page: violation.count });
    default:
      return t(`search.${violation.kind}Range`);
  }
}
