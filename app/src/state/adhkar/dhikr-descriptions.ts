import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';
import { getMeaningLanguage } from '@remembrance/content/adhkar/meaning-language';
import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';
import {
  getDhikrMeaning,
  listSegmentMeanings,
  listSegments,
  type PassageTranslation,
} from '@remembrance/content/adhkar/segments';
import type { Dhikr, CategoryId } from '@remembrance/content/types/adhkar';
import type { EditionLanguage } from '@remembrance/content/types/edition';
import { atom } from 'jotai/vanilla';

import { isCategoryId } from '../../domain/adhkar/categories';
import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import type { CardSegment } from '../../domain/cards/paginate-segments';
import type { Locale } from '../../i18n/locale';
import { createAtomFamily } from '../core/atom-family';
import { localeAtom } from '../settings/locale';
import { formatCitation } from './format-citation';
import { getCategoryAdhkarAtom } from './resolved-adhkar';

export interface WordingDescription {
  /** Standard Unicode. */
  text: string;
  isQuran: boolean;
  /** Null, as is `citation`, for a text that the user wrote or edited. */
  meaning: string | null;
  /** The default is the interface language. */
  meaningLanguage?: EditionLanguage;
  /** Their texts need the Quran font if `isQuran` is true. */
  segments: CardSegment[];
  citation: string | null;
}

/** A dhikr outside the reader: in shared text, an image, a notification or a widget. */
export interface DhikrDescription extends WordingDescription {
  id: string;
  categoryId: CategoryId;
  /** The title of the category. */
  title: string;
  repeatTarget: number;
}

export function describePlainText(text: string, meaning: string | null = null): WordingDescription {
  return { text, isQuran: false, meaning, segments: [{ text, meaning: meaning ?? '' }], citation: null };
}

export function describeCatalogWording(
  original: Dhikr,
  locale: Locale,
  translation: PassageTranslation | null,
): WordingDescription {
  const meanings = listSegmentMeanings(original, locale.language, translation);
  return {
    text: resolveDhikrText(original).plainText,
    isQuran: original.kind === 'quran',
    meaning: getDhikrMeaning(original, locale.language, translation) || null,
    meaningLanguage: getMeaningLanguage(original, locale.language, translation),
    segments: listSegments(original).map((segment, index) => ({
      ...segment,
      meaning: meanings[index] ?? '',
    })),
    citation: formatCitation(original, locale),
  };
}

/** A Quran passage has a meaning only with a `translation`. */
export function describeDhikr(
  dhikr: ResolvedDhikr,
  locale: Locale,
  translation: PassageTranslation | null = null,
): DhikrDescription {
  const { id, categoryId, repeatTarget } = dhikr;
  const wording =
    dhikr.userText === null
      ? describeCatalogWording(dhikr.original, locale, translation)
      : describePlainText(dhikr.userText);
  return { ...wording, id, categoryId, repeatTarget, title: getCategoryTitle(categoryId, locale.language) };
}

/** The atom's value is empty for an unknown `categoryId`. */
export const getCategoryDescriptionsAtom = createAtomFamily((categoryId: string) =>
  atom((get) =>
    isCategoryId(categoryId)
      ? get(getCategoryAdhkarAtom(categoryId)).map((dhikr) => describeDhikr(dhikr, get(localeAtom)))
      : [],
  ),
);
