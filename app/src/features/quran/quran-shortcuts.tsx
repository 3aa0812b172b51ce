import { AYAT_AL_KURSI } from '@remembrance/content/quran/quran-format';
import { getSurah } from '@remembrance/content/quran/surahs';
import { useAtomValue } from 'jotai/react';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FRIDAY, getWeekday } from '../../domain/calendar/civil-date';
import { useRootNavigation } from '../../routes/root-routes';
import { formatVerseTitle } from '../../state/quran/format-titles';
import { lastReadVerseAtom } from '../../state/quran/recent-positions';
import { islamicDayAtom } from '../../state/ramadan/islamic-day';
import { useLocale } from '../../state/settings/locale';
import { Chip } from '../../ui/controls/chip';

const AL_KAHF = 18;
const YASIN = 36;
const AL_MULK = 67;

export function QuranShortcuts(): ReactNode {
  const locale = useLocale();
  const { t, localize } = locale;
  const lastReadVerse = useAtomValue(lastReadVerseAtom);
  const navigation = useRootNavigation();
  // Friday begins at Thursday's Maghrib.
  const isFriday = getWeekday(useAtomValue(islamicDayAtom).date) === FRIDAY;
  const surahs = isFriday ? [AL_KAHF, YASIN, AL_MULK] : [YASIN, AL_MULK];
  const shortcuts = [
    ...surahs.map((surah) => ({ label: localize(getSurah(surah).name), params: { surah } })),
    { label: t('quran.ayatAlKursi'), params: AYAT_AL_KURSI },
  ];
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, params }) => (
        <Chip
          key={label}
          icon={BookOpenIcon}
          label={label}
          isSelected={params.surah === AL_KAHF}
          onPress={() => navigation.navigate('QuranReader', { ...params, isShortcut: true })}
          style={[styles.chip, isFriday && styles.halfRow]}
        />
      ))}
      {lastReadVerse && (
        <Chip
          icon={ClockCounterClockwiseIcon}
          label={t('quran.continueAt', { verse: formatVerseTitle(locale, lastReadVerse) })}
          onPress={() => navigation.navigate('QuranReader', lastReadVerse)}
          style={styles.fullRow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexGrow: 1, paddingHorizontal: 8 },
  fullRow: { width: '100%' },
  halfRow: { minWidth: '46%' },
});
