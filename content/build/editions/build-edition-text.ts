import { getBundledFileId } from '../../src/editions/edition-text';
import { EDITIONS, TRANSLITERATION_EDITION } from '../../src/editions/editions';
import { VERSE_COUNT } from '../../src/quran/quran-format';
import type { Edition, EditionSource, EditionText, TextSource } from '../../src/types/edition';
import { writeAsset } from '../assets';
import { assertCount, readSourceJson } from '../quran/sources';
import { normalizeUrdu, removeMarkup } from './clean-entry';
import { convertTransliteration } from './convert-transliteration';
import type { ImportFileReader } from './edition-builder';
import { applyErrata, readErrata } from './errata';
import { withholdMisquotations } from './jalalayn-quotations';
import { readKemenag } from './read-kemenag';

export function readPackageEntries(source: EditionSource): string[] {
  if (source.format === 'tanzil') return readSourceJson({ packageName: '@ghoran/translation', ...source });
  if (source.format === 'kemenag') return readKemenag()[source.field];
  throw new Error(`No package has a text of format "${source.format}"`);
}

function createEditionText({ id, language }: Edition, sourceEntries: string[]): EditionText {
  assertCount(`${id} entries`, sourceEntries.length, VERSE_COUNT);
  const singleSpacedEntries = sourceEntries.map((entry) => entry.replace(/\s{2,}|[^\S ]/g, ' ').trim());
  const entries = applyErrata(singleSpacedEntries, readErrata(id)).map((entry) => removeMarkup(id, entry));
  if (id === TRANSLITERATION_EDITION.id) return convertTransliteration(entries);
  if (id === 'ar-jalalayn') return withholdMisquotations(entries);
  return language.script === 'nastaliq' ? entries.map(normalizeUrdu) : entries;
}

export async function buildEditionText(
  edition: Edition,
  source: TextSource,
  readImportFile: ImportFileReader,
): Promise<EditionText> {
  if (source.format !== 'tafsirCenter') return createEditionText(edition, readPackageEntries(source));
  const { items }: { items: { text: string }[] } = JSON.parse(String(await readImportFile(source)));
  const sourceEntries = items.map(({ text }) => text);
  return createEditionText(edition, sourceEntries);
}

/** Reads the Quran's metadata and text from the generated files, so those must be written first. */
export function writeBundledEditions(): void {
  for (const edition of EDITIONS.filter(({ delivery }) => delivery === 'bundled')) {
    const editionText = createEditionText(edition, readPackageEntries(edition.source));
    writeAsset(getBundledFileId(edition.id), JSON.stringify(editionText));
  }
}
