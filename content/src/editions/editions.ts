import type { Edition } from '../types/edition';
import { EDITION_LANGUAGES } from './edition-languages';
import { MUSHAF_EDITIONS } from './mushaf-editions';
import { KEMENAG } from './publishers';
import { TAFSIR_EDITIONS } from './tafsir-editions';
import { TRANSLATION_EDITIONS } from './translation-editions';

export const TRANSLITERATION_EDITION: Edition = {
  id: 'en-transliteration',
  kind: 'transliteration',
  language: EDITION_LANGUAGES.en,
  name: { en: 'Transliteration', ar: 'النطق بالحروف اللاتينية' },
  publisher: KEMENAG,
  delivery: 'bundled',
  source: { format: 'kemenag', field: 'transliteration' },
};

export const EDITIONS: Edition[] = [
  ...TRANSLATION_EDITIONS,
  TRANSLITERATION_EDITION,
  ...TAFSIR_EDITIONS,
  ...MUSHAF_EDITIONS,
];

export function getEdition(editionId: string): Edition {
  const edition = EDITIONS.find(({ id }) => id === editionId);
  if (edition === undefined) throw new RangeError(`No edition has editionId "${editionId}"`);
  return edition;
}

export function listEditions(kind: Edition['kind']): Edition[] {
  return EDITIONS.filter((edition) => edition.kind === kind);
}
