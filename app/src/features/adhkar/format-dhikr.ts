import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { truncateText } from '../../domain/adhkar/truncate-text';
import type { Locale } from '../../i18n/locale';
import { findTitle, getPlainText } from '../../state/adhkar/resolved-adhkar';

const MAX_NAME_LENGTH = 36;

/** Returns the title of `dhikr`, or its opening words if it has none. */
export function formatDhikrName(dhikr: ResolvedDhikr, { language }: Locale): string {
  return findTitle(dhikr, language) ?? truncateText(getPlainText(dhikr), MAX_NAME_LENGTH);
}
