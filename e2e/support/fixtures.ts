import { test as baseTest, expect, type Browser, type Page } from '@playwright/test';
import { nodeContentReader } from '@remembrance/content/files/node-content-reader';
import { loadLanguagePack } from '@remembrance/content/text/language-packs';
import type { Language } from '@remembrance/content/types/language';

import { createLocale, type Locale } from '../../app/src/i18n/locale';
import type { Translator } from '../../app/src/i18n/translator';
import type { Scenario } from '../../dev/scenario';
import { recordClicks, waitForDoubleTapInterval } from './double-tap-interval';

export interface VariantOptions {
  language: Language;
  textScalePercent: number;
  /** Keeps the page, and so its evaluated modules, between tests. Turn it off to change the browser's state. */
  reusesPage: boolean;
  /** Part of the message of a console error that the test causes on purpose. */
  expectedError: string | null;
}

export interface AppFixtures {
  /** Translates into the project's language. */
  t: Translator;
  /** Returns a content name in the project's language. */
  localize: Locale['localize'];
  /** Starts the app at the deep link `path`. */
  openApp: (path: string, scenario?: Scenario) => Promise<void>;
  /** Presses the first visible control of `role` whose name contains `name`, within the open sheet if any. */
  pressControl: (
    name: string | RegExp,
    role?: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox' | 'link',
  ) => Promise<void>;
}

/** One per worker process, which runs the tests of one project. */
let reusedPage: Page | undefined;

async function createPhonePage(browser: Browser): Promise<Page> {
  const page = await browser.newPage();
  // Against `npm run dev`, a file change would otherwise reload the page during a test.
  if (process.env.PREVIEW_URL) await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await recordClicks(page);
  const session = await page.context().newCDPSession(page);
  const hasNotch = (page.viewportSize()?.height ?? 0) > 700;
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 24 } : { top: 20 },
  });
  return page;
}

async function loadApp(page: Page, path: string, scenarioJson: string) {
  const initScript = await page.addInitScript(`window.scenario = ${scenarioJson}`);
  await page.goto(`/${path}`);
  await initScript.dispose();
}

function relaunchApp(page: Page, path: string, scenarioJson: string) {
  return page.evaluate(
    ([url, json]) => {
      history.replaceState(null, '', url);
      window.relaunchApp(JSON.parse(json));
    },
    [`/${path}`, scenarioJson],
  );
}

/** Every test fails on an uncaught error or a console error, which includes a missing translation. */
export const test = baseTest.extend<VariantOptions & AppFixtures>({
  language: ['en', { option: true }],
  textScalePercent: [100, { option: true }],
  reusesPage: [true, { option: true }],
  expectedError: [null, { option: true }],

  page: async ({ browser, viewport, reusesPage, expectedError }, provide) => {
    const page = (reusesPage && reusedPage) || (await createPhonePage(browser));
    if (viewport !== null) await page.setViewportSize(viewport);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => {
      // Chromium logs every 4xx response, including those that the API defines.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    await provide(page);
    page.removeAllListeners();
    await page.unrouteAll();
    if (reusesPage) reusedPage = page;
    else await page.close();
    expect(errors.filter((error) => expectedError === null || !error.includes(expectedError))).toEqual([]);
    if (expectedError !== null) expect(errors).not.toEqual([]);
  },

  t: ({ language }, provide) => provide(createLocale({ language }).t),

  localize: async ({ language }, provide) => {
    await loadLanguagePack(language, nodeContentReader);
    await provide(createLocale({ language }).localize);
  },

  openApp: ({ page, language, textScalePercent }, provide) =>
    provide(async (path, scenario = {}) => {
      const displaySettings = { language, textScalePercent, ...scenario.displaySettings };
      const fakes = { deviceLocale: { languageCodes: [language] }, ...scenario.fakes };
      const scenarioJson = JSON.stringify({ ...scenario, displaySettings, fakes });
      if (page === reusedPage) await relaunchApp(page, path, scenarioJson);
      else await loadApp(page, path, scenarioJson);
      await page.getByRole('button').first().waitFor();
      await waitForDoubleTapInterval(page);
    }),

  pressControl: ({ page }, provide) =>
    provide(async (name, role = 'button') => {
      await waitForDoubleTapInterval(page);
      await page.locator('#root, [aria-modal="true"]').last().getByRole(role, { name }).first().click();
    }),
});

export { expect };
