import type { EditionText } from '../types/edition';

/** Returns the Quran's transliteration with only the verses of catalog entries, which is far smaller than all of it. */
export function loadPassageTransliteration(): EditionText {
  return require('../../generated/passage-transliteration.json');
}
