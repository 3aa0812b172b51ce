const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const BENGALI_DIGITS = /[\u09e6-\u09ef]/g;
const BENGALI_ZERO = 0x09e6;

/**
 * Combining marks, Quranic annotation signs, tatweel, apostrophes and invisible formatting characters. The
 * Bengali anusvara and vowel signs stay: Unicode classes them as marks, but they are letters of the word.
 */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}\u0640\u06d6-\u06ed\u02b9-\u02bf'`‘’](?<![\u0982\u09be-\u09c8])/gu;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Letters that NFKD does not decompose, with the letter that people type in their place. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ۃ: 'ه',
  ے: 'ي',
  ں: 'ن',
  ک: 'ك',
  // The long Bengali vowel signs sound like the short ones.
  '\u09c0': '\u09bf',
  '\u09c2': '\u09c1',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ə: 'a',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
};
const EQUIVALENT_LETTERS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join('')}]`, 'g');

/** Replaces Arabic-Indic, Persian and Bengali digits in `text` with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both ranges of EASTERN_DIGITS start at a multiple of 16.
  return text
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(BENGALI_DIGITS, (digit) => String(digit.charCodeAt(0) - BENGALI_ZERO));
}

/** Replaces ASCII digits in `text` with Arabic-Indic digits. */
export function toArabicIndicDigits(text: string): string {
  return text.replace(/\d/g, (digit) => String.fromCharCode(0x0660 + Number(digit)));
}

/**
 * Returns the comparison form of `text`: lower case, ASCII digits, no diacritics, one form of each
 * Arabic letter, and one space between words. The result is never displayed.
 */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(EQUIVALENT_LETTERS, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}
