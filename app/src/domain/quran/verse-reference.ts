import type { VerseReference } from '@remembrance/content/types/quran';

export function isSameVerse(first: VerseReference | null, second: VerseReference): boolean {
  return first?.surah === second.surah && first.ayah === second.ayah;
}

/** Writes "2:255". */
export function toVerseKey({ surah, ayah }: VerseReference): string {
  return `${surah}:${ayah}`;
}
