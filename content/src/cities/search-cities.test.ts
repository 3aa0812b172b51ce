import fc from 'fast-check';

import { findNearestCity, getCity, loadCityTable } from './cities';
import { searchCities } from './search-cities';

it.each([
  ['mecca', 'Makkah', 'SA'],
  ['Makkah', 'Makkah', 'SA'],
  ['مكه', 'Makkah', 'SA'],
  ['medina', 'Madinah', 'SA'],
  ['المدينة', 'Madinah', 'SA'],
  ['القاهره', 'Cairo', 'EG'],
  ['اسكندرية', 'Alexandria', 'EG'],
  [' ISTANBUL ', 'Istanbul', 'TR'],
  ['sao paulo', 'São Paulo', 'BR'],
  ['new york', 'New York City', 'US'],
  ['lond', 'London', 'GB'],
  ['cologne', 'Köln', 'DE'],
  ['Tripoli, Lebanon', 'Tripoli', 'LB'],
  ['london canada', 'London', 'CA'],
  ['Medinah', 'Madinah', 'SA'],
  ['استانبول', 'Istanbul', 'TR'],
  ['الاحساء', 'Al Hufūf', 'SA'],
  ['الرياض السعودية', 'Riyadh', 'SA'],
  ['London, UK', 'London', 'GB'],
  ['Birmingham USA', 'Birmingham', 'US'],
  ['Dubai UAE', 'Dubai', 'AE'],
  ['Kuwait', 'Kuwait City', 'KW'],
  ['الكويت', 'Kuwait City', 'KW'],
  ['Houston Texas', 'Houston', 'US'],
  ['San Jose California', 'San Jose', 'US'],
])('ranks first for "%s" the city %s, %s', (query, name, countryCode) => {
  expect(searchCities(query)[0]).toMatchObject({ name, countryCode });
});

it.each([
  ['Egypt', 'Cairo'],
  ['مصر', 'Cairo'],
  ['Lebanon', 'Beirut'],
  ['Turkey', 'Istanbul'],
  ['السعودية', 'Jeddah'],
  ['UK', 'London'],
  ['Pakista', 'Karachi'],
])('ranks first for the country "%s" its largest city, %s', (query, name) => {
  expect(searchCities(query)[0].name).toBe(name);
});

it('lists both the city and the country that share a name', () => {
  expect(searchCities('عمان').slice(0, 2)).toMatchObject([{ name: 'Amman' }, { name: 'Muscat' }]);
});

it.each(['Jerusalem', 'al-Quds', 'القدس'])('ranks first for "%s" the city of al-Aqsa', (query) => {
  expect(searchCities(query)[0]).toEqual(findNearestCity(31.7761, 35.2358));
});

it('puts every part of Jerusalem in one time zone', () => {
  expect(new Set(searchCities('Jerusalem').map(({ timeZone }) => timeZone))).toEqual(
    new Set(['Asia/Jerusalem']),
  );
});

it.each(['', '  ', '(', '.*', 'qqqq', 'new qqqq', 'a'.repeat(10_000)])(
  'returns nothing for query %#',
  (query) => {
    expect(searchCities(query)).toEqual([]);
  },
);

it('finds any city by its own name', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: loadCityTable().names.length - 1 }), (index) => {
      expect(searchCities(getCity(index).name)).toContainEqual(getCity(index));
    }),
  );
});

it('finds the nearest city across the antimeridian', () => {
  expect(findNearestCity(-16.5, -179.9).countryCode).toBe('FJ');
});
