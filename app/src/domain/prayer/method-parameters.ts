import { millisecondsInSecond } from 'date-fns/constants';

import { calculateDistanceKm, type Coordinates } from '../location/coordinates';
import type { PrayerLocation, PrayerTimeName } from './prayer-times';
import type { SunPosition } from './solar-geometry';

/** The depression of the sun's center at sunrise and sunset at sea level, in degrees. */
export const STANDARD_HORIZON_ANGLE = 0.833;

/** The hour of the date, in UT or local mean time, for which a table takes the sun's position. */
export interface SunInstant {
  hour: number;
  clock: 'universal' | 'localMean';
  /** If set, the other value is still that of the event. */
  onlyValue?: keyof SunPosition;
}

/** Angles are depressions of the sun in degrees. */
export interface MethodParameters {
  fajrAngle: number;
  isha: { angle: number } | { intervalMinutes: number; ramadanIntervalMinutes: number };
  /** The default is `STANDARD_HORIZON_ANGLE`. */
  horizonAngle?: number;
  /** The default is the horizon. */
  maghribAngle?: number;
  /** Multiplied by the square root of the elevation in meters and added to the horizon. */
  horizonDipFactor?: number;
  /** The same for the angles of Fajr and Isha. */
  twilightDipFactor?: number;
  /** For a location of unknown elevation, where sea level would make Maghrib minutes early. */
  defaultElevationMeters?: number;
  /** Without an entry, a time takes the sun's position at its own instant, and `noonShadow` at noon. */
  sunInstants?: Partial<Record<PrayerTimeName | 'noonShadow', SunInstant>>;
  /** Asr's shadows are those of the refracted sun. */
  hasRefractedAsr?: boolean;
  /** Added before rounding to the nearest minute, so 30 rounds up. See also `MAGHRIB_SAFETY_MS`. */
  marginSeconds: Partial<Record<PrayerTimeName, number>>;
  /** The authority's own rule, which replaces the user's. */
  highLatitudeRule?: 'moonsighting' | 'diyanet' | 'quarter' | 'latitude45';
}

/** Parameters that an authority uses in a part of its territory. Every given condition must hold. */
interface MethodVariant {
  minLatitude?: number;
  minElevationMeters?: number;
  area?: Coordinates & { radiusKm: number };
  parameters: Partial<MethodParameters>;
}

export interface Method extends MethodParameters {
  variants?: MethodVariant[];
  /** True if the method was not checked against an authority's own timetable. */
  isApproximate?: boolean;
  /** True if the authority's tables have the Hanafi Asr, which is then the default in its countries. */
  hasHanafiAsr?: boolean;
}

export function getMarginMs({ marginSeconds }: MethodParameters, name: PrayerTimeName): number {
  return (marginSeconds[name] ?? 0) * millisecondsInSecond;
}

/** Returns the parameters of `method` at `location`. */
export function resolveMethod(method: Method, location: PrayerLocation): MethodParameters {
  const variant = method.variants?.find(
    ({ minLatitude = -Infinity, minElevationMeters = -Infinity, area }) =>
      location.latitude >= minLatitude &&
      (location.elevationMeters ?? 0) >= minElevationMeters &&
      (area === undefined || calculateDistanceKm(location, area) <= area.radiusKm),
  );
  return { ...method, ...variant?.parameters };
}
