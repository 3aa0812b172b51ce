import type { TextRange } from '../types/quran';
import { splitWords } from './language-rules';
import { toConsonantKey, toSoundKey } from './spelling';

// Ranges are whole words, because a style change inside a word breaks its joining on phones.
const WORD = /[\p{L}\p{M}\p{Cf}‘]+(?:['’][\p{L}\p{M}]+)*/gu;

interface WordRange extends TextRange {
  normalizedWord: string;
}

function listWordRanges(text: string): WordRange[] {
  return [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
    start: index,
    end: index + word.length,
    normalizedWord: splitWords(word).join(''),
  }));
}

/** Joins the `ranges` that only a space or hyphen separates. */
function joinRanges(ranges: TextRange[]): TextRange[] {
  const joinedRanges: TextRange[] = [];
  for (const { start, end } of ranges) {
    const previousRange = joinedRanges.at(-1);
    if (previousRange?.end === start - 1) previousRange.end = end;
    else joinedRanges.push({ start, end });
  }
  return joinedRanges;
}

function toConsonants(normalizedWord: string): string {
  return toConsonantKey(toSoundKey(normalizedWord));
}

export function findWordRanges(text: string, normalizedWords: string[]): TextRange[] {
  return joinRanges(
    listWordRanges(text).filter(({ normalizedWord }) => normalizedWords.includes(normalizedWord)),
  );
}

/** Compares consonants, because the mushaf does not spell every word as `normalizedWords` do. */
export function findRecitedWordRanges(text: string, normalizedWords: string[]): TextRange[] {
  const keys = new Set(normalizedWords.map(toConsonants));
  return joinRanges(
    listWordRanges(text).filter(({ normalizedWord }) => keys.has(toConsonants(normalizedWord))),
  );
}

/** Returns the range of the first words of `text` that contain `consonantKey`, or null. */
export function findPhraseRange(text: string, consonantKey: string): TextRange | null {
  const consonants = listWordRanges(text).flatMap((range) =>
    [...toConsonants(range.normalizedWord)].map((letter) => ({ letter, range })),
  );
  // A key has one letter where a word ends with the letter that starts the next.
  const pattern = new RegExp([...consonantKey].join('+'));
  const match = pattern.exec(consonants.map(({ letter }) => letter).join(''));
  if (match === null) return null;
  // A repeated first letter belongs to the word before the phrase.
  const first = consonants[match.index + Number(match[0][0] === match[0][1])];
  const last = consonants[match.index + match[0].length - 1];
  return first && last ? { start: first.range.start, end: last.range.end } : null;
}
