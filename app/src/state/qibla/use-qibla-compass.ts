import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Coordinates } from '../../domain/location/coordinates';
import { calculateGeomagneticField, calculateHeading } from '../../domain/qibla/heading';
import { updateQiblaReading, type QiblaReading } from '../../domain/qibla/qibla-reading';
import { useServices } from '../core/services';

export type CompassState =
  | { status: 'waiting' | 'unavailable' | 'uncalibrated' | 'rotated'; reading?: undefined }
  | { status: 'active'; reading: QiblaReading };

/** Follows the compass while `isActive` is true, with a haptic each time the heading reaches `bearingDegrees`. */
export function useQiblaCompass(
  { latitude, longitude }: Coordinates,
  bearingDegrees: number,
  isActive: boolean,
): CompassState {
  const { compass, clock, haptics, logger } = useServices();
  const { width, height } = useWindowDimensions();
  const isRotationUnknown = width > height && !compass.reportsDisplayRotation;
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  const [state, setState] = useState<CompassState>({ status: 'waiting' });

  useEffect(() => {
    compass.isAvailable().then(setIsAvailable, (error: unknown) => {
      logger.logWarning('compass.isAvailable failed', error);
      setIsAvailable(false);
    });
  }, [compass, logger]);

  useEffect(() => {
    if (!isActive || !isAvailable || isRotationUnknown) return undefined;
    const field = calculateGeomagneticField({ latitude, longitude }, clock.getNow());
    let previousReading: QiblaReading | null = null;
    return compass.subscribe((sample) => {
      const heading = calculateHeading(sample, field);
      if (heading === null) return setState({ status: 'uncalibrated' });
      const reading = updateQiblaReading(previousReading, heading, bearingDegrees);
      if (reading.isAligned && !previousReading?.isAligned) haptics.playPattern('success');
      previousReading = reading;
      setState({ status: 'active', reading });
    });
  }, [
    compass,
    clock,
    haptics,
    isActive,
    isAvailable,
    isRotationUnknown,
    latitude,
    longitude,
    bearingDegrees,
  ]);

  if (isAvailable === false) return { status: 'unavailable' };
  return isRotationUnknown ? { status: 'rotated' } : state;
}
