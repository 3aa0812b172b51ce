import { PERSONAL_CATEGORY_ID } from '@remembrance/content/types/adhkar';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUTINE_IDS } from '../../../domain/adhkar/categories';
import { useRootNavigation } from '../../../routes/root-routes';
import { useLocale } from '../../../state/settings/locale';
import { IconButton } from '../../../ui/controls/icon-button';
import { BeadsIcon } from '../../../ui/icons/beads-icon';
import { ListRow } from '../../../ui/lists/list-row';
import { ListSection } from '../../../ui/lists/list-section';
import { DeferredContent } from '../../../ui/screen/deferred-content';
import { Screen, ScreenScrollView } from '../../../ui/screen/screen';
import { TabHeader } from '../../../ui/screen/screen-header';
import { useTabScrollRef } from '../../../ui/screen/use-tab-scroll-ref';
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

export function AdhkarListScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const scrollRef = useTabScrollRef();
  const [firstSection, ...otherSections] = GROUPS.map(({ name, categoryIds }) => (
    <ListSection key={name} title={t(`adhkar.groups.${name}`)}>
      {categoryIds.map((categoryId) => (
        <CategoryRow key={categoryId} categoryId={categoryId} />
      ))}
    </ListSection>
  ));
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
      <ScreenScrollView ref={scrollRef}>
        <View style={styles.tiles}>
          {ROUTINE_IDS.map((categoryId) => (
            <CategoryTile key={categoryId} categoryId={categoryId} />
          ))}
        </View>
        <ListSection>
          <CategoryRow categoryId={PERSONAL_CATEGORY_ID} />
          <ListRow icon={BeadsIcon} title={t('tasbih.title')} onPress={() => navigation.navigate('Tasbih')} />
        </ListSection>
        {firstSection}
        <DeferredContent>{otherSections}</DeferredContent>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
