import type { ArabicVerse } from '@remembrance/content/types/quran';

import type { Locale } from '../../i18n/locale';
import type { Commentary } from '../../state/editions/commentary';
import { formatVerseTitle } from '../../state/quran/format-titles';
import { formatPassageVerses } from '../../state/recitation/format-sequence';

/** Writes "Tafsir al-Muyassar · Verses 1–4". */
export function formatTafsirTitle(locale: Locale, { edition, passage }: Commentary): string {
  const { localize, formatDetails } = locale;
  if (passage === null) return localize(edition.name);
  return formatDetails([localize(edition.name), formatPassageVerses(passage, locale)]);
}

/** Returns the verse in standard Unicode with its reference, for use outside the app. */
export function formatVerseQuotation(locale: Locale, verse: ArabicVerse, translations: string[]): string {
  return [`﴿${verse.standardText}﴾`, ...translations, `[${formatVerseTitle(locale, verse)}]`].join('\n');
}
