import fc from 'fast-check';

import { findAyahAtPosition, getVerseRange } from './verse-timings';

const TIMINGS = [
  { startMs: 4000, endMs: 9000 },
  { startMs: 9500, endMs: 15_000 },
];

it.each([
  ['no verse during the basmala', 2000, null],
  ['the earlier verse in a gap', 9200, 1],
  ['the verse after a seek that lands just before it', 9450, 2],
  ['the last verse after its end', 16_000, 2],
])('finds %s', (_description, positionMs, expectedAyah) => {
  expect(findAyahAtPosition(TIMINGS, positionMs)).toBe(expectedAyah);
});

it('finds every verse at its own start', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 500, max: 300_000 }), { minLength: 1 }), (durationsMs) => {
      let endMs = 0;
      const timings = durationsMs.map((durationMs) => ({ startMs: endMs, endMs: (endMs += durationMs) }));

      const ayahs = timings.map(({ startMs }) => findAyahAtPosition(timings, startMs));

      expect(ayahs).toEqual(timings.map((_, index) => index + 1));
    }),
  );
});

it('has no range for a verse beyond the timings', () => {
  expect(getVerseRange(TIMINGS, 2, 3)).toBeNull();
});
