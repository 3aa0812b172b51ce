import { magneticField } from 'magvar';

import { normalizeDegrees, toDegrees, toRadians } from '../geometry/angles';
import type { Coordinates } from '../location/coordinates';

/** A larger relative difference from the modelled intensity indicates nearby metal or a stale calibration. */
const MAX_INTENSITY_DEVIATION = 0.25;

/** In device axes: x toward the right edge, y toward the top edge, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface CompassSample {
  /** In microtesla. */
  magneticField: Vector;
  /** Points away from the ground; any magnitude. */
  up: Vector;
  /** The clockwise angle from the device's top edge to the top of the display. Sensor axes do not follow it. */
  displayRotationDegrees: number;
}

export interface GeomagneticField {
  declinationDegrees: number;
  intensityMicrotesla: number;
}

export interface Heading {
  /** Clockwise from true north. */
  degrees: number;
  needsCalibration: boolean;
}

export function calculateGeomagneticField({ latitude, longitude }: Coordinates, now: Date): GeomagneticField {
  const { declination, f } = magneticField(latitude, longitude, 0, now);
  return { declinationDegrees: declination, intensityMicrotesla: f / 1000 };
}

function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

function calculateUnitCrossProduct(a: Vector, b: Vector): Vector {
  const product = { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
  const magnitude = getMagnitude(product);
  return { x: product.x / magnitude, y: product.y / magnitude, z: product.z / magnitude };
}

/** Returns the component of a vector along the axis that points to the right of the display. */
function projectOnDisplayXAxis({ x, y }: Vector, { displayRotationDegrees }: CompassSample): number {
  const rotation = toRadians(displayRotationDegrees);
  return x * Math.cos(rotation) - y * Math.sin(rotation);
}

/**
 * Returns the direction that the user faces, with the phone flat or upright. Returns null for a zero field,
 * which iOS reports until the magnetometer is calibrated.
 */
export function calculateHeading(sample: CompassSample, field: GeomagneticField): Heading | null {
  const east = calculateUnitCrossProduct(sample.magneticField, sample.up);
  const north = calculateUnitCrossProduct(sample.up, east);
  // The display's x axis stays horizontal at any pitch, and points 90° clockwise of the heading.
  const magneticHeading = toDegrees(
    Math.atan2(-projectOnDisplayXAxis(north, sample), projectOnDisplayXAxis(east, sample)),
  );
  if (Number.isNaN(magneticHeading)) return null;

  const intensityDeviation = Math.abs(getMagnitude(sample.magneticField) / field.intensityMicrotesla - 1);
  return {
    degrees: normalizeDegrees(magneticHeading + field.declinationDegrees),
    needsCalibration: intensityDeviation > MAX_INTENSITY_DEVIATION,
  };
}
