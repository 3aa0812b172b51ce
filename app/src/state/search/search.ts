import type { AdhkarMatches } from '@remembrance/content/adhkar/search-adhkar';
import { searchQuran, type QuranSearchResult } from '@remembrance/content/quran/search-quran';
import { excludeVerses } from '@remembrance/content/quran/search/ranked-verses';
import { splitWords } from '@remembrance/content/search/language-rules';
import { createQueryParser, getSoundKey } from '@remembrance/content/search/search-query';
import { atom, type Getter } from 'jotai/vanilla';

import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import type { Resource, ResourceAtom } from '../core/resource-atom';
import { paginationAtom } from '../quran/loaded-mushaf';
import { languageAtom, localeAtom } from '../settings/locale';
import { createAdhkarSearch } from './adhkar-search';
import { screenSearchAtom, type ScreenMatch } from './screen-search';
import { adhkarIndexAtom, quranIndexAtom } from './search-indexes';
import { listTopicVerses, TOPIC_IDS, type TopicId } from './topics';

export type SearchScope = 'all' | 'adhkar';

/** The scope 'adhkar' has no `screens` or `quran`. */
export interface SearchResult extends AdhkarMatches<ResolvedDhikr> {
  screens?: ScreenMatch[];
  quran?: QuranSearchResult;
}

export type SearchFunction = (input: string) => SearchResult;

const topicIdsByLabelAtom = atom((get) => {
  const { t } = get(localeAtom);
  return new Map(TOPIC_IDS.map((id) => [splitWords(t(`search.topics.${id}`)).join(' '), id]));
});

function addTopicVerses(result: QuranSearchResult, topicId: TopicId): QuranSearchResult {
  const passage = listTopicVerses(topicId);
  const verses = excludeVerses(result.verses, passage);
  return { ...result, surahs: [], passage, verses, isDirectMatch: false };
}

function getAdhkarSearch(get: Getter): Resource<SearchFunction> {
  const adhkarIndex = get(adhkarIndexAtom);
  if (adhkarIndex.status !== 'loaded') return adhkarIndex;
  const topicIds = get(topicIdsByLabelAtom);
  const { wordIndexes, findAdhkar } = createAdhkarSearch(get, adhkarIndex.value);
  const parseQuery = createQueryParser(get(languageAtom), wordIndexes);
  const search: SearchFunction = (input) => {
    const parsedQuery = parseQuery(input);
    const topicId = topicIds.get(parsedQuery.text);
    return findAdhkar(topicId ? parseQuery(topicId) : parsedQuery);
  };
  return { status: 'loaded', value: search };
}

function getFullSearch(get: Getter): Resource<SearchFunction> {
  const adhkarIndex = get(adhkarIndexAtom);
  const quranIndex = get(quranIndexAtom);
  if (adhkarIndex.status !== 'loaded') return adhkarIndex;
  if (quranIndex.status !== 'loaded') return quranIndex;
  const topicIds = get(topicIdsByLabelAtom);
  const pagination = get(paginationAtom);
  const { wordIndexes, findAdhkar } = createAdhkarSearch(get, adhkarIndex.value);
  const { wordIndex, findScreens } = get(screenSearchAtom);
  const parseQuery = createQueryParser(get(languageAtom), [
    ...wordIndexes,
    ...quranIndex.value.wordIndexes,
    wordIndex,
  ]);
  const search: SearchFunction = (input) => {
    const query = parseQuery(input);
    const screens = findScreens(query);
    query.isStrict = screens.length > 0;
    const topicId = topicIds.get(query.text);
    const adhkarQuery = topicId ? parseQuery(topicId) : query;
    const quran = searchQuran(quranIndex.value, query, pagination);
    // Numbers alone are a reference, not the verse numbers inside a dhikr.
    if (getSoundKey(query) === '') return { categories: [], adhkar: [], screens: [], quran };
    return {
      ...findAdhkar(adhkarQuery),
      screens,
      quran: topicId ? addTopicVerses(quran, topicId) : quran,
    };
  };
  return { status: 'loaded', value: search };
}

/** Reading an atom loads the indexes of its scope. */
export const SEARCH_ATOMS: Record<SearchScope, ResourceAtom<SearchFunction>> = {
  adhkar: atom(getAdhkarSearch, (_get, set) => set(adhkarIndexAtom)),
  all: atom(getFullSearch, (_get, set) => {
    set(adhkarIndexAtom);
    set(quranIndexAtom);
  }),
};
