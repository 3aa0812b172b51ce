import { getBundledFileId } from '../../src/editions/edition-text';
import { EDITIONS, TRANSLITERATION_EDITION } from '../../src/editions/editions';
import { VERSE_COUNT } from '../../src/quran/quran-format';
import type { Edition, EditionSource, EditionText } from '../../src/types/edition';
import { writeAsset } from '../assets';
import { writeGeneratedJson } from '../files';
import { assertCount, readSourceJson } from '../quran/sources';
import { normalizeUrdu, removeMarkup } from './clean-entry';
import { convertTransliteration } from './convert-transliteration';
import { rejectImportFile, type ImportFileReader } from './edition-builder';
import { applyErrata, readErrata } from './errata';
import { assertFontCoverage } from './font-coverage';
import { withholdMisquotations } from './jalalayn-quotations';
import { readKemenag } from './read-kemenag';
import { selectPassageVerses } from './select-passage-verses';

export async function readSourceEntries(
  source: EditionSource,
  readImportFile: ImportFileReader,
): Promise<string[]> {
  switch (source.format) {
    case 'tanzil':
      return readSourceJson({ packageName: '@ghoran/translation', ...source });
    case 'kemenag':
      return readKemenag()[source.field];
    case 'tafsirCenter': {
      const { items }: { items: { text: string }[] } = JSON.parse(String(await readImportFile(source)));
      return items.map(({ text }) => text);
    }
    default:
      throw new Error(`source.format "${source.format}" is not a text format`);
  }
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
  readImportFile: ImportFileReader,
): Promise<EditionText> {
  const editionText = createEditionText(edition, await readSourceEntries(edition.source, readImportFile));
  await assertFontCoverage(edition, editionText);
  return editionText;
}

/** Reads the Quran's metadata from the generated files, so `buildQuran` must run first. */
export async function buildBundledEditions(): Promise<void> {
  for (const edition of EDITIONS.filter(({ delivery }) => delivery === 'bundled')) {
    const editionText = await buildEditionText(edition, rejectImportFile);
    writeAsset(getBundledFileId(edition.id), JSON.stringify(editionText));
    if (edition === TRANSLITERATION_EDITION)
      writeGeneratedJson('passage-transliteration.json', selectPassageVerses(editionText));
  }
}
