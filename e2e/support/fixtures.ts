import { test as baseTest, expect } from '@playwright/test';

import type { Language } from '../../app/src/domain/settings/display-settings';
import { createLocale } from '../../app/src/i18n/locale';
import type { Translator } from '../../app/src/i18n/translator';
import type { Scenario } from '../../dev/scenario';

export interface VariantOptions {
  language: Language;
  textScalePercent: number;
}

export interface AppFixtures {
  /** Translates into the project's language. */
  t: Translator;
  /** Starts the app at the deep link `path`. */
  openApp: (path: string, scenario?: Scenario) => Promise<void>;
  /** Presses the first visible control of `role` whose name contains `name`, within the open sheet if any. */
  pressControl: (
    name: string | RegExp,
    role?: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox' | 'link',
  ) => Promise<void>;
}

/** Every test fails on an uncaught error or a console error, which includes a missing translation. */
export const test = baseTest.extend<VariantOptions & AppFixtures>({
  language: ['en', { option: true }],
  textScalePercent: [100, { option: true }],

  page: async ({ page, viewport }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => {
      // Chromium logs every 4xx response, including those that the API defines.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    // Against `npm run dev`, a file change would otherwise reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    const session = await page.context().newCDPSession(page);
    const hasNotch = (viewport?.height ?? 0) > 700;
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: hasNotch ? { top: 47, bottom: 24 } : { top: 20 },
    });
    await provide(page);
    expect(errors).toEqual([]);
  },

  t: ({ language }, provide) => provide(createLocale({ language }).t),

  openApp: ({ page, language, textScalePercent }, provide) =>
    provide(async (path, scenario = {}) => {
      const displaySettings = { language, textScalePercent, ...scenario.displaySettings };
      const fakes = { deviceLocale: { languageCodes: [language] }, ...scenario.fakes };
      await page.addInitScript(
        `window.scenario = ${JSON.stringify({ ...scenario, displaySettings, fakes })}`,
      );
      await page.goto(`/${path}`);
      await page.getByRole('button').first().waitFor();
    }),

  pressControl: ({ page }, provide) =>
    provide(async (name, role = 'button') => {
      await page.locator('#root, [aria-modal="true"]').last().getByRole(role, { name }).first().click();
    }),
});

export { expect };
