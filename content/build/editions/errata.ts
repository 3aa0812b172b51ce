import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { toVerseIndex } from '../../src/quran/positions';

/** A verse key is "<surah>:<ayah>". */
export interface Errata {
  corrections?: [verseKey: string, misprint: string, correction: string][];
  /** The keys of the verses that cannot be corrected, by defect. */
  withheld?: Partial<Record<'truncated' | 'misplaced' | 'garbled', string[]>>;
}

export function readErrata(editionId: string): Errata {
  const errataPath = path.join(__dirname, 'errata', `${editionId}.json`);
  return existsSync(errataPath) ? JSON.parse(readFileSync(errataPath, 'utf8')) : {};
}

export function parseVerseIndex(verseKey: string): number {
  const [surah, ayah] = verseKey.split(':');
  return toVerseIndex({ surah: Number(surah), ayah: Number(ayah) });
}

/** Empties each withheld entry. Throws unless each misprint occurs exactly once in its verse. */
export function applyErrata(sourceEntries: string[], { corrections = [], withheld = {} }: Errata): string[] {
  const entries = [...sourceEntries];
  for (const [verseKey, misprint, correction] of corrections) {
    const verseIndex = parseVerseIndex(verseKey);
    const segments = String(entries[verseIndex]).split(misprint);
    if (segments.length !== 2)
      throw new Error(`Expected "${misprint}" once in ${verseKey}, received ${segments.length - 1} matches`);
    entries[verseIndex] = segments.join(correction);
  }
  for (const verseKey of Object.values(withheld).flat()) entries[parseVerseIndex(verseKey)] = '';
  return entries;
}
