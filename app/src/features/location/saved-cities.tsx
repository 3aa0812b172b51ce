import { getCountryName } from '@remembrance/content/cities/cities';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';

import { removeSavedCity } from '../../domain/location/saved-cities';
import { formatLocationName } from '../../i18n/format-location-name';
import { locationAtom, setLocationAtom } from '../../state/location/location';
import { removeSavedCityAtom, savedCitiesAtom } from '../../state/location/travel';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { formatCoordinates } from './format-location';

export function SavedCities({ onSwitched }: { onSwitched: () => void }): ReactNode {
  const locale = useLocale();
  const { t, language, localize } = locale;
  const location = useAtomValue(locationAtom);
  const savedCities = useAtomValue(savedCitiesAtom);
  const setLocation = useSetAtom(setLocationAtom);
  const removeCity = useSetAtom(removeSavedCityAtom);
  const otherCities = location ? removeSavedCity(savedCities, location) : savedCities;
  if (otherCities.length === 0) return null;
  return (
    <ListSection title={t('travel.savedCities')}>
      {otherCities.map((city) => (
        <ListRow
          key={`${city.latitude},${city.longitude}`}
          icon={BuildingsIcon}
          title={formatLocationName(city, locale)}
          subtitle={
            city.isCityCenter ? getCountryName(city.countryCode, language) : formatCoordinates(city, locale)
          }
          onPress={() => {
            setLocation(city);
            onSwitched();
          }}
          trailing={
            <IconButton
              icon={XIcon}
              size={18}
              color="textSecondary"
              label={t('travel.removeCity', { city: localize(city.cityName) })}
              onPress={() => removeCity(city)}
            />
          }
        />
      ))}
    </ListSection>
  );
}
