import { parse } from 'papaparse';

import { sortBy } from '../collections/sort-by';
import { MAX_TIMETABLE_BYTES, TimetableImportError, type Grid } from './import-types';
import { parseTimeCell } from './parse-time-cell';

const SAMPLE_CHARACTER_COUNT = 6000;
/** Whitespace, except before the marker of a 12-hour time. */
const WORD_SEPARATOR = /\s+(?!\s|(?:[ap]\.?m\.?|[صم])(?:\s|$))/i;

/** Without a quote character, a ditto mark is read as a cell. */
const SPLITTERS: ((text: string) => Grid)[] = [
  ...['"', '\0'].flatMap((quoteChar) =>
    ['\t', ';', ',', '|', '،', '؛'].map(
      (delimiter) => (text: string) => parse<string[]>(text, { delimiter, quoteChar }).data,
    ),
  ),
  (text) => text.split('\n').map((line) => line.trim().split(WORD_SEPARATOR)),
];

function countTimeCells(grid: Grid): number {
  return grid.flat().filter((cell) => parseTimeCell(cell, true).length > 0).length;
}

/** Splits CSV, TSV or pasted text with the separator that produces the most times. */
export function readTextGrid(text: string): Grid {
  if (text.length > MAX_TIMETABLE_BYTES) throw new TimetableImportError('tooLarge');
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const sampleText = normalizedText.slice(0, SAMPLE_CHARACTER_COUNT);
  const [splitText] = sortBy(SPLITTERS, (splitter) => -countTimeCells(splitter(sampleText)));
  return splitText?.(normalizedText) ?? [];
}
