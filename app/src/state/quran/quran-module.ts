import { DEFAULT_MUSHAF_ID } from '../../domain/quran/mushaf-settings';
import type { StateModule } from '../core/state-module';
import { bookmarksAtom } from './bookmarks';
import { loadMushafAtom } from './load-mushaf';
import { mushafIdAtom, mushafSettingsAtom } from './mushaf-settings';
import { readerSettingsAtom } from './reader-settings';
import { earlierVersesAtom, lastReadVerseAtom } from './recent-positions';

export const quranModule: StateModule = {
  storedDefinitions: [
    readerSettingsAtom.definition,
    mushafSettingsAtom.definition,
    lastReadVerseAtom.definition,
    earlierVersesAtom.definition,
    bookmarksAtom.definition,
  ],
  async refreshState(store, reason) {
    // Home and the index show page numbers, and only those of the Madinah mushaf are bundled.
    if (reason !== 'background' && store.get(mushafIdAtom) !== DEFAULT_MUSHAF_ID)
      await store.set(loadMushafAtom);
  },
};
