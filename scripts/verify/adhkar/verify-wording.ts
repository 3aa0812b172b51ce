import { formatSource } from '@remembrance/content/adhkar/source-names';
import type { HadithDhikr } from '@remembrance/content/types/adhkar';

import { extractReferenceWords, extractWords, includesUnvowelledWords, includesWords } from './arabic-words';
import { findNarrations, type AdhkarReference } from './reference';

export interface AcceptedDifference {
  entryIds: string[];
  sourceWords: string;
  catalogWords: string;
  reason: string;
}

/** Returns the words of `text` as its source has them, with each of `differences` reverted once. */
function revertDifferences(text: string, differences: AcceptedDifference[]): string {
  return differences
    .reduce(
      (words, { catalogWords, sourceWords }) => words.replace(` ${catalogWords} `, ` ${sourceWords} `),
      ` ${extractWords(text)} `,
    )
    .trim();
}

/** Names the first of `words` at which every one of `sourceTexts` differs. */
function describeMismatch(words: string, sourceTexts: string[]): string {
  const wordList = words.split(' ');
  const prefixes = wordList.map((_, index) => wordList.slice(0, index + 1).join(' '));
  const index = prefixes.findIndex((prefix) => !sourceTexts.some((text) => includesWords(text, prefix)));
  const hasSameLetters = sourceTexts.some((text) => includesUnvowelledWords(text, words));
  return `${hasSameLetters ? 'vowels' : 'letters'} differ at word ${index + 1} (${wordList[index]})`;
}

/** Checks that the first source contains `dhikr.text`, and that each of its `differences` is necessary. */
export function verifyWording(
  dhikr: HadithDhikr,
  reference: AdhkarReference,
  differences: AcceptedDifference[],
): string[] {
  const [source] = dhikr.sources;
  if (source === undefined) return ['sources is empty'];
  const records =
    source.collection === 'hisn-al-muslim' ? reference.hisnEntries : findNarrations(reference, source);
  const sourceTexts = records.map(({ text }) => extractReferenceWords(text));

  function matchesSource(appliedDifferences: AcceptedDifference[]): boolean {
    const words = revertDifferences(dhikr.text, appliedDifferences);
    return sourceTexts.some((text) => includesWords(text, words));
  }

  if (!matchesSource(differences)) {
    const mismatch = describeMismatch(revertDifferences(dhikr.text, differences), sourceTexts);
    return [`${formatSource(source, 'en')}: ${mismatch}`];
  }
  return differences
    .filter((difference) => matchesSource(differences.filter((other) => other !== difference)))
    .map(({ catalogWords }) => `unused accepted difference (${catalogWords})`);
}
