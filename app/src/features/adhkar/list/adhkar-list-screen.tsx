import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PERSONAL_CATEGORY_ID, ROUTINE_IDS } from '../../../domain/adhkar/categories';
import { useRootNavigation } from '../../../routes/root-routes';
import { useLocale } from '../../../state/settings/locale';
import { IconButton } from '../../../ui/controls/icon-button';
import { BeadsIcon } from '../../../ui/icons/beads-icon';
import { ListRow } from '../../../ui/lists/list-row';
import { ListSection } from '../../../ui/lists/list-section';
import { Screen } from '../../../ui/screen/screen';
import { TabHeader } from '../../../ui/screen/screen-header';
import { GAP, SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { CategoryRow } from './category-row';
import { CategoryTile } from './category-tile';

const GROUPS = [
  { name: 'day', categoryIds: ['waking', 'home', 'food', 'travel', 'daily-life'] },
  {
    name: 'supplications',
    categoryIds: ['praise', 'quranic-supplications', 'supplications', 'ruqyah-quran', 'ruqyah-sunnah'],
  },
  { name: 'prayer', categoryIds: ['ablution', 'adhan', 'mosque', 'in-prayer', 'istikhara'] },
  { name: 'occasions', categoryIds: ['distress', 'illness', 'funeral', 'weather', 'fasting', 'hajj-umrah'] },
] as const;

function DailyCategories(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <View style={styles.daily}>
      <View style={styles.tiles}>
        {ROUTINE_IDS.map((categoryId) => (
          <CategoryTile key={categoryId} categoryId={categoryId} />
        ))}
      </View>
      <ListSection>
        <CategoryRow categoryId={PERSONAL_CATEGORY_ID} />
        <ListRow icon={BeadsIcon} title={t('tasbih.title')} onPress={() => navigation.navigate('Tasbih')} />
      </ListSection>
    </View>
  );
}

function CategoryGroup({ name, categoryIds }: (typeof GROUPS)[number]): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.group}>
    <ListSection title={t(`adhkar.groups.${name}`)}>
      {categoryIds.map((categoryId) => (
        <CategoryRow key={categoryId} categoryId={categoryId} />
      ))}
    </ListSection>
    </View>
  );
}

export function AdhkarListScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Adhkar')}
        actions={
          <IconButton
            icon={MagnifyingGlassIcon}
            label={t('adhkar.search.title')}
            onPress={() => navigation.navigate('AdhkarSearch')}
          />
        }
      />
      <FlatList
        data={GROUPS}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <CategoryGroup {...item} />}
        ListHeaderComponent={DailyCategories}
        initialNumToRender={1}
        windowSize={3}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: SCREEN_MARGIN },
  daily: { gap: GAP },
  group: { paddingTop: GAP },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
