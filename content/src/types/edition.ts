import type { LocalizedText } from './language';

/** A writing system, which decides a text's font and direction. */
export type Script = 'latin' | 'cyrillic' | 'arabic' | 'persian' | 'nastaliq' | 'bengali' | 'devanagari';

export interface EditionLanguage {
  /** ISO 639-1. */
  code: string;
  name: LocalizedText;
  nativeName: string;
  script: Script;
}

/** A pinned file that is not on npm. */
export interface ImportFile {
  url: string;
  sha256: string;
}

export type TextSource =
  | { format: 'tanzil'; filePath: string; sha256: string }
  | { format: 'kemenag'; field: 'translation' | 'tafsir' | 'transliteration' }
  | ({ format: 'tafsirCenter' } & ImportFile);

export interface DigitalKhattSource {
  format: 'digitalKhatt';
  font: ImportFile;
  corpus: ImportFile;
  layout: ImportFile;
}

export type EditionSource = TextSource | DigitalKhattSource | { format: 'madinahPageFonts' };

export interface EditionPublisher {
  name: LocalizedText;
  licence: LocalizedText;
  url: string;
}

export interface Edition {
  id: string;
  kind: 'translation' | 'transliteration' | 'tafsir' | 'mushaf';
  language: EditionLanguage;
  /** The translator, or the title of the work. */
  name: LocalizedText;
  publisher: EditionPublisher;
  /** Inside the app, or downloaded from the backend, which builds it from npm packages or from imported files. */
  delivery: 'bundled' | 'npm' | 'import';
  source: EditionSource;
}

/** One entry per verse, in mushaf order. A withheld entry is empty. */
export type EditionText = readonly string[];

/** One text for the verses from `firstAyah` to `lastAyah`. */
export interface EditionPassage {
  firstAyah: number;
  lastAyah: number;
  text: string;
}
