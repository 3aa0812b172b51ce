import { atom } from 'jotai/vanilla';

import { CATEGORY_IDS, type CategoryId } from '../../domain/adhkar/categories';
import { createAtomFamily } from '../core/atom-family';
import { localeAtom } from '../settings/locale';

export interface Category {
  id: CategoryId;
  title: string;
}

export const categoriesAtom = atom((get): Category[] => {
  const { t } = get(localeAtom);
  return CATEGORY_IDS.map((id) => ({ id, title: t(`adhkar.titles.${id}`) }));
});

/** The atom's value is null for an unknown `id`. */
export const getCategoryAtom = createAtomFamily((id: string) =>
  atom((get) => get(categoriesAtom).find((category) => category.id === id) ?? null),
);
