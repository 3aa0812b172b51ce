import { normalizeSearchText } from '../../src/text/normalize';
import type { TafsirId } from '../../src/types/quran';

/** Entries that are truncated, belong to another verse, or misquote in a way that `hasMisquotation` misses. */
const DEFECTIVE_VERSE_KEYS: Record<TafsirId, string[]> = {
  muyassar: ['14:1', '14:2', '38:1', '38:2'],
  jalalayn: ['11:59', '29:18', '92:7', '92:10'],
};

/** Entries of al-Jalalayn that quote another verse on purpose. */
const CROSS_REFERENCE_VERSE_KEYS = [
  '1:4',
  '2:228',
  '4:11',
  '7:15',
  '9:129',
  '20:79',
  '28:13',
  '53:58',
  '111:1',
];

/** Drops what differs between Uthmani and modern spelling: long vowels, hamza, spaces, the form of a final ta. */
function toConsonants(text: string): string {
  return normalizeSearchText(text.replaceAll('ة', 'ت')).replace(/[اءوي ]/g, '');
}

/** Al-Jalalayn quotes its verse phrase by phrase between « and ». */
function hasMisquotation(entry: string, verseText: string): boolean {
  const verseConsonants = toConsonants(verseText);
  return (entry.match(/«[^«»]*»/g) ?? []).some(
    (quotation) => !verseConsonants.includes(toConsonants(quotation)),
  );
}

/** `verseKey` is "<surah>:<ayah>", and `verseText` is that verse in modern spelling. */
export function isDefectiveEntry(
  tafsirId: TafsirId,
  entry: string,
  verseKey: string,
  verseText: string,
): boolean {
  if (DEFECTIVE_VERSE_KEYS[tafsirId].includes(verseKey)) return true;
  return (
    tafsirId === 'jalalayn' &&
    !CROSS_REFERENCE_VERSE_KEYS.includes(verseKey) &&
    hasMisquotation(entry, verseText)
  );
}
