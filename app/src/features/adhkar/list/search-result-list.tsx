import { getDhikrTitle } from '@remembrance/content/adhkar/localized-texts';
import { useAtomValue } from 'jotai/react';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { truncateText } from '../../../domain/adhkar/truncate-text';
import { useRootNavigation } from '../../../routes/root-routes';
import { describeDhikr } from '../../../state/adhkar/dhikr-descriptions';
import { readerSettingsAtom } from '../../../state/adhkar/reader-settings';
import { searchFunctionAtom } from '../../../state/adhkar/search';
import { usePassageTranslation } from '../../../state/editions/passage-editions';
import { useLocale } from '../../../state/settings/locale';
import { Touchable } from '../../../ui/controls/touchable';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { ListSection, SectionTitle } from '../../../ui/lists/list-section';
import { ScreenScrollView } from '../../../ui/screen/screen';
import { useCardStyle } from '../../../ui/surfaces/card';
import { Text } from '../../../ui/text/text';
import { CARD_PADDING, SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { DhikrExcerpt } from '../dhikr-excerpt';
import { CategoryRow } from './category-row';

const MAX_MEANING_LENGTH = 84;

function SearchResult({ dhikr }: { dhikr: ResolvedDhikr }): ReactNode {
  const locale = useLocale();
  const navigation = useRootNavigation();
  const cardStyle = useCardStyle();
  const { showsTranslation } = useAtomValue(readerSettingsAtom);
  const { id, categoryId, title, meaning } = describeDhikr(
    dhikr,
    locale,
    usePassageTranslation(showsTranslation),
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('AdhkarCategory', { categoryId, dhikrId: id })}
      style={[cardStyle, styles.result]}
    >
      <Text variant="caption" weight="medium" color="accentText">
        {dhikr.original
          ? locale.formatDetails([title, getDhikrTitle(dhikr.original, locale.language)])
          : title}
      </Text>
      <DhikrExcerpt dhikr={dhikr} reservedWidth={2 * CARD_PADDING} numberOfLines={2} />
      {showsTranslation && meaning !== null && (
        <Text variant="caption" color="textSecondary" direction="ltr">
          {truncateText(meaning, MAX_MEANING_LENGTH)}
        </Text>
      )}
    </Touchable>
  );
}

export const SearchResultList = memo(function SearchResultList({
  query,
  onClear,
}: {
  query: string;
  onClear: () => void;
}): ReactNode {
  const { t } = useLocale();
  const searchAdhkar = useAtomValue(searchFunctionAtom);
  const { categories, adhkar } = searchAdhkar(query);
  if (categories.length === 0 && adhkar.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          isCompact
          icon={MagnifyingGlassIcon}
          title={t('adhkar.search.emptyTitle')}
          message={t('adhkar.search.emptyMessage')}
          secondaryAction={{ label: t('adhkar.search.clear'), onPress: onClear }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <FlatList
      // A new query starts at the top.
      key={query}
      data={adhkar}
      renderItem={({ item }) => <SearchResult dhikr={item} />}
      initialNumToRender={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {categories.length > 0 && (
            <ListSection title={t('adhkar.search.categories')}>
              {categories.map(({ id }) => (
                <CategoryRow key={id} categoryId={id} />
              ))}
            </ListSection>
          )}
          {adhkar.length > 0 && (
            <SectionTitle title={t('adhkar.search.resultCount', { count: adhkar.length })} />
          )}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  header: { gap: 8 },
  result: { gap: 4, paddingVertical: 12 },
});
