import type { Page } from '@playwright/test';

import { createJournalValues } from '../../dev/journal-values';
import { defineScene } from '../support/define-scene';
import { expect } from '../support/fixtures';

const NARROW_VIEWPORT = { width: 320, height: 568 };
const DEFAULT_TEXT = { displaySettings: { textScalePercent: 100 } };
const ISHA_LOGGED = {
  city: 'London',
  storedValues: createJournalValues({ '2027-01-12': { prayers: { maghrib: 'onTime', isha: 'onTime' } } }),
};

/** Returns the texts of the countdown whose bounds intersect those of the sun or the moon. */
function listCoveredTexts(page: Page) {
  return page.getByTestId(/^(sun|moon)$/).evaluate((element) => {
    const disc = element.getBoundingClientRect();
    return [...document.querySelectorAll('[role="timer"] [dir="auto"]')]
      .filter((text) => {
        const range = new Range();
        range.selectNodeContents(text);
        return [...range.getClientRects()].some(
          ({ left, right, top, bottom }) =>
            left < disc.right && right > disc.left && top < disc.bottom && bottom > disc.top,
        );
      })
      .map((text) => text.textContent);
  });
}

// Ramadan has the widest countdowns, and Jakarta's February sun reaches the zenith.
for (const [state, time] of Object.entries({
  dawn: '04:50',
  morning: '08:00',
  noon: '12:12',
  iftar: '18:21',
})) {
  const scenario = { city: 'Jakarta', now: `2027-02-17T${time}:00+07:00` };

  defineScene(`home-sky-${state}`, async ({ openApp, page }) => {
    await openApp('', scenario);
    expect(await listCoveredTexts(page)).toEqual([]);
  });
  defineScene(`home-sky-${state}-narrow`, async ({ openApp, page }) => {
    await page.setViewportSize(NARROW_VIEWPORT);
    await openApp('', { ...scenario, ...DEFAULT_TEXT });
    expect(await listCoveredTexts(page)).toEqual([]);
  });
}

for (const [state, city, now] of [
  ['ramadan', 'Jakarta', '2027-02-17T03:45:00+07:00'],
  ['long-names', 'Kuala Lumpur', '2027-09-22T13:30:00+08:00'],
] as const) {
  defineScene(`home-dates-${state}-narrow`, async ({ openApp, page }) => {
    await page.setViewportSize(NARROW_VIEWPORT);
    await openApp('', { city, now, ...DEFAULT_TEXT });
    const gregorianDate = page.getByRole('button').first().locator('[dir="auto"]').last();
    await expect
      .poll(() =>
        gregorianDate.evaluate((text) => text.clientHeight / parseFloat(getComputedStyle(text).lineHeight)),
      )
      .toBeLessThan(1.5);
  });
}

for (const [state, now] of Object.entries({
  'after-isha': '2027-01-12T21:00:00Z',
  'after-midnight': '2027-01-13T00:30:00Z',
})) {
  defineScene(`home-log-${state}`, ({ openApp }) => openApp('', { ...ISHA_LOGGED, now }));
  defineScene(`prayer-log-${state}`, ({ openApp }) => openApp('prayer', { ...ISHA_LOGGED, now }));
}

defineScene('home-muted', ({ openApp }) =>
  openApp('', { now: '2027-01-09T19:00:00Z', storedValues: { adhanMuteEnd: '2027-01-20T00:00:00.000Z' } }),
);
