import { VERSE_COUNT, type QuranMetadata } from '../../src/quran/quran-format';
import { copyGeneratedFile, writeGeneratedJson, writeGeneratedText } from '../files';
import { createMetadata } from './create-metadata';
import { assertCount, readSourceJson, resolveVerifiedSource, SOURCES } from './sources';

/** Writes one file per surah, and a module of loaders, because Metro resolves only literal paths. */
function writeVerses(encoding: string, entries: string[], { surahStartIndexes }: QuranMetadata): void {
  assertCount(`${encoding} entries`, entries.length, VERSE_COUNT);
  const loaders = surahStartIndexes.map((startIndex, surahIndex) => {
    const fileName = `${surahIndex + 1}.json`;
    writeGeneratedJson(
      `quran/${encoding}/${fileName}`,
      entries.slice(startIndex, surahStartIndexes[surahIndex + 1]),
    );
    return `  () => require('./${fileName}'),\n`;
  });
  writeGeneratedText(`quran/${encoding}/loaders.js`, `module.exports = [\n${loaders.join('')}];\n`);
}

export function buildQuran(): void {
  const metadata = createMetadata();
  writeGeneratedJson('quran/metadata.json', metadata);

  const displayTexts = readSourceJson(SOURCES.displayText);
  const standardTexts = readSourceJson<{ text: string }[]>(SOURCES.standardText).map(({ text }) => text);
  writeVerses('display', displayTexts, metadata);
  writeVerses('standard', standardTexts, metadata);

  copyGeneratedFile(resolveVerifiedSource(SOURCES.font), 'fonts/uthmanic-hafs.ttf');
}
