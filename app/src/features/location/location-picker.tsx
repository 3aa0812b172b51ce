import { listCitiesInTimeZone } from '@remembrance/content/cities/cities';
import type { CityTable } from '@remembrance/content/cities/city-format';
import type { City } from '@remembrance/content/types/city';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { toCurrentTimeZoneName } from '../../domain/calendar/time-zone';
import { deviceTimeZoneAtom } from '../../state/core/device';
import { cityDirectoryAtom, cityTableAtom } from '../../state/location/cities';
import { chooseCityAtom } from '../../state/location/location';
import { useLocale } from '../../state/settings/locale';
import { SearchField } from '../../ui/controls/search-field';
import { ScreenScrollView } from '../../ui/screen/screen';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import { CityDataGate } from './city-data-gate';
import { CityList } from './city-list';
import { CityResults } from './city-results';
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
  const chooseCity = useSetAtom(chooseCityAtom);
  const deviceTimeZone = useAtomValue(deviceTimeZoneAtom);
  const [query, setQuery] = useState('');

  const selectCity = (city: City): void => {
    Keyboard.dismiss();
    chooseCity(city);
    onPicked();
  };

  const renderSuggestions = (table: CityTable): ReactNode => {
    const cities = listCitiesInTimeZone(table, toCurrentTimeZoneName(deviceTimeZone), SUGGESTED_CITY_COUNT);
    return (
      cities.length > 0 && (
        <CityList title={t('location.suggestions')} cities={cities} onSelect={selectCity} />
      )
    );
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t('location.search')} value={query} onChangeText={setQuery} />
      </View>
      <ScreenScrollView keyboardDismissMode="on-drag">
        {query.trim() === '' ? (
          <>
            {children}
            <LocationMethods onLocated={onPicked} />
            <CityDataGate resourceAtom={cityTableAtom}>{renderSuggestions}</CityDataGate>
          </>
        ) : (
          <CityDataGate resourceAtom={cityDirectoryAtom}>
            {(directory) => <CityResults directory={directory} query={query} onSelect={selectCity} />}
          </CityDataGate>
        )}
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 } });
