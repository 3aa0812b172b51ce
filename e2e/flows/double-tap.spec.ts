import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const PRESS_INTERVAL_MS = 150;

/** Presses the center of `control` twice. Both presses come from the page, so CPU load cannot separate them. */
async function doubleTap(control: Locator) {
  await control.hover();
  await control.evaluate(async (element, intervalMs) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const [clientX, clientY] = [x + width / 2, y + height / 2];
    // An event has the time of its creation, so a slow render after the first does not delay the second.
    const clicks = [0, 1].map(() => new MouseEvent('click', { bubbles: true, clientX, clientY }));
    const interval = new Promise((resolve) => setTimeout(resolve, intervalMs));
    for (const click of clicks) {
      document.elementFromPoint(clientX, clientY)?.dispatchEvent(click);
      await interval;
    }
  }, PRESS_INTERVAL_MS);
}

test('a double tap on the last Continue of the first launch opens Home', async ({ page, openApp }) => {
  await openApp('', { storedValues: { onboardingStep: 'notifications' } });

  await doubleTap(page.getByRole('button', { name: 'Continue' }));

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a double tap on the Tasbih tile counts nothing', async ({ page, openApp }) => {
  await openApp('');

  await doubleTap(page.getByRole('button', { name: 'Tasbih' }));

  await expect(page.getByLabel('Lifetime: 0')).toBeVisible();
});

test('a double tap on a row leaves its sheet open', async ({ page, openApp }) => {
  await openApp('journal/settings');

  await doubleTap(page.getByRole('button', { name: 'Erase the journal' }));

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Cancel' })).toBeVisible();
});

test('a double tap on Back presses nothing on the previous screen', async ({ page, openApp }) => {
  await openApp('qibla');

  await doubleTap(page.getByRole('button', { name: 'Back' }));

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a double tap on Close counts nothing behind the sheet', async ({ page, openApp, pressControl }) => {
  await openApp('tasbih');
  await pressControl(/^Reset/);

  await doubleTap(page.getByRole('button', { name: 'Close' }));

  await expect(page.getByLabel('Lifetime: 0')).toBeVisible();
});

test('a double tap on a topic opens none of the results that replace it', async ({ page, openApp }) => {
  await openApp('adhkar/search');

  await doubleTap(page.getByRole('button', { name: 'Debt' }));

  await expect(page.getByRole('searchbox')).toHaveValue('Debt');
});

test('a double tap on a stepping arrow steps twice', async ({ page, openApp }) => {
  await openApp('prayer');

  await doubleTap(page.getByRole('button', { name: 'Next day' }));

  await expect(page.getByText('Monday, 11 January')).toBeVisible();
});
