import { useEffect, useState } from 'react';

import type { Coordinates } from '../../domain/location/coordinates';
import { calculateGeomagneticField, calculateHeading } from '../../domain/qibla/heading';
import { updateQiblaReading, type QiblaReading } from '../../domain/qibla/qibla-reading';
import { useServices } from '../core/services';

export type CompassState =
  | { status: 'waiting' | 'unavailable' | 'uncalibrated'; reading?: undefined }
  | { status: 'active'; reading: QiblaReading };

/** Follows the compass while `isActive` is true, with a haptic each time the heading reaches `bearingDegrees`. */
export function useQiblaCompass(
  { latitude, longitude }: Coordinates,
  bearingDegrees: number,
  isActive: boolean,
): CompassState {
  const { compass, clock, haptics } = useServices();
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  const [state, setState] = useState<CompassState>({ status: 'waiting' });

  useEffect(() => {
    compass.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [compass]);

  useEffect(() => {
    if (!isActive || !isAvailable) return undefined;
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
  }, [compass, clock, haptics, isActive, isAvailable, latitude, longitude, bearingDegrees]);

  return isAvailable === false ? { status: 'unavailable' } : state;
}
