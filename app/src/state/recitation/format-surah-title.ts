import { getSurah } from '@remembrance/content/quran/surahs';

import type { Locale } from '../../i18n/locale';

/** Returns the name of a recording in the player, the download list and on the lock screen. */
export function formatSurahTitle(surah: number, { t, localize }: Locale): string {
  return t('recitation.surahTitle', { name: localize(getSurah(surah).name) });
}
