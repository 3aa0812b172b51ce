import { listReferences } from './list-references';
import { excludeVerses, listMatches, mergeSources } from './ranked-verses';

const listRanges = () => [];
const verses = mergeSources(
  [
    { editionId: null, verseIndexes: [4, 1, 4], listRanges },
    { editionId: 'en-sahih', verseIndexes: [1, 0], listRanges },
  ],
  listReferences(1, 1, 7),
);

it('lists a verse once, as a match of the first source that has it', () => {
  expect(listMatches(verses)).toMatchObject([
    { ayah: 5, editionId: null },
    { ayah: 2, editionId: null },
    { ayah: 1, editionId: 'en-sahih' },
  ]);
});

it('keeps the order of the verses that it does not exclude', () => {
  expect(excludeVerses(verses, [{ surah: 1, ayah: 2 }]).verseIndexes).toEqual([4, 0]);
});

it('throws for a verse that is not a match', () => {
  expect(() => verses.getMatch(6)).toThrow(RangeError);
});
