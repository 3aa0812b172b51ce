import { getDhikrTitle } from '@remembrance/content/adhkar/localized-texts';

import type { ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { truncateText } from '../../domain/adhkar/truncate-text';
import type { Locale } from '../../i18n/locale';

const MAX_NAME_LENGTH = 36;

/** Returns the catalog's title, or the opening words of the user's own dhikr. */
export function formatDhikrName({ original, userText }: ResolvedDhikr, { language }: Locale): string {
  return original ? getDhikrTitle(original, language) : truncateText(userText ?? '', MAX_NAME_LENGTH);
}
