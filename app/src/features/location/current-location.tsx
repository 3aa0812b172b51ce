import { useAtomValue } from 'jotai/react';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';

import { getUtcOffsetMinutes } from '../../domain/calendar/time-zone';
import { formatLocationName } from '../../i18n/format-location-name';
import { useRootNavigation } from '../../routes/root-routes';
import { nowAtom } from '../../state/core/device';
import { latestFixAtom, locationAtom } from '../../state/location/location';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { formatCoordinates } from './format-location';

export function CurrentLocation(): ReactNode {
  const locale = useLocale();
  const { t, formatUtcOffset } = locale;
  const navigation = useRootNavigation();
  const location = useAtomValue(locationAtom);
  const now = useAtomValue(nowAtom);
  const latestFix = useAtomValue(latestFixAtom);
  if (location === null) return null;
  const gpsStatus = t(latestFix?.error ? 'location.lastKnownPosition' : 'location.followsGps');
  return (
    <ListSection title={t('location.current')}>
      <ListRow
        icon={MapPinIcon}
        title={formatLocationName(location, locale)}
        subtitle={location.mode === 'gps' ? gpsStatus : formatCoordinates(location, locale)}
      />
      <ListRow
        icon={ClockIcon}
        title={t('location.timeZone.title')}
        value={formatUtcOffset(getUtcOffsetMinutes(now, location.timeZone))}
        onPress={() => navigation.navigate('TimeZone')}
      />
    </ListSection>
  );
}
