import { createLocale } from '../../i18n/locale';
import { filterTimeZoneOptions, listTimeZoneOptions } from './time-zone-options';

const OPTIONS = listTimeZoneOptions(createLocale({ language: 'en' }));

const findTimeZones = (query: string) =>
  filterTimeZoneOptions(OPTIONS, query).map(({ timeZone }) => timeZone);

it.each(['+3', '+٣', 'UTC+3', 'gmt +03'])('lists only fixed offsets for "%s"', (query) => {
  expect(findTimeZones(query)).toEqual(['UTC+03:00', 'UTC+03:30']);
});

it('finds the zero offset, whose title has no number', () => {
  expect(findTimeZones('+0')).toEqual(['UTC+00:00']);
});

it('finds the zone of a city that does not name it', () => {
  expect(findTimeZones('Manchester')).toEqual(['Europe/London']);
});
