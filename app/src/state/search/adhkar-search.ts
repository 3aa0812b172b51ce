import { listCategoryKeywords } from '@remembrance/content/adhkar/localized-texts';
import { FIELD_WEIGHTS, searchAdhkar, type AdhkarIndex } from '@remembrance/content/adhkar/search-adhkar';
import { listSearchedLanguages } from '@remembrance/content/search/language-rules';
import { findItems } from '@remembrance/content/search/match-words';
import type { SearchQuery } from '@remembrance/content/search/search-query';
import { createWordIndex, type WordIndex } from '@remembrance/content/search/word-index';
import { atom, type Getter } from 'jotai/vanilla';

import { CATEGORY_IDS, PERSONAL_CATEGORY_ID, type CategoryId } from '../../domain/adhkar/categories';
import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { categoriesAtom } from '../adhkar/categories';
import { isDhikrHidden } from '../adhkar/listed-adhkar';
import { getCategoryAdhkarAtom } from '../adhkar/resolved-adhkar';
import { languageAtom } from '../settings/locale';
import { TOPIC_DHIKR_IDS, TOPIC_IDS } from './topics';

export interface AdhkarSearch {
  wordIndexes: WordIndex[];
  findCategories: (query: SearchQuery) => CategoryId[];
  findAdhkar: (query: SearchQuery) => ResolvedDhikr[];
}

/** A document is an element of `CATEGORY_IDS`. */
const categoryIndexAtom = atom((get) => {
  const language = get(languageAtom);
  const listKeywords = (id: CategoryId): string[] =>
    id === PERSONAL_CATEGORY_ID
      ? []
      : listSearchedLanguages(language).flatMap((code) => listCategoryKeywords(id, code));
  const documents = get(categoriesAtom).map(({ id, title }) => [
    { text: title, weight: FIELD_WEIGHTS.topic },
    { text: listKeywords(id).join(' '), weight: FIELD_WEIGHTS.context },
  ]);
  return createWordIndex(documents, language);
});

/** Returns the words of `dhikr` that the user wrote. */
function getOwnText({ title, userText, note }: ResolvedDhikr): string {
  return [title, userText, note].filter(Boolean).join(' ');
}

/** Searches what the reader shows: no deleted or hidden entry, and the user's wording in place of the catalog's. */
export function createAdhkarSearch(get: Getter, catalogIndex: AdhkarIndex): AdhkarSearch {
  const categoryIndex = get(categoryIndexAtom);
  const adhkar = CATEGORY_IDS.flatMap((id) => get(getCategoryAdhkarAtom(id))).filter(
    (dhikr) => !isDhikrHidden(get, dhikr),
  );
  const ownAdhkar = adhkar.filter((dhikr) => getOwnText(dhikr) !== '');
  const ownIndex = createWordIndex(
    ownAdhkar.map((dhikr) => [{ text: getOwnText(dhikr), weight: FIELD_WEIGHTS.topic }]),
    get(languageAtom),
  );
  // An unedited copy in My Adhkar stands in for a catalog entry that was edited or deleted.
  const uneditedByCatalogId = new Map<string, ResolvedDhikr>();
  for (const dhikr of adhkar) {
    if (dhikr.userText === null && !uneditedByCatalogId.has(dhikr.original.id))
      uneditedByCatalogId.set(dhikr.original.id, dhikr);
  }
  const catalogAdhkar = catalogIndex.ids.map((id) => uneditedByCatalogId.get(id));
  return {
    wordIndexes: [catalogIndex.words, categoryIndex, ownIndex],
    findCategories: (query) => findItems(categoryIndex, query, CATEGORY_IDS),
    findAdhkar: (query) => {
      const ownMatches = findItems(ownIndex, query, ownAdhkar);
      const topicId = TOPIC_IDS.find((id) => id === query.input);
      const catalogMatches = searchAdhkar(
        catalogIndex,
        query,
        catalogAdhkar,
        topicId && TOPIC_DHIKR_IDS[topicId],
      );
      return ownMatches.length === 0 ? catalogMatches : [...new Set(ownMatches.concat(catalogMatches))];
    },
  };
}
