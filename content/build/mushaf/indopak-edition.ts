import { TOKEN_SEPARATOR, type MushafData } from '../../src/types/mushaf';
import { createLayout } from './create-layout';
import { loadFontMetrics } from './font-metrics';
import { placeVerses, type WordCorpus, type WordRangeLayout } from './word-range-layout';

/** Returns the 610 pages of the 15-line IndoPak mushaf, measured in the font `fontData`. */
export async function createIndoPakEdition(
  fontData: Uint8Array,
  corpus: WordCorpus,
  layout: WordRangeLayout,
): Promise<MushafData> {
  const font = await loadFontMetrics(fontData, 'The IndoPak font');
  const placement = placeVerses(corpus, layout);
  return {
    ...createLayout(
      placement,
      placement.verses.map(({ tokens }) => tokens.map(font.measureText)),
    ),
    verses: placement.verses.map(({ tokens }) => tokens.join(TOKEN_SEPARATOR)),
    hasPageFonts: false,
    basmala: corpus.basmalas[0] ?? null,
  };
}
