import { mixColors } from '../../../app/src/ui/tokens/contrast';
import { CENTER_X, type Canvas } from '../canvas';
import { createLobedArchPath, drawOpening } from '../parts/arches';
import { drawDunes, drawPalm, drawRidge, drawWater, positionAtHorizon } from '../parts/land';
import { drawCity, drawMosque } from '../parts/mosque';
import { drawLantern } from '../parts/ornaments';
import { createEightfoldTiling, createStarPattern } from '../parts/patterns';
import { drawClouds, drawMoon, drawSky, drawStars, drawSun } from '../parts/sky';
import {
  createBandPath,
  createLinearGradient,
  drawGlow,
  fillPath,
  positionGroup,
  repeatMarkup,
} from '../parts/svg';

export function drawDawn(canvas: Canvas): string {
  const { horizonY, ornamentY, scale, textBottom } = canvas;
  const skyline = [
    positionGroup(0, -26 * scale, 1, drawCity('#B9788A', scale * 0.8, 2)),
    drawCity('#70497A', scale * 0.9, 7),
    positionGroup(CENTER_X, 0, scale * 0.88, drawMosque('#251B47', '#FFD592')),
  ].join('');
  return [
    drawSky(canvas, ['#121A42', '#272B62', '#473B78', '#6E4A80', '#CF8790', '#FBCB9A']),
    drawStars(canvas, 150, 1),
    drawMoon(810, ornamentY, 30 + 40 * scale),
    drawClouds(textBottom + 30, horizonY - 90 * scale, '#FFC9B0', 4),
    drawGlow(CENTER_X, horizonY - 40 * scale, 640, '#FFE0A8', 0.9, 270 * scale),
    positionGroup(0, horizonY, 1, skyline),
    positionAtHorizon(canvas, drawWater(['#8A5A84', '#2C2556', '#15173A'], CENTER_X, '#F5B99A')),
    `<g transform="translate(0 ${horizonY}) scale(1 -0.7)" opacity="0.4" filter="blur(3px)">`,
    positionGroup(CENTER_X, 0, scale * 0.88, drawMosque('#1B1438', '#FFD592')),
    '</g>',
  ].join('');
}

export function drawSunsetDunes(canvas: Canvas): string {
  const { horizonY, scale, textBottom } = canvas;
  return [
    drawSky(canvas, ['#1F1638', '#41204C', '#692C50', '#8E3E4C', '#E58550', '#FBC878']),
    drawStars(canvas, 130, 2),
    drawClouds(textBottom + 20, horizonY - 120 * scale, '#FFC08A', 9),
    drawSun(720, horizonY - 66 * scale, 76 * scale),
    positionAtHorizon(canvas, drawDunes('#D9783F', '#4A1D33', '#E08A5C')),
  ].join('');
}

export function drawStarlight(canvas: Canvas): string {
  const { ornamentY } = canvas;
  const galaxy = drawGlow(0, 0, 980, '#5568C8', 0.5, 260) + drawGlow(120, 0, 640, '#C9A6E0', 0.34, 90);
  return [
    drawSky(canvas, ['#050919', '#0A1330', '#11214A', '#1B3462', '#35588A', '#6F8FB0']),
    `<g transform="translate(${CENTER_X} ${ornamentY * 0.85}) rotate(-20)">${galaxy}</g>`,
    drawStars(canvas, 1300 * canvas.scale, 6),
    positionAtHorizon(canvas, drawDunes('#4C6A9E', '#0A1230', '#4A6A9A')),
  ].join('');
}

