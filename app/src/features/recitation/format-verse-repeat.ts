import type { VerseRepeat } from '../../domain/recitation/verse-repeat';
import type { Locale } from '../../i18n/locale';

export function formatRepeatedVerses({ firstAyah, lastAyah }: VerseRepeat, { t }: Locale): string {
  return firstAyah === lastAyah
    ? t('quran.verse', { ayah: firstAyah })
    : t('quran.verseRange', { firstAyah, lastAyah });
}

export function formatPass({ passNumber, passCount }: VerseRepeat, { t }: Locale): string {
  return passCount === Infinity
    ? t('player.repeat.passNumber', { pass: passNumber })
    : t('player.repeat.passOfTotal', { pass: passNumber, total: passCount });
}
