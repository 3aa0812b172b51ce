import type { TafsirEntry, TafsirId } from '../types/quran';
import { getEditionEntry, loadSurahEntries } from './editions';

const FALLBACK_TAFSIR_IDS: Record<TafsirId, TafsirId> = { muyassar: 'jalalayn', jalalayn: 'muyassar' };

/**
 * Returns the commentary on a verse. The build empties each defective entry; the result then comes from the
 * other tafsir, which its `tafsirId` names.
 */
export function getTafsirEntry(preferredId: TafsirId, surah: number, ayah: number): TafsirEntry {
  const isDefective = getEditionEntry(preferredId, surah, ayah) === '';
  const tafsirId = isDefective ? FALLBACK_TAFSIR_IDS[preferredId] : preferredId;
  const text = getEditionEntry(tafsirId, surah, ayah);

  // The source repeats a commentary on several verses for each of them.
  const entries = loadSurahEntries(tafsirId, surah);
  const hasSameText = (otherAyah: number): boolean => entries[otherAyah - 1] === text;
  let firstAyah = ayah;
  let lastAyah = ayah;
  while (hasSameText(firstAyah - 1)) firstAyah--;
  while (hasSameText(lastAyah + 1)) lastAyah++;
  return { tafsirId, firstAyah, lastAyah, text };
}
