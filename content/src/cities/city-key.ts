import { normalizeSearchText } from '../text/normalize';

/** Letters of Persian and Urdu, with the letter that an Arabic keyboard offers in their place. */
const ARABIC_EQUIVALENTS: Record<string, string> = {
  پ: 'ب',
  ٹ: 'ت',
  چ: 'ج',
  ڈ: 'د',
  ڑ: 'ر',
  ژ: 'ز',
  ڤ: 'ف',
  گ: 'ك',
};
const NON_ARABIC_LETTERS = new RegExp(`[${Object.keys(ARABIC_EQUIVALENTS).join('')}]`, 'g');

/** Words that precede another word, with their standard form. The Arabic article has many spellings. */
const WORD_EQUIVALENTS: [pattern: RegExp, word: string][] = [
  [/\b[ae](l|sh|ch|th|dh|[dnrstz]) /g, 'al '],
  [/\b(st|ste|sankt) /g, 'saint '],
  [/\bft /g, 'fort '],
  [/\bmt /g, 'mount '],
];

/** Returns the words of `name` in their comparison form. */
export function toCityWords(name: string): string[] {
  const text = normalizeSearchText(name).replace(
    NON_ARABIC_LETTERS,
    (letter) => ARABIC_EQUIVALENTS[letter] ?? letter,
  );
  return WORD_EQUIVALENTS.reduce((result, [pattern, word]) => result.replace(pattern, word), text).split(' ');
}

/** Returns the index key of `name`. It has no spaces, so "Abu Dhabi" equals "abudhabi". */
export function toCityKey(name: string): string {
  return toCityWords(name).join('');
}

/** Words for "city" or "district", in comparison form, that a name or a query can have or omit. */
const GENERIC_WORDS =
  /^(مدينه|محافظه|ولايه|شهر|madinat|kota|kabupaten|city of) |(?<=....) (city|oasis|town)$/g;
const LEADING_ARTICLE = /^(al |ال)(?=...)/;

/** Returns the keys of `words` without a generic word, then also without an article: "alkharj", "kharj". */
export function listShortCityKeys(words: string[]): string[] {
  const name = words.join(' ').replace(GENERIC_WORDS, '');
  return [name, name.replace(LEADING_ARTICLE, '')].map((text) => text.replaceAll(' ', ''));
}
