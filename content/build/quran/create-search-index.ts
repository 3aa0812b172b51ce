import type { ModernSpellings } from '../../src/quran/quran-format';
import { normalizeSearchText } from '../../src/text/normalize';
import { assertCount } from './sources';

interface SearchIndex {
  /** Normalized modern spelling. Word N of a verse is word N of its display text. */
  texts: string[];
  modernSpellings: ModernSpellings;
}

/** Both sources use a no-break space inside what the other writes as one word. */
function splitNormalizedWords(text: string): string[] {
  return text.split(' ').map((word) => normalizeSearchText(word).replaceAll(' ', ''));
}

export function createSearchIndex(displayTexts: string[], simpleTexts: string[]): SearchIndex {
  const modernSpellings: ModernSpellings = {};
  const texts = displayTexts.map((displayText, verseIndex) => {
    const uthmaniWords = splitNormalizedWords(displayText);
    const modernWords = splitNormalizedWords(String(simpleTexts[verseIndex]));
    assertCount(`search words at verse index ${verseIndex}`, modernWords.length, uthmaniWords.length);
    uthmaniWords.forEach((uthmaniWord, wordIndex) => {
      const modernWord = String(modernWords[wordIndex]);
      if (modernWord === uthmaniWord) return;
      modernSpellings[uthmaniWord] = [...new Set(modernSpellings[uthmaniWord]).add(modernWord)];
    });
    return modernWords.join(' ');
  });
  return { texts, modernSpellings };
}
