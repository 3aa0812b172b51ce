import { getPageNumber } from '@remembrance/content/quran/positions';
import { useAtomValue } from 'jotai/react';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isSameVerse, toVerseKey } from '../../domain/quran/verse-reference';
import { useRootNavigation } from '../../routes/root-routes';
import { formatVerseTitle } from '../../state/quran/format-titles';
import { paginationAtom } from '../../state/quran/loaded-mushaf';
import { earlierVersesAtom, lastReadVerseAtom } from '../../state/quran/recent-positions';
import { useLocale } from '../../state/settings/locale';
import { Chip } from '../../ui/controls/chip';
import { SurahCard } from './surah-card';

/** The "continue reading" card, with the two earlier positions below it. */
export function RecentPositions(): ReactNode {
  const locale = useLocale();
  const { t, formatDetails } = locale;
  const navigation = useRootNavigation();
  const pagination = useAtomValue(paginationAtom);
  const lastReadVerse = useAtomValue(lastReadVerseAtom);
  const earlierVerses = useAtomValue(earlierVersesAtom).filter((verse) => !isSameVerse(lastReadVerse, verse));
  const cardVerse = lastReadVerse ?? { surah: 1, ayah: 1 };
  return (
    <>
      <SurahCard
        surah={cardVerse.surah}
        caption={t(lastReadVerse ? 'quran.continueReading' : 'quran.startReading')}
        details={formatDetails([
          t('quran.verse', { ayah: cardVerse.ayah }),
          t('quran.page', { page: getPageNumber(cardVerse, pagination) }),
        ])}
        onPress={() => navigation.navigate('QuranReader', lastReadVerse ?? { surah: 1 })}
      />
      {earlierVerses.length > 0 && (
        <View style={styles.row}>
          {earlierVerses.map((verse) => (
            <Chip
              key={toVerseKey(verse)}
              icon={ClockCounterClockwiseIcon}
              label={formatVerseTitle(locale, verse)}
              onPress={() => navigation.navigate('QuranReader', verse)}
              style={styles.chip}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexGrow: 1, paddingHorizontal: 8 },
});
