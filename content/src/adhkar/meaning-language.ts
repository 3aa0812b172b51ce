import { EDITION_LANGUAGES } from '../editions/edition-languages';
import { getEdition } from '../editions/editions';
import type { Dhikr } from '../types/adhkar';
import type { EditionLanguage } from '../types/edition';
import type { Language } from '../types/language';
import { loadLanguageFile } from './language-files';
import type { PassageTranslation } from './segments';

export function getTranslationLanguage(translation: PassageTranslation | null): EditionLanguage {
  return translation ? getEdition(translation.id).language : EDITION_LANGUAGES.en;
}

/** Returns the language of the texts that `listSegmentMeanings` returns for the same arguments. */
export function getMeaningLanguage(
  dhikr: Dhikr,
  language: Language,
  translation: PassageTranslation | null,
): EditionLanguage {
  if (dhikr.kind === 'quran') return getTranslationLanguage(translation);
  return EDITION_LANGUAGES[dhikr.wordingId in loadLanguageFile('meanings', language) ? language : 'en'];
}
