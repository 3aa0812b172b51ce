import { DEFAULT_TASBIH_IDS } from '@remembrance/content/adhkar/entry-ids';

import { getTextDirection } from '../../domain/adhkar/text-direction';
import { truncateText } from '../../domain/adhkar/truncate-text';
import type { TasbihPhrase } from '../../domain/tasbih/phrase';
import type { SequenceId } from '../../domain/tasbih/sequence';
import type { Locale } from '../../i18n/locale';
import type { Translator } from '../../i18n/translator';

const VOWEL_MARKS = /[\u064b-\u0652\u0670]/g;

/** Keeps a final ellipsis or full stop at the end of an Arabic label in the English layout. */
const RIGHT_TO_LEFT_MARK = '\u200f';

/** Returns the name of an unedited built-in phrase, or the opening of the user's text without vowel marks. */
export function formatPhraseLabel(
  { id, text, meaning }: TasbihPhrase,
  maxLength: number,
  t: Translator,
): string {
  const builtInId = DEFAULT_TASBIH_IDS.find((defaultId) => defaultId === id);
  if (builtInId && meaning !== null) return t(`tasbih.labels.${builtInId}`);
  const label = truncateText(text, maxLength).replace(VOWEL_MARKS, '');
  return getTextDirection(label) === 'rtl' ? label + RIGHT_TO_LEFT_MARK : label;
}

/** Returns the occasion of a sequence and the count of each of its steps. */
export function formatSequenceLabel(sequenceId: SequenceId, { t, formatDetails }: Locale): string {
  return formatDetails([t(`tasbih.sequenceNames.${sequenceId}`), t(`tasbih.sequences.${sequenceId}`)]);
}
