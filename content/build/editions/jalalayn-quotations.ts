import { normalizeSearchText } from '../../src/text/normalize';
import { readSourceJson, SOURCES } from '../quran/sources';
import { parseVerseIndex } from './errata';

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

/** Empties each entry of al-Jalalayn that misquotes its verse. */
export function withholdMisquotations(entries: string[]): string[] {
  const verseTexts = readSourceJson(SOURCES.simpleText);
  const exemptIndexes = CROSS_REFERENCE_VERSE_KEYS.map(parseVerseIndex);
  return entries.map((entry, verseIndex) =>
    !exemptIndexes.includes(verseIndex) && hasMisquotation(entry, String(verseTexts[verseIndex]))
      ? ''
      : entry,
  );
}
