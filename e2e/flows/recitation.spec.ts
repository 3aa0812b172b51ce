import type { Page } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeSampleMedia } from '../../dev/media/write-sample-media';
import { expect, test } from '../support/fixtures';
import { startBackend, type Backend } from '../support/start-backend';

test.use({ reusesPage: false });

let mediaDirectory: string;
let backend: Backend;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'sample-media-'));
  await writeSampleMedia(mediaDirectory);
  await rm(path.join(mediaDirectory, 'recitations/sample_timed/003.mp3'));
  backend = await startBackend({ mediaDirectory });
});

test.afterAll(async () => {
  await backend.stopBackend();
  await rm(mediaDirectory, { recursive: true });
});

test.beforeEach(({ openApp }) => openApp('reciters/sample_timed', { apiUrl: backend.origin }));

function readAudioSeconds(page: Page) {
  return page.locator('audio').evaluate((element: HTMLAudioElement) => element.currentTime);
}

test('streams a surah from the server and seeks in it', async ({ page, pressControl }) => {
  await pressControl('Listen to Al-Baqarah');
  await expect.poll(() => readAudioSeconds(page)).toBeGreaterThan(0.3);
  await pressControl('Open player');

  await page.getByRole('slider').click();

  // The middle of 286 equal verses is the start of verse 144, from which playback continues.
  await expect(page.getByText(/^Verse 14[5-9] of 286$/)).toBeVisible();
  expect(await readAudioSeconds(page)).toBeGreaterThan(430);
});

test('plays a downloaded surah without a connection', async ({ page, pressControl }) => {
  await pressControl('Download Al-Fatihah');
  await expect(page.getByText('1 of 114 downloaded')).toBeVisible();
  await page.route(`${backend.origin}/**`, (route) => route.abort());
  await page.evaluate(() => window.fakes.network.setOnline(false));

  await pressControl('Listen to Al-Fatihah');

  await expect.poll(() => readAudioSeconds(page)).toBeGreaterThan(0.3);
});

test('reports a surah that the server lacks', async ({ page, pressControl }) => {
  await pressControl(/^Listen to Ali/);

  await expect(page.getByRole('button', { name: /Audio unavailable$/ })).toBeVisible();
});
