import fc from 'fast-check';

import { nodeContentReader } from '../files/node-content-reader';
import { ARAB_COUNTRY_CODES } from './arab-countries';
import { findPlace, loadGeography } from './find-place';

let geography;
beforeAll(async () => {
  geography = await loadGeography(nodeContentReader);
});

const findPlaceAt = (latitude: number, longitude: number) => findPlace(geography, { latitude, longitude });

it.each([
  ['Gilgit', 35.92, 74.31, 'PK'],
  ['Kehl', 48.573, 7.815, 'DE'],
  ['Johor Bahru', 1.46, 103.76, 'MY'],
  ['an exclave, Madha', 25.284, 56.32, 'OM'],
  ['an overseas territory, Réunion', -21.1, 55.6, 'RE'],
  ['a town that the simplified border misplaces, Nusaybin', 37.07, 41.22, 'TR'],
])('puts %s in its country', (_, latitude, longitude, expectedCode) => {
  expect(findPlaceAt(latitude, longitude).countryCode).toBe(expectedCode);
});

it('takes the country from the border where the nearest town is abroad', () => {
  expect(findPlaceAt(22.05, 31)).toMatchObject({
    countryCode: 'EG',
    city: { countryCode: 'SD' },
    isRemote: true,
  });
});

it.each([
  [36.77, 5.9, 'الطاهير'],
  [31.18, 35.7, 'الكرك'],
])('names %d, %d in Arabic', (latitude, longitude, expectedName) => {
  expect(findPlaceAt(latitude, longitude).city.name.ar).toBe(expectedName);
});

it('gives any position in an Arab country an Arabic name', () => {
  const createDegrees = (min: number, max: number) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  fc.assert(
    fc.property(createDegrees(12, 37), createDegrees(-13, 59), (latitude, longitude) => {
      const { countryCode, city } = findPlaceAt(latitude, longitude);
      fc.pre(ARAB_COUNTRY_CODES.has(countryCode));

      expect(city.name.ar).not.toMatch(/[a-z]/i);
    }),
  );
});

it('names the outskirts of a large city after it', () => {
  expect(findPlaceAt(24.8, 46.8)).toMatchObject({ city: { name: { en: 'Riyadh' } }, isRemote: false });
});

it('marks a position in the desert as remote', () => {
  expect(findPlaceAt(21, 50)).toMatchObject({ countryCode: 'SA', isRemote: true });
});

it('gives the open sea the country of the nearest city', () => {
  expect(findPlaceAt(0, -30)).toMatchObject({ countryCode: 'BR', isRemote: true });
});

it('finds the nearest city across the antimeridian', () => {
  expect(findPlaceAt(-16.5, -179.9).city.longitude).toBeGreaterThan(179);
});
