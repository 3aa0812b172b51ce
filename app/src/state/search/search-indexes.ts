import { loadAdhkarIndex } from '@remembrance/content/adhkar/search-adhkar';
import type { ContentReader } from '@remembrance/content/files/content-reader';
import { loadQuranSearchIndex } from '@remembrance/content/quran/search-quran';
import type { Language } from '@remembrance/content/types/language';

import { combineResourceAtoms, createResourceAtom, type ResourceAtom } from '../core/resource-atom';
import { servicesAtom } from '../core/services';
import { displayTextAtom } from '../quran/quran-text';
import { languageAtom } from '../settings/locale';

function createIndexAtom<Index>(
  loadIndex: (language: Language, reader: ContentReader) => Promise<Index>,
): ResourceAtom<Index> {
  return createResourceAtom((get) => {
    const { contentReader, logger } = get(servicesAtom);
    const language = get(languageAtom);
    return loadIndex(language, contentReader).catch((error: unknown) => {
      logger.logError(`Reading a search index failed for language=${language}`, error);
      throw error;
    });
  });
}

export const adhkarIndexAtom = createIndexAtom(loadAdhkarIndex);

/** Waits for the display text too, which the rows of the results show. */
export const quranIndexAtom = combineResourceAtoms(
  [createIndexAtom(loadQuranSearchIndex), displayTextAtom],
  (index, _displayText) => index,
);
