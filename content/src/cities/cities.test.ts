import { nodeContentReader } from '../files/node-content-reader';
import { ARAB_COUNTRY_CODES } from './arab-countries';
import { getCity, loadCityTable } from './cities';
import { getMajorCity } from './major-cities';

let table;
beforeAll(async () => {
  table = await loadCityTable(nodeContentReader);
});

function listCities(minPopulation: number) {
  const cityCount = table.populations.findIndex((population) => population < minPopulation);
  return Array.from({ length: cityCount }, (_, index) => getCity(table, index));
}

it('bundles at least 60,000 places', () => {
  expect(table.names.length).toBeGreaterThan(60_000);
});

it('bundles a seat that has no population in GeoNames', () => {
  expect(table.names).toContain('Unaizah');
});

it('gives every place an elevation from the Dead Sea to the highest towns', () => {
  expect(table.elevations.filter((meters) => !(meters >= -430 && meters <= 5700))).toEqual([]);
});

it('has an Arabic name for every town of 15,000 in an Arab country', () => {
  const towns = listCities(15_000).filter(({ countryCode }) => ARAB_COUNTRY_CODES.has(countryCode));

  expect(towns.map(({ name }) => name.ar).filter((name) => /[a-z]/i.test(name))).toEqual([]);
});

it.each([
  ['Pakistan', 100_000, /PK/],
  ['Bangladesh', 50_000, /BD/],
  ['India', 300_000, /IN/],
  ['China', 10_000_000, /CN/],
  ['any other country', 2_500_000, /^(?!CN)/],
])('has an Urdu and a Bengali name for every city in %s of %d', (_, minPopulation, countryPattern) => {
  const cities = listCities(minPopulation).filter(({ countryCode }) => countryPattern.test(countryCode));

  expect(cities.filter(({ name }) => !name.ur || !name.bn).map(({ name }) => name.en)).toEqual([]);
});

it.each([
  ['ar', /^[\u0621-\u0652 ]+$/],
  ['ur', /^[\u0621-\u0642\u0644-\u0646\u0648\u064b-\u06d3 ]+$/],
  ['bn', /^[\u0980-\u09ff -]+$/],
])('writes every name of the language %s in its own letters', (language, pattern) => {
  expect(Object.values(table.localizedNames[language]).filter((name: string) => !pattern.test(name))).toEqual(
    [],
  );
});

it('names each country in eight languages', () => {
  expect(require('../../generated/cities/countries.json').EG).toEqual({
    en: 'Egypt',
    ar: 'مصر',
    id: 'Mesir',
    ur: 'مصر',
    tr: 'Mısır',
    fr: 'Égypte',
    bn: 'মিশর',
    ms: 'Mesir',
  });
});

it('rejects the name of a town that is not a major city', () => {
  expect(() => getMajorCity('Dahab')).toThrow('received "Dahab"');
});
