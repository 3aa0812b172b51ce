import fc from 'fast-check';

import { nodeContentReader } from '../files/node-content-reader';
import { getCity } from './cities';
import { loadCityDirectory, searchCities, searchCityDirectory } from './search-cities';

let directory;
beforeAll(async () => {
  directory = await loadCityDirectory(nodeContentReader);
});

const findCities = (query: string) => searchCityDirectory(directory, query);
const findNames = (query: string) => findCities(query).map(({ name }) => name.en);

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
  expect(findCities(query)[0]).toMatchObject({ name: { en: name }, countryCode });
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
  expect(findNames(query)[0]).toBe(name);
});

it('lists both the city and the country that share a name', () => {
  expect(findNames('عمان').slice(0, 2)).toEqual(['Amman', 'Muscat']);
});

it.each(['Jerusalem', 'al-Quds', 'القدس'])('ranks first for "%s" the city of al-Aqsa', (query) => {
  expect(findCities(query)[0]).toMatchObject({ latitude: 31.7767, longitude: 35.2342 });
});

it('puts every part of Jerusalem in one time zone', () => {
  const parts = findCities('Jerusalem').filter(({ countryCode }) => ['IL', 'PS'].includes(countryCode));

  expect(new Set(parts.map(({ timeZone }) => timeZone))).toEqual(new Set(['Asia/Jerusalem']));
});

it.each(['', '  ', '(', '.*', 'qqqq', 'new qqqq', 'a'.repeat(10_000)])(
  'returns nothing for query %#',
  (query) => {
    expect(findCities(query)).toEqual([]);
  },
);

it.each([
  ['in Urdu', 'کراچی', 'Karachi'],
  ['in Urdu on an Arabic keyboard', 'كراجي', 'Karachi'],
  ['in Persian', 'مشهد', 'Mashhad'],
  ['in Bengali', 'ঢাকা', 'Dhaka'],
  ['in Hindi', 'लखनऊ', 'Lucknow'],
  ['in Russian', 'Москва', 'Moscow'],
  ['in Chinese', '北京', 'Beijing'],
  ['in French', 'Anvers', 'Antwerpen'],
  ['by a supplied Arabic name', 'الكرك', 'Karak'],
  ['with a spelled-out umlaut', 'Luedenscheid', 'Lüdenscheid'],
  ['with an abbreviation', 'Ft. Worth', 'Fort Worth'],
  ['with another spelling of the article', 'El Kharj', 'Al Kharj'],
  ['with a word for "city"', 'مدينة الرياض', 'Riyadh'],
  ['by its province', 'Penang', 'George Town'],
  ['of the newer extract', 'Cyberjaya', 'Cyberjaya'],
  ['with a wrong letter', 'Karachy', 'Karachi'],
  ['with a wrong first letter', 'Nanchester', 'Manchester'],
  ['with two letters swapped', 'Lodnon', 'London'],
  ['with an extra letter', 'Instanbul', 'Istanbul'],
  ['with a missing letter', 'Birmingam uk', 'Birmingham'],
])('finds a city %s: "%s"', (_, query, expectedName) => {
  expect(findNames(query)[0]).toBe(expectedName);
});

it.each([
  ['Hatta, UAE', { countryCode: 'AE' }],
  ['Tripoli Liban', { countryCode: 'LB' }],
  ['حیدرآباد پاکستان', { countryCode: 'PK' }],
  ['Portland, Maine', { stateCode: 'ME' }],
  ['Paris, TX', { stateCode: 'TX' }],
  ['Richmond BC', { provinceName: 'British Columbia' }],
  ['Birmingham, Jefferson County, USA', { stateCode: 'AL' }],
])('applies the region of "%s"', (query, expectedRegion) => {
  expect(findCities(query)[0]).toMatchObject(expectedRegion);
});

it('offers no city of the same name from another country than the one named', () => {
  expect(findCities('Lahore, Brazil')).toEqual([]);
});

it('ranks a town that matches as typed above a larger city that needs a correction', () => {
  const names = findNames('Loudon');

  expect([names[0], names.includes('London')]).toEqual(['Loudon', true]);
});

it('finds any city by its name and province', () => {
  fc.assert(
    fc.property(fc.nat(directory.table.names.length - 1), (index) => {
      const city = getCity(directory.table, index);

      expect(findCities(`${city.name.en}, ${city.provinceName ?? city.countryCode}`)).toContainEqual(city);
    }),
  );
});

it('returns at most 30 cities for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => {
      expect(findCities(query).length).toBeLessThanOrEqual(30);
    }),
  );
});

it('searches through a content reader', async () => {
  await expect(searchCities('Amman', nodeContentReader)).resolves.toEqual(findCities('Amman'));
});
