import { VERSE_COUNT } from '../../src/quran/quran-format';
import { assertCount } from '../quran/sources';
import type { PrintPlacement, VersePlacement } from './create-layout';

const END_OF_AYAH = '\u06dd';

/** The text of a mushaf in the DigitalKhatt format. `words` includes the verse ornaments. */
export interface WordCorpus {
  words: string[];
  basmalas: string[];
}

/** A layout in the DigitalKhatt format. A text line is a one-based, inclusive range of the corpus's words. */
export interface WordRangeLayout {
  centeredAyahLines: [page: number, line: number][];
  pages: ([kind: 'surah_name' | 'basmallah', surah: number] | [firstWord: number, lastWord: number])[][];
}

interface PlacedVerse extends VersePlacement {
  tokens: string[];
}

/** Groups the words of `corpus` into verses, each with its page and lines in `layout`. */
export function placeVerses(
  corpus: WordCorpus,
  layout: WordRangeLayout,
): Omit<PrintPlacement, 'verses'> & { verses: PlacedVerse[] } {
  const verses: PlacedVerse[] = [];
  let verse: Omit<PlacedVerse, 'page'> = { surah: 1, ayah: 1, tokens: [], lines: [] };
  layout.pages.forEach((lines, pageIndex) =>
    lines.forEach(([start, end], lineIndex) => {
      if (typeof start === 'string') {
        verse = { surah: end, ayah: 1, tokens: [], lines: [] };
        return;
      }
      for (const token of corpus.words.slice(start - 1, end)) {
        verse.tokens.push(token);
        verse.lines.push(lineIndex + 1);
        if (!token.startsWith(END_OF_AYAH)) continue;
        verses.push({ ...verse, page: pageIndex + 1 });
        verse = { surah: verse.surah, ayah: verse.ayah + 1, tokens: [], lines: [] };
      }
    }),
  );
  assertCount('verses in the layout', verses.length, VERSE_COUNT);
  return { verses, centeredLines: new Set(layout.centeredAyahLines.map((position) => position.join(':'))) };
}
