import { getTextDirection } from '../../domain/adhkar/text-direction';
import { truncateText } from '../../domain/adhkar/truncate-text';

const VOWEL_MARKS = /[\u064b-\u0652\u0670]/g;

/** Keeps a final ellipsis or full stop at the end of an Arabic label in the English layout. */
const RIGHT_TO_LEFT_MARK = '\u200f';

/** Returns the opening of a phrase without vowel marks, for a chip or a title. */
export function formatPhraseLabel(text: string, maxLength: number): string {
  const label = truncateText(text, maxLength).replace(VOWEL_MARKS, '');
  return getTextDirection(label) === 'rtl' ? label + RIGHT_TO_LEFT_MARK : label;
}
