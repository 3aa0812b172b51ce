import { listAllAdhkar } from '../../src/adhkar/catalog';
import { toVerseIndex } from '../../src/quran/positions';
import type { EditionText } from '../../src/types/edition';

const BASMALA_INDEX = 0;

/** Empties each entry of `editionText` that is neither the basmala nor in a passage of the adhkar catalog. */
export function selectPassageVerses(editionText: EditionText): EditionText {
  const passageIndexes = new Set([BASMALA_INDEX]);
  for (const dhikr of listAllAdhkar()) {
    if (dhikr.kind !== 'quran') continue;
    const { surah, firstAyah, lastAyah } = dhikr.passage;
    for (let ayah = firstAyah; ayah <= lastAyah; ayah++) passageIndexes.add(toVerseIndex({ surah, ayah }));
  }
  return editionText.map((entry, index) => (passageIndexes.has(index) ? entry : ''));
}
