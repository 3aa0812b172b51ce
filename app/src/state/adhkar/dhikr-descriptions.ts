import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';
import { getDhikrMeaning, type PassageTranslation } from '@remembrance/content/adhkar/segments';
import type { DhikrText } from '@remembrance/content/types/adhkar';
import { atom } from 'jotai/vanilla';

import { isCategoryId, type CategoryId } from '../../domain/adhkar/categories';
import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import type { Locale } from '../../i18n/locale';
import { createAtomFamily } from '../core/atom-family';
import { localeAtom } from '../settings/locale';
import { formatCitation } from './format-citation';
import { getCategoryAdhkarAtom } from './resolved-adhkar';

/** A dhikr outside the reader: in shared text, an image, a notification or a widget. */
export interface DhikrDescription {
  id: string;
  categoryId: CategoryId;
  /** The title of the category. */
  title: string;
  /** Standard Unicode. */
  text: string;
  /** The same words for the Quran font, or null if `text` is not a Quran passage. */
  quran: DhikrText['quran'];
  /** Null, as is `citation`, for a text that the user wrote or edited. */
  meaning: string | null;
  citation: string | null;
  repeatTarget: number;
}

/** A Quran passage has a meaning only with a `translation`. */
export function describeDhikr(
  dhikr: ResolvedDhikr,
  locale: Locale,
  translation: PassageTranslation | null = null,
): DhikrDescription {
  const { id, categoryId, repeatTarget } = dhikr;
  const fields = { id, categoryId, repeatTarget, title: locale.t(`adhkar.titles.${categoryId}`) };
  if (dhikr.userText !== null)
    return { ...fields, text: dhikr.userText, quran: null, meaning: null, citation: null };
  const { plainText, quran } = resolveDhikrText(dhikr.original);
  const meaning = getDhikrMeaning(dhikr.original, locale.language, translation) || null;
  return { ...fields, text: plainText, quran, meaning, citation: formatCitation(dhikr.original, locale) };
}

/** The atom's value is empty for an unknown `categoryId`. */
export const getCategoryDescriptionsAtom = createAtomFamily((categoryId: string) =>
  atom((get) =>
    isCategoryId(categoryId)
      ? get(getCategoryAdhkarAtom(categoryId)).map((dhikr) => describeDhikr(dhikr, get(localeAtom)))
      : [],
  ),
);
