import { APP_ICON_IDS, type AppIconId } from '../../app/src/domain/appearance/appearance';
import { createStarPath } from '../../app/src/ui/ornaments/star-path';
import type { Drawing } from './drawing';
import { CRESCENT_PATH } from './parts/sky';
import { createLinearGradient, fillPath, GOLD_SHADES, positionGroup } from './parts/svg';

const GREEN_SHADES = ['#17765F', '#0A4034'];
const WHITE_SHADES = ['#FFFFFF', '#FFFFFF'];

const ICON_COLORS: Record<AppIconId, { ground: string[]; logo: string[] }> = {
  emerald: { ground: ['#16705A', '#08332A'], logo: GOLD_SHADES },
  night: { ground: ['#1B2C5C', '#060B1C'], logo: ['#FFFFFF', '#B4C4E4'] },
  ivory: { ground: ['#FFFCF4', '#EEE2C6'], logo: GREEN_SHADES },
  dusk: { ground: ['#2A2152', '#84406A', '#EE8A5B'], logo: ['#FFF6DC', '#FFDDA0'] },
};

/** The logo's diameter as a fraction of the image. Android's masks keep the central 66 of 108 units. */
const LOGO_FRACTIONS = { icon: 0.8, adaptive: 0.54, notification: 0.98, splash: 0.96 };

const DOME_PATH = 'M-33 47V27C-58 -12 -14 -30 0 -56C14 -30 58 -12 33 27V47Z';

/** Draws the logo in a square of `size`: a dome cut out of the eight-point star, around a crescent. */
function drawLogo(size: number, fraction: number, shades: string[]): string {
  const paint = createLinearGradient(
    shades,
    'gradientUnits="userSpaceOnUse" x1="0" y1="-100" x2="0" y2="100"',
  );
  const starPaths = [100, 96, 88].map((radius) => createStarPath(0, 0, radius));
  const logo = [
    fillPath(starPaths.join('') + DOME_PATH, paint, 'fill-rule="evenodd"'),
    positionGroup(0, 8, 0.21, fillPath(CRESCENT_PATH, paint.url)),
  ];
  return positionGroup(size / 2, size / 2, (size * fraction) / 200, logo.join(''));
}

function drawGround(size: number, shades: string[]): string {
  return fillPath(`M0 0H${size}V${size}H0Z`, createLinearGradient(shades));
}

function createIconDrawing(fileName: string, size: number, drawContent: (size: number) => string): Drawing {
  return { path: `icons/${fileName}`, width: size, height: size, markup: drawContent(size) };
}

export function drawIcons(): Drawing[] {
  const appIcons = APP_ICON_IDS.flatMap((id) => {
    const { ground, logo } = ICON_COLORS[id];
    const drawIcon = (size: number): string =>
      drawGround(size, ground) + drawLogo(size, LOGO_FRACTIONS.icon, logo);
    return [
      createIconDrawing(`${id}.png`, 1024, drawIcon),
      createIconDrawing(`${id}-preview.webp`, 288, drawIcon),
      createIconDrawing(`${id}-background.png`, 432, (size) => drawGround(size, ground)),
      createIconDrawing(`${id}-foreground.png`, 432, (size) => drawLogo(size, LOGO_FRACTIONS.adaptive, logo)),
    ];
  });
  return [
    ...appIcons,
    createIconDrawing('monochrome.png', 432, (size) => drawLogo(size, LOGO_FRACTIONS.adaptive, WHITE_SHADES)),
    createIconDrawing('notification-icon.png', 96, (size) =>
      drawLogo(size, LOGO_FRACTIONS.notification, WHITE_SHADES),
    ),
    createIconDrawing('splash-light.png', 640, (size) => drawLogo(size, LOGO_FRACTIONS.splash, GREEN_SHADES)),
    createIconDrawing('splash-dark.png', 640, (size) => drawLogo(size, LOGO_FRACTIONS.splash, GOLD_SHADES)),
  ];
}
