import { writeAssetIndex } from './assets';
import { buildLanguagePacks } from './build-language-packs';
import { buildCities } from './cities/build-cities';
import { buildBundledEditions } from './editions/build-edition-text';
import { buildHijri } from './hijri/build-hijri';
import { buildQuran } from './quran/build-quran';
import { buildSearchIndexes } from './search/build-search-indexes';
import { buildTimeZones } from './time-zones/build-time-zones';

async function main(): Promise<void> {
  buildCities();
  buildTimeZones();
  buildHijri();
  await buildQuran();
  buildLanguagePacks();
  await buildBundledEditions();
  await buildSearchIndexes();
  writeAssetIndex();
}

void main();
