import type { PassageTranslation } from '../../src/adhkar/segments';
import { listTerms, SYNONYM_EDITION_ID } from '../../src/search/english-synonyms';
import type { RecitedTextIndex } from '../../src/search/index-files';
import { splitWords } from '../../src/search/language-rules';
import { createPhraseIndex } from '../../src/search/phrase-index';
import { createWordIndex, type SearchField, type WordIndex } from '../../src/search/word-index';
import type { EditionText } from '../../src/types/edition';
import type { Language } from '../../src/types/language';

const TEXT_WEIGHT = 100;
const VARIANT_WEIGHT = 80;

/** Parts of normalized words, each with another modern spelling. */
const MODERN_VARIANTS = [
  ['سماوات', 'سموات'],
  ['سموات', 'سماوات'],
  ['رحمن', 'رحمان'],
  ['داوود', 'داود'],
  ['اسحاق', 'اسحق'],
  ['مايه', 'ميه'],
  ['جبريل', 'جبراييل'],
  ['رءوف', 'رووف'],
  ['مسيول', 'مسوول'],
] as const;

function listModernVariants(word: string): string[] {
  return MODERN_VARIANTS.filter(([part]) => word.includes(part)).map(([part, variant]) =>
    word.replace(part, variant),
  );
}

/** `variants` are other spellings and synonyms, which find the verse although `text` lacks them. */
function createVerseDocument(text: string, variants: string[] = []): SearchField[] {
  return [
    { text, weight: TEXT_WEIGHT },
    { text: variants.join(' '), weight: VARIANT_WEIGHT },
  ];
}

/** An Uthmani spelling is indexed unless it is also a modern word: ملك must not find مالك. */
export function createArabicIndex(modernTexts: string[], uthmaniTexts: string[]): RecitedTextIndex {
  const modernWords = new Set(modernTexts.flatMap(splitWords));
  const documents = modernTexts.map((text, verseIndex) =>
    createVerseDocument(text, [
      ...splitWords(text).flatMap(listModernVariants),
      ...splitWords(uthmaniTexts[verseIndex] ?? '').filter((word) => !modernWords.has(word)),
    ]),
  );
  return { words: createWordIndex(documents, 'ar'), phrases: createPhraseIndex(modernTexts) };
}

export function createTransliterationIndex(texts: EditionText): RecitedTextIndex {
  const documents = texts.map((text) => createVerseDocument(text));
  return { words: createWordIndex(documents, 'en'), phrases: createPhraseIndex(texts) };
}

export function createTranslationIndex(translation: PassageTranslation, language: Language): WordIndex {
  const documents = translation.text.map((text) =>
    createVerseDocument(text, translation.id === SYNONYM_EDITION_ID ? listTerms(splitWords(text)) : []),
  );
  return createWordIndex(documents, language);
}
