import { loadCityDirectory } from '@remembrance/content/cities/search-cities';
import { nodeContentReader } from '@remembrance/content/files/node-content-reader';

import { isSupportedTimeZone } from '../../domain/calendar/time-zone';
import { createLocale } from '../../i18n/locale';
import { filterTimeZoneOptions, listTimeZoneOptions } from './time-zone-options';

let directory;
let options;
beforeAll(async () => {
  directory = await loadCityDirectory(nodeContentReader);
  options = listTimeZoneOptions(directory, createLocale({ language: 'en' }));
});

const findTimeZones = (query: string) =>
  filterTimeZoneOptions(directory, options, query).map(({ timeZone }) => timeZone);

it('lists only supported zones', () => {
  expect(findTimeZones('').filter((timeZone) => !isSupportedTimeZone(timeZone))).toEqual([]);
});

it.each(['+3', '+٣', 'UTC+3', 'gmt +03'])('lists only fixed offsets for "%s"', (query) => {
  expect(findTimeZones(query)).toEqual(['UTC+03:00', 'UTC+03:30']);
});

it('finds the zero offset, whose title has no number', () => {
  expect(findTimeZones('+0')).toEqual(['UTC+00:00']);
});

it('finds the zone of a city that does not name it', () => {
  expect(findTimeZones('Manchester')).toEqual(['Europe/London']);
});
