import { MUSHAF_DATA_FILE_NAME, TEXT_FONT_FILE_NAME } from '../../src/quran/mushaf-files';
import type { DigitalKhattSource } from '../../src/types/edition';
import { TOKEN_SEPARATOR, type MushafData } from '../../src/types/mushaf';
import type { BuiltFile, ImportFileReader } from '../editions/edition-builder';
import { createLayout } from './create-layout';
import { loadFontMetrics } from './font-metrics';
import { placeVerses, type WordCorpus } from './word-range-layout';

/** Yields the font of a mushaf in the DigitalKhatt format, and its pages measured in that font. */
export async function* buildDigitalKhattFiles(
  source: DigitalKhattSource,
  readImportFile: ImportFileReader,
): AsyncGenerator<BuiltFile> {
  const fontData = await readImportFile(source.font);
  const corpus: WordCorpus = JSON.parse(String(await readImportFile(source.corpus)));
  const placement = placeVerses(corpus, JSON.parse(String(await readImportFile(source.layout))));
  const font = await loadFontMetrics(fontData, source.font.url);
  const verseWidthsEm = placement.verses.map(({ tokens }) => tokens.map(font.measureText));
  const data: MushafData = {
    ...createLayout(placement, verseWidthsEm),
    verses: placement.verses.map(({ tokens }) => tokens.join(TOKEN_SEPARATOR)),
    hasPageFonts: false,
    basmala: corpus.basmalas[0] ?? null,
  };
  yield { name: TEXT_FONT_FILE_NAME, content: fontData };
  yield { name: MUSHAF_DATA_FILE_NAME, content: JSON.stringify(data) };
}
