import { loadCityTable } from '@remembrance/content/cities/cities';
import { loadGeography } from '@remembrance/content/cities/find-place';
import { loadCityDirectory } from '@remembrance/content/cities/search-cities';

import { createContentAtom } from '../core/content-atom';

export const cityTableAtom = createContentAtom('the city table', loadCityTable);

/** The cities with their search index. */
export const cityDirectoryAtom = createContentAtom('the city directory', loadCityDirectory);

/** The cities with the country borders. */
export const geographyAtom = createContentAtom('the geography', loadGeography);
