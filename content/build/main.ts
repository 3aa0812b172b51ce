import { writeAssetIndex } from './assets';
import { buildCities } from './cities/build-cities';
import { buildHijri } from './hijri/build-hijri';
import { buildMushaf } from './mushaf/build-mushaf';
import { buildQuran } from './quran/build-quran';
import { buildTimeZones } from './time-zones/build-time-zones';

buildCities();
buildTimeZones();
buildHijri();
buildQuran();
writeAssetIndex();
void buildMushaf();
