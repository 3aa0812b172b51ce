import { useAtom } from 'jotai/react';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRangeViolation } from '../../state/search/format-range-violation';
import { SEARCH_ATOMS, type SearchScope } from '../../state/search/search';
import { useLocale } from '../../state/settings/locale';
import { SearchField } from '../../ui/controls/search-field';
import { EmptyState } from '../../ui/feedback/empty-state';
import { LoadingIndicator } from '../../ui/feedback/loading-indicator';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { useTheme } from '../../ui/theme';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { listResultGroups } from './result-groups';
import { ResultList, type ResultCards } from './result-list';
import { SearchSuggestions } from './search-suggestions';

/** A shorter query without a result is still being typed. */
const MIN_FINISHED_QUERY_LENGTH = 3;

const MESSAGE_PREFIXES = { all: 'search', adhkar: 'adhkar.search' } as const;

interface SearchScreenProps {
  scope: SearchScope;
  cards: ResultCards;
}

const SearchBody = memo(function SearchBody({
  scope,
  cards,
  query,
  onChangeQuery,
}: SearchScreenProps & { query: string; onChangeQuery: (query: string) => void }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [{ status, value: search }, reloadIndexes] = useAtom(SEARCH_ATOMS[scope]);
  const result = useMemo(() => search?.(query), [search, query]);
  const groups = useMemo(() => (result ? listResultGroups(result) : []), [result]);

  if (status === 'failed') {
    return (
      <ScreenScrollView>
        <EmptyState
          isCompact
          icon={WarningCircleIcon}
          title={t('search.failedTitle')}
          action={{ label: t('common.retry'), onPress: reloadIndexes }}
        />
      </ScreenScrollView>
    );
  }
  // A new query starts at the top, with its groups collapsed.
  if (groups.length > 0) return <ResultList key={query} groups={groups} cards={cards} />;
  if (query.length < MIN_FINISHED_QUERY_LENGTH)
    return <SearchSuggestions scope={scope} onSelectTopic={onChangeQuery} />;
  if (status === 'loading') return <LoadingIndicator label={t('search.loading')} />;
  const violation = result?.quran?.rangeViolation;
  return (
    <ScreenScrollView>
      <EmptyState
        isCompact
        icon={MagnifyingGlassIcon}
        title={t(scope === 'all' ? 'quran.search.emptyTitle' : 'adhkar.search.emptyTitle')}
        message={
          violation ? formatRangeViolation(locale, violation) : t(`${MESSAGE_PREFIXES[scope]}.emptyMessage`)
        }
        secondaryAction={{ label: t('adhkar.search.clear'), onPress: () => onChangeQuery('') }}
      />
    </ScreenScrollView>
  );
});

export function SearchScreen({ scope, cards }: SearchScreenProps): ReactNode {
  const { t } = useLocale();
  const { hasLargeText } = useTheme();
  const [input, setInput] = useState('');
  const query = useDeferredValue(input.trim());
  // The placeholder for adhkar, "Word or topic", is the shorter one.
  const placeholder = t(`${MESSAGE_PREFIXES[hasLargeText ? 'adhkar' : scope]}.placeholder`);
  return (
    <Screen>
      <ScreenHeader title={t(`${MESSAGE_PREFIXES[scope]}.title`)} />
      <View style={styles.field}>
        <SearchField placeholder={placeholder} value={input} onChangeText={setInput} autoFocus />
      </View>
      <SearchBody scope={scope} cards={cards} query={query} onChangeQuery={setInput} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 } });
