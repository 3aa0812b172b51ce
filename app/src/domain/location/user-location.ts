import type { City, Place } from '@remembrance/content/types/city';
import * as v from 'valibot';

import { isSupportedTimeZone } from '../calendar/time-zone';
import { finiteNumberSchema } from '../storage/primitive-schemas';
import { localizedTextSchema } from '../text/localized-text-schema';
import { calculateDistanceKm, hasSameCoordinates, type Coordinates } from './coordinates';

const RECALCULATION_DISTANCE_KM = 5;

export const userLocationSchema = v.object({
  mode: v.picklist(['gps', 'manual']),
  latitude: v.pipe(finiteNumberSchema, v.minValue(-90), v.maxValue(90)),
  longitude: v.pipe(finiteNumberSchema, v.minValue(-180), v.maxValue(180)),
  /** Absent from a location that an older version stored, until `upgradeLocation` adds it. */
  elevationMeters: v.optional(v.pipe(finiteNumberSchema, v.minValue(-500), v.maxValue(9000))),
  cityName: localizedTextSchema,
  /** True when the coordinates are those of the city, not of the user. */
  isCityCenter: v.boolean(),
  /** True when the position is far from the city, or across a border from it. */
  isRemote: v.optional(v.boolean()),
  countryCode: v.string(),
  timeZone: v.pipe(v.string(), v.check(isSupportedTimeZone)),
  /** When true, `timeZone` is updated whenever the device's time zone changes. */
  followsDeviceTimeZone: v.boolean(),
});

export type UserLocation = v.InferOutput<typeof userLocationSchema>;

export function createCityLocation(city: City): UserLocation {
  return {
    mode: 'manual',
    latitude: city.latitude,
    longitude: city.longitude,
    elevationMeters: city.elevationMeters,
    cityName: city.name,
    isCityCenter: true,
    countryCode: city.countryCode,
    timeZone: city.timeZone,
    followsDeviceTimeZone: false,
  };
}

export function createCoordinatesLocation(
  { latitude, longitude }: Coordinates,
  { city, ...placeFields }: Place,
  timeZone: string,
): UserLocation {
  return { ...createCityLocation(city), ...placeFields, latitude, longitude, isCityCenter: false, timeZone };
}

export function createGpsLocation(position: Coordinates, place: Place, deviceTimeZone: string): UserLocation {
  return {
    ...createCoordinatesLocation(position, place, deviceTimeZone),
    mode: 'gps',
    followsDeviceTimeZone: true,
  };
}

/** An older version stored no elevation, and took the country from the nearest of fewer cities. */
export function needsUpgrade(location: UserLocation | null): boolean {
  return location !== null && location.elevationMeters === undefined;
}

/** Returns `location` with the elevation, country and name of `place`, which is at its coordinates. */
export function upgradeLocation(location: UserLocation, { city, ...placeFields }: Place): UserLocation {
  const isUnlistedCity = location.isCityCenter && !hasSameCoordinates(location, city);
  return isUnlistedCity
    ? { ...location, elevationMeters: placeFields.elevationMeters }
    : { ...location, ...placeFields, cityName: city.name };
}

export function exceedsRecalculationDistance(from: Coordinates, to: Coordinates): boolean {
  return calculateDistanceKm(from, to) > RECALCULATION_DISTANCE_KM;
}
