import { loadLanguageFile } from '@remembrance/content/adhkar/language-files';
import type { HadithDhikr } from '@remembrance/content/types/adhkar';
import { LANGUAGES } from '@remembrance/content/types/language';

import { findConsonantMismatch } from '../../../content/build/consonants';

/** Checks that the phrases join to `text`, and that each has its own transliteration and meaning. */
export function verifyPhrases({ text, phrases, wordingId }: HadithDhikr): string[] {
  const failures: string[] = [];
  if (phrases.map((phrase) => phrase.text).join(' ') !== text) failures.push('phrases do not join to text');
  for (const phrase of phrases) {
    const word = findConsonantMismatch(phrase.text, phrase.transliteration);
    if (word !== null) failures.push(`the consonants of the transliteration differ at ${word}`);
  }
  for (const language of LANGUAGES) {
    const meanings = loadLanguageFile('meanings', language)[wordingId];
    if (meanings !== undefined && meanings.length !== phrases.length) {
      failures.push(`expected ${phrases.length} meanings in ${language}, received ${meanings.length}`);
    }
  }
  return failures;
}
