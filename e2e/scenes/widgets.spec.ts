import type { Page } from '@playwright/test';
import path from 'node:path';

import { defineScene } from '../support/define-scene';
import { expect } from '../support/fixtures';

const SCENE_NAMES = {
  NextPrayerWidget: 'next-prayer',
  PrayerTimesWidget: 'prayer-times',
  RemembranceWidget: 'remembrance',
} as const;

/** Writes the illustration on screen as the image of Android's widget picker. docs/widgets.md has the command. */
function writePickerImage(page: Page, fileName: string) {
  return page.locator('div[role=img]').screenshot({
    path: path.join(__dirname, `../../app/assets/widgets/${fileName}.png`),
    omitBackground: true,
    style:
      'html, body { background: none !important } * { visibility: hidden } [role=img], [role=img] * { visibility: visible }',
  });
}

for (const [widgetName, sceneName] of Object.entries(SCENE_NAMES)) {
  defineScene(`widgets-${sceneName}`, async ({ openApp, pressControl, page, t }) => {
    await openApp('widgets', { fakes: { widgets: { platform: 'android' } } });
    await pressControl(t(`widgets.names.${widgetName as keyof typeof SCENE_NAMES}`), 'radio');
    if (process.env.WRITE_WIDGET_IMAGES) await writePickerImage(page, sceneName);
  });
}

defineScene('widgets-suhoor-ios', ({ openApp }) => openApp('widgets', { now: '2027-02-09T21:00:18Z' }));
defineScene('widgets-no-location', async ({ openApp, page }) => {
  await openApp('widgets', { city: null });
  const { width, height } = await page.locator('div[role=img]').first().boundingBox();
  expect(height / width).toBeLessThan(1.2);
});
defineScene('widgets-after-isha-estimated', async ({ openApp, pressControl, t }) => {
  await openApp('widgets', {
    city: 'Tromso',
    now: '2027-12-21T21:00:00Z',
    displaySettings: { timeFormat: '24' },
  });
  await pressControl(t('widgets.names.PrayerTimesWidget'), 'radio');
});
defineScene('widgets-countdown-refused', async ({ openApp, pressControl, page, t }) => {
  await openApp('widgets', { fakes: { widgets: { allowsCountdown: false } } });
  await pressControl(t('widgets.countdown.title'), 'switch');
  await page.getByText(t('common.openSettings')).scrollIntoViewIfNeeded();
});
