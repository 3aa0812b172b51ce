import { getPageStart, toVerseIndex } from '../../src/quran/positions';
import { VERSE_COUNT } from '../../src/quran/quran-format';
import {
  DISPLAY_TEXT_FILE_ID,
  getSurahFileId,
  type SurahFile,
  type VerseEncodings,
} from '../../src/quran/text-files';
import type { MushafLayout } from '../../src/types/mushaf';
import { writeAsset } from '../assets';
import { copyGeneratedFile, writeGeneratedJson } from '../files';
import { createBundledLayout } from '../mushaf/bundled-layout';
import { createMetadata } from './create-metadata';
import { listEmbeddedReferences } from './embedded-references';
import { assertCount, readSourceJson, readStandardTexts, resolveVerifiedSource, SOURCES } from './sources';

/** Reads the generated metadata, which must be written first. */
function writeEmbeddedVerses(verses: VerseEncodings[]): void {
  const entries = listEmbeddedReferences().map((reference) => [
    `${reference.surah}:${reference.ayah}`,
    verses[toVerseIndex(reference)],
  ]);
  writeGeneratedJson('quran/embedded-verses.json', Object.fromEntries(entries));
}

/** Returns, by page number, the layouts of the pages whose first verse is in `surah`. */
function selectPageLayouts(
  { pages, pageStartIndexes }: MushafLayout,
  surah: number,
): SurahFile['pageLayouts'] {
  const entries = pages.map((pageLayout, index) => [index + 1, pageLayout] as const);
  return Object.fromEntries(
    entries.filter(([page]) => getPageStart(page, { pageStartIndexes }).surah === surah),
  );
}

export async function buildQuran(): Promise<void> {
  const metadata = createMetadata();
  writeGeneratedJson('quran/metadata.json', metadata);

  const displayTexts = readSourceJson(SOURCES.displayText);
  const standardTexts = readStandardTexts();
  assertCount('display texts', displayTexts.length, VERSE_COUNT);
  assertCount('standard texts', standardTexts.length, VERSE_COUNT);
  const verses = displayTexts.map((text, index): VerseEncodings => [text, String(standardTexts[index])]);

  const layout = await createBundledLayout();
  metadata.surahStartIndexes.forEach((startIndex, surahIndex, startIndexes) => {
    const file: SurahFile = {
      verses: verses.slice(startIndex, startIndexes[surahIndex + 1]),
      pageLayouts: selectPageLayouts(layout, surahIndex + 1),
    };
    writeAsset(getSurahFileId(surahIndex + 1), JSON.stringify(file));
  });
  writeAsset(DISPLAY_TEXT_FILE_ID, JSON.stringify(displayTexts));
  writeEmbeddedVerses(verses);

  copyGeneratedFile(resolveVerifiedSource(SOURCES.font), 'fonts/UthmanicHafs.ttf');
}
