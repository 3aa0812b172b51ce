import {
  createQueryMatcher,
  createSearchDocument,
  searchAdhkar,
  type SearchedEditions,
} from '@remembrance/content/adhkar/search-adhkar';
import { atom } from 'jotai/vanilla';

import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { passageTranslationAtom, transliterationAtom } from '../editions/passage-editions';
import { categoriesAtom, type Category } from './categories';
import { getCategoryAdhkarAtom } from './resolved-adhkar';

type SearchFunction = (query: string) => { categories: Category[]; adhkar: ResolvedDhikr[] };

export const searchedEditionsAtom = atom((get): SearchedEditions => ({
  translation: get(passageTranslationAtom),
  transliteration: get(transliterationAtom),
}));

/** Searches what the reader shows: no deleted entry, and the user's wording in place of the catalog's. */
export const searchFunctionAtom = atom((get): SearchFunction => {
  const editions = get(searchedEditionsAtom);
  const categories = get(categoriesAtom);
  const adhkar = categories.flatMap(({ id }) => get(getCategoryAdhkarAtom(id)));
  // A catalog entry shares its wording with its unedited copies in My Adhkar.
  const uneditedByCatalogId = new Map<string, ResolvedDhikr[]>();
  for (const dhikr of adhkar) {
    if (dhikr.userText !== null) continue;
    const { id } = dhikr.original;
    uneditedByCatalogId.set(id, [...(uneditedByCatalogId.get(id) ?? []), dhikr]);
  }
  const userDocuments = adhkar
    .filter(({ userText, note }) => userText !== null || note !== '')
    .map((dhikr) => ({ dhikr, document: createSearchDocument(`${dhikr.userText ?? ''} ${dhikr.note}`) }));

  return (query) => {
    const matchesQuery = createQueryMatcher(query);
    const userMatches = userDocuments
      .filter(({ document }) => matchesQuery(document))
      .map(({ dhikr }) => dhikr);
    const catalogMatches = searchAdhkar(query, editions).flatMap(
      ({ id }) => uneditedByCatalogId.get(id) ?? [],
    );
    return {
      categories: categories.filter(({ title }) => matchesQuery(createSearchDocument(title))),
      adhkar: [...new Set([...userMatches, ...catalogMatches])],
    };
  };
});
