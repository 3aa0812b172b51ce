import { writeAssetIndex } from './assets';
import { buildCities } from './cities/build-cities';
import { buildBundledEditions } from './editions/build-edition-text';
import { buildHijri } from './hijri/build-hijri';
import { buildMushaf } from './mushaf/build-mushaf';
import { buildQuran } from './quran/build-quran';
import { buildTimeZones } from './time-zones/build-time-zones';

async function main(): Promise<void> {
  buildCities();
  buildTimeZones();
  buildHijri();
  buildQuran();
  await buildBundledEditions();
  await buildMushaf();
  writeAssetIndex();
}

void main();
