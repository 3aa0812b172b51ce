import { createStarPath } from '../../../app/src/ui/ornaments/star-path';
import { CENTER_X, WIDTH, type Canvas } from '../canvas';
import { createLobedArchPath, createOgeeArchPath, drawOpening } from '../parts/arches';
import { drawRosette } from '../parts/ornaments';
import {
  createEightfoldTiling,
  createStarPattern,
  createTonalColors,
  createTwelvefoldTiling,
} from '../parts/patterns';
import {
  clipGroup,
  createBandPath,
  createLinearGradient,
  createRadialGradient,
  drawGlow,
  fillCanvas,
  GOLD,
  positionGroup,
  strokePath,
} from '../parts/svg';

/** Covers the text band with `color`, which fades out toward the top and bottom edges. */
function coverTextBand(canvas: Canvas, color: string): string {
  const top = canvas.textTop / canvas.height;
  const bottom = canvas.textBottom / canvas.height;
  return fillCanvas(
    canvas,
    createLinearGradient([
      [0, `${color}20`],
      [top * 0.55, `${color}90`],
      [top * 1.08, color],
      [bottom * 0.97, color],
      [1 - (1 - bottom) * 0.55, `${color}90`],
      [1, `${color}20`],
    ]),
  );
}

export function drawMihrab(canvas: Canvas): string {
  const niche = fillCanvas(canvas, createRadialGradient(['#0F4A3C', '#072820'], 'r="0.7"'));
  return [
    fillCanvas(
      canvas,
      createStarPattern(createEightfoldTiling(154), createTonalColors('#0D4739', '#17705A', 0.42), 2.2),
    ),
    fillCanvas(
      canvas,
      createRadialGradient(
        [
          [0.45, '#03181200'],
          [1, '#031812C0'],
        ],
        'r="0.72" cy="0.42"',
      ),
    ),
    drawOpening(createOgeeArchPath(canvas), '#0A382D', niche),
    strokePath(createOgeeArchPath(canvas, 20), `${GOLD}70`, 1.6),
    positionGroup(
      CENTER_X,
      canvas.frame.bottom - 130 * canvas.scale - 14,
      0.17 * canvas.scale + 0.02,
      drawRosette('#072820', '#0D4739', '#17705A'),
    ),
  ].join('');
}

export function drawZellige(canvas: Canvas): string {
  const colors = {
    ground: '#0E5560',
    largeStar: '#14306B',
    smallStar: '#B9722E',
    core: '#D2A24A',
    line: '#CFC6A8',
  };
  const niche = fillCanvas(canvas, createRadialGradient(['#0D3F4C', '#06212C'], 'r="0.7"'));
  return [
    fillCanvas(canvas, createStarPattern(createTwelvefoldTiling(216), colors, 3)),
    fillCanvas(
      canvas,
      createLinearGradient([
        [0.09, '#04161EB8'],
        [0.24, '#04161E20'],
        [0.8, '#04161E30'],
        [0.92, '#04161EB0'],
      ]),
    ),
    drawOpening(createLobedArchPath(canvas, canvas.frame.bottom), '#0A2F3C', niche),
  ].join('');
}

export function drawRosettes(canvas: Canvas): string {
  const scale = 0.5 + canvas.scale * 0.62;
  const rosette = drawRosette('#0A1538', '#16307A', '#1B5C86');
  return [
    fillCanvas(
      canvas,
      createStarPattern(createEightfoldTiling(120), createTonalColors('#0A1740', '#11245C', 0.16), 1.6),
    ),
    coverTextBand(canvas, '#0C1C4C'),
    drawGlow(CENTER_X, canvas.height / 2, 800, '#1F3F94', 0.5),
    positionGroup(CENTER_X, canvas.textTop - 30 - 440 * scale, scale, rosette),
    positionGroup(CENTER_X, canvas.textBottom + 30 + 440 * scale, scale, rosette),
  ].join('');
}

export function drawManuscript(canvas: Canvas): string {
  const { inset, bottom } = canvas.frame;
  const top = canvas.height - bottom;
  const rosette = drawRosette('#2C0912', '#5E1626', '#173F3C');
  const cornerScale = 0.16 + canvas.scale * 0.5;
  const corners = [inset, WIDTH - inset].flatMap((x) =>
    [top, bottom].map((y) => positionGroup(x, y, cornerScale, rosette)),
  );
  const field = fillCanvas(canvas, createRadialGradient(['#5C1626', '#330A15'], 'r="0.65"'));
  return [
    fillCanvas(
      canvas,
      createStarPattern(createTwelvefoldTiling(180), createTonalColors('#2C0912', '#541422', 0.34), 1.7),
    ),
    drawOpening(createBandPath(top, bottom, inset), '#173F3C', field + corners.join('')),
    strokePath(
      createBandPath(top - 12, bottom + 12, inset - 12),
      GOLD,
      7,
      'stroke-dasharray="0 18" stroke-linecap="round"',
    ),
    ...[top - 12, bottom + 12].map((y) =>
      positionGroup(CENTER_X, y, 0.36, clipGroup(createStarPath(0, 0, 119), rosette)),
    ),
  ].join('');
}

export function drawLattice(canvas: Canvas): string {
  return [
    fillCanvas(
      canvas,
      createStarPattern(createTwelvefoldTiling(360), createTonalColors('#111214', '#3A3020', 0.9), 3.4),
    ),
    coverTextBand(canvas, '#111214'),
    drawGlow(CENTER_X, canvas.height / 2, 760, '#5A4724', 0.3),
  ].join('');
}
