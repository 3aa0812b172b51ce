import {
  SIX_BOOK_IDS,
  type Dhikr,
  type DhikrSource,
  type SixBookId,
} from '@remembrance/content/types/adhkar';

import { readReferenceJson } from '../read-reference';
import { includesUnvowelledWords } from './arabic-words';

export interface Narration {
  collection: SixBookId;
  number: number;
  text: string;
  grades: { name: string; grade: string }[];
}

export interface HisnEntry {
  chapter: string;
  text: string;
  /** The book's footnote. */
  source: string;
}

export interface AdhkarReference {
  narrations: Narration[];
  hisnEntries: HisnEntry[];
}

interface HadithRow extends Pick<Narration, 'text' | 'grades'> {
  hadithnumber: number;
  arabicnumber?: number | string;
}

function readNarrations(collection: SixBookId): Narration[] {
  const { hadiths } = readReferenceJson<{ hadiths: HadithRow[] }>(`hadith/ara-${collection}.min.json`);
  return hadiths.map(({ hadithnumber, arabicnumber, text, grades }) => ({
    collection,
    // Muslim's standard number is arabicnumber. A fraction distinguishes the narrations of one number.
    number: Math.trunc(Number(collection === 'muslim' ? arabicnumber : hadithnumber)),
    text,
    grades,
  }));
}

export function readAdhkarReference(): AdhkarReference {
  return {
    narrations: SIX_BOOK_IDS.flatMap(readNarrations),
    hisnEntries: readReferenceJson('adhkar/hisn-al-muslim.json'),
  };
}

/** Returns the narrations with the collection and number of `source`; none for Hisn al-Muslim. */
export function findNarrations(reference: AdhkarReference, source: DhikrSource): Narration[] {
  if (source.collection === 'hisn-al-muslim') return [];
  return reference.narrations.filter(
    ({ collection, number }) => number === source.number && collection === source.collection,
  );
}

/** Tests whether `hisnEntry` has the letters of a hadith entry, or refers to the verses of a Quran entry. */
export function includesDhikr(hisnEntry: HisnEntry, dhikr: Dhikr): boolean {
  if (dhikr.kind === 'hadith') return includesUnvowelledWords(hisnEntry.text.replace('ﷺ', ''), dhikr.text);
  const { surah, firstAyah, lastAyah } = dhikr.passage;
  return hisnEntry.text.includes(`(${surah}:${firstAyah}:${lastAyah})`);
}
