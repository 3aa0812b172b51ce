import { readFileSync } from 'node:fs';

import { COORDINATE_SCALE, type BorderPolygon } from '../../src/cities/city-format';
import { resolvePackageFile } from '../files';

/** A region of country-coder. One with a geometry has no subregions. */
interface BorderFeature {
  properties: { iso1A2?: string; groups?: string[]; country?: string };
  geometry: { coordinates: [longitude: number, latitude: number][][][] } | null;
}

/** Returns the polygons of each of `countryCodes`. A territory with its own code, such as Réunion, keeps it. */
export function createBorders(countryCodes: Set<string>): BorderPolygon[] {
  const sourcePath = resolvePackageFile('@rapideditor/country-coder', 'src/data/borders.json');
  const { features }: { features: BorderFeature[] } = JSON.parse(readFileSync(sourcePath, 'utf8'));
  return features.flatMap(({ properties: { iso1A2 = '', groups = [], country = '' }, geometry }) => {
    const countryCode = [iso1A2, ...groups, country].find((code) => countryCodes.has(code));
    if (countryCode === undefined || geometry === null) return [];
    return geometry.coordinates.map((rings) => ({
      countryCode,
      rings: rings.map((ring) => ring.flat().map((degrees) => Math.round(degrees * COORDINATE_SCALE))),
    }));
  });
}
