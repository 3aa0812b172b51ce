import fc from 'fast-check';

import { BEAD_COUNT, changeTallyTarget, getRoundProgress, getTallyProgress } from './tally';

it.each([
  [0, 0, 0],
  [33, 33, 1],
  [34, 1, 1],
  [87, 21, 2],
])('shows %i taps as %i of 33 after %i rounds', (sessionCount, count, roundCount) => {
  expect(getRoundProgress(sessionCount, 33)).toEqual({ count, roundCount, countedBeadCount: count });
});

it('fills the ring only at the target', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9999 }),
      fc.integer({ min: 0, max: 2 }),
      (target, remainingCount) => {
        const { count, countedBeadCount } = getRoundProgress(3 * target - remainingCount, target);

        expect(countedBeadCount === BEAD_COUNT).toBe(count === target);
      },
    ),
  );
});

it('counts one bead at the first tap of a long round', () => {
  expect(getRoundProgress(1, 1000).countedBeadCount).toBe(1);
});

it('keeps the number of rounds through any change of target', () => {
  const targetArbitrary = fc.integer({ min: 1, max: 100 });
  fc.assert(
    fc.property(fc.nat(500), targetArbitrary, targetArbitrary, (sessionCount, oldTarget, newTarget) => {
      const tally = changeTallyTarget({ sessionCount, lifetimeCount: 0 }, oldTarget, newTarget);

      expect(getTallyProgress(tally, newTarget).roundCount).toBe(Math.floor(sessionCount / oldTarget));
    }),
  );
});
