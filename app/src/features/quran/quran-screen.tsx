import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { SearchField } from '../../ui/controls/search-field';
import { Screen } from '../../ui/screen/screen';
import { TabHeader } from '../../ui/screen/screen-header';
import { useTheme } from '../../ui/theme';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { QuranIndex } from './quran-index';
import { SearchResults } from './search-results';

export function QuranScreen({ planCards }: { planCards: ReactNode }): ReactNode {
  const { t } = useLocale();
  const { hasLargeText } = useTheme();
  const navigation = useRootNavigation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Quran')}
        actions={
          <IconButton
            icon={HeadphonesIcon}
            label={t('quran.reciters')}
            onPress={() => navigation.navigate('Reciters')}
          />
        }
      />
      <View style={styles.search}>
        <SearchField
          placeholder={t(hasLargeText ? 'quran.search.shortPlaceholder' : 'quran.search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {deferredQuery === '' ? (
        <QuranIndex planCards={planCards} />
      ) : (
        <SearchResults query={deferredQuery} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 } });
