import {
  FIELD_WEIGHTS,
  searchAdhkar,
  type AdhkarIndex,
  type AdhkarMatches,
} from '@remembrance/content/adhkar/search-adhkar';
import { findItems } from '@remembrance/content/search/match-words';
import type { SearchQuery } from '@remembrance/content/search/search-query';
import { createWordIndex, type WordIndex } from '@remembrance/content/search/word-index';
import { CATEGORY_IDS } from '@remembrance/content/types/adhkar';
import type { Getter } from 'jotai/vanilla';

import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { isDhikrHidden } from '../adhkar/listed-adhkar';
import { getCategoryAdhkarAtom } from '../adhkar/resolved-adhkar';
import { languageAtom } from '../settings/locale';
import { TOPIC_DHIKR_IDS } from './topics';

export interface AdhkarSearch {
  wordIndexes: WordIndex[];
  findAdhkar: (query: SearchQuery) => AdhkarMatches<ResolvedDhikr>;
}

const DHIKR_IDS_BY_TOPIC = new Map(Object.entries(TOPIC_DHIKR_IDS));

/** Returns the words of `dhikr` that the user wrote. */
function getOwnText({ title, userText, note }: ResolvedDhikr): string {
  return [title, userText, note].filter(Boolean).join(' ');
}

/** Searches what the reader shows: no deleted or hidden entry, and the user's wording in place of the catalog's. */
export function createAdhkarSearch(get: Getter, catalogIndex: AdhkarIndex): AdhkarSearch {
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
    wordIndexes: [catalogIndex.words, ownIndex],
    findAdhkar: (query) => {
      const matches = searchAdhkar(catalogIndex, query, catalogAdhkar, DHIKR_IDS_BY_TOPIC.get(query.input));
      const ownMatches = findItems(ownIndex, query, ownAdhkar);
      if (ownMatches.length === 0) return matches;
      return { ...matches, adhkar: [...new Set(ownMatches.concat(matches.adhkar))] };
    },
  };
}
