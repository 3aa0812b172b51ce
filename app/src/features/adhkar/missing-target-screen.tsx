import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';

/** Replaces a screen whose route names an unknown category or a deleted dhikr. */
export function MissingTargetScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Adhkar')} />
      <ScreenScrollView>
        <EmptyState
          icon={MagnifyingGlassIcon}
          title={t('adhkar.reader.missingTitle')}
          message={t('adhkar.reader.missingMessage')}
          action={{
            label: t('adhkar.reader.showAll'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Adhkar' }),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
