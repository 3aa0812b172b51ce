import { TRANSLITERATION_EDITION } from '../editions/editions';
import { getBundledText } from '../editions/test/bundled-texts';
import type { EditionText } from '../types/edition';
import { listAllAdhkar } from './catalog';
import { loadPassageTransliteration } from './passage-transliteration';
import { getDhikrTransliteration } from './segments';

const transliterateCatalog = (editionText: EditionText) =>
  listAllAdhkar().map((dhikr) => getDhikrTransliteration(dhikr, editionText));

it('gives each entry the same transliteration as the whole edition', () => {
  const expectedTexts = transliterateCatalog(getBundledText(TRANSLITERATION_EDITION.id));

  expect(transliterateCatalog(loadPassageTransliteration())).toEqual(expectedTexts);
});
