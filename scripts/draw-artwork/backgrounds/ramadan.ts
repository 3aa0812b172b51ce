import { createStarPath } from '../../../app/src/ui/ornaments/star-path';
import { CENTER_X, type Canvas } from '../canvas';
import { drawHangingStar, drawLantern } from '../parts/ornaments';
import {
  createEightfoldTiling,
  createStarPattern,
  createTonalColors,
  createTwelvefoldTiling,
} from '../parts/patterns';
import { CRESCENT_PATH, drawStars } from '../parts/sky';
import {
  clipGroup,
  createLinearGradient,
  drawGlow,
  fillCanvas,
  fillPath,
  GOLD_SHADES,
  positionGroup,
  repeatMarkup,
  strokePath,
} from '../parts/svg';

export function drawCrescent(canvas: Canvas): string {
  const { ornamentY, scale } = canvas;
  const filigree = repeatMarkup(121, (index) =>
    createStarPath((index % 11) * 20 - 100, Math.floor(index / 11) * 20 - 100, 10),
  );
  const crescent = [
    drawGlow(0, 0, 300, '#F0B46A', 0.4),
    fillPath(CRESCENT_PATH, createLinearGradient(GOLD_SHADES)),
    clipGroup(CRESCENT_PATH, strokePath(filigree, '#7A4E1C', 0.8) + strokePath(CRESCENT_PATH, '#7A4E1C', 7)),
    strokePath(CRESCENT_PATH, '#F1D795', 4, 'stroke-linejoin="round"'),
  ];
  const stars = [
    { x: 130, drop: 130, radius: 26 },
    { x: 250, drop: -60, radius: 19 },
    { x: 830, drop: 90, radius: 22 },
    { x: 950, drop: -40, radius: 28 },
  ];
  return [
    fillCanvas(
      canvas,
      createStarPattern(createEightfoldTiling(180), createTonalColors('#3A1746', '#5C2663', 0.5), 2.2),
    ),
    fillCanvas(
      canvas,
      createLinearGradient([
        [0, '#1A0B2B'],
        [0.7, '#3A1746'],
        [0.86, '#3A1746A0'],
        [1, '#3A174620'],
      ]),
    ),
    drawStars(canvas, 200, 8),
    ...stars.map(({ x, drop, radius }) =>
      drawHangingStar(x, ornamentY + drop * scale, radius * (0.4 + scale * 0.6)),
    ),
    positionGroup(CENTER_X, ornamentY + 10 * scale, 1.6 * scale, crescent.join('')),
    positionGroup(
      CENTER_X + 46 * scale,
      ornamentY - 28 * scale,
      scale,
      fillPath(createStarPath(0, 0, 46, 0.55), createLinearGradient(GOLD_SHADES)),
    ),
  ].join('');
}

export function drawLanterns(canvas: Canvas): string {
  const { ornamentY, scale } = canvas;
  const lanterns = [
    { x: 345, drop: -60, size: 0.62 },
    { x: 745, drop: -45, size: 0.7 },
    { x: 175, drop: 10, size: 1.05 },
    { x: 912, drop: 30, size: 0.95 },
  ];
  const stars = [
    { x: 62, drop: 260 },
    { x: 272, drop: 130 },
    { x: 826, drop: -130 },
    { x: 1020, drop: 240 },
  ];
  return [
    fillCanvas(
      canvas,
      createStarPattern(createTwelvefoldTiling(270), createTonalColors('#14204A', '#223570', 0.5), 2.2),
    ),
    fillCanvas(
      canvas,
      createLinearGradient([
        [0, '#0A0F2A'],
        [0.7, '#14204A'],
        [0.86, '#14204AA0'],
        [1, '#14204A20'],
      ]),
    ),
    drawStars(canvas, 220, 3),
    ...stars.map(({ x, drop }) => drawHangingStar(x, ornamentY + drop * scale, 15)),
    ...lanterns.map(({ x, drop, size }) => drawLantern(x, ornamentY + drop * scale, size * scale)),
  ].join('');
}
