import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';
import { CATEGORY_IDS, type CategoryId } from '@remembrance/content/types/adhkar';
import { atom } from 'jotai/vanilla';

import { createAtomFamily } from '../core/atom-family';
import { localeAtom } from '../settings/locale';

export interface Category {
  id: CategoryId;
  title: string;
}

export const categoriesAtom = atom((get): Category[] => {
  const { language } = get(localeAtom);
  return CATEGORY_IDS.map((id) => ({ id, title: getCategoryTitle(id, language) }));
});

/** The atom's value is null for an unknown `id`. */
export const getCategoryAtom = createAtomFamily((id: string) =>
  atom((get) => get(categoriesAtom).find((category) => category.id === id) ?? null),
);
