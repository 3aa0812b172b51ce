import { getTextDirection } from '../../domain/adhkar/text-direction';
import { truncateWords } from '../../domain/adhkar/truncate-words';

const VOWEL_MARKS = /[\u064b-\u0652\u0670]/g;
const LABEL_WORD_COUNT = 10;

/** Keeps a final ellipsis or full stop at the end of an Arabic label in the English layout. */
const RIGHT_TO_LEFT_MARK = '\u200f';

/** Returns the opening of a phrase without vowel marks, for a chip or a row. */
export function formatPhraseLabel(text: string): string {
  const label = truncateWords(text, LABEL_WORD_COUNT).replace(VOWEL_MARKS, '');
  return getTextDirection(label) === 'rtl' ? label + RIGHT_TO_LEFT_MARK : label;
}
