import { getVerseEntry, readBundledText } from '@remembrance/content/editions/edition-text';
import { nodeContentReader } from '@remembrance/content/files/node-content-reader';
import { normalizeSearchText } from '@remembrance/content/text/normalize';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { resolveReferencePath } from '../read-reference';

/** The copies differ by a typing error in some entries. A truncated or misplaced entry shares under half. */
const MIN_SHARED_WORD_RATIO = 0.9;

interface ReferenceEntry {
  sura: number;
  aya: number;
  text: string;
}

function listWords(text: string): string[] {
  return normalizeSearchText(text.replace(/<[^>]*>/g, ' ')).split(' ');
}

function calculateSharedWordRatio(firstWords: Set<string>, secondWords: Set<string>): number {
  return (
    [...firstWords].filter((word) => secondWords.has(word)).length /
    Math.max(firstWords.size, secondWords.size)
  );
}

function classifyEntry(
  actualText: string,
  expectedText: string,
): 'identical' | 'similar' | 'withheld' | 'different' {
  if (actualText === '') return 'withheld';
  const actualWords = listWords(actualText);
  const expectedWords = listWords(expectedText);
  if (actualWords.join('') === expectedWords.join('')) return 'identical';
  return calculateSharedWordRatio(new Set(actualWords), new Set(expectedWords)) >= MIN_SHARED_WORD_RATIO
    ? 'similar'
    : 'different';
}

/** Compares each al-Muyassar entry that the app shows with the copy of King Saud University. */
export async function verifyTafsir(): Promise<string[]> {
  const entries: ReferenceEntry[] = JSON.parse(
    gunzipSync(readFileSync(resolveReferencePath('quran/muyassar.json.gz'))).toString(),
  );
  const muyassar = await readBundledText('ar-muyassar', nodeContentReader);
  const results = entries.map(({ sura, aya, text }) =>
    classifyEntry(getVerseEntry(muyassar, { surah: sura, ayah: aya }), text),
  );
  for (const result of new Set(results)) {
    console.log(`muyassar-${result}: ${results.filter((other) => other === result).length}`);
  }
  const jalalayn = await readBundledText('ar-jalalayn', nodeContentReader);
  const withheldEntries = jalalayn.filter((entry) => entry === '');
  console.log(`jalalayn-withheld: ${withheldEntries.length}`);
  return entries
    .filter((_, index) => results[index] === 'different')
    .map(({ sura, aya }) => `al-Muyassar differs from the reference at ${sura}:${aya}`);
}
