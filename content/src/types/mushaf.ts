import type { VerseReference } from './quran';

/** A word or a verse ornament. */
export interface Token {
  text: string;
  /** In multiples of the font size. */
  widthEm: number;
}

/** The part of one verse that is on one line. */
export interface LineSegment extends VerseReference {
  words: Token[];
  /** The zero-based index in the verse of the first of `words`. */
  firstWordIndex: number;
  /** Null unless the verse ends on this line. */
  ornament: Token | null;
}

export interface TextLine {
  kind: 'text';
  segments: LineSegment[];
  isCentered: boolean;
  tokenCount: number;
  /** The sum of the widths of its tokens. */
  widthEm: number;
}

export type MushafLine = { kind: 'banner' | 'basmala'; surah: number } | TextLine;

/** One stored line. The lines of a page consume its tokens in order. Widths are in hundredths of an em. */
export type LineLayout =
  | [kind: 'banner', surah: number]
  | [kind: 'basmala', surah: number]
  | [kind: 'justified' | 'centered', tokenWidths: number[]];

/** How a mushaf divides the verses into pages. No verse spans two pages. */
export interface Pagination {
  /** The verse index of the first verse of each page. */
  pageStartIndexes: number[];
}

/** The pages of a mushaf, measured in one font. */
export interface MushafLayout extends Pagination {
  /** Each is a `LineLayout[]` as JSON, so that only the pages that are shown are parsed. */
  pages: string[];
}

/** The data file of a mushaf edition. Its text is legible only in the edition's fonts. */
export interface MushafData extends MushafLayout {
  /** The tokens of each verse, joined by TOKEN_SEPARATOR. The last is the ornament. */
  verses: string[];
  hasPageFonts: boolean;
  /** Null if the edition's fonts have no basmala line. */
  basmala: string | null;
}

export const TOKEN_SEPARATOR = '|';
export const WIDTH_UNITS_PER_EM = 100;

export const MUSHAF_IDS = ['mushaf-madinah', 'mushaf-indopak'] as const;
export type MushafId = (typeof MUSHAF_IDS)[number];

/** A word by its zero-based index in a verse. */
export interface WordPosition extends VerseReference {
  wordIndex: number;
}
