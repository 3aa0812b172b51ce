import type { ContentReader } from '../files/content-reader';
import { hasWord } from '../search/match-words';
import type { SearchQuery } from '../search/search-query';
import { loadLanguagePack } from '../text/language-packs';
import type { Language } from '../types/language';
import type { Pagination } from '../types/mushaf';
import type { Surah, VerseReference } from '../types/quran';
import { listNameKeys } from './search/name-index';
import {
  createPassageIndex,
  findNamedVerses,
  listEndingVerses,
  type PassageIndex,
} from './search/named-passages';
import { excludeVerses, NO_VERSES, type RankedVerses } from './search/ranked-verses';
import { classifyWords, type ReferenceWords } from './search/reference-words';
import { resolveReference, type RangeViolation } from './search/resolve-reference';
import {
  createSurahIndex,
  findSurahsByMeaning,
  findSurahsByName,
  type SurahIndex,
} from './search/search-surahs';
import { isTranslatedText, loadVerseSearchIndex, rankVerses, type VerseSearchIndex } from './search-verses';
import { loadQuranMetadata } from './surahs';

export interface QuranSearchIndex extends VerseSearchIndex {
  surahs: SurahIndex;
  passages: PassageIndex;
}

export interface QuranSearchResult {
  surahs: Surah[];
  /** The verses that the query names, by their numbers or by a popular name. */
  passage: VerseReference[];
  /** The other verses that have the words of the query. */
  verses: RankedVerses;
  /** The query is a reference, or the name of a surah or passage. */
  isDirectMatch: boolean;
  rangeViolation: RangeViolation | null;
}

const MIN_ORDINARY_WORD_LENGTH = 4;

const EMPTY_RESULT = { surahs: [], passage: [], verses: NO_VERSES, rangeViolation: null };

export async function loadQuranSearchIndex(
  language: Language,
  reader: ContentReader,
): Promise<QuranSearchIndex> {
  const [verseIndex] = await Promise.all([
    loadVerseSearchIndex(language, reader),
    loadLanguagePack(language, reader),
  ]);
  return { ...verseIndex, surahs: createSurahIndex(language), passages: createPassageIndex() };
}

function searchText(index: QuranSearchIndex, query: SearchQuery, words: ReferenceWords): QuranSearchResult {
  const { name, labels } = words;
  const mayBeName =
    labels.has('surah') || !(isTranslatedText(index, query) || hasWord(index.arabic.words, name));
  const nameKeys = listNameKeys(name);
  const { surahs, isWholeName } = findSurahsByName(index.surahs, nameKeys, mayBeName);
  const passageNames = labels.has('verse') ? index.passages.verseNames : index.passages.properNames;
  const passage =
    labels.has('last') && isWholeName
      ? surahs.slice(0, 1).flatMap(listEndingVerses)
      : findNamedVerses(passageNames, nameKeys, mayBeName && labels.has('verse'));
  // An ordinary word or the name of a passage is not the start of a surah's name.
  const keepsNames =
    isWholeName || name.length < MIN_ORDINARY_WORD_LENGTH || (mayBeName && passage.length === 0);
  const nameMatches = keepsNames ? surahs : [];
  const meaningMatches = findSurahsByMeaning(index.surahs, query);
  const surahMatches =
    isWholeName || mayBeName ? nameMatches.concat(meaningMatches) : meaningMatches.concat(nameMatches);
  return {
    surahs: [...new Set(surahMatches)],
    passage,
    verses:
      passage.length > 0
        ? excludeVerses(rankVerses(index, { ...query, isStrict: true }), passage)
        : rankVerses(index, query),
    isDirectMatch: isWholeName || labels.has('surah') || passage.length > 0,
    rangeViolation: null,
  };
}

/** Searches references, surah names, passage names and verse text with one `query`. */
export function searchQuran(
  index: QuranSearchIndex,
  query: SearchQuery,
  pagination: Pagination = loadQuranMetadata(),
): QuranSearchResult {
  const words = classifyWords(query.allWords);
  const reference = resolveReference(query, words, { index, surahIndex: index.surahs, pagination });
  return reference ? { ...EMPTY_RESULT, ...reference, isDirectMatch: true } : searchText(index, query, words);
}
