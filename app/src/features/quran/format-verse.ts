import { getJuzNumber, getPageNumber } from '@remembrance/content/quran/positions';
import { getSurah } from '@remembrance/content/quran/surahs';
import { getStandardText, getTranslation } from '@remembrance/content/quran/verses';
import type { Surah, TafsirEntry, VerseReference } from '@remembrance/content/types/quran';

import type { Locale } from '../../i18n/locale';

/** Writes "Al-Baqarah 2:255". */
export function formatVerseTitle({ t, localize }: Locale, { surah, ayah }: VerseReference): string {
  return t('quran.verseTitle', { name: localize(getSurah(surah).name), surah, ayah });
}

/** Writes "Tafsir al-Muyassar · Verses 1–4". */
export function formatTafsirTitle(
  { t, formatDetails }: Locale,
  { tafsirId, firstAyah, lastAyah }: TafsirEntry,
): string {
  const range =
    firstAyah === lastAyah
      ? t('quran.verse', { ayah: firstAyah })
      : t('quran.verseRange', { firstAyah, lastAyah });
  return formatDetails([t(`quran.tafsir.names.${tafsirId}`), range]);
}

/** Returns the verse in standard Unicode with its reference, for use outside the app. */
export function formatVerseQuotation(
  locale: Locale,
  verse: VerseReference,
  includesTranslation: boolean,
): string {
  const { surah, ayah } = verse;
  const translationLines = includesTranslation ? [getTranslation(surah, ayah)] : [];
  return [
    `﴿${getStandardText(surah, ayah)}﴾`,
    ...translationLines,
    `[${formatVerseTitle(locale, verse)}]`,
  ].join('\n');
}

/** Writes "The Cow · 286 verses". A name that needs no meaning gets the place of revelation. */
export function formatSurahDetails({ t, readsArabic, formatDetails }: Locale, surah: Surah): string {
  const needsMeaning = !readsArabic && surah.meaning !== surah.name.en;
  const description = needsMeaning ? surah.meaning : t(`quran.revelation.${surah.revelation}`);
  return formatDetails([description, t('quran.verseCount', { count: surah.verseCount })]);
}

/** Writes "Juz 29 · Page 562". */
export function formatJuzAndPage({ t, formatDetails }: Locale, verse: VerseReference): string {
  return formatDetails([
    t('quran.juz', { juz: getJuzNumber(verse) }),
    t('quran.page', { page: getPageNumber(verse) }),
  ]);
}
