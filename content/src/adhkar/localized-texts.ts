import type { AdhkarCategoryId, CategoryId, Dhikr, HadithDhikr } from '../types/adhkar';
import type { Language } from '../types/language';
import { loadLanguageFile, type LanguageFileName, type LanguageFileValues } from './language-files';

const KEYWORD_SEPARATOR = ', ';

/** Loads the English file only if `language` lacks `id`. */
function getLocalizedValue<Name extends LanguageFileName>(
  fileName: Name,
  id: string,
  language: Language,
): LanguageFileValues[Name] {
  const value = loadLanguageFile(fileName, language)[id] ?? loadLanguageFile(fileName, 'en')[id];
  if (value === undefined) throw new RangeError(`id must be a key of en/${fileName}.json, received ${id}`);
  return value;
}

export function getCategoryTitle(categoryId: CategoryId, language: Language): string {
  return getLocalizedValue('categories', categoryId, language);
}

export function getDhikrTitle({ titleId }: Dhikr, language: Language): string {
  return getLocalizedValue('titles', titleId, language);
}

export function getDhikrInstruction({ instructionId }: Dhikr, language: Language): string | null {
  return instructionId === undefined ? null : getLocalizedValue('instructions', instructionId, language);
}

export function getDhikrVirtue({ virtueId }: Dhikr, language: Language): string | null {
  return virtueId === undefined ? null : getLocalizedValue('virtues', virtueId, language);
}

/** Returns one meaning for each of the entry's `phrases`. */
export function listPhraseMeanings({ wordingId }: HadithDhikr, language: Language): string[] {
  return getLocalizedValue('meanings', wordingId, language);
}

export function getHadithMeaning(dhikr: HadithDhikr, language: Language): string {
  return listPhraseMeanings(dhikr, language).join(' ');
}

/** Returns the everyday words and phrases for the topic of an entry, the most typical first. */
export function listDhikrKeywords({ titleId }: Dhikr, language: Language): string[] {
  return getLocalizedValue('keywords', titleId, language).split(KEYWORD_SEPARATOR);
}

export function listCategoryKeywords(categoryId: AdhkarCategoryId, language: Language): string[] {
  return getLocalizedValue('keywords', categoryId, language).split(KEYWORD_SEPARATOR);
}
