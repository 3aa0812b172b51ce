import { buildCities } from './cities/build-cities';
import { copyGeneratedFile, resolvePackageFile } from './files';

buildCities();
copyGeneratedFile(
  resolvePackageFile('@ghoran/text', 'dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf'),
  'fonts/uthmanic-hafs.ttf',
);
