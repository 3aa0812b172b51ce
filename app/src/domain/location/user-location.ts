import type { City } from '@remembrance/content/types/city';
import { z } from 'zod';

import { isSupportedTimeZone } from '../calendar/time-zone';
import { calculateDistanceKm, type Coordinates } from './coordinates';

const RECALCULATION_DISTANCE_KM = 5;

export const userLocationSchema = z.object({
  mode: z.enum(['gps', 'manual']),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  elevationMeters: z.number().optional(),
  cityName: z.object({ en: z.string(), ar: z.string() }),
  /** True when the coordinates are those of the city, not of the user. */
  isCityCenter: z.boolean(),
  countryCode: z.string(),
  timeZone: z.string().refine(isSupportedTimeZone),
  /** When true, `timeZone` is updated whenever the device's time zone changes. */
  followsDeviceTimeZone: z.boolean(),
});

export type UserLocation = z.infer<typeof userLocationSchema>;

export function createCityLocation(city: City): UserLocation {
  return {
    mode: 'manual',
    latitude: city.latitude,
    longitude: city.longitude,
    elevationMeters: city.elevationMeters,
    cityName: { en: city.name, ar: city.arabicName ?? city.name },
    isCityCenter: true,
    countryCode: city.countryCode,
    timeZone: city.timeZone,
    followsDeviceTimeZone: false,
  };
}

export function createCoordinatesLocation(
  { latitude, longitude }: Coordinates,
  nearestCity: City,
  timeZone: string,
): UserLocation {
  return { ...createCityLocation(nearestCity), latitude, longitude, isCityCenter: false, timeZone };
}

export function createGpsLocation(
  position: Coordinates,
  nearestCity: City,
  deviceTimeZone: string,
): UserLocation {
  return {
    ...createCoordinatesLocation(position, nearestCity, deviceTimeZone),
    mode: 'gps',
    followsDeviceTimeZone: true,
  };
}

export function exceedsRecalculationDistance(from: Coordinates, to: Coordinates): boolean {
  return calculateDistanceKm(from, to) > RECALCULATION_DISTANCE_KM;
}
