import type { StateModule } from '../core/state-module';
import { bookmarksAtom } from './bookmarks';
import { lastReadVerseAtom } from './last-read-verse';
import { loadMushafAtom } from './load-mushaf';
import { mushafIdAtom, mushafSettingsAtom } from './mushaf-settings';
import { readerSettingsAtom } from './reader-settings';

export const quranModule: StateModule = {
  storedDefinitions: [
    readerSettingsAtom.definition,
    mushafSettingsAtom.definition,
    lastReadVerseAtom.definition,
    bookmarksAtom.definition,
  ],
  async refreshState(store, reason) {
    // Home and the index show page numbers, and only those of the Madinah mushaf are bundled.
    if (reason !== 'background' && store.get(mushafIdAtom) !== 'mushaf-madinah')
      await store.set(loadMushafAtom);
  },
};
