import type { Edition, EditionText } from '../../src/types/edition';
import { buildDigitalKhattFiles } from '../mushaf/digital-khatt-edition';
import { buildMadinahFiles } from '../mushaf/madinah-edition';
import { buildEditionText } from './build-edition-text';
import type { BuiltFile, ImportFileReader } from './edition-builder';

/** A download reports progress and resumes by whole files. */
const PART_BYTE_COUNT = 128_000;

function* splitText(editionText: EditionText): Generator<BuiltFile> {
  const partCount = Math.ceil(Buffer.byteLength(editionText.join('')) / PART_BYTE_COUNT);
  const entryCount = Math.ceil(editionText.length / partCount);
  for (let startIndex = 0; startIndex < editionText.length; startIndex += entryCount) {
    const entries = editionText.slice(startIndex, startIndex + entryCount);
    yield { name: `${startIndex}.json`, content: JSON.stringify(entries) };
  }
}

/** Yields the files that a phone downloads for `edition`. */
export async function* buildEditionFiles(
  edition: Edition,
  readImportFile: ImportFileReader,
): AsyncGenerator<BuiltFile> {
  const { source } = edition;
  if (source.format === 'madinahPageFonts') yield* buildMadinahFiles();
  else if (source.format === 'digitalKhatt') yield* buildDigitalKhattFiles(source, readImportFile);
  else yield* splitText(await buildEditionText(edition, readImportFile));
}
