import { listCitiesInTimeZone } from '@remembrance/content/cities/cities';
import { searchCities } from '@remembrance/content/cities/search-cities';
import type { City } from '@remembrance/content/types/city';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { toCurrentTimeZoneName } from '../../domain/calendar/time-zone';
import { createCityLocation } from '../../domain/location/user-location';
import { useRootNavigation } from '../../routes/root-routes';
import { deviceTimeZoneAtom } from '../../state/core/device';
import { setLocationAtom } from '../../state/location/location';
import { useLocale } from '../../state/settings/locale';
import { SearchField } from '../../ui/controls/search-field';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScreenScrollView } from '../../ui/screen/screen';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { CityList } from './city-list';
import { LocationMethods } from './location-methods';

const SUGGESTED_CITY_COUNT = 5;

interface LocationPickerProps {
  /** Called after a city or a GPS position has been stored. */
  onPicked: () => void;
  /** Shown while the search field is empty. */
  children?: ReactNode;
}

export function LocationPicker({ onPicked, children }: LocationPickerProps): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const setLocation = useSetAtom(setLocationAtom);
  const deviceTimeZone = useAtomValue(deviceTimeZoneAtom);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchCities(query), [query]);
  const suggestions = useMemo(
    () => listCitiesInTimeZone(toCurrentTimeZoneName(deviceTimeZone), SUGGESTED_CITY_COUNT),
    [deviceTimeZone],
  );
  const hasQuery = query.trim() !== '';

  const selectCity = (city: City): void => {
    Keyboard.dismiss();
    setLocation(createCityLocation(city));
    onPicked();
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t('location.search')} value={query} onChangeText={setQuery} />
      </View>
      <ScreenScrollView keyboardDismissMode="on-drag">
        {!hasQuery && (
          <>
            {children}
            <LocationMethods onLocated={onPicked} />
            {suggestions.length > 0 && (
              <CityList title={t('location.suggestions')} cities={suggestions} onSelect={selectCity} />
            )}
          </>
        )}
        {matches.length > 0 && <CityList cities={matches} onSelect={selectCity} />}
        {hasQuery && matches.length === 0 && (
          <EmptyState
            isCompact
            icon={MagnifyingGlassIcon}
            title={t('location.noResultTitle')}
            message={t('location.noResultMessage')}
            secondaryAction={{
              label: t('location.enterCoordinates'),
              onPress: () => navigation.navigate('Coordinates'),
            }}
          />
        )}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 } });
