export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent of `degrees` in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDegrees` to `targetDegrees` in [-180, 180); positive is clockwise. */
export function getShortestRotation(fromDegrees: number, targetDegrees: number): number {
  return normalizeDegrees(targetDegrees - fromDegrees + 180) - 180;
}
