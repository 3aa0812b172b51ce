import { getSurah } from '@remembrance/content/quran/surahs';
import { getStandardText } from '@remembrance/content/quran/verses';
import type { Surah, VerseReference } from '@remembrance/content/types/quran';

import type { Locale } from '../../i18n/locale';
import type { Commentary } from '../../state/editions/commentary';
import { formatPassageVerses } from '../../state/recitation/format-sequence';

/** Writes "Al-Baqarah 2:255". */
export function formatVerseTitle({ t, localize }: Locale, { surah, ayah }: VerseReference): string {
  return t('quran.verseTitle', { name: localize(getSurah(surah).name), surah, ayah });
}

/** Writes "Tafsir al-Muyassar · Verses 1–4". */
export function formatTafsirTitle(locale: Locale, { edition, passage }: Commentary): string {
  const { localize, formatDetails } = locale;
  if (passage === null) return localize(edition.name);
  return formatDetails([localize(edition.name), formatPassageVerses(passage, locale)]);
}

/** Returns the verse in standard Unicode with its reference, for use outside the app. */
export function formatVerseQuotation(locale: Locale, verse: VerseReference, translations: string[]): string {
  return [
    `﴿${getStandardText(verse.surah, verse.ayah)}﴾`,
    ...translations,
    `[${formatVerseTitle(locale, verse)}]`,
  ].join('\n');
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
