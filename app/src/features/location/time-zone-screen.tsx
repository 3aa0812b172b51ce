import type { ReactNode } from 'react';

import type { UserLocation } from '../../domain/location/user-location';
import { formatLocationName } from '../../i18n/format-location-name';
import { cityDirectoryAtom } from '../../state/location/cities';
import { useLocale } from '../../state/settings/locale';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { CityDataGate } from './city-data-gate';
import { TimeZonePicker } from './time-zone-picker';

export function TimeZoneScreen({ location }: { location: UserLocation }): ReactNode {
  const locale = useLocale();
  return (
    <Screen>
      <ScreenHeader
        title={locale.t('location.timeZone.title')}
        subtitle={formatLocationName(location, locale)}
      />
      <CityDataGate resourceAtom={cityDirectoryAtom}>
        {(directory) => <TimeZonePicker directory={directory} location={location} />}
      </CityDataGate>
    </Screen>
  );
}
