import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';

export function StatusLink(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <ListSection>
      <ListRow
        icon={ShieldCheckIcon}
        title={t('alerts.status.title')}
        subtitle={t('alerts.status.subtitle')}
        onPress={() => navigation.navigate('AlertStatus')}
      />
    </ListSection>
  );
}
