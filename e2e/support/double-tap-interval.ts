import type { Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '../../app/src/ui/controls/use-double-tap-filter';

declare global {
  interface Window {
    lastClickTimestamp?: number;
  }
}

export function recordClicks(page: Page) {
  return page.addInitScript(() =>
    addEventListener('click', ({ timeStamp }) => (window.lastClickTimestamp = timeStamp), { capture: true }),
  );
}

/** Waits until the app cannot take a click for the second tap of a double tap, which it would ignore. */
export function waitForDoubleTapInterval(page: Page) {
  return page.evaluate(async (intervalMs) => {
    const remainingMs = (window.lastClickTimestamp ?? -Infinity) + intervalMs - performance.now();
    if (remainingMs > 0) await new Promise((resolve) => setTimeout(resolve, remainingMs));
  }, DOUBLE_TAP_INTERVAL_MS);
}
