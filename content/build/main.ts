import { writeAssetIndex } from './assets';
import { buildCities } from './cities/build-cities';
import { buildQuran } from './quran/build-quran';

buildCities();
buildQuran();
writeAssetIndex();
