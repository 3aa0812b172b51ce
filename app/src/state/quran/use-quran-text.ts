import { selectVerse } from '@remembrance/content/quran/verses';
import type { ArabicVerse, VerseReference } from '@remembrance/content/types/quran';
import { useAtom } from 'jotai/react';
import { useMemo } from 'react';

import type { ResourceAtom } from '../core/resource-atom';
import { useLocale } from '../settings/locale';
import { createVersesAtom, getSurahVersesAtom } from './quran-text';

export interface QuranText<Value> {
  /** Undefined until it is loaded. */
  value: Value | undefined;
  /** After a failed read, the props of a `Banner` that offers a retry. */
  errorBanner: { tone: 'error'; message: string; action: { label: string; onPress: () => void } } | null;
}

export function useQuranText<Value>(textAtom: ResourceAtom<Value>): QuranText<Value> {
  const { t } = useLocale();
  const [{ status, value }, reloadText] = useAtom(textAtom);
  if (status !== 'failed') return { value, errorBanner: null };
  const message = t('editions.unreadable', { name: t('common.tabs.Quran') });
  return {
    value,
    errorBanner: { tone: 'error', message, action: { label: t('common.retry'), onPress: reloadText } },
  };
}

/** Loads the surah of `reference`. */
export function useVerse(reference: VerseReference): QuranText<ArabicVerse> {
  const { value: verses, errorBanner } = useQuranText(getSurahVersesAtom(reference.surah));
  return { value: verses && selectVerse(verses, reference), errorBanner };
}

/** Loads the surahs of all `references` together, so that no row of their list waits. Pass a stable array. */
export function useVerses(references: readonly VerseReference[]): QuranText<ArabicVerse[]> {
  return useQuranText(useMemo(() => createVersesAtom(references), [references]));
}
