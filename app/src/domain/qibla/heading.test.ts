import fc from 'fast-check';

import { getShortestRotation, toRadians } from '../geometry/angles';
import { calculateGeomagneticField, calculateHeading } from './heading';

const FIELD = { declinationDegrees: 0, intensityMicrotesla: 50 };
const FLAT = { x: 0, y: 0, z: 1 };

it('returns east when north is to the left of a flat phone', () => {
  expect(calculateHeading({ magneticField: { x: -30, y: 0, z: -40 }, up: FLAT }, FIELD)).toEqual({
    degrees: 90,
    needsCalibration: false,
  });
});

it('returns the same heading at any pitch from flat to upright', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 0, max: 90 }),
      (degrees, pitchDegrees) => {
        const pitch = toRadians(pitchDegrees);
        const applyPitch = ({ x, y, z }) => ({
          x,
          y: y * Math.cos(pitch) + z * Math.sin(pitch),
          z: z * Math.cos(pitch) - y * Math.sin(pitch),
        });
        const flatField = {
          x: -30 * Math.sin(toRadians(degrees)),
          y: 30 * Math.cos(toRadians(degrees)),
          z: -40,
        };

        const heading = calculateHeading(
          { magneticField: applyPitch(flatField), up: applyPitch(FLAT) },
          FIELD,
        );

        expect(getShortestRotation(heading.degrees, degrees)).toBeCloseTo(0);
      },
    ),
  );
});

it('corrects magnetic north in New York by about 12° west', () => {
  const field = calculateGeomagneticField({ latitude: 40.71, longitude: -74 }, new Date('2027-01-09'));

  expect(calculateHeading({ magneticField: { x: 0, y: 20, z: -47 }, up: FLAT }, field).degrees).toBeCloseTo(
    347.6,
    0,
  );
});

it('asks for calibration when the intensity is far from the model', () => {
  expect(calculateHeading({ magneticField: { x: 0, y: 60, z: -80 }, up: FLAT }, FIELD).needsCalibration).toBe(
    true,
  );
});

it('returns null for a zero field', () => {
  expect(calculateHeading({ magneticField: { x: 0, y: 0, z: 0 }, up: FLAT }, FIELD)).toBeNull();
});
