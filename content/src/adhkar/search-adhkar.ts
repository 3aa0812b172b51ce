import { readJsonFile, type ContentReader } from '../files/content-reader';
import { ADHKAR_PHRASE_FILE_ID, getAdhkarWordFileId, type AdhkarPhraseFile } from '../search/index-files';
import { countDocuments, getBestScore, listDocuments, rankDocuments } from '../search/match-words';
import { findConsonants, findPhrase, findPhraseParts } from '../search/phrase-index';
import type { SearchQuery } from '../search/search-query';
import { toWordIndex, type WordIndex, type WordIndexFile } from '../search/word-index';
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
  const [phraseFile, wordFile] = await Promise.all([
    readJsonFile<AdhkarPhraseFile>(reader, ADHKAR_PHRASE_FILE_ID),
    readJsonFile<WordIndexFile>(reader, getAdhkarWordFileId(language)),
  ]);
  return { ...phraseFile, words: toWordIndex(wordFile) };
}

/** Returns the entries whose topic is a part of `query`: "exam" for "exam tomorrow". */
function findPartialTopics(words: WordIndex, query: SearchQuery): number[] {
  if (query.words.length < 2) return [];
  const ranking = rankDocuments(words, query, {
    maxMissingWordCount: Math.ceil(query.words.length / 2),
    minWordScore: MIN_TOPIC_SCORE,
  });
  const minScore = Math.max(MIN_TOPIC_SCORE, MIN_PARTIAL_SCORE_RATIO * getBestScore(ranking));
  return listDocuments(ranking).slice(0, countDocuments(ranking, minScore));
}

/** Returns document indexes, best first, with repetitions. */
function rankEntries({ words, phrases }: AdhkarIndex, query: SearchQuery): number[] {
  const ranking = rankDocuments(words, query);
  const wordMatches = listDocuments(ranking);
  const phraseMatches = findPhrase(phrases, query);
  if (phraseMatches.length > 0) {
    const topicCount = countDocuments(ranking, MIN_TOPIC_SCORE);
    return wordMatches.slice(0, topicCount).concat(phraseMatches, wordMatches.slice(topicCount));
  }
  if (query.isStrict || getBestScore(ranking) >= MIN_TOPIC_SCORE) return wordMatches;
  if (wordMatches.length > 0) return findPartialTopics(words, query).concat(wordMatches);
  return findConsonants(phrases, query.consonantKey).concat(
    findPartialTopics(words, query),
    findPhraseParts(phrases, query.consonantKey),
  );
}

/**
 * Returns the `items` whose catalog entry matches `query`, best first, and only the best of each wording.
 * `items` is parallel to `index.entries`, and has undefined for an entry to leave out. The entries of `leadingIds`
 * come before the matches.
 */
export function searchAdhkar<Item>(
  index: AdhkarIndex,
  query: SearchQuery,
  items: readonly (Item | undefined)[],
  leadingIds: string[] = [],
): Item[] {
  const { entries } = index;
  const leadingIndexes = leadingIds.map((leadingId) => entries.findIndex(({ id }) => id === leadingId));
  const itemsByWordingId = new Map<string | undefined, Item>();
  leadingIndexes.concat(rankEntries(index, query)).forEach((documentIndex) => {
    const item = items[documentIndex];
    const wordingId = entries[documentIndex]?.wordingId;
    if (item !== undefined && !itemsByWordingId.has(wordingId)) itemsByWordingId.set(wordingId, item);
  });
  return [...itemsByWordingId.values()];
}
