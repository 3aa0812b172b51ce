import type { Page } from '@playwright/test';
import { getDhikr, listAdhkar } from '@remembrance/content/adhkar/catalog';
import { getDhikrTitle } from '@remembrance/content/adhkar/localized-texts';
import { getEmbeddedVerse } from '@remembrance/content/quran/embedded-verses';

import { GAP, SHEET_RADIUS } from '../../app/src/ui/tokens/layout';
import { expect, test } from '../support/fixtures';
import { swipeBetween, swipeLeft } from '../support/swipe';

/** The lowest position of a card's title when the card follows the scope switch, or another card. */
const FIRST_TITLE_Y = 201;
const SECOND_TITLE_Y = 217;

async function expectTitleNear(page: Page, dhikrId: string, maxY: number) {
  const title = page.getByRole('heading', { name: getDhikrTitle(getDhikr(dhikrId), 'en'), exact: true });
  await expect(async () => {
    const y = (await title.boundingBox({ timeout: 1000 }))?.y;
    expect(y).toBeGreaterThan(maxY - 20);
    expect(y).toBeLessThan(maxY);
  }).toPass({ timeout: 10_000 });
}

test('a link opens the reader at its dhikr', async ({ openApp, page }) => {
  await openApp('adhkar/morning?dhikrId=morning-hasbiyallah');

  await expectTitleNear(page, 'morning-hasbiyallah', SECOND_TITLE_Y);
});

test('a link to the card after a Quran passage keeps the counter on it', async ({ openApp, page }) => {
  await openApp('adhkar/morning?dhikrId=morning-al-ikhlas');

  await page.getByText(/^Say, "He is Allah/).waitFor();

  await expectTitleNear(page, 'morning-al-ikhlas', SECOND_TITLE_Y);
  await expect(page.getByRole('button', { name: 'Count: Surah al-Ikhlas' })).toBeVisible();
});

test('a tap on the text finishes a card, and the next card moves below its collapsed row', async ({
  openApp,
  page,
}) => {
  await openApp('adhkar/morning');

  await page.getByRole('heading', { name: 'Ayat al-Kursi' }).tap();
  await page.evaluate('fakes.clock.advanceBy(1000)');

  await expect(page.getByRole('button', { name: 'Done: Ayat al-Kursi', expanded: false })).toBeInViewport();
  await expectTitleNear(page, 'morning-al-ikhlas', SECOND_TITLE_Y);
});

test('a drag changes the order of the reader', async ({ openApp, page, pressControl }) => {
  const [first, second] = listAdhkar('morning');
  await openApp('adhkar/morning');
  await pressControl('Category options');
  await pressControl('Reorder');
  const row = page.getByLabel(getDhikrTitle(first!, 'en'), { exact: true });
  await row.hover();
  const { x, y } = (await row.boundingBox())!;

  await page.mouse.move(x - 22, y + 30);
  await page.mouse.down();
  await page.waitForFunction('fakes.haptics.playedPatterns.length > 0');
  await page.mouse.move(x - 22, y + 220, { steps: 12 });
  await page.mouse.up();
  await pressControl('Done');

  await expectTitleNear(page, second!.id, FIRST_TITLE_Y);
});

test('a swipe finishes a card of three repetitions', async ({ openApp, page }) => {
  await openApp('adhkar/sleep');

  await swipeLeft(page);

  await expect(page.getByRole('button', { name: 'Done: Surah al-Ikhlas' })).toBeVisible();
});

for (const [area, startY] of [
  ['ring', 680],
  ['hints', 790],
] as const) {
  test(`a swipe up from the ${area} finishes a dhikr in eyes-free mode`, async ({
    openApp,
    page,
    pressControl,
  }) => {
    await openApp('adhkar/sleep');
    await pressControl('Eyes-free mode');

    await swipeBetween(page, { x: 195, y: startY }, { x: 195, y: 500 });

    await expect(page.getByRole('button', { name: 'Done: Surah al-Ikhlas' })).toBeVisible();
  });
}

test('a drag on a long text in eyes-free mode scrolls to its end and counts nothing', async ({
  openApp,
  page,
  pressControl,
}) => {
  await openApp('adhkar/sleep');
  await pressControl('Eyes-free mode');
  await expect(page.getByText('Scroll for more')).toBeVisible();

  await swipeBetween(page, { x: 195, y: 540 }, { x: 195, y: 150 });

  await expect(page.getByText('Scroll for more')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Count: Surah al-Ikhlas' })).toHaveAttribute(
    'aria-valuetext',
    '0 of 3',
  );
});

test('a tap on a long text counts in eyes-free mode', async ({ openApp, page, pressControl }) => {
  await openApp('adhkar/sleep');
  await pressControl('Eyes-free mode');

  await page.getByText(/^Say, "He is Allah/).tap();

  await expect(page.getByRole('button', { name: 'Count: Surah al-Ikhlas' })).toHaveAttribute(
    'aria-valuetext',
    '1 of 3',
  );
});

test('a swipe up on a text that fits finishes it in eyes-free mode', async ({
  openApp,
  page,
  pressControl,
}) => {
  await openApp('adhkar/sleep?dhikrId=sleep-subhanallah');
  await pressControl('Eyes-free mode');
  await page.getByText('of 33').waitFor();

  await swipeBetween(page, { x: 195, y: 330 }, { x: 195, y: 150 });

  await expect(page.getByRole('button', { name: /^Done: / })).toBeVisible();
});

test('the reader opens with a whole line of Arabic on a small phone with 200% text', async ({
  openApp,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp('adhkar/morning', { displaySettings: { textScalePercent: 200 } });

  const firstLineBottom = await page
    .getByText(getEmbeddedVerse(2, 255).text)
    .evaluate((verse) => verse.getBoundingClientRect().top + parseFloat(getComputedStyle(verse).lineHeight));

  const counterBox = await page.getByRole('button', { name: /^Count: / }).boundingBox();
  expect(firstLineBottom).toBeLessThan(counterBox!.y - GAP);
});

test('the counter bar has round corners on a tablet', async ({ openApp, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });

  await openApp('adhkar/morning');

  const bar = page.getByRole('button', { name: /^Count: / }).locator('..');
  await expect(bar).toHaveCSS('border-radius', `${SHEET_RADIUS}px`);
});

test('the counter follows the card that is scrolled into view', async ({ openApp, page }) => {
  await openApp('adhkar/sleep');
  await page.getByText(/^Say, "He is Allah/).waitFor();

  await page.getByRole('heading', { name: 'Surah al-Falaq' }).evaluate((title) => title.scrollIntoView());

  await expect(page.getByRole('button', { name: 'Count: Surah al-Falaq' })).toBeInViewport();
});

test('finishing the last card scrolls back to a skipped one', async ({ openApp, page, pressControl }) => {
  await openApp('adhkar/morning?dhikrId=morning-salawat');

  await pressControl('Mark as done');
  await page.evaluate('fakes.clock.advanceBy(1000)');

  await expectTitleNear(page, 'morning-ayat-al-kursi', FIRST_TITLE_Y);
});

test('the text size stepper stays in place from 100% to 200%', async ({ openApp, page }) => {
  await openApp('settings/appearance');
  const button = page.getByRole('button', { name: 'Increase: Text size' });
  const initialBox = await button.boundingBox();

  while (await button.isEnabled()) await button.click();

  expect(await button.boundingBox()).toEqual(initialBox);
});
