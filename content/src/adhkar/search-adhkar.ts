import { readJsonFile, type ContentReader } from '../files/content-reader';
import { ADHKAR_PHRASE_FILE_ID, getAdhkarWordFileId, type AdhkarPhraseFile } from '../search/index-files';
import { countDocuments, getBestScore, rankDocuments } from '../search/match-words';
import {
  findConsonants,
  findPhrase,
  findPhraseParts,
  MIN_CONSONANT_KEY_LENGTH,
} from '../search/phrase-index';
import { getConsonantKey, type SearchQuery } from '../search/search-query';
import {
  countStoredDocuments,
  findStoredWord,
  toDocumentList,
  type DocumentList,
} from '../search/stored-words';
import { toWordIndex, type WordIndex, type WordIndexFile } from '../search/word-index';
import { CATEGORY_IDS, type CategoryId } from '../types/adhkar';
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

/** The entries that have all words of a query. The first `topicCount` have `MIN_TOPIC_SCORE`. */
interface FullMatches {
  documents: DocumentList;
  topicCount: number;
}

const NO_MATCHES: FullMatches = { documents: '', topicCount: 0 };

function findFullMatches(words: WordIndex, query: SearchQuery): FullMatches {
  const onlyWord = query.words.length === 1 ? query.words[0] : undefined;
  const storedWord = onlyWord && findStoredWord(words.storedWords, onlyWord.text);
  if (storedWord)
    return { documents: storedWord.documents, topicCount: countStoredDocuments(storedWord, MIN_TOPIC_SCORE) };
  const ranking = rankDocuments(words, query);
  if (ranking.length === 0) return NO_MATCHES;
  return {
    documents: toDocumentList(ranking),
    topicCount: countDocuments(ranking, MIN_TOPIC_SCORE),
  };
}

/** Returns the entries whose topic is a part of `query`: "exam" for "exam tomorrow". */
function findPartialTopics(words: WordIndex, query: SearchQuery): DocumentList {
  if (query.words.length < 2) return '';
  const ranking = rankDocuments(words, query, {
    maxMissingWordCount: Math.ceil(query.words.length / 2),
    minWordScore: MIN_TOPIC_SCORE,
  });
  const minScore = Math.max(MIN_TOPIC_SCORE, MIN_PARTIAL_SCORE_RATIO * getBestScore(ranking));
  return toDocumentList(ranking).slice(0, countDocuments(ranking, minScore));
}

/** The result has repetitions. */
function rankEntries({ words, phrases }: AdhkarIndex, query: SearchQuery): DocumentList {
  const storedWord = findStoredWord(words.storedWords, query.text);
  if (storedWord?.phraseMatches === '') return storedWord.documents;

  const { documents, topicCount } = findFullMatches(words, query);
  const phraseMatches = storedWord?.phraseMatches ?? toDocumentList(findPhrase(phrases, query));
  if (phraseMatches !== '')
    return documents.slice(0, topicCount) + phraseMatches + documents.slice(topicCount);
  if (query.isStrict || topicCount > 0) return documents;
  const partialMatches = findPartialTopics(words, query);
  if (documents !== '' || query.text.length < MIN_CONSONANT_KEY_LENGTH) return partialMatches + documents;
  const consonantKey = getConsonantKey(query);
  return (
    toDocumentList(findConsonants(phrases, consonantKey)) +
    partialMatches +
    toDocumentList(findPhraseParts(phrases, consonantKey))
  );
}

/** Both lists are best first. */
export interface AdhkarMatches<Item> {
  categories: CategoryId[];
  adhkar: Item[];
}

/**
 * Returns the categories that match `query`, and the `items` whose catalog entry does, only the best of each wording.
 * `items` is parallel to `index.ids`, and has undefined for an entry to leave out. The entries of `leadingIds`
 * come before the matches.
 */
export function searchAdhkar<Item>(
  index: AdhkarIndex,
  query: SearchQuery,
  items: readonly (Item | undefined)[],
  leadingIds?: string[],
): AdhkarMatches<Item> {
  const { ids, wordingIndexes } = index;
  const leadingDocuments = leadingIds ? toDocumentList(leadingIds.map((id) => ids.indexOf(id))) : '';
  const documents = leadingDocuments + rankEntries(index, query);
  const categories: CategoryId[] = [];
  const adhkar: Item[] = [];
  if (documents === '') return { categories, adhkar };

  const isWordingListed = new Array<boolean | undefined>(ids.length);
  for (let rank = 0; rank < documents.length; rank++) {
    const documentIndex = documents.charCodeAt(rank);
    const wordingIndex = wordingIndexes[documentIndex];
    if (wordingIndex === undefined) {
      // The documents of the categories follow those of the entries.
      const categoryId = CATEGORY_IDS[documentIndex - ids.length];
      if (categoryId !== undefined && !categories.includes(categoryId)) categories.push(categoryId);
    } else if (!isWordingListed[wordingIndex]) {
      const item = items[documentIndex];
      if (item === undefined) continue;
      isWordingListed[wordingIndex] = true;
      adhkar.push(item);
    }
  }
  return { categories, adhkar };
}
