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

/** A verse in both encodings. */
export interface ArabicVerse extends Verse {
  /** Standard Unicode, for any font: sharing, copying, screen readers, notifications and widgets. */
  standardText: string;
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

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface VerseMatch extends VerseReference {
  /** The translation or transliteration that matched, or null for the Arabic text. */
  editionId: string | null;
  /** Returns the ordered, disjoint ranges of the matched words in the verse's `text` of that edition. */
  listRanges: (text: string) => TextRange[];
}
