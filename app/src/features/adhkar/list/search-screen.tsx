import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../../state/settings/locale';
import { SearchField } from '../../../ui/controls/search-field';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { Screen, ScreenScrollView } from '../../../ui/screen/screen';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { SearchResultList } from './search-result-list';
import { useSearchIndexing } from './use-search-indexing';

export function SearchScreen(): ReactNode {
  const { t } = useLocale();
  const [input, setInput] = useState('');
  const query = useDeferredValue(input.trim());
  useSearchIndexing();
  return (
    <Screen>
      <ScreenHeader title={t('adhkar.search.title')} />
      <View style={styles.field}>
        <SearchField
          placeholder={t('adhkar.search.placeholder')}
          value={input}
          onChangeText={setInput}
          autoFocus
        />
      </View>
      {query === '' ? (
        <ScreenScrollView>
          <EmptyState
            isCompact
            icon={MagnifyingGlassIcon}
            title={t('adhkar.search.promptTitle')}
            message={t('adhkar.search.promptMessage')}
          />
        </ScreenScrollView>
      ) : (
        <SearchResultList query={query} onClear={() => setInput('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 } });
