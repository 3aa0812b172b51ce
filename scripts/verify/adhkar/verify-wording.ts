import { formatSource } from '@remembrance/content/adhkar/source-names';
import type { DhikrSource, HadithDhikr } from '@remembrance/content/types/adhkar';

import { extractReferenceWords, extractWords, includesUnvowelledWords, includesWords } from './arabic-words';
import { findNarrations, type AdhkarReference } from './reference';

export interface AcceptedDifference {
  entryIds: string[];
  /** "<collection>:<number>" for a difference in that source's `wording`. Absent for one in the entry's `text`. */
  narration?: string;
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

/** Checks that `source` contains `text`, and that each of `differences` is necessary. */
function verifyText(
  text: string,
  source: DhikrSource,
  reference: AdhkarReference,
  differences: AcceptedDifference[],
): string[] {
  const records =
    source.collection === 'hisn-al-muslim' ? reference.hisnEntries : findNarrations(reference, source);
  const sourceTexts = records.map((record) => extractReferenceWords(record.text));

  function matchesSource(appliedDifferences: AcceptedDifference[]): boolean {
    const words = revertDifferences(text, appliedDifferences);
    return sourceTexts.some((sourceText) => includesWords(sourceText, words));
  }

  if (!matchesSource(differences)) {
    const mismatch = describeMismatch(revertDifferences(text, differences), sourceTexts);
    return [`${formatSource(source, 'en')}: ${mismatch}`];
  }
  return differences
    .filter((difference) => matchesSource(differences.filter((other) => other !== difference)))
    .map(({ catalogWords }) => `unused accepted difference (${catalogWords})`);
}

/** Checks `dhikr.text` against the first source, and the `wording` of any other source against that source. */
export function verifyWording(
  dhikr: HadithDhikr,
  reference: AdhkarReference,
  differences: AcceptedDifference[],
): string[] {
  const [firstSource, ...otherSources] = dhikr.sources;
  if (firstSource === undefined) return ['sources is empty'];
  const listDifferences = (narration?: string): AcceptedDifference[] =>
    differences.filter((difference) => difference.narration === narration);
  return [
    ...verifyText(dhikr.text, firstSource, reference, listDifferences()),
    ...otherSources.flatMap((source) =>
      source.collection === 'hisn-al-muslim' || source.wording === undefined
        ? []
        : verifyText(
            source.wording,
            source,
            reference,
            listDifferences(`${source.collection}:${source.number}`),
          ),
    ),
  ];
}
