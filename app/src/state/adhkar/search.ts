import { createQueryMatcher, searchAdhkar } from '@remembrance/content/adhkar/search-adhkar';
import { atom, type Atom } from 'jotai/vanilla';

import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { categoriesAtom, type Category } from './categories';
import { overrides, personalEntries } from './records';
import { getDhikrAtom } from './resolved-adhkar';

export interface SearchResults {
  categories: Category[];
  adhkar: ResolvedDhikr[];
}

/** The text and note that the user wrote, for each personal or edited dhikr. */
const userTextsAtom = atom((get) =>
  [...get(personalEntries.idsAtom), ...get(overrides.idsAtom)]
    .flatMap((id) => get(getDhikrAtom(id)) ?? [])
    .map((dhikr) => ({ dhikr, text: `${dhikr.userText ?? ''} ${dhikr.note}` })),
);

/** Searches what the reader shows: no deleted entry, and the user's wording in place of the catalog's. */
export function createSearchAtom(query: string): Atom<SearchResults> {
  return atom((get) => {
    const matchesQuery = createQueryMatcher(query);
    const userMatches = get(userTextsAtom)
      .filter(({ text }) => matchesQuery(text))
      .map(({ dhikr }) => dhikr);
    const catalogMatches = searchAdhkar(query)
      .flatMap(({ id }) => get(getDhikrAtom(id)) ?? [])
      .filter(({ userText }) => userText === null);
    return {
      categories: get(categoriesAtom).filter(({ title }) => matchesQuery(title)),
      adhkar: [...new Set([...userMatches, ...catalogMatches])],
    };
  });
}
