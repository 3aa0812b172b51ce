import { EDITION_LANGUAGES } from '@remembrance/content/editions/edition-languages';
import { LANGUAGES, type Language } from '@remembrance/content/types/language';
import { create as parseFont, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';

import { LANGUAGE_LOADERS } from '../../../app/src/i18n/languages';
import { getInterfaceTypeface, SCRIPT_TYPEFACES } from '../../../app/src/ui/tokens/scripts';
import { compareTexts, type TextRules } from './compare-texts';
import { listTexts, type Part, type Texts } from './list-texts';

/** Line breaks, invisible formatting characters, and the ligature that the text components set in Amiri. */
const FONT_INDEPENDENT_CHARACTER = /[\n\p{Cf}\ufdfa]/u;
const READING_PARTS: Part[] = ['adhkar', 'cards'];

/** Opens the font of a family such as "ReadexPro_400Regular". */
function openFont(fontFamily: string): Font {
  const [name = '', weight] = fontFamily.split('_');
  const packageName = name.replace(/\B[A-Z]/g, '-$&').toLowerCase();
  return parseFont(
    readFileSync(require.resolve(`@expo-google-fonts/${packageName}/${weight}/${fontFamily}.ttf`)),
  ) as Font;
}

function createRules(language: Language, part: Part): TextRules {
  const { script } = EDITION_LANGUAGES[language];
  const readingFamilies = READING_PARTS.includes(part) ? [SCRIPT_TYPEFACES[script].fontFamily] : [];
  const fonts = [getInterfaceTypeface(script).fontFamilies.regular, ...readingFamilies].map(openFont);
  return {
    pluralCategories: new Intl.PluralRules(language).resolvedOptions().pluralCategories,
    isLatin: script === 'latin',
    hasCharacter: (character) =>
      FONT_INDEPENDENT_CHARACTER.test(character) ||
      fonts.every((font) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)),
  };
}

function omitMeanings(texts: Texts): Texts {
  return Object.fromEntries(Object.entries(texts).filter(([key]) => !key.startsWith('meanings.')));
}

const englishParts = listTexts('en');
const completeLanguages = LANGUAGES.filter((language) => {
  const parts = language === 'en' ? englishParts : listTexts(language);
  const faults = (Object.keys(parts) as Part[]).flatMap((part) => {
    const englishTexts = LANGUAGE_LOADERS[language]().readsArabic
      ? omitMeanings(englishParts[part])
      : englishParts[part];
    return compareTexts(englishTexts, parts[part], createRules(language, part)).map(
      (fault) => `${language} ${part} ${fault}`,
    );
  });
  for (const fault of faults) console.log(fault);
  return faults.length === 0;
});

console.log(`complete-languages: ${completeLanguages.length}`);
if (completeLanguages.length < LANGUAGES.length) process.exitCode = 1;
