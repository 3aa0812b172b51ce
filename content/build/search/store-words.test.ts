import fc from 'fast-check';

import { loadAdhkarIndex, searchAdhkar } from '../../src/adhkar/search-adhkar';
import { nodeContentReader } from '../../src/files/node-content-reader';
import { createPhraseIndex } from '../../src/search/phrase-index';
import { createQueryParser } from '../../src/search/search-query';
import { createWordIndexFile } from '../../src/search/word-index';
import { LANGUAGES } from '../../src/types/language';
import { storeWords } from './store-words';

function listStoredTexts(texts: string[]) {
  const documents = texts.map((text) => [{ text, weight: 100 }]);
  return Object.keys(
    storeWords(createWordIndexFile(documents, 'en'), createPhraseIndex(texts), 'en').storedWords,
  );
}

it('stores a frequent word and its prefixes of three or more letters', () => {
  expect(listStoredTexts(Array(4).fill('storm'))).toEqual(['sto', 'stor', 'storm']);
});

it('does not store a word with fewer than 4 matches', () => {
  expect(listStoredTexts(Array(3).fill('storm'))).toEqual([]);
});

it.each(LANGUAGES)('finds the same adhkar with and without storedWords in %s', async (language) => {
  const index = await loadAdhkarIndex(language, nodeContentReader);
  const [searchStored, searchCalculated] = [index.words, { ...index.words, storedWords: undefined }].map(
    (words) => {
      const parseQuery = createQueryParser(language, [words]);
      return (input: string) => searchAdhkar({ ...index, words }, parseQuery(input), index.ids);
    },
  );
  const storedTexts = Object.keys(index.words.storedWords);
  const storedText = fc.nat(storedTexts.length - 1).map((textIndex) => storedTexts[textIndex]);
  fc.assert(
    fc.property(fc.array(storedText, { minLength: 1, maxLength: 2 }), (texts) => {
      expect(searchStored(texts.join(' '))).toEqual(searchCalculated(texts.join(' ')));
    }),
  );
});
