import { getSurah } from '@remembrance/content/quran/surahs';
import type { Surah, VerseReference } from '@remembrance/content/types/quran';

import type { Locale } from '../../i18n/locale';

/** Writes "Al-Baqarah 2:255". */
export function formatVerseTitle({ t, localize }: Locale, { surah, ayah }: VerseReference): string {
  return t('quran.verseTitle', { name: localize(getSurah(surah).name), surah, ayah });
}

/** Writes "The Cow · 286 verses". A name that needs no meaning gets the place of revelation. */
export function formatSurahDetails(
  { t, readsArabic, localize, formatDetails }: Locale,
  surah: Surah,
): string {
  const meaning = localize({ en: surah.meaning });
  const needsMeaning = !readsArabic && meaning !== localize(surah.name);
  const description = needsMeaning ? meaning : t(`quran.revelation.${surah.revelation}`);
  return formatDetails([description, t('quran.verseCount', { count: surah.verseCount })]);
}
