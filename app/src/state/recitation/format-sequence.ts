import { getCurrentStep, type Passage, type PassageSequence } from '../../domain/recitation/passage-sequence';
import type { Locale } from '../../i18n/locale';

export function formatPassageVerses({ firstAyah, lastAyah }: Omit<Passage, 'surah'>, { t }: Locale): string {
  return firstAyah === lastAyah
    ? t('quran.verse', { ayah: firstAyah })
    : t('quran.verseRange', { firstAyah, lastAyah });
}

/** Returns undefined for a step that plays once. */
export function formatPass(sequence: PassageSequence, { t }: Locale): string | undefined {
  const { passCount } = getCurrentStep(sequence);
  const pass = sequence.passNumber;
  if (sequence.isMuted) return t('player.repeat.yourTurn');
  if (passCount === null) return t('player.repeat.passNumber', { pass });
  return passCount === 1 ? undefined : t('player.repeat.passOfTotal', { pass, total: passCount });
}

export function formatSequenceStep(sequence: PassageSequence, locale: Locale): string {
  const verses = formatPassageVerses(getCurrentStep(sequence), locale);
  const pass = formatPass(sequence, locale);
  return pass === undefined ? verses : locale.formatDetails([verses, pass]);
}
