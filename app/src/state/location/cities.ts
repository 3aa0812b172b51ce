import { loadCityTable } from '@remembrance/content/cities/cities';
import { loadGeography } from '@remembrance/content/cities/find-place';
import { loadCityDirectory } from '@remembrance/content/cities/search-cities';
import type { ContentReader } from '@remembrance/content/files/content-reader';

import { createResourceAtom, type ResourceAtom } from '../core/resource-atom';
import { servicesAtom } from '../core/services';

function createCityDataAtom<Value>(load: (reader: ContentReader) => Promise<Value>): ResourceAtom<Value> {
  return createResourceAtom((get) => {
    const { contentReader, logger } = get(servicesAtom);
    return load(contentReader).catch((error: unknown) => {
      logger.logError('Reading the bundled cities failed', error);
      throw error;
    });
  });
}

export const cityTableAtom = createCityDataAtom(loadCityTable);

/** The cities with their search index. */
export const cityDirectoryAtom = createCityDataAtom(loadCityDirectory);

/** The cities with the country borders. */
export const geographyAtom = createCityDataAtom(loadGeography);
