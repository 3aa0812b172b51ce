import { updateQiblaReading } from './qibla-reading';

const applyHeadings = (headings: number[], bearingDegrees: number) =>
  headings.reduce(
    (reading, degrees) => updateQiblaReading(reading, { degrees, needsCalibration: false }, bearingDegrees),
    null,
  );

it('continues the heading across north', () => {
  expect(applyHeadings([355, 5], 90).headingDegrees).toBe(365);
});

it('turns the short way', () => {
  expect(applyHeadings([10], 340).turnDegrees).toBe(-30);
});

it('is not aligned when approaching to within 4.5°', () => {
  expect(applyHeadings([80, 95.5], 100).isAligned).toBe(false);
});

it('stays aligned when drifting away by 4.5°', () => {
  expect(applyHeadings([100, 95.5], 100).isAligned).toBe(true);
});
