import { nodeContentReader } from '@remembrance/content/files/node-content-reader';
import { VERSE_COUNT } from '@remembrance/content/quran/quran-format';
import {
  findVerseMatches,
  loadVerseSearchIndex,
  type VerseSearchIndex,
} from '@remembrance/content/quran/search-verses';
import { getVerse } from '@remembrance/content/quran/verses';
import { normalizeSearchText } from '@remembrance/content/text/normalize';
import type { ArabicVerse } from '@remembrance/content/types/quran';

import { readReferenceJson } from '../read-reference';

/** A verse of the King Fahd Complex (KFGQPC). `aya_text` ends with the verse number. */
interface ReferenceVerse {
  sora: number;
  aya_no: number;
  aya_text: string;
}

/** Removes white space, tatweel and the verse number. Every letter and mark remains. */
function removeLayoutCharacters(text: string): string {
  return text.replace(/[\s\u0640\u0660-\u0669]/g, '');
}

/** Omits the seatless hamza, which in 2:72 is a letter in one encoding and a combining mark in the other. */
function toLetters(text: string): string {
  return normalizeSearchText(removeLayoutCharacters(text)).replaceAll('ء', '');
}

const CHECKS: Record<
  string,
  (reference: ReferenceVerse, verse: ArabicVerse, searchIndex: VerseSearchIndex) => boolean
> = {
  'identical-verses': ({ aya_text }, { text }) =>
    removeLayoutCharacters(text) === removeLayoutCharacters(aya_text),
  // The two encodings use different code points for their marks.
  'shared-verses-with-identical-letters': ({ aya_text }, { standardText }) =>
    toLetters(standardText) === toLetters(aya_text),
  'pasted-verses-found': ({ sora, aya_no, aya_text }, _verse, searchIndex) =>
    findVerseMatches(searchIndex, searchIndex.parseQuery(aya_text)).some(
      ({ surah, ayah }) => surah === sora && ayah === aya_no,
    ),
};

export async function verifyVerses(): Promise<string[]> {
  const verses = readReferenceJson<ReferenceVerse[]>('quran/hafsData_v18.json');
  if (verses.length !== VERSE_COUNT)
    return [`Expected ${VERSE_COUNT} reference verses, received ${verses.length}`];
  const searchIndex = await loadVerseSearchIndex('en', nodeContentReader);
  const versePairs = await Promise.all(
    verses.map(
      async (reference) =>
        [reference, await getVerse(reference.sora, reference.aya_no, nodeContentReader)] as const,
    ),
  );
  return Object.entries(CHECKS).flatMap(([checkName, isCorrect]) => {
    const failedVerses = versePairs.filter(([reference, verse]) => !isCorrect(reference, verse, searchIndex));
    console.log(`${checkName}: ${verses.length - failedVerses.length}`);
    return failedVerses.map(([{ sora, aya_no }]) => `${checkName} fails at ${sora}:${aya_no}`);
  });
}
