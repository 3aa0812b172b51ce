import type { DocumentScores } from './postings';

/** Added to a score, because JSON escapes lower character codes. */
const SCORE_OFFSET = 32;

/** Document indexes as character codes, best first. */
export type DocumentList = string;

/**
 * What the build calculated for one query word: its matches, each once, and the `QueryWord` fields that need regular
 * expressions. `scores` is parallel to `documents`. It is a tuple because an index has thousands.
 */
export type StoredWord = [documents: DocumentList, scores: string, nameKey: string, stems: string[]];

/** By the text of the query word. */
export type StoredWords = Record<string, StoredWord>;

/** Orders the documents by score, then by index. */
export function createStoredWord(
  { documentIndexes, scores }: DocumentScores,
  nameKey: string,
  stems: string[],
): StoredWord {
  const matches = documentIndexes
    .map((documentIndex) => ({ documentIndex, score: scores[documentIndex] ?? 0 }))
    .sort((first, second) => second.score - first.score || first.documentIndex - second.documentIndex);
  return [
    String.fromCharCode(...matches.map(({ documentIndex }) => documentIndex)),
    String.fromCharCode(...matches.map(({ score }) => score + SCORE_OFFSET)),
    nameKey,
    stems,
  ];
}

export function findStoredWord(storedWords: StoredWords | undefined, text: string): StoredWord | undefined {
  // A query can be the name of an inherited property: "constructor".
  return storedWords && Object.hasOwn(storedWords, text) ? storedWords[text] : undefined;
}

export function decodeStoredScores(
  [documents, scoreCodes]: StoredWord,
  documentCount: number,
): DocumentScores {
  const documentIndexes: number[] = [];
  const scores = new Uint8Array(documentCount);
  for (let rank = 0; rank < documents.length; rank++) {
    const documentIndex = documents.charCodeAt(rank);
    documentIndexes.push(documentIndex);
    scores[documentIndex] = scoreCodes.charCodeAt(rank) - SCORE_OFFSET;
  }
  return { documentIndexes, scores };
}

/** Returns how many of the documents have at least `minScore`. */
export function countStoredDocuments([, scoreCodes]: StoredWord, minScore: number): number {
  let count = 0;
  while (count < scoreCodes.length && scoreCodes.charCodeAt(count) - SCORE_OFFSET >= minScore) count++;
  return count;
}
