import type { LocalizedText } from './language';

/** The pages of the Madinah mushaf. */
export const PAGE_COUNT = 604;

export interface VerseReference {
  surah: number;
  ayah: number;
}

export interface Verse extends VerseReference {
  /** KFGQPC encoding, without the verse number. Only the Uthmanic Hafs font renders it correctly. */
  text: string;
}

export interface Surah {
  number: number;
  /** Without the word "Surah". */
  name: LocalizedText;
  /** The English meaning of the name. */
  meaning: string;
  verseCount: number;
  revelation: 'meccan' | 'medinan';
}

export type TafsirId = 'muyassar' | 'jalalayn';

/** One commentary on the verses from `firstAyah` to `lastAyah`. */
export interface TafsirEntry {
  tafsirId: TafsirId;
  firstAyah: number;
  lastAyah: number;
  text: string;
}

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface VerseMatch extends VerseReference {
  field: 'text' | 'translation';
  /** What matched, for `listMatchRanges`. */
  patterns: RegExp[];
}
