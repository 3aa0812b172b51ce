import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { truncateWords } from '../../domain/adhkar/truncate-words';
import type { Locale } from '../../i18n/locale';
import { describeDhikr } from '../../state/adhkar/dhikr-descriptions';
import { formatDispute } from '../../state/adhkar/format-citation';

const NAME_WORD_COUNT = 6;

/** Returns the catalog's title, or the opening words of the user's own dhikr. */
export function formatDhikrName({ original, userText }: ResolvedDhikr, { language }: Locale): string {
  return original?.title[language] ?? truncateWords(userText ?? '', NAME_WORD_COUNT);
}

export function formatSharedText(dhikr: ResolvedDhikr, includesMeaning: boolean, locale: Locale): string {
  const { text, meaning, citation } = describeDhikr(dhikr, locale);
  const dispute = dhikr.userText === null ? dhikr.original.dispute : undefined;
  return [text, includesMeaning && meaning, citation, dispute && formatDispute(dispute, locale)]
    .filter(Boolean)
    .join('\n\n');
}
