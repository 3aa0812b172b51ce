import { getPageNumber } from '@remembrance/content/quran/positions';
import { JUZ_COUNT, QUARTER_COUNT } from '@remembrance/content/quran/quran-format';
import { listSurahs } from '@remembrance/content/quran/surahs';
import { useAtomValue } from 'jotai/react';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { bookmarksAtom } from '../../state/quran/bookmarks';
import { lastReadVerseAtom } from '../../state/quran/last-read-verse';
import { useLocale } from '../../state/settings/locale';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { EmptyState } from '../../ui/feedback/empty-state';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { QuranList, type QuranListItem } from './quran-list';
import { SurahCard } from './surah-card';

const SECTIONS = ['surahs', 'juz', 'hizb', 'bookmarks'] as const;

function ContinueReadingCard(): ReactNode {
  const { t, formatDetails } = useLocale();
  const navigation = useRootNavigation();
  const lastReadVerse = useAtomValue(lastReadVerseAtom);
  const verse = lastReadVerse ?? { surah: 1, ayah: 1 };
  return (
    <SurahCard
      surah={verse.surah}
      caption={t(lastReadVerse ? 'quran.continueReading' : 'quran.startReading')}
      details={formatDetails([
        t('quran.verse', { ayah: verse.ayah }),
        t('quran.page', { page: getPageNumber(verse) }),
      ])}
      onPress={() => navigation.navigate('QuranReader', lastReadVerse ?? { surah: 1 })}
    />
  );
}

/** The surahs, juz or bookmarks, under "continue reading" and `khatmahCard`. */
export function QuranIndex({ khatmahCard }: { khatmahCard: ReactNode }): ReactNode {
  const { t } = useLocale();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('surahs');
  const bookmarks = useAtomValue(bookmarksAtom);
  const items = useMemo((): QuranListItem[] => {
    if (section === 'surahs') return listSurahs().map((surah) => ({ kind: 'surah', surah }));
    if (section === 'juz')
      return Array.from({ length: JUZ_COUNT }, (_, index) => ({ kind: 'juz', juz: index + 1 }));
    if (section === 'hizb')
      return Array.from({ length: QUARTER_COUNT }, (_, index) => ({ kind: 'quarter', quarter: index + 1 }));
    return bookmarks.map((verse) => ({ kind: 'verse', verse }));
  }, [section, bookmarks]);

  return (
    <QuranList
      items={items}
      ListHeaderComponent={
        <View style={styles.header}>
          <ContinueReadingCard />
          {khatmahCard}
          <SegmentedControl
            label={t('quran.sections.label')}
            options={SECTIONS.map((value) => ({ value, label: t(`quran.sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyState
            isCompact
            icon={BookmarkSimpleIcon}
            title={t('quran.bookmarks.emptyTitle')}
            message={t('quran.bookmarks.emptyMessage')}
            secondaryAction={{ label: t('quran.browseSurahs'), onPress: () => setSection('surahs') }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  empty: { paddingHorizontal: SCREEN_MARGIN },
});
