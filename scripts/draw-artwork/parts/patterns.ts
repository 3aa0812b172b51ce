import { toRadians } from '../../../app/src/domain/geometry/angles';
import { mixColors } from '../../../app/src/ui/tokens/contrast';
import { CENTER_X } from '../canvas';
import { definePaint, fillPath, GOLD, repeatMarkup, strokePath, type Paint } from './svg';

/** A regular polygon of a tiling. `rotation` is the direction of one edge's midpoint, in degrees. */
interface Polygon {
  x: number;
  y: number;
  sideCount: number;
  apothem: number;
  rotation: number;
}

interface Tiling {
  width: number;
  height: number;
  contactAngle: number;
  polygons: Polygon[];
}

interface PatternColors {
  ground: string;
  largeStar: string;
  smallStar: string;
  core: string;
  line: string;
}

/** Hankin's method: two rays leave the midpoint of each edge at `contactAngle` and end where they meet. */
function createPolygonStarPath(
  { x, y, sideCount, apothem, rotation }: Polygon,
  contactAngle: number,
): string {
  const halfStep = Math.PI / sideCount;
  const innerRadius =
    (apothem * Math.cos(toRadians(contactAngle))) / Math.cos(toRadians(contactAngle) - halfStep);
  const vertices = repeatMarkup(sideCount * 2, (index) => {
    const radius = index % 2 === 0 ? apothem : innerRadius;
    const angle = toRadians(rotation) + index * halfStep;
    return `${index === 0 ? 'M' : 'L'}${x + radius * Math.cos(angle)} ${y + radius * Math.sin(angle)}`;
  });
  return `${vertices}Z`;
}

/** Octagons and squares, which give eight-point stars. */
export function createEightfoldTiling(size: number): Tiling {
  const square = { sideCount: 4, apothem: (size / 2) * Math.tan(Math.PI / 8), rotation: 45 };
  const squares = [0, size].flatMap((x) => [0, size].map((y) => ({ ...square, x, y })));
  const octagon = { x: size / 2, y: size / 2, sideCount: 8, apothem: size / 2, rotation: 0 };
  return { width: size, height: size, contactAngle: 67.5, polygons: [octagon, ...squares] };
}

/** Dodecagons, hexagons and squares, which give twelve-point stars. */
export function createTwelvefoldTiling(size: number): Tiling {
  const height = size * Math.sqrt(3);
  const side = size / (3 + Math.sqrt(3));
  const createCell = (x: number, y: number): Polygon[] => [
    { x, y, sideCount: 12, apothem: (size - side) / 2, rotation: 0 },
    ...Array.from({ length: 12 }, (_, index) => {
      const isSquare = index % 2 === 0;
      const distance = isSquare ? size / 2 : size / Math.sqrt(3);
      return {
        x: x + distance * Math.cos(toRadians(index * 30)),
        y: y + distance * Math.sin(toRadians(index * 30)),
        sideCount: isSquare ? 4 : 6,
        apothem: isSquare ? side / 2 : (side * Math.sqrt(3)) / 2,
        rotation: index * 30,
      };
    }),
  ];
  const cornerCells = [0, size].flatMap((x) => [0, height].flatMap((y) => createCell(x, y)));
  return {
    width: size,
    height,
    contactAngle: 66,
    polygons: [...cornerCells, ...createCell(size / 2, height / 2)],
  };
}

/** Returns the star pattern of `tiling`, symmetric about the canvas's center line. */
export function createStarPattern(tiling: Tiling, colors: PatternColors, lineWidth: number): Paint {
  const { width, height, contactAngle, polygons } = tiling;
  const joinStars = (stars: Polygon[], angle = contactAngle): string =>
    stars.map((polygon) => createPolygonStarPath(polygon, angle)).join('');
  const largePolygons = polygons.filter(({ sideCount }) => sideCount >= 8);
  const cores = largePolygons.map((polygon) => ({ ...polygon, apothem: polygon.apothem * 0.3 }));
  const content = [
    fillPath(`M-1 -1H${width + 1}V${height + 1}H-1Z`, colors.ground),
    fillPath(joinStars(polygons), colors.smallStar),
    fillPath(joinStars(largePolygons), colors.largeStar),
    fillPath(joinStars(cores, 45), colors.core),
    strokePath(joinStars(polygons), colors.line, lineWidth, 'stroke-linejoin="round"'),
    strokePath(joinStars(cores, 45), colors.line, lineWidth * 0.7),
  ];
  const bounds = `x="${CENTER_X - width / 2}" width="${width}" height="${height}"`;
  return definePaint('pattern', `${bounds} patternUnits="userSpaceOnUse"`, content.join(''));
}

/** Returns tints of `ground`, with lines that are gold at `lineOpacity`. */
export function createTonalColors(ground: string, tint: string, lineOpacity: number): PatternColors {
  return {
    ground,
    largeStar: mixColors(ground, tint, 0.8),
    smallStar: mixColors(ground, tint, 0.45),
    core: ground,
    line: mixColors(ground, GOLD, lineOpacity),
  };
}
