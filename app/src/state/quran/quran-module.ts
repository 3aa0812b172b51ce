import type { StateModule } from '../core/state-module';
import { bookmarksAtom } from './bookmarks';
import { lastReadVerseAtom } from './last-read-verse';
import { readerSettingsAtom } from './reader-settings';

export const quranModule: StateModule = {
  storedDefinitions: [readerSettingsAtom.definition, lastReadVerseAtom.definition, bookmarksAtom.definition],
};
