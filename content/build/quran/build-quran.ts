import { VERSE_COUNT, type EditionName, type QuranMetadata } from '../../src/quran/quran-format';
import type { TafsirId } from '../../src/types/quran';
import { copyGeneratedFile, writeGeneratedJson, writeGeneratedText } from '../files';
import { createMetadata } from './create-metadata';
import { createSearchIndex } from './create-search-index';
import { readTransliteration } from './read-transliteration';
import { assertCount, readSourceJson, resolveVerifiedSource, SOURCES } from './sources';
import { isDefectiveEntry } from './tafsir-defects';

/** Returns the entries of `tafsirId`, with an empty string for each defective one. */
function readTafsir(tafsirId: TafsirId, verseKeys: string[], simpleTexts: string[]): string[] {
  return readSourceJson(SOURCES[tafsirId]).map((entry, index) =>
    isDefectiveEntry(tafsirId, entry, String(verseKeys[index]), String(simpleTexts[index])) ? '' : entry,
  );
}

function readEditions({ surahs }: QuranMetadata, simpleTexts: string[]): Record<EditionName, string[]> {
  const verseKeys = surahs.flatMap(({ number, verseCount }) =>
    Array.from({ length: verseCount }, (_, index) => `${number}:${index + 1}`),
  );
  return {
    display: readSourceJson(SOURCES.displayText),
    standard: readSourceJson<{ text: string }[]>(SOURCES.standardText).map((verse) => verse.text),
    translation: readSourceJson(SOURCES.translation),
    transliteration: readTransliteration(verseKeys),
    muyassar: readTafsir('muyassar', verseKeys, simpleTexts),
    jalalayn: readTafsir('jalalayn', verseKeys, simpleTexts),
  };
}

/** Writes one file per surah, and a module of loaders, because Metro resolves only literal paths. */
function writeEdition(edition: string, entries: string[], { surahStartIndexes }: QuranMetadata): void {
  assertCount(`${edition} entries`, entries.length, VERSE_COUNT);
  const loaders = surahStartIndexes.map((startIndex, surahIndex) => {
    const fileName = `${surahIndex + 1}.json`;
    writeGeneratedJson(
      `quran/${edition}/${fileName}`,
      entries.slice(startIndex, surahStartIndexes[surahIndex + 1]),
    );
    return `  () => require('./${fileName}'),\n`;
  });
  writeGeneratedText(`quran/${edition}/loaders.js`, `module.exports = [\n${loaders.join('')}];\n`);
}

export function buildQuran(): void {
  const metadata = createMetadata();
  writeGeneratedJson('quran/metadata.json', metadata);

  const simpleTexts = readSourceJson(SOURCES.simpleText);
  const editions = readEditions(metadata, simpleTexts);
  for (const [edition, entries] of Object.entries(editions)) writeEdition(edition, entries, metadata);

  const { texts, modernSpellings } = createSearchIndex(editions.display, simpleTexts);
  writeGeneratedJson('quran/search/arabic.json', texts);
  writeGeneratedJson('quran/search/modern-spellings.json', modernSpellings);
  // Hermes stores equal strings once, so this copy of the translation adds only its array to the bytecode.
  writeGeneratedJson('quran/search/english.json', editions.translation);

  copyGeneratedFile(resolveVerifiedSource(SOURCES.font), 'fonts/uthmanic-hafs.ttf');
}
