import fc from 'fast-check';

import { countDocuments, findDocuments, findItems, getBestScore, rankDocuments } from './match-words';
import { createQueryParser } from './search-query';
import { createWordIndex } from './word-index';

const index = createWordIndex(
  [
    [{ text: 'rain wind', weight: 20 }],
    [{ text: 'rain', weight: 100 }],
    [{ text: 'rain thunder', weight: 20 }],
    [{ text: 'rainbow', weight: 70 }],
  ],
  'en',
);
const parseFirstQuery = (input: string) => createQueryParser('en', [index])(input);

it('orders documents by score, then by index', () => {
  expect(findDocuments(index, parseFirstQuery('rain'))).toEqual([1, 3, 0, 2]);
});

it('scores an exact match with the weight of its field', () => {
  expect(getBestScore(rankDocuments(index, parseFirstQuery('rain wind')))).toBe(20);
});

it('counts a document whose score equals minScore, and none below it', () => {
  expect(countDocuments(rankDocuments(index, parseFirstQuery('rain')), 35)).toBe(2);
});

it('lists an item once, at the rank of its best word', () => {
  const documents = ['rain', 'rainbow', 'rainbow rain'].map((text) => [{ text, weight: 100 }]);

  expect(findItems(createWordIndex(documents, 'en'), parseFirstQuery('rain'), ['a', 'b', 'c'])).toEqual([
    'a',
    'c',
    'b',
  ]);
});

it('admits only a partial match that has a word with minWordScore', () => {
  const partialMatch = { maxMissingWordCount: 1, minWordScore: 35 };

  expect(findDocuments(index, parseFirstQuery('rain snow'), partialMatch)).toEqual([1, 3]);
});

it('reuses a word that the next keystroke does not change', () => {
  const parseQuery = createQueryParser('en', [index]);

  expect(parseQuery('rain wi').words[0]).toBe(parseQuery('rain win').words[0]);
});

it('keeps no word of a query before the previous one', () => {
  const parseQuery = createQueryParser('en', [index]);
  const [firstWord] = parseQuery('rain').words;

  parseQuery('wind');

  expect(parseQuery('rain').words[0]).not.toBe(firstWord);
});

it('finds the same documents whatever was searched before', () => {
  const words = fc.constantFrom('rai', 'rain', 'wind', 'thundr', 'the', 'snow');
  const queries = fc.array(words, { maxLength: 3 }).map((queryWords) => queryWords.join(' '));
  const parseQuery = createQueryParser('en', [index]);
  fc.assert(
    fc.property(queries, fc.nat(1), (input, maxMissingWordCount) => {
      expect(findDocuments(index, parseQuery(input), { maxMissingWordCount })).toEqual(
        findDocuments(index, parseFirstQuery(input), { maxMissingWordCount }),
      );
    }),
  );
});
