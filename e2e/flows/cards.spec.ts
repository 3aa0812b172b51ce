import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

async function swipeHorizontally(page: Page, startX: number, endX: number) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 6;
  for (let index = 0; index <= stepCount; index++) {
    const touchPoints = [{ x: startX + ((endX - startX) * index) / stepCount, y: 420 }];
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a swipe to the left shows the next card in English', async ({ page, openApp }) => {
  await openApp('cards');

  await swipeHorizontally(page, 280, 120);

  await expect(page.getByText('2 of 80')).toBeVisible();
});

test('a swipe to the left shows the previous card in Arabic', async ({ page, openApp }) => {
  await openApp('cards', { displaySettings: { language: 'ar' } });

  await swipeHorizontally(page, 280, 120);

  await expect(page.getByText('٨٠ من ٨٠')).toBeVisible();
});
