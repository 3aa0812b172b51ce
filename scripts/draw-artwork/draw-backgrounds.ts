import { BACKGROUND_IDS, type BackgroundId } from '../../app/src/domain/appearance/appearance';
import { BASE_COLORS, type ColorScheme } from '../../app/src/ui/tokens/colors';
import { getWallpaperLimitColor } from '../../app/src/ui/tokens/contrast';
import {
  drawCourtyard,
  drawDawn,
  drawMountains,
  drawOasis,
  drawSea,
  drawStarlight,
  drawSunsetDunes,
} from './backgrounds/landscapes';
import { drawLattice, drawManuscript, drawMihrab, drawRosettes, drawZellige } from './backgrounds/ornamental';
import { drawCrescent, drawLanterns } from './backgrounds/ramadan';
import { PORTRAIT_CANVAS, SQUARE_CANVAS, WIDTH, type Canvas } from './canvas';
import type { Drawing } from './drawing';
import { definePaint } from './parts/svg';

const DRAW_FUNCTIONS: Record<BackgroundId, (canvas: Canvas) => string> = {
  mihrab: drawMihrab,
  lanterns: drawLanterns,
  dawn: drawDawn,
  dunes: drawSunsetDunes,
  rosette: drawRosettes,
  zellige: drawZellige,
  crescent: drawCrescent,
  oasis: drawOasis,
  manuscript: drawManuscript,
  courtyard: drawCourtyard,
  mountains: drawMountains,
  starlight: drawStarlight,
  lattice: drawLattice,
  sea: drawSea,
};

/** `toneCurve` lists the output of each channel at evenly spaced inputs from 0 to 1. */
const WALLPAPER_TONES = {
  light: { toneCurve: '0.79 0.88 0.925 0.955 0.975 0.99 1 1 1', saturation: 1.25, tint: '#FFFCF4' },
  dark: { toneCurve: '0.01 0.1 0.165 0.21 0.245 0.275 0.295 0.31 0.325', saturation: 1.1, tint: '#FFFFFF' },
};

/** Turns `markup` pale or dim, and clamps it to the range over which the theme's text keeps its contrast. */
function toWallpaper(markup: string, colorScheme: ColorScheme): string {
  const { toneCurve, saturation, tint } = WALLPAPER_TONES[colorScheme];
  const channelCurves = ['R', 'G', 'B'].map(
    (channel) => `<feFunc${channel} type="table" tableValues="${toneCurve}"/>`,
  );
  const { definition, url } = definePaint(
    'filter',
    `color-interpolation-filters="sRGB" filterUnits="userSpaceOnUse" x="0" y="0" width="100%" height="100%"`,
    `<feComponentTransfer>${channelCurves.join('')}</feComponentTransfer>
     <feColorMatrix type="saturate" values="${saturation}" result="saturated"/>
     <feFlood flood-color="${tint}"/>
     <feBlend in2="saturated" mode="multiply" result="toned"/>
     <feFlood flood-color="${getWallpaperLimitColor(BASE_COLORS[colorScheme].background, colorScheme)}"/>
     <feBlend in2="toned" mode="${colorScheme === 'light' ? 'lighten' : 'darken'}"/>`,
  );
  return `${definition}<g filter="${url}">${markup}</g>`;
}

export function drawBackgrounds(): Drawing[] {
  return BACKGROUND_IDS.flatMap((id) => {
    const portrait = DRAW_FUNCTIONS[id](PORTRAIT_CANVAS);
    const createDrawing = (variant: string, markup: string, { height } = PORTRAIT_CANVAS): Drawing => ({
      path: `backgrounds/${id}-${variant}.webp`,
      width: WIDTH,
      height,
      markup,
    });
    return [
      createDrawing('portrait', portrait),
      createDrawing('square', DRAW_FUNCTIONS[id](SQUARE_CANVAS), SQUARE_CANVAS),
      createDrawing('light', toWallpaper(portrait, 'light')),
      createDrawing('dark', toWallpaper(portrait, 'dark')),
    ];
  });
}
