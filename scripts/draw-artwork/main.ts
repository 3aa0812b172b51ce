// Usage: npm run draw:artwork -- [pattern]
// Renders the backgrounds and icons whose path matches the regular expression `pattern` into app/assets.
import { chromium } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { findChromium } from '../find-chromium';
import { drawBackgrounds } from './draw-backgrounds';
import { drawIcons } from './draw-icons';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../app/assets');
const WEBP_QUALITY = 92;

async function main(): Promise<void> {
  const pattern = new RegExp(process.argv[2] ?? '');
  const drawings = [...drawIcons(), ...drawBackgrounds()].filter((drawing) => pattern.test(drawing.path));

  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setDefaultBackgroundColorOverride', { color: { r: 0, g: 0, b: 0, a: 0 } });

  for (const { path: filePath, width, height, markup } of drawings) {
    await page.setViewportSize({ width, height });
    await page.setContent(
      `<body style="margin:0"><svg display="block" width="${width}" height="${height}">${markup}</svg>`,
    );
    const { data } = await session.send('Page.captureScreenshot', {
      ...(filePath.endsWith('.webp') ? { format: 'webp', quality: WEBP_QUALITY } : { format: 'png' }),
      clip: { x: 0, y: 0, width, height, scale: 1 },
    });
    await writeFile(path.join(OUTPUT_DIRECTORY, filePath), data, 'base64');
  }
  await browser.close();
  console.log(`Wrote ${drawings.length} images to ${OUTPUT_DIRECTORY}`);
}

void main();
