import type { ContentReader } from '../files/content-reader';
import type { City, Place } from '../types/city';
import { ARAB_COUNTRY_CODES } from './arab-countries';
import { findCountryCode, loadBorders, type Position } from './borders';
import { getCity, loadCityTable } from './cities';
import { COORDINATE_SCALE, type BorderPolygon, type CityTable } from './city-format';

const KM_PER_DEGREE = 111.2;
/** A city is modelled as a circle with this many inhabitants per square kilometre. */
const POPULATION_DENSITY = 10_000;
const REMOTE_DISTANCE_KM = 10;
/** The simplified borders can be off by this much. */
const BORDER_TOLERANCE_KM = 3;

export interface Geography {
  table: CityTable;
  borders: BorderPolygon[];
}

interface NearestCity {
  city: City;
  /** From the city's edge. 0 inside the city. */
  distanceKm: number;
}

export async function loadGeography(reader: ContentReader): Promise<Geography> {
  const [table, borders] = await Promise.all([loadCityTable(reader), loadBorders(reader)]);
  return { table, borders };
}

function estimateRadiusKm(population = 0): number {
  return Math.sqrt(population / POPULATION_DENSITY / Math.PI);
}

/**
 * Returns the city with the nearest edge, among those whose index satisfies `isCandidate`. Of several that contain
 * the position, it returns the one with the nearest center in proportion to its radius.
 */
export function findNearestCity(
  table: CityTable,
  { latitude, longitude }: Position,
  isCandidate: (cityIndex: number) => boolean = () => true,
): NearestCity {
  const { latitudes, longitudes, populations } = table;
  const kmPerLongitudeDegree = KM_PER_DEGREE * Math.cos((latitude * Math.PI) / 180);
  const maxRadiusKm = estimateRadiusKm(populations[0]);
  let nearestIndex = 0;
  let nearestScore = Infinity;
  for (let index = 0; index < latitudes.length; index++) {
    const northingKm = ((latitudes[index] ?? 0) / COORDINATE_SCALE - latitude) * KM_PER_DEGREE;
    if (northingKm ** 2 > (nearestScore + maxRadiusKm) ** 2 || !isCandidate(index)) continue;
    const longitudeDifference = Math.abs((longitudes[index] ?? 0) / COORDINATE_SCALE - longitude);
    const eastingKm = Math.min(longitudeDifference, 360 - longitudeDifference) * kmPerLongitudeDegree;
    const centerDistanceKm = Math.hypot(northingKm, eastingKm);
    const radiusKm = estimateRadiusKm(populations[index]);
    const score = centerDistanceKm < radiusKm ? centerDistanceKm / radiusKm - 1 : centerDistanceKm - radiusKm;
    if (score < nearestScore) {
      nearestIndex = index;
      nearestScore = score;
    }
  }
  return { city: getCity(table, nearestIndex), distanceKm: Math.max(0, nearestScore) };
}

function resolveCountryCode(
  borders: BorderPolygon[],
  position: Position,
  { city, distanceKm }: NearestCity,
): string {
  const countryCode = findCountryCode(borders, position);
  // The borders put a few whole towns, such as Nusaybin, in the neighbouring country.
  const isInCity = distanceKm <= BORDER_TOLERANCE_KM && countryCode === findCountryCode(borders, city);
  return countryCode === null || isInCity ? city.countryCode : countryCode;
}

export function findPlace({ table, borders }: Geography, position: Position): Place {
  const nearest = findNearestCity(table, position);
  const countryCode = resolveCountryCode(borders, position, nearest);
  const needsArabicName =
    ARAB_COUNTRY_CODES.has(countryCode) && nearest.city.name.ar === nearest.city.name.en;
  const { city, distanceKm } = needsArabicName
    ? findNearestCity(table, position, (index) => table.localizedNames.ar?.[index] !== undefined)
    : nearest;
  return {
    city,
    isRemote: distanceKm > REMOTE_DISTANCE_KM || city.countryCode !== countryCode,
    countryCode,
    elevationMeters: nearest.city.elevationMeters,
  };
}
