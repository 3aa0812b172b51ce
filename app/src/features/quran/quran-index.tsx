import { JUZ_COUNT, QUARTER_COUNT } from '@remembrance/content/quran/quran-format';
import { listSurahs } from '@remembrance/content/quran/surahs';
import { useAtomValue } from 'jotai/react';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { bookmarksAtom, type Bookmark } from '../../state/quran/bookmarks';
import { useVerses } from '../../state/quran/use-quran-text';
import { useLocale } from '../../state/settings/locale';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { QuranList, type QuranListItem } from './quran-list';
import { RecentPositions } from './recent-positions';

const SECTIONS = ['surahs', 'juz', 'hizb', 'bookmarks'] as const;
const NO_BOOKMARKS: Bookmark[] = [];

/** The surahs, juz, hizb quarters or bookmarks, under "continue reading" and `planCards`. */
export function QuranIndex({ planCards }: { planCards: ReactNode }): ReactNode {
  const { t } = useLocale();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('surahs');
  const bookmarks = useAtomValue(bookmarksAtom);
  const { value: verses, errorBanner } = useVerses(section === 'bookmarks' ? bookmarks : NO_BOOKMARKS);
  const isLoading = verses === undefined && errorBanner === null;
  const items = useMemo((): QuranListItem[] => {
    if (section === 'surahs') return listSurahs().map((surah) => ({ kind: 'surah', surah }));
    if (section === 'juz')
      return Array.from({ length: JUZ_COUNT }, (_, index) => ({ kind: 'juz', juz: index + 1 }));
    if (section === 'hizb')
      return Array.from({ length: QUARTER_COUNT }, (_, index) => ({ kind: 'quarter', quarter: index + 1 }));
    if (isLoading) return [];
    return bookmarks.map((bookmark, index) => ({ kind: 'bookmark', bookmark, text: verses?.[index]?.text }));
  }, [section, bookmarks, verses, isLoading]);

  return (
    <QuranList
      items={items}
      header={
        <View style={styles.header}>
          <RecentPositions />
          {planCards}
          <SegmentedControl
            label={t('quran.sections.label')}
            options={SECTIONS.map((value) => ({ value, label: t(`quran.sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
          {errorBanner && <Banner {...errorBanner} />}
          {items.length === 0 && !isLoading && (
            <EmptyState
              isCompact
              icon={BookmarkSimpleIcon}
              title={t('quran.bookmarks.emptyTitle')}
              message={t('quran.bookmarks.emptyMessage')}
              secondaryAction={{ label: t('quran.browseSurahs'), onPress: () => setSection('surahs') }}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
