import { readJsonFile, type ContentReader } from '../files/content-reader';
import { ADHKAR_PHRASE_FILE_ID, getAdhkarWordFileId, type AdhkarPhraseFile } from '../search/index-files';
import { getBestScore, listDocuments, rankDocuments } from '../search/match-words';
import { findConsonants, findPhrase, findPhraseParts } from '../search/phrase-index';
import type { SearchQuery } from '../search/search-query';
import type { WordIndex } from '../search/word-index';
import type { Language } from '../types/language';

/** `topic` is a title or keyword; `context` is the category or surah; `text` is the Arabic or its meaning. */
export const FIELD_WEIGHTS = { topic: 100, context: 45, text: 20 };

/** A match with this score is about the query, and does not only contain its words. */
const MIN_TOPIC_SCORE = 35;
/** A match that lacks a word of the query needs this share of the best score. */
const MIN_PARTIAL_SCORE_RATIO = 0.75;

export interface AdhkarIndex extends AdhkarPhraseFile {
  words: WordIndex;
}

export async function loadAdhkarIndex(language: Language, reader: ContentReader): Promise<AdhkarIndex> {
  const [phraseFile, words] = await Promise.all([
    readJsonFile<AdhkarPhraseFile>(reader, ADHKAR_PHRASE_FILE_ID),
    readJsonFile<WordIndex>(reader, getAdhkarWordFileId(language)),
  ]);
  return { ...phraseFile, words };
}

/** Returns the entries whose topic is a part of `query`: "exam" for "exam tomorrow". */
function findPartialTopics(words: WordIndex, query: SearchQuery): number[] {
  if (query.words.length < 2) return [];
  const ranking = rankDocuments(words, query, Math.ceil(query.words.length / 2));
  return listDocuments(ranking, Math.max(MIN_TOPIC_SCORE, MIN_PARTIAL_SCORE_RATIO * getBestScore(ranking)));
}

/** Returns document indexes, best first, with repetitions. */
function rankEntries({ words, phrases }: AdhkarIndex, query: SearchQuery): number[] {
  const ranking = rankDocuments(words, query);
  const topicMatches = listDocuments(ranking, MIN_TOPIC_SCORE);
  const textMatches = listDocuments(ranking).slice(topicMatches.length);
  const closeMatches = topicMatches.concat(findPhrase(phrases, query));
  if (closeMatches.length > 0 || query.isStrict) return closeMatches.concat(textMatches);
  if (textMatches.length > 0) return findPartialTopics(words, query).concat(textMatches);
  return findConsonants(phrases, query.consonantKey).concat(
    findPartialTopics(words, query),
    findPhraseParts(phrases, query.consonantKey),
  );
}

interface SearchOptions {
  isListed?: (id: string) => boolean;
  /** Entries that come before the matches. */
  leadingIds?: string[];
}

/** Returns the IDs of the catalog entries that match `query`, best first: of each wording, the best that `isListed`. */
export function searchAdhkar(
  index: AdhkarIndex,
  query: SearchQuery,
  { isListed, leadingIds = [] }: SearchOptions = {},
): string[] {
  const leadingIndexes = leadingIds.map((leadingId) => index.entries.findIndex(({ id }) => id === leadingId));
  const idsByWordingId = new Map<string, string>();
  leadingIndexes.concat(rankEntries(index, query)).forEach((documentIndex) => {
    const entry = index.entries[documentIndex];
    if (entry && !idsByWordingId.has(entry.wordingId) && (isListed?.(entry.id) ?? true))
      idsByWordingId.set(entry.wordingId, entry.id);
  });
  return [...idsByWordingId.values()];
}
