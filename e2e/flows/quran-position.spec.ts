import type { Page } from '@playwright/test';

import { DEFAULT_READER_SETTINGS } from '../../app/src/domain/quran/reader-settings';
import { expect, test } from '../support/fixtures';
import { pinchOut } from '../support/swipe';

/** Longer than the delay of the last scroll event, and than FlashList's scroll to an index. */
const SCROLL_SETTLE_MS = 1000;

async function expectVerse160(page: Page) {
  await page.waitForTimeout(SCROLL_SETTLE_MS);
  await expect(page.getByText('Verse 160 of 286')).toBeVisible();
  await expect(page.getByLabel(/^Verse 160,/)).toBeInViewport();
}

test.describe('after scrolling to 2:160', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp('quran/2/159');
    await expect(page.getByLabel(/^Verse 159,/)).toBeInViewport();
    await page.waitForTimeout(SCROLL_SETTLE_MS);
    await page.getByLabel(/^Verse 160,/).evaluate((verse) => verse.scrollIntoView());
    await page.getByText('Verse 160 of 286').waitFor();
  });

  test('keeps the verse when the translation is turned off', async ({ page, pressControl }) => {
    await pressControl('Reading settings');
    await pressControl('Translation', 'switch');
    await pressControl('Close');

    await expectVerse160(page);
  });

  test('keeps the verse when the text size changes', async ({ page, pressControl }) => {
    await pressControl('Reading settings');
    for (let step = 0; step < 4; step++) await pressControl('Increase');
    await pressControl('Close');

    await expectVerse160(page);
  });

  test('keeps the verse after a visit to the player', async ({ page, pressControl, t }) => {
    await pressControl('Listen');
    await pressControl(t('player.open', { details: '' }));
    await pressControl(/^(Back|Close)/);

    await expectVerse160(page);
  });
});

test('opens at a verse that follows a much taller one', async ({ page, openApp }) => {
  await openApp('quran/2/283');
  await page.waitForTimeout(SCROLL_SETTLE_MS);

  await expect(page.getByText('Verse 283 of 286')).toBeVisible();
  await expect(page.getByLabel(/^Verse 283,/)).toBeInViewport({ ratio: 0.95 });
});

test('moves by the scrolled distance above the opened verse', async ({ page, openApp }) => {
  await openApp('quran/2/255');
  await page.waitForTimeout(SCROLL_SETTLE_MS);
  const verse = page.getByLabel(/^Verse 255,/);
  const getTop = () => verse.evaluate((element) => element.getBoundingClientRect().top);
  const initialTop = await getTop();

  await verse.hover();
  await page.mouse.wheel(0, -100);
  await page.waitForTimeout(SCROLL_SETTLE_MS);

  expect((await getTop()) - initialTop).toBeCloseTo(100, -1);
});

test.describe(() => {
  // A pinch also zooms the browser's page, which would outlast the test.
  test.use({ reusesPage: false });

  test('enlarges the verses with a pinch', async ({ page, openApp, pressControl }) => {
    await openApp('quran/2/255');
    await page.getByLabel(/^Verse 255,/).waitFor();

    await pinchOut(page);
    await pressControl('Reading settings');

    await expect(page.getByText('150%')).toBeVisible();
  });
});

test('shows the same page beside its facing page on a tablet in landscape', async ({ page, openApp }) => {
  await openApp('quran/67', {
    storedValues: { quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'mushaf' } },
  });

  await page.setViewportSize({ width: 1180, height: 820 });
  await page.waitForTimeout(SCROLL_SETTLE_MS);

  await expect(page.getByRole('heading', { name: 'Surah Al-Mulk' })).toBeInViewport();
  await expect(page.getByRole('link', { name: /^Verse 8,/ })).toHaveCount(2);
});

for (const ayah of [103, 255, 283]) {
  test(`keeps 2:${ayah} when the phone rotates`, async ({ page, openApp }) => {
    await openApp(`quran/2/${ayah}`);
    await page.waitForTimeout(SCROLL_SETTLE_MS);

    await page.setViewportSize({ width: 844, height: 390 });
    await page.waitForTimeout(SCROLL_SETTLE_MS);

    await expect(page.getByText(`Verse ${ayah} of 286`)).toBeVisible();
    await expect(page.getByLabel(new RegExp(`^Verse ${ayah},`))).toBeInViewport();
  });
}
