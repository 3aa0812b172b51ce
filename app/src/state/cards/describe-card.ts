import { findDhikr, getDhikr } from '@remembrance/content/adhkar/catalog';
import { getTranslationLanguage } from '@remembrance/content/adhkar/meaning-language';
import type { PassageTranslation } from '@remembrance/content/adhkar/segments';
import { EDITION_LANGUAGES } from '@remembrance/content/editions/edition-languages';
import { getVerseEntry } from '@remembrance/content/editions/edition-text';
import { isValidReference } from '@remembrance/content/quran/positions';
import type { Card, CatalogCard, TextCard, VerseCard } from '@remembrance/content/types/cards';
import type { ArabicVerse } from '@remembrance/content/types/quran';

import type { Locale } from '../../i18n/locale';
import {
  describeCatalogWording,
  describePlainText,
  type WordingDescription,
} from '../adhkar/dhikr-descriptions';
import { formatVerseTitle } from '../quran/format-titles';

export type CardDescription = WordingDescription;

/** A card that has the text of its verse, if it refers to one. */
export type LoadedCard = (VerseCard & ArabicVerse) | CatalogCard | TextCard;

/** False for a reference, from a feed or a backup, to a verse or an entry that the app does not have. */
export function hasCardContent(card: Card): boolean {
  if (card.kind === 'verse') return isValidReference(card);
  return !('catalogId' in card) || findDhikr(card.catalogId) !== null;
}

function describeVerse(
  { surah, ayah, text, standardText }: ArabicVerse,
  locale: Locale,
  translation: PassageTranslation | null,
): CardDescription {
  const verse = { surah, ayah, text };
  const meaning = translation ? getVerseEntry(translation.text, verse) : '';
  return {
    text: `﴿${standardText}﴾`,
    isQuran: true,
    meaning: meaning || null,
    meaningLanguage: getTranslationLanguage(translation),
    segments: [{ ...verse, meaning }],
    citation: formatVerseTitle(locale, verse),
  };
}

function describeCatalogEntry(
  { catalogId }: CatalogCard,
  locale: Locale,
  translation: PassageTranslation | null,
): CardDescription {
  const dhikr = getDhikr(catalogId);
  // The other sources support an occasion or a count, which a card does not show.
  const wordingSources =
    dhikr.kind === 'quran' ? [] : dhikr.sources.filter((source, index) => index === 0 || 'wording' in source);
  return describeCatalogWording({ ...dhikr, sources: wordingSources }, locale, translation);
}

/** Throws unless `hasCardContent(card)`. A Quran passage has a meaning only with a `translation`. */
export function describeCard(
  card: LoadedCard,
  locale: Locale,
  translation: PassageTranslation | null = null,
): CardDescription {
  if (card.kind === 'verse') return describeVerse(card, locale, translation);
  if ('catalogId' in card) return describeCatalogEntry(card, locale, translation);
  const meaning = card.translation ? locale.localize({ en: card.translation }) : null;
  return {
    ...describePlainText(card.text, meaning),
    meaningLanguage: meaning === card.translation ? EDITION_LANGUAGES.en : undefined,
    citation: card.source ? locale.localize(card.source) : null,
  };
}

export function formatSharedText(
  { text, meaning, citation }: CardDescription,
  includesMeaning: boolean,
): string {
  return [text, includesMeaning && meaning, citation && `[${citation}]`].filter(Boolean).join('\n');
}
