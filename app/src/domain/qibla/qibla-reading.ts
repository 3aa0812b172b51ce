import { getShortestRotation } from '../geometry/angles';
import type { Heading } from './heading';

/** Alignment starts within the first angle and ends beyond the second, so sensor noise does not toggle it. */
const ALIGNMENT_ENTRY_DEGREES = 3;
const ALIGNMENT_EXIT_DEGREES = 5;

/** A change below this angle is treated as noise and applied in part; a larger one is a turn. */
const NOISE_DEGREES = 4;
const NOISE_SMOOTHING_FACTOR = 0.35;

export interface QiblaReading {
  /** Continuous across north: 359 is followed by 361, so that the dial turns the short way. */
  headingDegrees: number;
  /** The turn that faces the Qibla; positive is to the right. */
  turnDegrees: number;
  isAligned: boolean;
  needsCalibration: boolean;
}

export function updateQiblaReading(
  previous: QiblaReading | null,
  heading: Heading,
  bearingDegrees: number,
): QiblaReading {
  const previousDegrees = previous?.headingDegrees ?? heading.degrees;
  const change = getShortestRotation(previousDegrees, heading.degrees);
  const headingDegrees =
    previousDegrees + change * (Math.abs(change) < NOISE_DEGREES ? NOISE_SMOOTHING_FACTOR : 1);
  const turnDegrees = getShortestRotation(headingDegrees, bearingDegrees);
  const toleranceDegrees = previous?.isAligned ? ALIGNMENT_EXIT_DEGREES : ALIGNMENT_ENTRY_DEGREES;
  return {
    headingDegrees,
    turnDegrees,
    isAligned: Math.abs(turnDegrees) <= toleranceDegrees,
    needsCalibration: heading.needsCalibration,
  };
}
