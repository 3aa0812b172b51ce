import { loadAdhkarIndex } from '@remembrance/content/adhkar/search-adhkar';
import { loadQuranSearchIndex } from '@remembrance/content/quran/search-quran';

import { createContentAtom } from '../core/content-atom';
import { combineResourceAtoms } from '../core/resource-atom';
import { displayTextAtom } from '../quran/quran-text';
import { languageAtom } from '../settings/locale';

export const adhkarIndexAtom = createContentAtom('the adhkar search index', (reader, get) =>
  loadAdhkarIndex(get(languageAtom), reader),
);

const quranIndexFilesAtom = createContentAtom('the Quran search index', (reader, get) =>
  loadQuranSearchIndex(get(languageAtom), reader),
);

/** Waits for the display text too, which the rows of the results show. */
export const quranIndexAtom = combineResourceAtoms(
  [quranIndexFilesAtom, displayTextAtom],
  (index, _displayText) => index,
);
