import { findExactValues, findPrefixValues } from '../../search/dictionary';
import { findItems } from '../../search/match-words';
import { createQueryParser, type QueryParser, type SearchQuery } from '../../search/search-query';
import { createWordIndex, type WordIndex } from '../../search/word-index';
import { localizeText } from '../../text/localize-text';
import type { Language } from '../../types/language';
import type { Surah } from '../../types/quran';
import { listSurahs } from '../surahs';
import {
  createNameIndex,
  findForEachKey,
  findSimilarNames,
  listNameKeys,
  type NameIndex,
} from './name-index';
import { classifyWords } from './reference-words';
import { SURAH_ALIASES } from './surah-aliases';

export interface SurahIndex extends NameIndex<Surah> {
  surahs: readonly Surah[];
  /** A document is an element of `surahs`. */
  meanings: WordIndex;
  parseQuery: QueryParser;
}

function listNames({ number, name }: Surah, language: Language): string[] {
  // Turkish and South Asian spellings have s for the letter tha, and t for ta marbuta: "Kausar", "Qiyamat".
  const regionalName = name.en.replaceAll('th', 's').replace(/ah$/, 'at');
  const names = [name.en, regionalName, name.ar, localizeText(name, language)];
  return [...new Set(names), ...(SURAH_ALIASES[number] ?? [])];
}

export function createSurahIndex(language: Language): SurahIndex {
  const surahs = listSurahs();
  const meaningDocuments = surahs.map(({ meaning }) => [
    { text: `${meaning} ${localizeText({ en: meaning }, language)}`, weight: 100 },
  ]);
  const meanings = createWordIndex(meaningDocuments, language);
  return {
    ...createNameIndex(surahs.map((surah) => [listNames(surah, language), surah])),
    surahs,
    meanings,
    parseQuery: createQueryParser(language, [meanings]),
  };
}

export interface SurahMatches {
  surahs: Surah[];
  /** The first surah has the whole name, in some spelling. */
  isWholeName: boolean;
}

/** Returns the surahs with one of the name's `keys`, then those whose name starts with one, then those with a similar name. */
export function findSurahsByName(index: SurahIndex, keys: string[], includesSimilar: boolean): SurahMatches {
  const prefixMatches = findForEachKey(index.names, keys, findPrefixValues);
  const exactMatches = prefixMatches.length > 0 ? findForEachKey(index.names, keys, findExactValues) : [];
  const similarMatches = includesSimilar && exactMatches.length === 0 ? findSimilarNames(index, keys) : [];
  return {
    surahs: [...new Set(exactMatches.concat(prefixMatches, similarMatches))],
    isWholeName: exactMatches.length > 0,
  };
}

export function findSurahsByMeaning({ surahs, meanings }: SurahIndex, query: SearchQuery): Surah[] {
  return findItems(meanings, query, surahs);
}

/** Searches only names and their meanings, which needs no file. */
export function searchSurahs(index: SurahIndex, input: string): Surah[] {
  const query = index.parseQuery(input);
  const { surahs } = findSurahsByName(index, listNameKeys(classifyWords(query.allWords).name), true);
  return [...new Set([...surahs, ...findSurahsByMeaning(index, query)])];
}
