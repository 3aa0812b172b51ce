import { WIDTH } from '../canvas';
import { CRESCENT_PATH } from './sky';
import { createCirclePath, createRandom, fillPath, positionGroup, repeatMarkup } from './svg';

/** Draws a dome of radius 100 on its drum, whose top is at the origin. */
function drawDome(color: string): string {
  return [
    fillPath('M-90 0C-128 -84 -40 -128 0 -168C40 -128 128 -84 90 0h6v10h-6V260H-90V10h-6V0Z', color),
    fillPath('M-2 -160V-204h4V-160Z', color),
    fillPath(createCirclePath(0, -178, 7) + createCirclePath(0, -192, 4.5), color),
    positionGroup(0, -216, 0.14, fillPath(CRESCENT_PATH, color)),
  ].join('');
}

/** Draws a minaret 340 pixels tall that stands on the origin. */
function drawMinaret(color: string): string {
  const half = fillPath(
    'M-1 20H12V-140l7 -12v-12h-9V-214l7 -10v-11h-9V-268h3v-5C14 -288 3 -294 1.2 -310V-340H-1Z',
    color,
  );
  return `${half}<g transform="scale(-1 1)">${half}</g>`;
}

function createWindowPath(x: number, bottom: number, width: number): string {
  const half = width / 2;
  return `M${x - half} ${bottom}v${-width * 1.3}q0 ${-half} ${half} ${-width * 0.8}q${half} ${width * 0.3} ${half} ${width * 0.8}V${bottom}Z`;
}

/** Draws a mosque 560 pixels wide that stands on the origin. */
export function drawMosque(color: string, windowColor: string): string {
  const wings = [-1, 1].map((side) =>
    [
      positionGroup(side * 118, -82, 0.36, drawDome(color)),
      positionGroup(side * 222, -58, 0.22, drawDome(color)),
      positionGroup(side * 176, 0, 1, drawMinaret(color)),
      positionGroup(side * 272, 0, 0.74, drawMinaret(color)),
    ].join(''),
  );
  const arcade = [-240, -208, -144, -112, -80, -48]
    .flatMap((x) => [x, -x])
    .map((x) => createWindowPath(x, -10, 13));
  const drumWindows = repeatMarkup(7, (index) => createWindowPath((index - 3) * 17, -96, 7));
  return [
    ...wings,
    positionGroup(0, -126, 0.74, `<g clip-path="inset(0 0 70px)">${drawDome(color)}</g>`),
    fillPath('M-280 20V-50H-160V-72H160V-50H280V20Z', color),
    fillPath(arcade.join('') + drumWindows + createWindowPath(0, -4, 28), windowColor),
  ].join('');
}

/** Draws distant roofs, domes and minarets across the canvas, standing on y = 0. */
export function drawCity(color: string, scale: number, seed: number): string {
  const getRandom = createRandom(seed);
  const blockWidth = 44 * scale;
  return repeatMarkup(Math.ceil(WIDTH / blockWidth) + 1, (index) => {
    const height = getRandom(22, 58);
    const building = [
      fillPath(`M-24 60V${-height}h48V60Z`, color),
      (index + seed) % 4 === 0 ? positionGroup(0, -height - 4, getRandom(0.16, 0.3), drawDome(color)) : '',
      (index + seed) % 6 === 1 ? positionGroup(0, 0, getRandom(0.38, 0.56), drawMinaret(color)) : '',
    ];
    return positionGroup(index * blockWidth, 0, scale, building.join(''));
  });
}
