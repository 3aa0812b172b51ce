import fc from 'fast-check';

import { addSpan, mergeSpans, spliceSpans } from './memorized-spans';

const TODAY = '2027-01-09';

function createSpan(start: number, end: number, revisedDate = null) {
  return { start, end, dueDate: TODAY, revisedDate, hasPriority: false };
}

function listVerseIndexes({ start, end }) {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

it('lists each verse that was added and not removed once, in order', () => {
  const changeArbitrary = fc.record({
    isAddition: fc.boolean(),
    start: fc.nat(40),
    verseCount: fc.integer({ min: 1, max: 15 }),
  });
  fc.assert(
    fc.property(fc.array(changeArbitrary), (changes) => {
      let spans = [];
      const expectedIndexes = new Set<number>();
      for (const { isAddition, start, verseCount } of changes) {
        const span = { start, end: start + verseCount };
        spans = isAddition ? addSpan(spans, span, TODAY) : spliceSpans(spans, span);
        for (const index of listVerseIndexes(span)) expectedIndexes[isAddition ? 'add' : 'delete'](index);
      }

      expect(spans.flatMap(listVerseIndexes)).toEqual(
        [...expectedIndexes].sort((first, second) => first - second),
      );
    }),
  );
});

it('keeps the schedule of verses that are marked again', () => {
  const revisedSpan = createSpan(5, 8, '2027-01-02');

  expect(addSpan([revisedSpan], { start: 0, end: 10 }, TODAY)).toEqual([
    createSpan(0, 5),
    revisedSpan,
    createSpan(8, 10),
  ]);
});

it('merges two devices by the latest revision of each verse', () => {
  const localSpans = [createSpan(0, 10, '2027-01-02')];
  const remoteSpans = [createSpan(0, 3), createSpan(5, 20, '2027-01-05')];

  expect(mergeSpans(localSpans, remoteSpans)).toEqual([
    createSpan(0, 5, '2027-01-02'),
    createSpan(5, 20, '2027-01-05'),
  ]);
});
