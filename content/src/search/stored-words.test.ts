import { countStoredDocuments, decodeStoredScores, encodeStoredScores, findStoredWord } from './stored-words';

const scores = Uint8Array.of(20, 0, 100, 35, 20);
const storedWord = encodeStoredScores({ documentIndexes: [4, 3, 2, 0], scores });

it('decodes the scores, with the documents ordered by score, then by index', () => {
  expect(decodeStoredScores(storedWord, scores.length)).toEqual({ documentIndexes: [2, 3, 0, 4], scores });
});

it.each([
  [35, 2],
  [20, 4],
  [101, 0],
])('counts the documents with a score of at least %i', (minScore, expectedCount) => {
  expect(countStoredDocuments(storedWord, minScore)).toBe(expectedCount);
});

it('does not find an inherited property', () => {
  expect(findStoredWord({ rain: storedWord }, 'constructor')).toBeUndefined();
});
