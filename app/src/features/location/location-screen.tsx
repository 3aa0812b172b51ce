import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { CurrentLocation } from './current-location';
import { LocationPicker } from './location-picker';
import { SavedCities } from './saved-cities';

export function LocationScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('location.title')} />
      <LocationPicker onPicked={navigation.goBack}>
        <CurrentLocation />
        <SavedCities onSwitched={navigation.goBack} />
      </LocationPicker>
    </Screen>
  );
}
