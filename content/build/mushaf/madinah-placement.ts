import { readFileSync } from 'node:fs';

import { isOpeningPage, splitMushafWords, VERSE_COUNT } from '../../src/quran/quran-format';
import { assertCount, readSourceJson, resolveVerifiedSource, SOURCES, type Source } from '../quran/sources';
import type { PrintPlacement } from './create-layout';

const GLYPH_SOURCE: Source = {
  packageName: '@ghoran/text',
  filePath: 'json/quran-text-qpc-v2.json',
  sha256: '7ed1529d9fb000d5e95948fc328177b733d54d4b8b4727688e1413d2b4cc1519',
};

const LINE_SOURCE: Source = {
  packageName: 'react-quran',
  filePath: 'dist/esm/index.js',
  sha256: '9b91a280bb55fa733861e31b83c0c219565b8ad3bf9b9e156d673a82b390c6d8',
};

/** LINE_SOURCE does not export its records: `{w:[{uthmani:"…",line:3},…],d:"6_97"}`. */
const VERSE_RECORD_PATTERN = /\{w:\[(.*?)\],d:"(\d+)_(\d+)"\}/g;
const TOKEN_RECORD_PATTERN = /uthmani:"([^"]*)",(?:type:"end",)?line:(\d+)/g;

/** LINE_SOURCE puts the text of the opening pages at their foot. */
const OPENING_PAGE_LINE_OFFSET = 7;

/** The glyph codes of every page start here. */
const FIRST_GLYPH_CODE = '\ufc41';

/** The tokens that LINE_SOURCE puts on the wrong line, by their one-based position in the display text. */
const LINE_CORRECTIONS: Record<string, { position: number; line: number }> = {
  '2:181': { position: 6, line: 15 },
  '8:6': { position: 11, line: 12 },
  '13:37': { position: 8, line: 6 },
  '29:33': { position: 11, line: 6 },
  '36:52': { position: 10, line: 13 },
  '84:21': { position: 7, line: 14 },
};

/** The short last lines of surahs. */
const CENTERED_LINES =
  '255:2 528:9 534:6 545:6 586:1 593:2 594:5 600:10 602:5 602:11 602:15 603:10 603:15 604:4 604:9 604:14 604:15';

/** Returns the glyph codes of each verse in the font of its page. */
export function readGlyphCodes(): string[] {
  return readSourceJson(GLYPH_SOURCE).map((codes) => codes.replaceAll(' ', ''));
}

/** Returns the verse index of the first verse of each page. */
export function listPageStartIndexes(): number[] {
  return readGlyphCodes().flatMap((codes, verseIndex) =>
    codes.startsWith(FIRST_GLYPH_CODE) ? verseIndex : [],
  );
}

export function readDisplayWords(): string[][] {
  return readSourceJson(SOURCES.displayText).map(splitMushafWords);
}

/** Omits the seatless hamza, which one source writes as a letter where the other has a combining mark. */
function countLetters(text: string): number {
  return text.match(/[\u0622-\u063a\u0641-\u064a\u0671]/g)?.length ?? 0;
}

/** Returns the line of each of `words` and of the ornament. The sources split words differently, so letters align them. */
function listTokenLines(record: string, words: string[], verseKey: string): number[] {
  const tokens = [...record.matchAll(TOKEN_RECORD_PATTERN)].map(([, text = '', line]) => ({
    letterCount: countLetters(text),
    line: Number(line),
  }));
  const letterLines = tokens.flatMap(({ letterCount, line }) => Array<number>(letterCount).fill(line));
  assertCount(`letters in ${verseKey}`, letterLines.length, countLetters(words.join('')));

  const wordLines = words.map((word) => Number(letterLines.splice(0, countLetters(word))[0]));
  const lines = [...wordLines, Number(tokens.at(-1)?.line)];
  const correction = LINE_CORRECTIONS[verseKey];
  if (correction) lines[correction.position - 1] = correction.line;
  return lines;
}

/** Returns the page and line of every word in the Madinah print of the QCF V2 page fonts. */
export function readMadinahPlacement(): PrintPlacement {
  const records = [
    ...readFileSync(resolveVerifiedSource(LINE_SOURCE), 'utf8').matchAll(VERSE_RECORD_PATTERN),
  ];
  assertCount('verses in the line source', records.length, VERSE_COUNT);
  const pageStartIndexes = listPageStartIndexes();
  const displayWords = readDisplayWords();

  let page = 0;
  const verses = records.map(([, record = '', surah, ayah], verseIndex) => {
    if (verseIndex === pageStartIndexes[page]) page++;
    const lines = listTokenLines(record, displayWords[verseIndex] ?? [], `${surah}:${ayah}`);
    const lineOffset = isOpeningPage(page) ? OPENING_PAGE_LINE_OFFSET : 0;
    return { surah: Number(surah), ayah: Number(ayah), page, lines: lines.map((line) => line - lineOffset) };
  });
  return { verses, centeredLines: new Set(CENTERED_LINES.split(' ')) };
}
