import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';

export function LocationBanner(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <Banner
      title={t('alerts.noLocationTitle')}
      message={t('alerts.noLocationMessage')}
      action={{ label: t('prayer.chooseLocation'), onPress: () => navigation.navigate('Location') }}
    />
  );
}
