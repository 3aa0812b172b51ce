import type { ArabicVerse } from '../types/quran';
import type { VerseEncodings } from './text-files';

/**
 * The embedded verses are those of Al-Fatihah, the adhkar catalog and the card pools. They are a module, so Home,
 * widgets and notifications read no file for them. Returns null for any other verse.
 */
export function findEmbeddedVerse(surah: number, ayah: number): ArabicVerse | null {
  const entries: Record<string, VerseEncodings> = require('../../generated/quran/embedded-verses.json');
  const entry = entries[`${surah}:${ayah}`];
  return entry === undefined ? null : { surah, ayah, text: entry[0], standardText: entry[1] };
}

export function getEmbeddedVerse(surah: number, ayah: number): ArabicVerse {
  const verse = findEmbeddedVerse(surah, ayah);
  if (verse === null)
    throw new RangeError(`surah and ayah must identify an embedded verse, received ${surah}:${ayah}`);
  return verse;
}

export function getBasmala(): ArabicVerse {
  return getEmbeddedVerse(1, 1);
}
