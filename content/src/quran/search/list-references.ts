import type { VerseReference } from '../../types/quran';

/** Returns the verses of `surah` from `firstAyah` to `lastAyah`, inclusive, without loading their text. */
export function listReferences(surah: number, firstAyah: number, lastAyah = firstAyah): VerseReference[] {
  return Array.from({ length: lastAyah - firstAyah + 1 }, (_, index) => ({ surah, ayah: firstAyah + index }));
}
