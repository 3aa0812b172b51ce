import { normalizeSearchText } from '@remembrance/content/text/normalize';

/** U+FFFD counts as a letter, so that a word damaged in the reference matches nothing. */
const ARABIC_WORDS = /[\u0621-\u0652\ufffd]+/g;
const TATWEEL_AND_DAGGER_ALIF = /[\u0640\u0670]/g;

/** Spelling conventions of the reference files, each with the catalog's convention. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  // The marks of lam-alif are on the lam.
  [/\u0644\u0627([\u064b\u064e\u0651]+)/g, '\u0644$1\u0627'],
  // Fathatan precedes its alif or alif maqsura.
  [/([\u0627\u0649])\u064b/g, '\u064b$1'],
  // Ya has dots if it has a mark or follows a kasra.
  [/\u0649(?=[\u064c-\u0652])|(?<=\u0650)\u0649/g, '\u064a'],
  // The article's lam has a sukun before a hamza.
  [/(?<=\u0627)\u0644(?=[\u0622\u0623\u0625])/g, '\u0644\u0652'],
  // A hamza below alif has a kasra.
  [/\u0625(?![\u064d\u0650])/g, '\u0625\u0650'],
  // The contraction "wahwa" is written "wa huwa".
  [/^وَهْوَ$/g, 'وَهُوَ'],
];

/** Returns the vowelled Arabic words of `text`, separated by single spaces. */
export function extractWords(text: string): string {
  return (text.replace(TATWEEL_AND_DAGGER_ALIF, '').normalize('NFC').match(ARABIC_WORDS) ?? []).join(' ');
}

/** Returns the words of `referenceText` in the catalog's spelling conventions. */
export function extractReferenceWords(referenceText: string): string {
  return extractWords(referenceText)
    .split(' ')
    .map((word) => SPELLING_RULES.reduce((result, rule) => result.replace(...rule), word))
    .join(' ')
    .normalize('NFC');
}

/** Tests whether `words` occur in `text` as consecutive whole words, with the same vowels. */
export function includesWords(text: string, words: string): boolean {
  return ` ${text} `.includes(` ${words} `);
}

/** Like `includesWords`, but ignores vowels and the seat of a hamza. */
export function includesUnvowelledWords(text: string, words: string): boolean {
  return includesWords(normalizeSearchText(text), normalizeSearchText(words));
}
