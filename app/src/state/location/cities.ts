import { loadCityTable } from '@remembrance/content/cities/cities';
import { loadGeography } from '@remembrance/content/cities/find-place';
import { loadCityDirectory } from '@remembrance/content/cities/search-cities';

import { createResourceAtom } from '../core/resource-atom';
import { servicesAtom } from '../core/services';

export const cityTableAtom = createResourceAtom((get) => loadCityTable(get(servicesAtom).contentReader));

/** The cities with their search index. */
export const cityDirectoryAtom = createResourceAtom((get) =>
  loadCityDirectory(get(servicesAtom).contentReader),
);

/** The cities with the country borders. */
export const geographyAtom = createResourceAtom((get) => loadGeography(get(servicesAtom).contentReader));
