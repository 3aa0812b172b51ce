import { listAllAdhkar } from '../../src/adhkar/catalog';
import { listCards } from '../../src/cards/card-pools';
import type { VerseReference } from '../../src/types/quran';

const AL_FATIHAH = { surah: 1, firstAyah: 1, lastAyah: 7 };

/** Returns the verses that `getEmbeddedVerse` has. A verse can occur more than once. */
export function listEmbeddedReferences(): VerseReference[] {
  const catalogPassages = listAllAdhkar().flatMap((dhikr) => (dhikr.kind === 'quran' ? dhikr.passage : []));
  const passageVerses = [AL_FATIHAH, ...catalogPassages].flatMap(({ surah, firstAyah, lastAyah }) =>
    Array.from({ length: lastAyah - firstAyah + 1 }, (_, index) => ({ surah, ayah: firstAyah + index })),
  );
  const verseCards = [...listCards('verse'), ...listCards('assorted')].filter(
    (card) => card.kind === 'verse',
  );
  return [...passageVerses, ...verseCards];
}
