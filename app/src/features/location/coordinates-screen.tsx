import { useAtomValue, useSetAtom } from 'jotai/react';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Coordinates } from '../../domain/location/coordinates';
import {
  MAX_COORDINATE_TEXT_LENGTH,
  parseCoordinate,
  splitCoordinatePair,
} from '../../domain/location/parse-coordinate';
import { geographyAtom } from '../../state/location/cities';
import { setLocationAtom } from '../../state/location/location';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { PUNCTUATION_KEYBOARD_TYPE, TextField } from '../../ui/controls/text-field';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { DiscardGuard, type DiscardGuardHandle } from '../../ui/sheets/discard-guard';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';
import { CityDataGate } from './city-data-gate';
import { createTypedLocation } from './create-typed-location';
import { PositionCard } from './position-card';

const AXES = ['latitude', 'longitude'] as const;

export function CoordinatesScreen(): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const guardRef = useRef<DiscardGuardHandle>(null);
  const setLocation = useSetAtom(setLocationAtom);
  const geography = useAtomValue(geographyAtom).value;
  const [texts, setTexts] = useState({ latitude: '', longitude: '' });
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const axisTexts = (texts.longitude === '' && splitCoordinatePair(texts.latitude)) || texts;
  const results = {
    latitude: parseCoordinate(axisTexts.latitude, 'latitude'),
    longitude: parseCoordinate(axisTexts.longitude, 'longitude'),
  };
  const latitude = results.latitude.value;
  const longitude = results.longitude.value;
  const typedLocation = useMemo(
    () =>
      geography === undefined || latitude === undefined || longitude === undefined
        ? null
        : createTypedLocation(geography, { latitude, longitude }),
    [geography, latitude, longitude],
  );

  const changeText = (axis: keyof Coordinates, text: string): void => {
    // A pair that is being typed stays in one field, because its next digit arrives there.
    const isKeystroke = text.slice(0, -1) === texts[axis] || text === texts[axis].slice(0, -1);
    setTexts((!isKeystroke && splitCoordinatePair(text)) || { ...texts, [axis]: text });
  };

  const saveLocation = (): void => {
    setWasSubmitted(true);
    if (typedLocation === null) return;
    setLocation(typedLocation.location);
    guardRef.current?.leaveForm();
  };

  return (
    <Screen>
      <ScreenHeader title={t('location.coordinates.title')} />
      <ScreenScrollView>
        <CityDataGate resourceAtom={geographyAtom}>
          {({ table }) => <PositionCard cityTable={table} typedLocation={typedLocation} />}
        </CityDataGate>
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
                  onChangeText={(text) => changeText(axis, text)}
                  keyboardType={PUNCTUATION_KEYBOARD_TYPE}
                  autoCorrect={false}
                  maxLength={MAX_COORDINATE_TEXT_LENGTH}
                />
              </View>
            );
          })}
        </View>
        {typedLocation && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('location.coordinates.timeZoneHint')}
          </Text>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.save')} onPress={saveLocation} />
      </ScreenFooter>
      <DiscardGuard ref={guardRef} hasChanges={texts.latitude !== '' || texts.longitude !== ''} />
    </Screen>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  fields: { flexDirection: hasLargeText ? 'column' : 'row', gap: GAP, paddingVertical: 6 },
  field: hasLargeText ? {} : { flexGrow: 1, width: 0 },
}));
