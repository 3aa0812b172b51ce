import { truncateWords } from '../../domain/adhkar/truncate-words';

const VOWEL_MARKS = /[\u064b-\u0652\u0670]/g;
const LABEL_WORD_COUNT = 6;

/** Returns the opening of a phrase without vowel marks, for a chip or a row. */
export function formatPhraseLabel(text: string): string {
  return truncateWords(text, LABEL_WORD_COUNT).replace(VOWEL_MARKS, '');
}
