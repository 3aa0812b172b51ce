import { createCachedLoader, readJsonFile } from '../files/content-reader';
import { CITY_FILE_IDS, COORDINATE_SCALE, type BorderPolygon, type BorderRing } from './city-format';

export interface Position {
  latitude: number;
  longitude: number;
}

export const loadBorders = createCachedLoader((reader) =>
  readJsonFile<BorderPolygon[]>(reader, CITY_FILE_IDS.borders),
);

/** Applies the even-odd rule to a ray from (`x`, `y`) to the east. */
function isInsideRing(ring: BorderRing, x: number, y: number): boolean {
  let isInside = false;
  for (let index = 2; index < ring.length; index += 2) {
    const startY = ring[index - 1] ?? 0;
    const endY = ring[index + 1] ?? 0;
    if (startY > y === endY > y) continue;
    const startX = ring[index - 2] ?? 0;
    const endX = ring[index] ?? 0;
    if (x < startX + ((endX - startX) * (y - startY)) / (endY - startY)) isInside = !isInside;
  }
  return isInside;
}

/** Returns the code of the country or territory at the position, or null on the open sea. */
export function findCountryCode(borders: BorderPolygon[], { latitude, longitude }: Position): string | null {
  const containsPosition = (ring: BorderRing): boolean =>
    isInsideRing(ring, longitude * COORDINATE_SCALE, latitude * COORDINATE_SCALE);
  return borders.find(({ rings }) => rings.filter(containsPosition).length === 1)?.countryCode ?? null;
}
