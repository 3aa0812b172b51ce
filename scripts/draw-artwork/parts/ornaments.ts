import { createStarPath } from '../../../app/src/ui/ornaments/star-path';
import {
  clipGroup,
  createCirclePath,
  createLinearGradient,
  createRadialGradient,
  drawGlow,
  fillPath,
  GOLD,
  GOLD_SHADES,
  positionGroup,
  repeatAround,
  repeatMarkup,
  strokePath,
} from './svg';

/** Returns a pointed petal above the origin, from `innerRadius` to `outerRadius`. */
function createPetalPath(innerRadius: number, outerRadius: number, halfWidth: number): string {
  const length = outerRadius - innerRadius;
  const shoulderY = -innerRadius - length * 0.6;
  const neckY = -outerRadius + length * 0.3;
  return [
    `M${-halfWidth * 0.8} ${-innerRadius}`,
    `C${-halfWidth * 1.5} ${shoulderY} ${-halfWidth * 0.2} ${neckY} 0 ${-outerRadius}`,
    `C${halfWidth * 0.2} ${neckY} ${halfWidth * 1.5} ${shoulderY} ${halfWidth * 0.8} ${-innerRadius}Z`,
  ].join('');
}

function drawOutlinedShape(path: string, color: string): string {
  return fillPath(path, color) + strokePath(path, GOLD, 2.4);
}

function drawPetal(innerRadius: number, outerRadius: number, halfWidth: number, color: string): string {
  const length = outerRadius - innerRadius;
  const leaf = fillPath(
    `M0 0Q${length * 0.12} ${-length * 0.2} 0 ${-length * 0.36}Q${-length * 0.12} ${-length * 0.2} 0 0`,
    GOLD,
  );
  const sideLeaves = [-42, 42].map((angle) => `<g transform="rotate(${angle}) scale(0.68)">${leaf}</g>`);
  return [
    drawOutlinedShape(createPetalPath(innerRadius, outerRadius, halfWidth), color),
    strokePath(createPetalPath(innerRadius, outerRadius - length * 0.17, halfWidth * 0.76), GOLD, 1.1),
    positionGroup(0, -innerRadius - length * 0.2, 1, leaf + sideLeaves.join('')),
  ].join('');
}

function drawBeadRing(radius: number, beadCount: number, color: string): string {
  return [
    drawOutlinedShape(createCirclePath(0, 0, radius + 10), color),
    repeatAround(beadCount, fillPath(createCirclePath(0, -radius, 3.6), GOLD)),
    strokePath(createCirclePath(0, 0, radius - 10), GOLD, 2.4),
  ].join('');
}

/** Draws an illuminated sunburst medallion of radius 440 around the origin. */
export function drawRosette(darkColor: string, middleColor: string, lightColor: string): string {
  const ray = strokePath('M0 -330V-412', GOLD, 1.6) + fillPath('M0 -440l7 17l-7 13l-7 -13Z', GOLD);
  return [
    repeatAround(24, ray + fillPath(createCirclePath(0, -384, 4.5), GOLD), 0.5),
    repeatAround(24, drawPetal(268, 388, 36, middleColor) + fillPath(createCirclePath(0, -399, 3.5), GOLD)),
    drawBeadRing(268, 96, darkColor),
    repeatAround(16, drawOutlinedShape(createPetalPath(150, 254, 34), middleColor), 0.5),
    repeatAround(16, drawPetal(128, 238, 29, lightColor)),
    drawBeadRing(130, 48, darkColor),
    drawOutlinedShape(createStarPath(0, 0, 116), middleColor),
    repeatAround(8, drawPetal(26, 100, 19, lightColor)),
    fillPath(createStarPath(0, 0, 36), createLinearGradient(GOLD_SHADES)),
    fillPath(createCirclePath(0, 0, 11), darkColor),
  ].join('');
}

function drawChain(x: number, bottom: number): string {
  const path = `M${x} ${bottom}V0`;
  return (
    strokePath(path, '#B98A3A', 1.5) +
    strokePath(path, '#C99C4C', 5, 'stroke-dasharray="0 15" stroke-linecap="round"')
  );
}

export function drawHangingStar(x: number, y: number, radius: number): string {
  return [
    strokePath(`M${x} 0V${y}`, `${GOLD}80`, 1.5),
    drawGlow(x, y, radius * 4, GOLD, 0.3),
    fillPath(createStarPath(x, y, radius, 0.55), createLinearGradient(GOLD_SHADES)),
  ].join('');
}

const LANTERN_PANES = [
  'M-21 66L-27 -22Q-26 -42 0 -56Q26 -42 27 -22L21 66Z',
  'M-45 66L-60 -22Q-61 -40 -51 -54Q-36 -40 -35 -22L-28 66Z',
  'M45 66L60 -22Q61 -40 51 -54Q36 -40 35 -22L28 66Z',
].join('');

/** Draws a lit brass lantern, centered at (`x`, `y`), on a chain from the top edge. */
export function drawLantern(x: number, y: number, scale: number): string {
  const fillBrass = (path: string): string =>
    fillPath(path, createLinearGradient(['#6B4518', '#C99A48', '#F1D48C', '#B07F33', '#5C3A14'], ''));
  const grille = repeatMarkup(15, (index) =>
    createStarPath(((index % 3) - 1) * 42, Math.floor(index / 3) * 30 - 54, 15),
  );
  const lantern = [
    drawGlow(0, 0, 360, '#FFB04A', 0.55),
    strokePath(createCirclePath(0, -170, 10), GOLD, 4),
    fillBrass('M-56 -74C-66 -118 -14 -124 -6 -152H6C14 -124 66 -118 56 -74Z'),
    fillBrass(createCirclePath(0, -154, 9)),
    repeatMarkup(7, (index) => fillPath(createStarPath((index - 3) * 14, -88, 4.5, 0.5), '#FFF0BE')),
    repeatMarkup(4, (index) => fillPath(createCirclePath((index - 1.5) * 14, -104, 2.6), '#FFF0BE')),
    fillBrass('M-72 -66H72L51 74H-51Z'),
    fillPath(LANTERN_PANES, createRadialGradient(['#FFFDF0', '#FFDD8A', '#EE9632'], 'cy="0.6" r="0.62"')),
    clipGroup(LANTERN_PANES, strokePath(grille, '#8A541899', 1.5)),
    fillBrass('M-66 -78H66L79 -64H-79Z'),
    fillBrass('M-48 82H48C40 104 12 102 5 122H-5C-12 102 -40 104 -48 82Z'),
    fillBrass('M-59 72H59L54 84H-54Z'),
    fillBrass('M0 118l8 12l-8 20l-8 -20Z'),
  ];
  return drawChain(x, y - 180 * scale) + positionGroup(x, y, scale, lantern.join(''));
}
