import { CENTER_X, WIDTH, type Canvas } from '../canvas';
import { clipGroup, GOLD, repeatMarkup, strokePath } from './svg';

function getArchRise({ frame, textTop }: Canvas): number {
  return textTop - frame.top + 100;
}

/** Returns an ogee arch `padding` pixels inside the canvas's frame. */
export function createOgeeArchPath(canvas: Canvas, padding = 0): string {
  const { frame } = canvas;
  const left = frame.inset + padding;
  const right = WIDTH - left;
  const apexY = frame.top + padding * 2.1;
  const springY = frame.top + getArchRise(canvas);
  const rise = springY - apexY;
  return [
    `M${left} ${frame.bottom - padding}V${springY}`,
    `C${left} ${springY - rise * 0.68} ${CENTER_X - 84} ${apexY + rise * 0.4} ${CENTER_X} ${apexY}`,
    `C${CENTER_X + 84} ${apexY + rise * 0.4} ${right} ${springY - rise * 0.68} ${right} ${springY}`,
    `V${frame.bottom - padding}Z`,
  ].join('');
}

/** Returns an arch of lobes that ends at `bottom`. */
export function createLobedArchPath(canvas: Canvas, bottom: number): string {
  const lobeCount = 5;
  const { inset, top } = canvas.frame;
  const rise = getArchRise(canvas);
  const getCusp = (index: number, side: number): string => {
    const angle = (index / lobeCount) ** 0.96 * 1.43;
    const height = (rise - 84) * (0.72 * Math.sin(angle) + (0.28 * index) / lobeCount);
    return `${CENTER_X + side * (CENTER_X - inset - 14) * Math.cos(angle)} ${top + rise - height}`;
  };
  const drawLobe = (cusp: string): string => `A${rise * 0.165} ${rise * 0.165} 0 0 1 ${cusp}`;
  return [
    `M${inset} ${bottom}V${top + rise}L${getCusp(0, -1)}`,
    repeatMarkup(lobeCount, (index) => drawLobe(getCusp(index + 1, -1))),
    `C${CENTER_X - 66} ${top + 36} ${CENTER_X - 16} ${top + 40} ${CENTER_X} ${top}`,
    `C${CENTER_X + 16} ${top + 40} ${CENTER_X + 66} ${top + 36} ${getCusp(lobeCount, 1)}`,
    repeatMarkup(lobeCount, (index) => drawLobe(getCusp(lobeCount - 1 - index, 1))),
    `H${WIDTH - inset}V${bottom}Z`,
  ].join('');
}

/** Draws `interior` recessed in the opening `path`, inside a band of `bandColor` with gold edges. */
export function drawOpening(path: string, bandColor: string, interior: string): string {
  const roundJoin = 'stroke-linejoin="round"';
  return [
    strokePath(path, '#00000066', 70, `${roundJoin} filter="blur(16px)"`),
    strokePath(path, GOLD, 50, roundJoin),
    strokePath(path, bandColor, 45, roundJoin),
    clipGroup(path, interior + strokePath(path, '#00000073', 44, 'filter="blur(22px)"')),
    strokePath(path, GOLD, 5),
  ].join('');
}
