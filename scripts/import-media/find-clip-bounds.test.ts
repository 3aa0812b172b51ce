import fc from 'fast-check';

import { findClipBounds, MAX_CLIP_SECONDS, WINDOW_SECONDS } from './find-clip-bounds';

const VOICE_DB = 70;

/** `durationsSeconds` alternate between background and voice, starting with background. */
function createLevels(durationsSeconds: number[], backgroundDb = 30) {
  return durationsSeconds.flatMap((seconds, index) =>
    Array(Math.round(seconds / WINDOW_SECONDS)).fill(index % 2 === 0 ? backgroundDb : VOICE_DB),
  );
}

it('starts at the first word, not at an earlier click', () => {
  expect(findClipBounds(createLevels([1, 0.1, 3.9, 12, 2, 30])).startSeconds).toBeCloseTo(4.7);
});

it('fades at the last pause that fits', () => {
  expect(findClipBounds(createLevels([0, 10, 2, 10, 2, 10, 2])).fadeStartSeconds).toBeCloseTo(22);
});

it('finds a pause under the noise of a crowd', () => {
  expect(findClipBounds(createLevels([0, 14, 3, 30], VOICE_DB - 9)).fadeStartSeconds).toBeCloseTo(14);
});

it('refuses to cut a phrase', () => {
  expect(() => findClipBounds(createLevels([2, 40, 2]))).toThrow('No pause');
});

it('stays within the limit and fades only during a pause', () => {
  const phraseArbitrary = fc.tuple(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 6, max: 25 }));
  fc.assert(
    fc.property(fc.array(phraseArbitrary, { minLength: 2, maxLength: 8 }), (phrases) => {
      const levelsDb = createLevels(phrases.flat());

      const { startSeconds, fadeStartSeconds, endSeconds } = findClipBounds(levelsDb);

      expect(endSeconds).toBeLessThanOrEqual(startSeconds + MAX_CLIP_SECONDS);
      expect(
        levelsDb.slice(
          Math.round(fadeStartSeconds / WINDOW_SECONDS),
          Math.round(endSeconds / WINDOW_SECONDS),
        ),
      ).not.toContain(VOICE_DB);
    }),
  );
});
