import { writeAssetIndex } from './assets';
import { buildCities } from './cities/build-cities';
import { buildMushaf } from './mushaf/build-mushaf';
import { buildQuran } from './quran/build-quran';

buildCities();
buildQuran();
writeAssetIndex();
void buildMushaf();
