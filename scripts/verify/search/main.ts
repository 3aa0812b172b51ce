import { searchCities } from '@remembrance/content/cities/search-cities';
import { nodeContentReader } from '@remembrance/content/files/node-content-reader';
import { listMatches, NO_VERSES } from '@remembrance/content/quran/search/ranked-verses';

import { calculateDistanceKm } from '../../../app/src/domain/location/coordinates';
import type { SearchFunction } from '../../../app/src/state/search/search';
import { createTestStore } from '../../../app/test/create-test-store';
import { loadSearch } from '../../../app/test/load-search';
import { readReferenceJson } from '../read-reference';

const MIN_PASS_PERCENT = 95;
const MAX_CITY_DISTANCE_KM = 15;
/** The expected result must be among this many first results. A verse can be anywhere. */
const MAX_RANKS = { city: 5, surah: 3, dhikr: 5 };

/** `expected` is a position, a surah number, "surah:ayah", or a pattern for a dhikr or category ID. */
type ReferenceQuery = { query: string } & (
  | { kind: 'city'; expected: { latitude: number; longitude: number } }
  | { kind: 'surah'; expected: number }
  | { kind: 'verse' | 'dhikr'; expected: string }
);

async function isAnswered(
  { kind, query, expected }: ReferenceQuery,
  search: SearchFunction,
): Promise<boolean> {
  if (kind === 'city') {
    const cities = await searchCities(query, nodeContentReader);
    return cities
      .slice(0, MAX_RANKS.city)
      .some((city) => calculateDistanceKm(city, expected) <= MAX_CITY_DISTANCE_KM);
  }
  const { categories, adhkar, quran } = search(query);
  const { surahs = [], passage = [], verses = NO_VERSES } = quran ?? {};
  if (kind === 'surah') return surahs.slice(0, MAX_RANKS.surah).some(({ number }) => number === expected);
  if (kind === 'verse')
    return [...passage, ...listMatches(verses)].some(({ surah, ayah }) => `${surah}:${ayah}` === expected);
  const ids = [...categories, ...adhkar.map(({ id }) => id)];
  return ids.slice(0, MAX_RANKS.dhikr).some((id) => new RegExp(expected).test(id));
}

async function main(): Promise<void> {
  const queries = readReferenceJson<ReferenceQuery[]>('search-queries.json');
  const search = await loadSearch((await createTestStore()).store);
  const passedQueries: ReferenceQuery[] = [];
  for (const reference of queries) {
    if (await isAnswered(reference, search)) passedQueries.push(reference);
    else
      console.log(
        `miss: ${reference.kind} "${reference.query}", expected ${JSON.stringify(reference.expected)}`,
      );
  }
  for (const kind of new Set(queries.map((reference) => reference.kind))) {
    const countKind = (references: ReferenceQuery[]): number =>
      references.filter((reference) => reference.kind === kind).length;
    console.log(`${kind}-passes: ${countKind(passedQueries)} of ${countKind(queries)}`);
  }
  const passPercent = (100 * passedQueries.length) / queries.length;
  console.log(`search-pass-percent: ${passPercent.toFixed(1)}`);
  process.exitCode = passPercent >= MIN_PASS_PERCENT ? 0 : 1;
}

void main();
