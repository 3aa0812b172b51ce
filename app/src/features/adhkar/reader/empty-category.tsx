import { PERSONAL_CATEGORY_ID, type CategoryId } from '@remembrance/content/types/adhkar';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../../routes/root-routes';
import { useLocale } from '../../../state/settings/locale';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { CATEGORY_ICONS } from '../../../ui/icons/category-icons';
import { ScreenScrollView } from '../../../ui/screen/screen';

interface EmptyCategoryProps {
  categoryId: CategoryId;
  onRestore: () => void;
}

export function EmptyCategory({ categoryId, onRestore }: EmptyCategoryProps): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <ScreenScrollView>
      {categoryId === PERSONAL_CATEGORY_ID ? (
        <EmptyState
          icon={CATEGORY_ICONS[categoryId]}
          title={t('adhkar.mine.emptyTitle')}
          message={t('adhkar.mine.emptyMessage')}
          action={{
            icon: PlusIcon,
            label: t('adhkar.mine.add'),
            onPress: () => navigation.navigate('DhikrForm'),
          }}
          secondaryAction={{
            label: t('adhkar.mine.browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Adhkar' }),
          }}
        />
      ) : (
        <EmptyState
          icon={CATEGORY_ICONS[categoryId]}
          title={t('adhkar.reader.allDeletedTitle')}
          message={t('adhkar.reader.allDeletedMessage')}
          action={{ label: t('adhkar.menu.restoreDefaults'), onPress: onRestore }}
        />
      )}
    </ScreenScrollView>
  );
}
