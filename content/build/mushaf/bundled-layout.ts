import { readFileSync } from 'node:fs';

import type { MushafLayout } from '../../src/types/mushaf';
import { PAGE_COUNT } from '../../src/types/quran';
import { assertCount, resolveVerifiedSource, SOURCES } from '../quran/sources';
import { createLayout } from './create-layout';
import { loadFontMetrics } from './font-metrics';
import { readDisplayWords, readMadinahPlacement } from './madinah-placement';

/** Every ornament of the bundled font has the width of this one. */
const FIRST_ORNAMENT = '\ufc00';

/** Returns the pages of the Madinah mushaf, measured in the bundled Quran font. */
export async function createBundledLayout(): Promise<MushafLayout> {
  const font = await loadFontMetrics(
    readFileSync(resolveVerifiedSource(SOURCES.font)),
    SOURCES.font.filePath,
  );
  const verseTokens = readDisplayWords().map((words) => [...words, FIRST_ORNAMENT]);
  const layout = createLayout(
    readMadinahPlacement(),
    verseTokens.map((tokens) => tokens.map(font.measureText)),
  );
  assertCount('pages', layout.pages.length, PAGE_COUNT);
  return layout;
}
