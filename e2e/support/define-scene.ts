import type { Page } from '@playwright/test';
import path from 'node:path';

import { findLayoutFaults } from './find-layout-faults';
import { findTextFaults } from './find-text-faults';
import { expect, test, type AppFixtures, type VariantOptions } from './fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

export type SceneContext = AppFixtures & Pick<VariantOptions, 'language'> & { page: Page };

function waitForPaint(page: Page) {
  return page.evaluate(async () => {
    for (const animation of document.getAnimations()) {
      if (animation.effect?.getComputedTiming().endTime !== Infinity) animation.finish();
    }
    // A lazy image on a hidden screen would never decode.
    for (const image of document.images) image.loading = 'eager';
    await Promise.allSettled([...document.images].map((image) => image.decode()));
    await new Promise((resolve) =>
      requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })),
    );
  });
}

/**
 * Defines one screen in one state, named "<feature>-<state>". The test checks its layout and labels. With
 * CAPTURE_SCREENSHOTS set, it also writes screenshots/<name>.<project>.<theme>.png.
 */
export function defineScene(name: string, arrangeScene: (context: SceneContext) => Promise<unknown>) {
  test(`scene:${name}`, async ({ page, t, localize, language, openApp, pressControl }, { project }) => {
    await arrangeScene({ page, t, localize, language, openApp, pressControl });
    await waitForPaint(page);

    for (const colorScheme of process.env.CAPTURE_SCREENSHOTS ? (['light', 'dark'] as const) : []) {
      await page.emulateMedia({ colorScheme });
      await waitForPaint(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${project.name}.${colorScheme}.png`),
        style: '* { outline: none }',
      });
    }
    expect([...(await page.evaluate(findLayoutFaults)), ...(await page.evaluate(findTextFaults))]).toEqual(
      [],
    );
  });
}