export function drawOasis(canvas: Canvas): string {
  const { horizonY, ornamentY, scale, height, textBottom } = canvas;
  const shoreColor = '#07191D';
  const distantPalms = [250, 300, 372, 720, 790, 836].map((x, index) =>
    positionGroup(
      x,
      horizonY,
      (0.2 + (index % 3) * 0.05) * scale,
      drawPalm(index % 2 === 0 ? 22 + index : -30 - index, '#4E5A48'),
    ),
  );
  const nearPalms = [
    { x: 70, size: 1.2, lean: 44 },
    { x: 170, size: 0.84, lean: 70 },
    { x: 1010, size: 1.14, lean: -52 },
    { x: 925, size: 0.72, lean: -64 },
  ].map(({ x, size, lean }) =>
    positionGroup(x, Math.min(height, horizonY + 170 * scale), size * scale, drawPalm(lean, shoreColor)),
  );
  return [
    drawSky(canvas, ['#061C28', '#0A3340', '#124A50', '#2C5F58', '#B39A5E', '#FBCB7C']),
    drawStars(canvas, 170, 15),
    drawMoon(270, ornamentY, 26 + 36 * scale),
    drawClouds(textBottom + 40, horizonY - 60 * scale, '#FFDDA0', 3),
    drawSun(CENTER_X, horizonY - 30 * scale, 66 * scale),
    ...distantPalms,
    positionAtHorizon(canvas, fillPath('M0 -46Q200 -40 470 2H610Q860 -36 1080 -52V4H0Z', '#4E5A48')),
    positionAtHorizon(canvas, drawWater(['#7C8660', '#123E44', '#08242C'], CENTER_X, '#FFE2A0')),
    positionAtHorizon(canvas, fillPath('M0 110Q220 110 400 290H680Q860 120 1080 104V300H0Z', shoreColor)),
    ...nearPalms,
  ].join('');
}

export function drawMountains(canvas: Canvas): string {
  const { horizonY, scale } = canvas;
  const ridges = repeatMarkup(5, (index) => {
    const color = mixColors('#6F8FAA', '#0A1E30', (index / 4) ** 0.75);
    return drawRidge(index * 72 - 120, color, mixColors(color, '#E9D6C4', 0.55 - index * 0.12), 11 + index);
  });
  return [
    drawSky(canvas, ['#0B2038', '#143556', '#22496C', '#3B5A7A', '#D2AE9E', '#FBE0B4']),
    drawStars(canvas, 120, 14),
    drawSun(380, horizonY - 146 * scale, 46 * scale),
    positionAtHorizon(canvas, ridges),
  ].join('');
}

export function drawSea(canvas: Canvas): string {
  const { ornamentY, scale, textBottom } = canvas;
  const seaCanvas = { ...canvas, horizonY: canvas.horizonY - 150 * scale };
  return [
    drawSky(seaCanvas, ['#03141F', '#062638', '#09374C', '#0D465A', '#175A6C', '#3F8890']),
    drawStars(canvas, 320, 21),
    drawClouds(ornamentY + 20 * scale, ornamentY + 130 * scale, '#5C98A8', 6),
    drawMoon(CENTER_X, ornamentY, 20 + 80 * scale),
    drawClouds(textBottom + 20, seaCanvas.horizonY, '#9CCFCB', 2),
    positionAtHorizon(seaCanvas, drawWater(['#124C5E', '#082C3E', '#03141F'], CENTER_X, '#FFEFC4')),
  ].join('');
}

export function drawCourtyard(canvas: Canvas): string {
  const { horizonY, height, scale, frame } = canvas;
  const wallColors = {
    ground: '#3B2314',
    largeStar: '#573520',
    smallStar: '#2A170D',
    core: '#2A170D',
    line: '#8A6034',
  };
  const view = [
    drawSky(canvas, ['#0A1230', '#111F48', '#1B3260', '#2C4670', '#7A7488', '#E5AE7E']),
    drawStars(canvas, 260, 17),
    positionGroup(0, horizonY, 1, drawCity('#4A4A6C', scale * 0.9, 5)),
    positionGroup(CENTER_X, horizonY, scale * 0.84, drawMosque('#0D132C', '#FFCB7A')),
    fillPath(createBandPath(horizonY, height), createLinearGradient(['#0D132C', '#070A1A'])),
    drawGlow(CENTER_X, horizonY + 24 * scale, 380 * scale, '#FFB860', 0.3, 30 * scale),
    drawLantern(CENTER_X, frame.top + 230 * scale, 0.62 * scale),
  ];
  return [
    fillPath(createBandPath(0, height), createStarPattern(createEightfoldTiling(108), wallColors, 2.6)),
    fillPath(
      createBandPath(0, height),
      createLinearGradient(['#140A04A0', '#140A0400', '#140A0440', '#140A04C0']),
    ),
    drawOpening(createLobedArchPath(canvas, height + 60), '#3B2314', view.join('')),
  ].join('');
}
