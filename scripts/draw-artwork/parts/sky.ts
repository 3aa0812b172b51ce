import { WIDTH, type Canvas } from '../canvas';
import {
  createBandPath,
  createCirclePath,
  createLinearGradient,
  createRandom,
  drawGlow,
  fillPath,
  positionGroup,
  repeatMarkup,
  type GradientStop,
} from './svg';

/** The offsets of a sky's colors from the top edge to the horizon. Only the last two lie below the text. */
const SKY_OFFSETS = [0, 0.42, 0.68, 0.84, 0.93, 1];

/** A crescent of radius 100 that opens to the upper right. */
export const CRESCENT_PATH = 'M-10 -99.5A100 100 0 1 0 97 24.3A83 83 0 1 1 -10 -99.5Z';

export function drawSky({ height, horizonY }: Canvas, colors: string[]): string {
  const stops = colors.map((color, index): GradientStop => [
    ((SKY_OFFSETS[index] ?? 1) * horizonY) / height,
    color,
  ]);
  return fillPath(createBandPath(0, height), createLinearGradient(stops));
}

/** Scatters up to `count` stars above and beside the text, fainter toward the horizon. */
export function drawStars({ textTop, textBottom }: Canvas, count: number, seed: number): string {
  const getRandom = createRandom(seed);
  return repeatMarkup(count, (index) => {
    const x = getRandom(0, WIDTH);
    const y = getRandom(0, 1) ** 1.6 * textBottom;
    const distanceFromText = Math.max(textTop - y, 130 - Math.min(x, WIDTH - x));
    if (distanceFromText < getRandom(0, 110)) return '';
    const opacity = `opacity="${getRandom(0.35, 1) * (1 - y / textBottom)}"`;
    if (index % 19 > 0 || y > textTop)
      return fillPath(createCirclePath(x, y, getRandom(0.8, 2.2)), '#FFF6E0', opacity);
    const sparkle = fillPath('M0 -12Q1 -1 12 0Q1 1 0 12Q-1 1 -12 0Q-1 -1 0 -12Z', '#FFF6E0', opacity);
    return positionGroup(x, y, getRandom(0.7, 1.3), drawGlow(0, 0, 26, '#FFF6E0', 0.25) + sparkle);
  });
}

export function drawMoon(x: number, y: number, radius: number): string {
  const moon =
    drawGlow(0, 0, 460, '#FFEBC0', 0.24) +
    fillPath(CRESCENT_PATH, createLinearGradient(['#FFF8E2', '#F6DB9E']));
  return positionGroup(x, y, radius / 100, moon);
}

export function drawSun(x: number, y: number, radius: number): string {
  return [
    drawGlow(x, y, radius * 9, '#FFB870', 0.6, radius * 3.2),
    drawGlow(x, y, radius * 2.8, '#FFE9B8', 0.9),
    fillPath(createCirclePath(x, y, radius), createLinearGradient(['#FFF8DE', '#FFDF9E'])),
  ].join('');
}

/** Draws thin clouds between `top` and `bottom`. */
export function drawClouds(top: number, bottom: number, color: string, seed: number): string {
  const getRandom = createRandom(seed);
  return repeatMarkup(22, () =>
    drawGlow(
      getRandom(0, WIDTH),
      getRandom(top, bottom),
      getRandom(160, 380),
      color,
      getRandom(0.12, 0.36),
      getRandom(7, 18),
    ),
  );
}
