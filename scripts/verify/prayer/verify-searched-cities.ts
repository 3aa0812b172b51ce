import { searchCities } from '@remembrance/content/cities/search-cities';
import { nodeContentReader } from '@remembrance/content/files/node-content-reader';

import { calculateDistanceKm } from '../../../app/src/domain/location/coordinates';
import { createCityLocation } from '../../../app/src/domain/location/user-location';
import {
  formatFigures,
  measureAgreement,
  readAuthorityCities,
  replaceZenithWithDhuhr,
  type AuthorityCity,
} from './verify-authority-times';

/** A result that is further from the reference city is another place of the same name. */
const MAX_DISTANCE_KM = 25;

/** Prints the agreement with the authorities at the country, position and elevation that the city search gives. */
export async function verifySearchedCities(): Promise<string[]> {
  const foundCities: AuthorityCity[] = [];
  for (const city of readAuthorityCities().map(replaceZenithWithDhuhr)) {
    const results = await searchCities(city.name, nodeContentReader);
    const match = results.find((result) => calculateDistanceKm(result, city.location) <= MAX_DISTANCE_KM);
    if (match)
      foundCities.push({ ...city, countryCode: match.countryCode, location: createCityLocation(match) });
  }
  const figures = measureAgreement(foundCities);
  console.log(`searched-cities: ${foundCities.length}`);
  for (const figure of formatFigures(figures)) console.log(`searched-${figure}`);
  return figures['shortened-fast-days'] === 0 ? [] : ['searched-shortened-fast-days is above 0'];
}
