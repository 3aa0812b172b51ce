import { expect, test } from '../support/fixtures';
import { swipeLeft } from '../support/swipe';

test('a swipe to the left shows the next card in English', async ({ page, openApp }) => {
  await openApp('cards');

  await swipeLeft(page);

  await expect(page.getByText('2 of 80')).toBeVisible();
});

test('a swipe to the left shows the previous card in Arabic', async ({ page, openApp }) => {
  await openApp('cards', { displaySettings: { language: 'ar' } });

  await swipeLeft(page);

  await expect(page.getByText('٨٠ من ٨٠')).toBeVisible();
});

test.describe('sharing al-Mulk', () => {
  test.beforeEach(async ({ openApp, pressControl }) => {
    await openApp('adhkar/sleep', { storedValues: { 'adhkarOrders/sleep': ['sleep-al-mulk'] } });
    await pressControl('Options: ');
    await pressControl('Share image');
  });

  test('every option is in view at 375 by 667', async ({ page }) => {
    await page.setViewportSize({ width: 375, height: 667 });

    await expect(page.getByRole('radio', { name: 'Story' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('checkbox', { name: 'Translation' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('radiogroup', { name: 'Card background' })).toBeInViewport({ ratio: 1 });
  });

  test('no square image has text below 22 pixels', async ({ page, pressControl }) => {
    const content = page.getByTestId('fitted-content');
    const imageCount = Number((await page.getByText(/^Image 1 of/).innerText()).split(' ').at(-1));

    for (let index = 0; index < imageCount; index++) {
      await expect(content).toHaveCSS('opacity', '1');
      const fontSizes = await content
        .locator('[dir]')
        .evaluateAll((texts) =>
          texts.map((text) => parseFloat(getComputedStyle(text).fontSize) * devicePixelRatio),
        );
      expect(Math.min(...fontSizes)).toBeGreaterThan(22);
      await pressControl('Next image');
    }
  });
});
