import type { PassageTranslation } from '@remembrance/content/adhkar/segments';
import { findEmbeddedVerse } from '@remembrance/content/quran/embedded-verses';
import { selectVerse } from '@remembrance/content/quran/verses';
import type { Card } from '@remembrance/content/types/cards';
import { useMemo } from 'react';

import { combineResourceAtoms, createLoadedAtom, type ResourceAtom } from '../core/resource-atom';
import { getSurahVersesAtom } from '../quran/quran-text';
import { useQuranText, type QuranText } from '../quran/use-quran-text';
import { useLocale } from '../settings/locale';
import { describeCard, type CardDescription, type LoadedCard } from './describe-card';

function createLoadedCardAtom(card: Card): ResourceAtom<LoadedCard> {
  if (card.kind !== 'verse') return createLoadedAtom(card);
  const embeddedVerse = findEmbeddedVerse(card.surah, card.ayah);
  if (embeddedVerse) return createLoadedAtom({ ...card, ...embeddedVerse });
  return combineResourceAtoms([getSurahVersesAtom(card.surah)], (verses) => ({
    ...card,
    ...selectVerse(verses, card),
  }));
}

/** Only a verse that is not embedded, such as one from the feed or the reader, waits for a file. */
export function useCardDescription(
  card: Card,
  translation: PassageTranslation | null,
): QuranText<CardDescription> {
  const locale = useLocale();
  const { value: loadedCard, errorBanner } = useQuranText(useMemo(() => createLoadedCardAtom(card), [card]));
  return { value: loadedCard && describeCard(loadedCard, locale, translation), errorBanner };
}
