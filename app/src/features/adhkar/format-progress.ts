import type { Translator } from '../../i18n/translator';
import type { CategoryProgress } from '../../state/adhkar/progress';

/** Writes "13 adhkar", "6 of 13" or "Done". */
export function formatProgress(
  { doneCount, totalCount, isComplete }: CategoryProgress,
  t: Translator,
): string {
  if (isComplete) return t('adhkar.progress.complete');
  return doneCount === 0
    ? t('adhkar.progress.total', { count: totalCount })
    : t('adhkar.progress.partial', { done: doneCount, total: totalCount });
}

/** Writes "5 min", or "Done" for 0 `minutes`. */
export function formatRemainingTime(minutes: number, t: Translator): string {
  return minutes === 0 ? t('adhkar.progress.complete') : t('calendar.minutesShort', { minutes });
}
