import lookUpTimeZone from '@photostructure/tz-lookup';
import { findNearestCity } from '@remembrance/content/cities/cities';
import { useSetAtom } from 'jotai/react';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { isSupportedTimeZone } from '../../domain/calendar/time-zone';
import { calculateDistanceKm, type Coordinates } from '../../domain/location/coordinates';
import { parseCoordinate } from '../../domain/location/parse-coordinate';
import { createCoordinatesLocation, type UserLocation } from '../../domain/location/user-location';
import { setLocationAtom } from '../../state/location/location';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { PUNCTUATION_KEYBOARD_TYPE, TextField } from '../../ui/controls/text-field';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { DiscardGuard, useLeaveForm } from '../../ui/sheets/discard-guard';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';
import { PositionCard } from './position-card';

const AXES = ['latitude', 'longitude'] as const;

/** tz-lookup is imprecise near borders, so a position this close to a city takes the city's zone. */
const CITY_TIME_ZONE_RADIUS_KM = 10;

function resolveLocation(position: Coordinates): UserLocation {
  const city = findNearestCity(position.latitude, position.longitude);
  const timeZone = lookUpTimeZone(position.latitude, position.longitude);
  const usesCityTimeZone =
    calculateDistanceKm(position, city) < CITY_TIME_ZONE_RADIUS_KM || !isSupportedTimeZone(timeZone);
  return createCoordinatesLocation(position, city, usesCityTimeZone ? city.timeZone : timeZone);
}

export function CoordinatesScreen(): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const leaveForm = useLeaveForm();
  const setLocation = useSetAtom(setLocationAtom);
  const [texts, setTexts] = useState({ latitude: '', longitude: '' });
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const results = {
    latitude: parseCoordinate(texts.latitude, 'latitude'),
    longitude: parseCoordinate(texts.longitude, 'longitude'),
  };
  const latitude = results.latitude.value;
  const longitude = results.longitude.value;
  const location = useMemo(
    () =>
      latitude === undefined || longitude === undefined ? null : resolveLocation({ latitude, longitude }),
    [latitude, longitude],
  );

  const saveLocation = (): void => {
    setWasSubmitted(true);
    if (location === null) return;
    setLocation(location);
    leaveForm();
  };

  return (
    <Screen>
      <ScreenHeader title={t('location.coordinates.title')} />
      <ScreenScrollView>
        <PositionCard location={location} />
        <View style={styles.fields}>
          {AXES.map((axis) => {
            const { error } = results[axis];
            const isErrorVisible = error !== undefined && (wasSubmitted || error === 'outOfRange');
            return (
              <View key={axis} style={styles.field}>
                <TextField
                  label={t(`location.coordinates.${axis}.label`)}
                  hint={t(`location.coordinates.${axis}.hint`)}
                  error={isErrorVisible ? t(`location.coordinates.${axis}.${error}`) : undefined}
                  value={texts[axis]}
                  onChangeText={(text) => setTexts({ ...texts, [axis]: text })}
                  keyboardType={PUNCTUATION_KEYBOARD_TYPE}
                  autoCorrect={false}
                  maxLength={30}
                />
              </View>
            );
          })}
        </View>
        {location && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('location.coordinates.timeZoneHint')}
          </Text>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.save')} onPress={saveLocation} />
      </ScreenFooter>
      <DiscardGuard hasChanges={texts.latitude !== '' || texts.longitude !== ''} />
    </Screen>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  fields: { flexDirection: hasLargeText ? 'column' : 'row', gap: GAP, paddingVertical: 6 },
  field: hasLargeText ? {} : { flexGrow: 1, width: 0 },
}));
