import type { City } from '../types/city';
import { toCityKey } from './city-key';

/**
 * The large cities and the seats of government, by the key of their English name, in descending order of
 * population. Tests, scenes and benchmarks read these synchronously. The app never imports this module.
 */
function loadMajorCities(): Record<string, City> {
  return require('../../generated/cities/major-cities.json');
}

export function listMajorCities(): City[] {
  return Object.values(loadMajorCities());
}

export function getMajorCity(name: string): City {
  const cities = loadMajorCities();
  const city = cities[toCityKey(name)] ?? cities[toCityKey(`${name} City`)];
  if (city === undefined) {
    throw new RangeError(`name must be the English name of a major city, received "${name}"`);
  }
  return city;
}
