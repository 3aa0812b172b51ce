import { defineConfig } from '@playwright/test';
import { LANGUAGES } from '@remembrance/content/types/language';

import { findChromium } from '../scripts/find-chromium';
import type { VariantOptions } from './support/fixtures';

const EXPORT_PORT = 8090;
const EXPORT_URL = `http://127.0.0.1:${EXPORT_PORT}`;

/** Set PREVIEW_URL to test a running `npm run dev` instead of a new production export. */
const previewUrl = process.env.PREVIEW_URL;

const PHONE = { viewport: { width: 390, height: 844 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, textScalePercent: 200 };

const createSceneProject = (name: string, options: object) => ({ name, testDir: 'scenes', use: options });

export default defineConfig<VariantOptions>({
  outputDir: '../test-results',
  fullyParallel: true,
  // A test often waits for a frame or a timer, so two workers would leave two cores idle at times.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: previewUrl ?? EXPORT_URL,
    actionTimeout: 20_000,
    deviceScaleFactor: process.env.CAPTURE_SCREENSHOTS ? 2 : 1,
    screenshot: 'only-on-failure',
    hasTouch: true,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows', use: PHONE },
    ...LANGUAGES.flatMap((language) => [
      createSceneProject(language, { ...PHONE, language }),
      createSceneProject(`${language}-small`, { ...SMALL_PHONE, language }),
    ]),
    createSceneProject('tablet', { viewport: { width: 1180, height: 820 } }),
    createSceneProject('landscape', { viewport: { width: 844, height: 390 } }),
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export -w dev -- --no-minify --max-workers 2 && tsx e2e/support/start-preview.ts ${EXPORT_PORT}`,
        cwd: '..',
        url: EXPORT_URL,
        timeout: 600_000,
      },
});
