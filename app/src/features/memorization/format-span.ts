import { toVerseReference } from '@remembrance/content/quran/positions';
import { getSurah } from '@remembrance/content/quran/surahs';
import type { VerseReference } from '@remembrance/content/types/quran';

import { clampNumber } from '../../domain/math/clamp-number';
import type { VerseSpan } from '../../domain/memorization/memorized-spans';
import type { Locale } from '../../i18n/locale';
import { formatSurahTitle } from '../../state/recitation/format-surah-title';

/** Writes "Al-Mulk", "Al-Mulk 3", "Al-Mulk 1–12", "Al-Mulk to Al-Qalam" or "Al-Mulk 13 to Al-Qalam 15". */
export function formatSpan({ start, end }: VerseSpan, locale: Locale): string {
  const { t, localize } = locale;
  const first = toVerseReference(start);
  const last = toVerseReference(end - 1);
  const hasWholeSurahs = first.ayah === 1 && last.ayah === getSurah(last.surah).verseCount;
  const formatName = ({ surah }: VerseReference): string => localize(getSurah(surah).name);
  const formatVerse = (verse: VerseReference): string =>
    t('memorization.verse', { name: formatName(verse), ayah: verse.ayah });

  if (first.surah !== last.surah) {
    const formatEnd = hasWholeSurahs ? formatName : formatVerse;
    return t('memorization.span', { first: formatEnd(first), last: formatEnd(last) });
  }
  if (hasWholeSurahs) return formatSurahTitle(first.surah, locale);
  if (first.ayah === last.ayah) return formatVerse(first);
  return t('memorization.passage', { name: formatName(first), firstAyah: first.ayah, lastAyah: last.ayah });
}

/** Rounds so that only nothing is 0 and only the whole is 100. */
export function toPercent(fraction: number): number {
  const percent = Number((fraction * 100).toFixed(4));
  return percent === 0 || percent === 100 ? percent : clampNumber(Math.round(percent), 1, 99);
}
