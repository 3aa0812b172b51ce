import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { isPositionStaleAtom, locationAtom } from '../../state/location/location';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';

export function StalePositionBanner(): ReactNode {
  const { t, localize } = useLocale();
  const navigation = useRootNavigation();
  const location = useAtomValue(locationAtom);
  const isPositionStale = useAtomValue(isPositionStaleAtom);
  if (location === null || !isPositionStale) return null;
  return (
    <Banner
      title={t('location.stale.title', { city: localize(location.cityName) })}
      message={t('location.stale.message')}
      action={{ label: t('location.stale.update'), onPress: () => navigation.navigate('Location') }}
    />
  );
}
