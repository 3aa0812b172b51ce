import type { DocumentScores } from './postings';

/** Added to a score, because JSON escapes lower character codes. */
const SCORE_OFFSET = 32;

/** Document indexes as character codes, best first. */
export type DocumentList = string;

interface StoredScores {
  /** Each document once. */
  documents: DocumentList;
  /** Parallel to `documents`. */
  scoreCodes: string;
}

/** What the build calculated for one query word. */
export interface StoredWord extends StoredScores {
  /** The result of `findPhrase` for a query of this word alone. */
  phraseMatches: DocumentList;
  /** The `QueryWord` fields that need regular expressions. */
  nameKey: string;
  stems: string[];
}

/** By the text of the query word. */
export type StoredWords = Record<string, StoredWord>;

/** `fromCharCode` takes the low 16 bits of each number, which in a `Ranking` are its document index. */
export function toDocumentList(documents: number[] | Int32Array): DocumentList {
  return Reflect.apply(String.fromCharCode, null, documents);
}

/** Orders the documents by score, then by index. */
export function encodeStoredScores({ documentIndexes, scores }: DocumentScores): StoredScores {
  const matches = documentIndexes
    .map((documentIndex) => ({ documentIndex, score: scores[documentIndex] ?? 0 }))
    .sort((first, second) => second.score - first.score || first.documentIndex - second.documentIndex);
  return {
    documents: toDocumentList(matches.map(({ documentIndex }) => documentIndex)),
    scoreCodes: String.fromCharCode(...matches.map(({ score }) => score + SCORE_OFFSET)),
  };
}

export function findStoredWord(storedWords: StoredWords | undefined, text: string): StoredWord | undefined {
  // A query can be the name of an inherited property: "constructor".
  return storedWords && Object.hasOwn(storedWords, text) ? storedWords[text] : undefined;
}

export function decodeStoredScores(
  { documents, scoreCodes }: StoredScores,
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
export function countStoredDocuments({ scoreCodes }: StoredScores, minScore: number): number {
  let count = 0;
  while (count < scoreCodes.length && scoreCodes.charCodeAt(count) - SCORE_OFFSET >= minScore) count++;
  return count;
}
