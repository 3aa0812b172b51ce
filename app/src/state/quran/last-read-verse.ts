import { createStoredAtom } from '../storage/stored-atoms';
import { verseReferenceSchema } from './verse-reference-schema';

export const lastReadVerseAtom = createStoredAtom({
  key: 'quranLastReadVerse',
  version: 1,
  schema: verseReferenceSchema.nullable(),
  defaultValue: null,
  isBackedUp: true,
});
