/** A character code from this one on is a weight, and a lower one is a document's index. */
const WEIGHT_CODE = 0xe000;

/** The documents of one word as character codes, in groups. Each group follows the word's weight in its documents. */
export type Postings = string;

/** By word index, the percentage of the word's weight that a document gets as its score. */
export type WordFactors = Map<number, number>;

export interface DocumentScores {
  /** The documents that have a score. */
  documentIndexes: number[];
  /** By document index; 0 or absent for any other document. */
  scores: Uint8Array;
}

/** Each document index must be less than `WEIGHT_CODE`. */
export function encodePostings(documentIndexesByWeight: Map<number, number[]>): Postings {
  return [...documentIndexesByWeight]
    .map(([weight, documentIndexes]) => String.fromCharCode(WEIGHT_CODE + weight, ...documentIndexes))
    .join('');
}

/** Returns `factor` percent of the weight that `code` stands for. */
function toScore(code: number, factor: number): number {
  return Math.floor(((code - WEIGHT_CODE) * factor) / 100);
}

/** Gives each document the best score among the words of `factors`. */
export function scoreDocuments(
  postingsByWord: Postings[],
  factors: WordFactors,
  documentCount: number,
): DocumentScores {
  const documentIndexes: number[] = [];
  const scores = new Uint8Array(documentCount);
  factors.forEach((factor, wordIndex) => {
    const postings = postingsByWord[wordIndex] ?? '';
    let score = 0;
    for (let offset = 0; offset < postings.length; offset++) {
      const code = postings.charCodeAt(offset);
      if (code >= WEIGHT_CODE) {
        score = toScore(code, factor);
      } else {
        const bestScore = scores[code] ?? 0;
        if (bestScore === 0) documentIndexes.push(code);
        if (score > bestScore) scores[code] = score;
      }
    }
  });
  return { documentIndexes, scores };
}

/** Returns `score * keyStep + documentIndex` for each document of each word of `factors`. */
export function listPostingKeys(postingsByWord: Postings[], factors: WordFactors, keyStep: number): number[] {
  const keys: number[] = [];
  factors.forEach((factor, wordIndex) => {
    const postings = postingsByWord[wordIndex] ?? '';
    let scoreKey = 0;
    for (let offset = 0; offset < postings.length; offset++) {
      const code = postings.charCodeAt(offset);
      if (code >= WEIGHT_CODE) scoreKey = toScore(code, factor) * keyStep;
      else keys.push(scoreKey + code);
    }
  });
  return keys;
}
