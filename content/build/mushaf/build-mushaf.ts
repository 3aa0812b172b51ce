import { readFileSync } from 'node:fs';

import { PAGE_LAYOUTS_FILE_ID } from '../../src/quran/text-files';
import { PAGE_COUNT } from '../../src/types/quran';
import { writeAsset } from '../assets';
import { assertCount, resolveVerifiedSource, SOURCES } from '../quran/sources';
import { createLayout } from './create-layout';
import { loadFontMetrics } from './font-metrics';
import { readDisplayWords, readMadinahPlacement } from './madinah-placement';

/** Every ornament of the bundled font has the width of this one. */
const FIRST_ORNAMENT = '\ufc00';

/** Writes the pages of the Madinah mushaf, measured in the bundled Quran font. */
export async function buildMushaf(): Promise<void> {
  const font = await loadFontMetrics(
    readFileSync(resolveVerifiedSource(SOURCES.font)),
    SOURCES.font.filePath,
  );
  const verseTokens = readDisplayWords().map((words) => [...words, FIRST_ORNAMENT]);
  const { pages } = createLayout(
    readMadinahPlacement(),
    verseTokens.map((tokens) => tokens.map(font.measureText)),
  );
  assertCount('pages', pages.length, PAGE_COUNT);
  writeAsset(PAGE_LAYOUTS_FILE_ID, JSON.stringify(pages));
}
