import {
  searchQuran,
  type QuranSearchResult,
  type RangeViolation,
} from '@remembrance/content/quran/search-quran';
import { SEARCHED_TRANSLATION_ID } from '@remembrance/content/quran/search-verses';
import { useAtomValue } from 'jotai/react';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Locale } from '../../i18n/locale';
import { getEditionTextAtom } from '../../state/editions/edition-texts';
import { paginationAtom } from '../../state/quran/loaded-mushaf';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScreenScrollView } from '../../ui/screen/screen';
import { Text } from '../../ui/text/text';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { QuranList, type QuranListItem } from './quran-list';

function formatEmptyMessage(
  { t, localize }: Locale,
  violation: RangeViolation | null,
  pageCount: number,
): string {
  if (violation === null) return t('quran.search.emptyMessage');
  if (violation.kind !== 'ayah') return t(`quran.search.${violation.kind}Range`, { page: pageCount });
  const { name, verseCount } = violation.surah;
  return t('quran.search.ayahRange', {
    name: localize(name),
    verses: t('quran.verseCount', { count: verseCount }),
  });
}

function toListItems({ surahs, reference, verses }: QuranSearchResult): QuranListItem[] {
  return [
    ...surahs.map((surah) => ({ kind: 'surah', surah }) as const),
    ...(reference ? [{ kind: 'verse', verse: reference } as const] : []),
    ...verses.map((match) => ({ kind: 'verse', verse: match, match }) as const),
  ];
}

export function SearchResults({ query, onClear }: { query: string; onClear: () => void }): ReactNode {
  const locale = useLocale();
  const translation = useAtomValue(getEditionTextAtom(SEARCHED_TRANSLATION_ID));
  const pagination = useAtomValue(paginationAtom);
  const result = useMemo(
    () => searchQuran(query, translation.value ?? [], pagination),
    [query, translation, pagination],
  );
  const items = useMemo(() => toListItems(result), [result]);

  if (items.length === 0 && translation.status === 'loading') return null;
  if (items.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          isCompact
          icon={MagnifyingGlassIcon}
          title={locale.t('quran.search.emptyTitle')}
          message={formatEmptyMessage(locale, result.rangeViolation, pagination.pageStartIndexes.length)}
          secondaryAction={{ label: locale.t('quran.search.clear'), onPress: onClear }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <QuranList
      key={query}
      items={items}
      ListHeaderComponent={
        <Text variant="caption" weight="medium" color="textSecondary" style={styles.count}>
          {locale.t('quran.search.resultCount', { count: items.length })}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SCREEN_MARGIN + 4, paddingTop: 4 },
});
