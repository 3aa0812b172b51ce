import { mixColors } from '../../../app/src/ui/tokens/contrast';
import { WIDTH, type Canvas } from '../canvas';
import {
  clipGroup,
  createBandPath,
  createLinearGradient,
  createRandom,
  drawGlow,
  fillPath,
  positionGroup,
  repeatMarkup,
  strokePath,
} from './svg';

/** Moves `markup`, drawn with y = 0 at the horizon, onto `canvas`. */
export function positionAtHorizon({ horizonY, scale }: Canvas, markup: string): string {
  return `<g transform="translate(0 ${horizonY}) scale(1 ${scale})">${markup}</g>`;
}

const DUNE_CRESTS = [
  { x: 930, y: -96 },
  { x: 150, y: -128 },
  { x: 560, y: -44 },
  { x: 900, y: -4 },
  { x: 270, y: 44 },
  { x: 760, y: 168 },
];

/** Draws dunes whose right faces are lit. Distant ones fade into `hazeColor`. */
export function drawDunes(litColor: string, shadeColor: string, hazeColor: string): string {
  return DUNE_CRESTS.map(({ x, y }, index) => {
    const haze = 0.5 * (1 - index / (DUNE_CRESTS.length - 1)) ** 1.5;
    const lit = mixColors(litColor, hazeColor, haze);
    const shade = mixColors(shadeColor, hazeColor, haze);
    const outline = 'M-1100 260C-420 230 -200 44 0 0C170 20 420 210 1100 250V600H-1100Z';
    const shadedFace = 'M0 -4C74 40 -70 78 -24 132S190 220 60 340L0 600H-1100V-4Z';
    const ripples = repeatMarkup(index * 5, (row) => `M-40 ${30 + row * 11}q130 ${-16 + row} 260 10t320 40`);
    const dune = [
      fillPath(
        outline,
        createLinearGradient([
          [0, lit],
          [0.5, mixColors(lit, shade, 0.8)],
        ]),
      ),
      strokePath(ripples, `${shade}24`, 2),
      fillPath(
        shadedFace,
        createLinearGradient([
          [0, mixColors(shade, lit, 0.14)],
          [0.4, shade],
        ]),
      ),
    ];
    return positionGroup(x, y, 1, clipGroup(outline, dune.join('')));
  }).join('');
}

/** Draws a mountain ridge around `baseY` by midpoint displacement, with mist at its foot. */
export function drawRidge(baseY: number, color: string, mistColor: string, seed: number): string {
  const getRandom = createRandom(seed);
  let heights = Array.from(
    { length: 7 },
    (_, index) => getRandom(10, 70) * ((index + seed) % 2 === 0 ? 1 : -0.5),
  );
  for (let roughness = 26; roughness > 1; roughness *= 0.5) {
    heights = heights.flatMap((height, index, previousHeights) => {
      const nextHeight = previousHeights[index + 1];
      return nextHeight === undefined
        ? [height]
        : [height, (height + nextHeight) / 2 + getRandom(-roughness, roughness)];
    });
  }
  const startX = getRandom(-240, 0);
  const crest = heights.map(
    (height, index) => `L${startX + (index * (WIDTH + 240)) / (heights.length - 1)} ${baseY - height}`,
  );
  return fillPath(
    `M${startX} ${baseY + 400}${crest.join('')}V${baseY + 400}Z`,
    createLinearGradient([
      [0.08, color],
      [0.5, mistColor],
    ]),
  );
}

/** Draws water below the horizon, with the reflection of a light at `lightX`. */
export function drawWater(colors: string[], lightX: number, lightColor: string): string {
  const depth = 440;
  const getRandom = createRandom(5);
  const drawRipple = (spread: number, opacity: number): string => {
    const distance = getRandom(0, 1) ** 1.5;
    const x = lightX + getRandom(-1, 1) * getRandom(0.2, 1) * spread * (0.3 + distance);
    const length = getRandom(20, 60) * (1 + distance * 2);
    return drawGlow(
      x,
      3 + distance * depth,
      length,
      lightColor,
      opacity * (1 - distance * 0.8),
      2 + distance * 5,
    );
  };
  return [
    fillPath(createBandPath(0, depth), createLinearGradient(colors)),
    repeatMarkup(170, () => drawRipple(1800, 0.2)),
    repeatMarkup(150, () => drawRipple(190, 0.85)),
  ].join('');
}

function drawFrond(angle: number, length: number, color: string): string {
  const getPoint = (fraction: number): [number, number] => [
    Math.sin(angle) * length * fraction,
    -Math.cos(angle) * length * fraction + length * 0.42 * fraction ** 2,
  ];
  const leaflets = repeatMarkup(26, (index) => {
    const [x, y] = getPoint(index / 26);
    const [nextX, nextY] = getPoint((index + 1) / 26);
    const direction = Math.atan2(nextY - y, nextX - x);
    const size = length * 0.13 * Math.sin(0.2 + (index / 26) * 2.5);
    const sides = [-0.75, 0.75].map(
      (turn) =>
        `M${x} ${y}l${Math.cos(direction + turn) * size} ${Math.sin(direction + turn) * size + size * 0.25}`,
    );
    return `M${x} ${y}L${nextX} ${nextY}${sides.join('')}`;
  });
  return strokePath(leaflets, color, 2, 'stroke-linecap="round"');
}

/** Draws a date palm 400 pixels tall, rooted at the origin, with its crown `lean` pixels to the right. */
export function drawPalm(lean: number, color: string): string {
  const getRandom = createRandom(Math.abs(lean));
  const crown = repeatMarkup(12, (index) =>
    drawFrond(
      (index - 5.5) * 0.4 + getRandom(-0.08, 0.08),
      getRandom(150, 172) - Math.abs(index - 5.5) * 12,
      color,
    ),
  );
  const trunk = fillPath(`M-11 0Q-9 -160 ${lean - 6} -300h12Q7 -160 11 0Z`, color);
  return trunk + positionGroup(lean, -300, 1, crown);
}
