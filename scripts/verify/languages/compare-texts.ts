import type { Texts } from './list-texts';

const PLACEHOLDER = /{{\w+}}/g;
/** An email address, a package name or a product name. */
const IDENTIFIER = /@|\([a-z-]+\)|[a-z][A-Z]/;
/** A shorter text can be the same in two languages of one script: "Ramadan", "Ayat al-Kursi". */
const MIN_DISTINCT_WORD_COUNT = 2;
/** These texts are Arabic in every language, and `ArabicText` sets them in its own font. */
const CALLIGRAPHY_KEY = /calligraphy$/i;

export interface TextRules {
  pluralCategories: string[];
  isLatin: boolean;
  hasCharacter: (character: string) => boolean;
}

/** Returns the English text for each key that a language needs, with a key for each of its plural forms. */
function expandPlurals(englishTexts: Texts, pluralCategories: string[]): Texts {
  const entries = Object.entries(englishTexts).flatMap(([key, text]) => {
    if (key.endsWith('_one')) return [];
    return key.endsWith('_other')
      ? pluralCategories.map((category) => [key.replace(/other$/, category), text])
      : [[key, text]];
  });
  return Object.fromEntries(entries);
}

function listPlaceholders(key: string, text: string): string {
  const placeholders = new Set(text.match(PLACEHOLDER));
  // These plural forms can spell their number out, and a surah's name makes its number optional.
  if (/_(zero|one|two)$/.test(key)) placeholders.delete('{{count}}');
  if (placeholders.has('{{name}}')) placeholders.delete('{{surah}}');
  return [...placeholders].sort().join();
}

/** Proper names and abbreviations start with a capital, so only lower-case words count in a Latin script. */
function isUntranslated(text: string, englishText: string, isLatin: boolean): boolean {
  const wording = text.replace(PLACEHOLDER, '');
  if (text !== englishText || IDENTIFIER.test(wording)) return false;
  return isLatin
    ? (wording.match(/(^| )[a-z]{2,}(?![\p{L}‘’-])/gu) ?? []).length >= MIN_DISTINCT_WORD_COUNT
    : /[a-z]{3}/.test(wording);
}

/** Returns one message for each fault of `texts`. For English itself, pass the same object twice. */
export function compareTexts(englishTexts: Texts, texts: Texts, rules: TextRules): string[] {
  const expectedTexts = expandPlurals(englishTexts, rules.pluralCategories);
  const faults = Object.entries(expectedTexts).flatMap(([key, englishText]) => {
    const text = texts[key];
    if (!text) return [`${key}: missing`];
    const [expected, actual] = [englishText, text].map((value) => listPlaceholders(key, value));
    if (expected !== actual) return [`${key}: expected the placeholders "${expected}", received "${actual}"`];
    if (texts !== englishTexts && isUntranslated(text, englishText, rules.isLatin))
      return [`${key}: untranslated`];
    if (CALLIGRAPHY_KEY.test(key)) return [];
    const absentCharacters = [...text.replace(PLACEHOLDER, '')].filter(
      (character) => !rules.hasCharacter(character),
    );
    return absentCharacters.length > 0 ? [`${key}: the font lacks "${absentCharacters.join('')}"`] : [];
  });
  const unknownKeys = Object.keys(texts).filter((key) => !(key in expectedTexts));
  return [...faults, ...unknownKeys.map((key) => `${key}: not an English key`)];
}
