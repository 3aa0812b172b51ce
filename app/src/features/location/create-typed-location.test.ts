import { loadGeography } from '@remembrance/content/cities/find-place';
import { getMajorCity } from '@remembrance/content/cities/major-cities';
import { nodeContentReader } from '@remembrance/content/files/node-content-reader';

import { createTypedLocation } from './create-typed-location';

async function createLocation(latitude: number, longitude: number) {
  return createTypedLocation(await loadGeography(nodeContentReader), { latitude, longitude }).location;
}

it.each([
  ['a border town', 29.29, 34.94, 'Asia/Riyadh'],
  ['the desert near a foreign town', 22.05, 31, 'Africa/Cairo'],
  ['the open sea', 0, -30, 'Etc/GMT+2'],
])('gives coordinates in %s their time zone', async (_, latitude, longitude, expectedTimeZone) => {
  expect((await createLocation(latitude, longitude)).timeZone).toBe(expectedTimeZone);
});

it('gives coordinates the elevation of their city', async () => {
  expect((await createLocation(31.95, 35.93)).elevationMeters).toBe(getMajorCity('Amman').elevationMeters);
});
