const VERTEX_COUNT = 16;
const INNER_RADIUS_RATIO = 0.765;

/** Returns the SVG path of the eight-point star with outer `radius`, one point upward. */
export function createStarPath(
  centerX: number,
  centerY: number,
  radius: number,
  innerRadiusRatio = INNER_RADIUS_RATIO,
): string {
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * innerRadiusRatio;
    return `${(centerX + distance * Math.sin(angle)).toFixed(2)} ${(centerY - distance * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
