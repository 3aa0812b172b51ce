import { VERSE_COUNT } from '../../src/quran/quran-format';
import type { Edition, EditionText, TextSource } from '../../src/types/edition';
import { assertCount, readSourceJson } from '../quran/sources';
import type { ImportFileReader } from './edition-builder';
import { readKemenag } from './read-kemenag';

async function readSourceEntries(source: TextSource, readImportFile: ImportFileReader): Promise<string[]> {
  switch (source.format) {
    case 'tanzil':
      return readSourceJson({ packageName: '@ghoran/translation', ...source });
    case 'kemenag':
      return readKemenag()[source.field];
    case 'tafsirCenter': {
      const { items }: { items: { text: string }[] } = JSON.parse(String(await readImportFile(source)));
      return items.map(({ text }) => text);
    }
  }
}

export async function buildEditionText(
  edition: Edition,
  source: TextSource,
  readImportFile: ImportFileReader,
): Promise<EditionText> {
  const entries = await readSourceEntries(source, readImportFile);
  assertCount(`${edition.id} entries`, entries.length, VERSE_COUNT);
  return entries;
}
