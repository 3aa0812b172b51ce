import { randomUUID } from 'node:crypto';

import { WIDTH, type Canvas } from '../canvas';

export const GOLD = '#E2BE74';
export const GOLD_SHADES = ['#F7E3A8', '#DDB565', '#B98A3A'];

export type GradientStop = [offset: number, color: string];

/** `definition` is the markup that defines the paint, and `url` refers to it in a fill or a stroke. */
export interface Paint {
  definition: string;
  url: string;
}

export function definePaint(tag: string, attributes: string, content: string): Paint {
  const id = randomUUID();
  return { definition: `<${tag} id="${id}" ${attributes}>${content}</${tag}>`, url: `url(#${id})` };
}

/** A stop without an offset is evenly spaced. */
function drawStops(stops: (GradientStop | string)[]): string {
  return stops
    .map((stop, index): GradientStop =>
      typeof stop === 'string' ? [index / (stops.length - 1), stop] : stop,
    )
    .map(([offset, color]) => `<stop offset="${offset}" stop-color="${color}"/>`)
    .join('');
}

export function createLinearGradient(stops: (GradientStop | string)[], attributes = 'x2="0" y2="1"'): Paint {
  return definePaint('linearGradient', attributes, drawStops(stops));
}

export function createRadialGradient(stops: (GradientStop | string)[], attributes = ''): Paint {
  return definePaint('radialGradient', attributes, drawStops(stops));
}

export function fillPath(path: string, paint: Paint | string, attributes = ''): string {
  const { definition, url } = typeof paint === 'string' ? { definition: '', url: paint } : paint;
  return `${definition}<path d="${path}" fill="${url}" ${attributes}/>`;
}

export function strokePath(path: string, color: string, width: number, attributes = ''): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" ${attributes}/>`;
}

export function createBandPath(top: number, bottom: number, inset = 0): string {
  return `M${inset} ${top}H${WIDTH - inset}V${bottom}H${inset}Z`;
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Moves the origin of `markup` to (`x`, `y`). */
export function positionGroup(x: number, y: number, scale: number, markup: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${markup}</g>`;
}

export function clipGroup(path: string, markup: string): string {
  const { definition, url } = definePaint('clipPath', '', `<path d="${path}"/>`);
  return `${definition}<g clip-path="${url}">${markup}</g>`;
}

export function repeatMarkup(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Draws `count` copies of `markup` around the origin, turned by `phase` steps. */
export function repeatAround(count: number, markup: string, phase = 0): string {
  return repeatMarkup(
    count,
    (index) => `<g transform="rotate(${((index + phase) * 360) / count})">${markup}</g>`,
  );
}

/** Draws a soft ellipse of `color`, which is #RRGGBB. */
export function drawGlow(
  x: number,
  y: number,
  radius: number,
  color: string,
  opacity: number,
  radiusY = radius,
): string {
  const { definition, url } = createRadialGradient(
    ['FF', 'B0', '5C', '24', '0A', '00'].map((alpha) => color + alpha),
  );
  return `${definition}<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radiusY}" fill="${url}" opacity="${opacity}"/>`;
}

/** Returns a Park–Miller generator of numbers from `min` to `max`, so every run draws the same picture. */
export function createRandom(seed: number): (min: number, max: number) => number {
  const modulus = 2 ** 31 - 1;
  let state = seed * 7919;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

export function fillCanvas({ height }: Canvas, paint: Paint): string {
  return fillPath(createBandPath(0, height), paint);
}
