import fc from 'fast-check';

import { getWeightedLength, paginateSegments, type CardSegment } from './paginate-segments';

const MAX_LENGTH = 100;

const textArbitrary = fc.string({
  unit: fc.constantFrom('word', 'نص', ' ', ', ', '\n'),
  maxLength: 150,
  size: 'max',
});
const segmentsArbitrary = fc.array(fc.record({ text: textArbitrary, meaning: textArbitrary }), {
  maxLength: 4,
});

const joinLetters = (segments: CardSegment[], field: 'text' | 'meaning') =>
  segments.map((segment) => segment[field].replace(/\s/g, '')).join('');

it.each(['text', 'meaning'] as const)('keeps every letter of each %s in order', (field) => {
  fc.assert(
    fc.property(segmentsArbitrary, (segments) => {
      expect(joinLetters(paginateSegments(segments, MAX_LENGTH).flat(), field)).toBe(
        joinLetters(segments, field),
      );
    }),
  );
});

it('puts at most 1.5 times maxLength on a page', () => {
  fc.assert(
    fc.property(segmentsArbitrary, (segments) => {
      const lengths = paginateSegments(segments, MAX_LENGTH).map(getWeightedLength);

      expect(Math.max(...lengths)).toBeLessThanOrEqual(1.5 * MAX_LENGTH);
    }),
  );
});

it('splits a long verse at a pause mark, and numbers only its last part', () => {
  const clause = 'word '.repeat(18).trim();

  const pages = paginateSegments([{ text: `${clause}\u06da ${clause}`, meaning: '', ayah: 7 }], MAX_LENGTH);

  expect(pages).toEqual([
    [{ text: `${clause}\u06da`, meaning: '' }],
    [{ text: clause, meaning: '', ayah: 7 }],
  ]);
});
