import { readBundledText } from '@remembrance/content/editions/edition-text';
import { getEdition } from '@remembrance/content/editions/editions';
import { nodeContentReader } from '@remembrance/content/files/node-content-reader';

import { readSourceEntries } from '../../../content/build/editions/build-edition-text';
import { rejectImportFile } from '../../../content/build/editions/edition-builder';
import { parseVerseIndex, readErrata } from '../../../content/build/editions/errata';
import { readReferenceJson } from '../read-reference';

const EDITION_ID = 'en-sahih';

interface LaterEdition {
  suras: { ayas: { translation: string }[] }[];
}

/** Keeps the case of the letters. The later edition adds footnotes and diacritics, and writes "dh" as "ḍ". */
function toComparableText(text: string): string {
  const words = text
    .replace(/<fn.*?<\/fn>/g, '')
    .replaceAll('ḍ', 'dh')
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[A-Za-z']+/g);
  return ` ${words?.join(' ')} `;
}

/** Counts the verses that the app corrects, and checks each correction against the later Saheeh International. */
export async function verifyTranslation(): Promise<string[]> {
  const sourceEntries = await readSourceEntries(getEdition(EDITION_ID).source, rejectImportFile);
  const entries = await readBundledText(EDITION_ID, nodeContentReader);
  const correctedEntries = entries.filter((entry, verseIndex) => entry !== sourceEntries[verseIndex]);
  console.log(`translation-corrections: ${correctedEntries.length}`);

  const { suras } = readReferenceJson<LaterEdition>('quran/saheeh-v1.1.1.json');
  const laterEntries = suras.flatMap(({ ayas }) =>
    ayas.map(({ translation }) => toComparableText(translation)),
  );
  return (readErrata(EDITION_ID).corrections ?? [])
    .filter(
      ([verseKey, , correction]) =>
        !laterEntries[parseVerseIndex(verseKey)]?.includes(toComparableText(correction)),
    )
    .map(
      ([verseKey, , correction]) => `The later edition lacks the correction "${correction}" at ${verseKey}`,
    );
}
