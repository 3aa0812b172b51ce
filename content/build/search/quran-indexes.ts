import type { PassageTranslation } from '../../src/adhkar/segments';
import { listTerms, SYNONYM_EDITION_ID } from '../../src/search/english-synonyms';
import type { RecitedTextFile } from '../../src/search/index-files';
import { splitWords } from '../../src/search/language-rules';
import { createPhraseIndex } from '../../src/search/phrase-index';
import { createWordIndexFile, type SearchField, type WordIndexFile } from '../../src/search/word-index';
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
export function createArabicIndex(modernTexts: string[], uthmaniTexts: string[]): RecitedTextFile {
  const modernWords = new Set(modernTexts.flatMap(splitWords));
  const documents = modernTexts.map((text, verseIndex) =>
    createVerseDocument(text, [
      ...splitWords(text).flatMap(listModernVariants),
      ...splitWords(uthmaniTexts[verseIndex] ?? '').filter((word) => !modernWords.has(word)),
    ]),
  );
  return { words: createWordIndexFile(documents, 'ar'), phrases: createPhraseIndex(modernTexts) };
}

export function createTransliterationIndex(texts: EditionText): RecitedTextFile {
  const documents = texts.map((text) => createVerseDocument(text));
  return { words: createWordIndexFile(documents, 'en'), phrases: createPhraseIndex(texts) };
}

export function createTranslationIndex(translation: PassageTranslation, language: Language): WordIndexFile {
  const documents = translation.text.map((text) =>
    createVerseDocument(text, translation.id === SYNONYM_EDITION_ID ? listTerms(splitWords(text)) : []),
  );
  return createWordIndexFile(documents, language);
}
