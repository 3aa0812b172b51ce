import type { Page } from '@playwright/test';

import { expect, test, type AppFixtures } from '../support/fixtures';

/** Longer than the delay of the last scroll event, and than FlashList's scroll to an index. */
const SCROLL_SETTLE_MS = 1000;
const LAST_STEP_MS = 500;

const getVerse = (page: Page, ayah: number) => page.getByLabel(new RegExp(`^Verse ${ayah},`));

function getVerseTop(page: Page, ayah: number) {
  return getVerse(page, ayah).evaluate((element) => element.getBoundingClientRect().top);
}

/** Each verse of the fake server lasts 10 seconds. All ticks of an `advanceBy` precede its scroll events. */
async function advancePlayback(page: Page, durationMs: number) {
  for (const stepMs of [durationMs - LAST_STEP_MS, LAST_STEP_MS]) {
    await page.evaluate((value) => window.fakes.clock.advanceBy(value), stepMs);
    await page.waitForTimeout(SCROLL_SETTLE_MS);
  }
}

async function listenFrom(link: string, page: Page, openApp: AppFixtures['openApp']) {
  await openApp(link);
  await page.getByRole('button', { name: 'Listen' }).click();
  await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
  await page.waitForTimeout(SCROLL_SETTLE_MS);
}

test('scrolls to the last Arabic words of a verse that is taller than the window', async ({
  page,
  openApp,
}) => {
  await listenFrom('quran/2/282', page, openApp);

  await advancePlayback(page, 9000);

  await expect(getVerse(page, 282).getByLabel(/ 282$/).locator('span')).toBeInViewport();
  await expect(page.getByText('Verse 282 of 286')).toBeVisible();
});

test('scrolls past the opening of a surah in a low window', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await listenFrom('quran/60/1', page, openApp);

  await advancePlayback(page, 9000);

  await expect(getVerse(page, 1).getByLabel(/ 1$/).locator('span')).toBeInViewport();
});

test('stays where the user has scrolled inside the playing verse', async ({ page, openApp }) => {
  await listenFrom('quran/2/282', page, openApp);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 100);
  await page.waitForTimeout(SCROLL_SETTLE_MS);
  const scrolledTop = await getVerseTop(page, 282);

  await advancePlayback(page, 9000);

  expect(await getVerseTop(page, 282)).toBe(scrolledTop);
});

test('does not scroll inside a verse whose Arabic fits the window', async ({ page, openApp }) => {
  await listenFrom('quran/2/255', page, openApp);
  const initialTop = await getVerseTop(page, 255);

  await advancePlayback(page, 9000);

  expect(await getVerseTop(page, 255)).toBe(initialTop);
});

test('shows the start of the next verse after a tall one', async ({ page, openApp }) => {
  await listenFrom('quran/2/282', page, openApp);
  const initialTop = await getVerseTop(page, 282);
  await advancePlayback(page, 9000);

  await advancePlayback(page, 2000);

  expect(await getVerseTop(page, 283)).toBeCloseTo(initialTop, -1);
});
