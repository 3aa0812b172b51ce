import type { StateModule } from '../core/state-module';
import { bookmarksAtom } from './bookmarks';
import { lastReadVerseAtom } from './last-read-verse';
import { mushafSettingsAtom } from './mushaf-settings';
import { readerSettingsAtom } from './reader-settings';

export const quranModule: StateModule = {
  storedDefinitions: [
    readerSettingsAtom.definition,
    mushafSettingsAtom.definition,
    lastReadVerseAtom.definition,
    bookmarksAtom.definition,
  ],
};
