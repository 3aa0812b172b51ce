import fc from 'fast-check';

import { getShortestRotation, toRadians } from '../geometry/angles';
import { calculateGeomagneticField, calculateHeading } from './heading';

const FIELD = { declinationDegrees: 0, intensityMicrotesla: 50 };
const FLAT = { up: { x: 0, y: 0, z: 1 }, displayRotationDegrees: 0 };

it('returns east when north is to the left of a flat phone', () => {
  expect(calculateHeading({ magneticField: { x: -30, y: 0, z: -40 }, ...FLAT }, FIELD)).toEqual({
    degrees: 90,
    needsCalibration: false,
  });
});

it.each([
  [90, 'right', { x: 30, y: 0, z: -40 }],
  [180, 'bottom', { x: 0, y: -30, z: -40 }],
  [-90, 'left', { x: -30, y: 0, z: -40 }],
])(
  'returns north for a display rotated by %i° whose %s edge points north',
  (displayRotationDegrees, _edge, magneticField) => {
    const heading = calculateHeading({ ...FLAT, magneticField, displayRotationDegrees }, FIELD);

    expect(getShortestRotation(heading.degrees, 0)).toBeCloseTo(0);
  },
);

it('returns north for a tablet that stands on its left edge with its back to the north', () => {
  const sample = {
    magneticField: { x: -40, y: 0, z: -30 },
    up: { x: 1, y: 0, z: 0 },
    displayRotationDegrees: 90,
  };

  expect(getShortestRotation(calculateHeading(sample, FIELD).degrees, 0)).toBeCloseTo(0);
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
          { ...FLAT, magneticField: applyPitch(flatField), up: applyPitch(FLAT.up) },
          FIELD,
        );

        expect(getShortestRotation(heading.degrees, degrees)).toBeCloseTo(0);
      },
    ),
  );
});

it('corrects magnetic north in New York by about 12° west', () => {
  const field = calculateGeomagneticField({ latitude: 40.71, longitude: -74 }, new Date('2027-01-09'));

  expect(calculateHeading({ magneticField: { x: 0, y: 20, z: -47 }, ...FLAT }, field).degrees).toBeCloseTo(
    347.6,
    0,
  );
});

it('asks for calibration when the intensity is far from the model', () => {
  expect(calculateHeading({ magneticField: { x: 0, y: 60, z: -80 }, ...FLAT }, FIELD).needsCalibration).toBe(
    true,
  );
});

it('returns null for a zero field', () => {
  expect(calculateHeading({ magneticField: { x: 0, y: 0, z: 0 }, ...FLAT }, FIELD)).toBeNull();
});
