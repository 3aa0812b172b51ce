import {
  searchQuran,
  type QuranSearchIndex,
  type QuranSearchResult,
} from '@remembrance/content/quran/search-quran';
import { useAtom, useAtomValue } from 'jotai/react';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { paginationAtom } from '../../state/quran/loaded-mushaf';
import { formatRangeViolation } from '../../state/search/format-range-violation';
import { quranIndexAtom } from '../../state/search/search-indexes';
import { listVerseItems } from '../../state/search/verse-items';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';
import { LoadingIndicator } from '../../ui/feedback/loading-indicator';
import { ScreenScrollView } from '../../ui/screen/screen';
import { Text } from '../../ui/text/text';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { QuranList, type QuranListItem } from './quran-list';

interface SearchResultsProps {
  query: string;
  onClear: () => void;
}

function toListItems(result: QuranSearchResult): QuranListItem[] {
  return [...result.surahs.map((surah) => ({ kind: 'surah', surah }) as const), ...listVerseItems(result)];
}

function LoadedResults({
  index,
  query,
  onClear,
}: SearchResultsProps & { index: QuranSearchIndex }): ReactNode {
  const locale = useLocale();
  const pagination = useAtomValue(paginationAtom);
  const result = useMemo(
    () => searchQuran(index, index.parseQuery(query), pagination),
    [index, query, pagination],
  );
  const items = useMemo(() => toListItems(result), [result]);

  if (items.length === 0) {
    const { rangeViolation } = result;
    return (
      <ScreenScrollView>
        <EmptyState
          isCompact
          icon={MagnifyingGlassIcon}
          title={locale.t('quran.search.emptyTitle')}
          message={
            rangeViolation
              ? formatRangeViolation(locale, rangeViolation)
              : locale.t('quran.search.emptyMessage')
          }
          secondaryAction={{ label: locale.t('quran.search.clear'), onPress: onClear }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <QuranList
      key={query}
      items={items}
      header={
        <Text variant="caption" weight="medium" color="textSecondary" style={styles.count}>
          {locale.t('quran.search.resultCount', { count: items.length })}
        </Text>
      }
    />
  );
}

export function SearchResults(props: SearchResultsProps): ReactNode {
  const { t } = useLocale();
  const [{ status, value: index }, reloadIndex] = useAtom(quranIndexAtom);
  if (status === 'loaded') return <LoadedResults index={index} {...props} />;
  if (status === 'loading') return <LoadingIndicator label={t('search.loading')} />;
  return (
    <ScreenScrollView>
      <Banner
        tone="error"
        message={t('search.failedTitle')}
        action={{ label: t('common.retry'), onPress: reloadIndex }}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SCREEN_MARGIN + 4, paddingTop: 4 },
});
