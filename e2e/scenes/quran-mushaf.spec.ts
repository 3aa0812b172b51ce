import { DEFAULT_MUSHAF_SETTINGS } from '../../app/src/domain/quran/mushaf-settings';
import { DEFAULT_READER_SETTINGS } from '../../app/src/domain/quran/reader-settings';
import { defineScene, type SceneContext } from '../support/define-scene';
import { expect, test } from '../support/fixtures';
import { createMadinahFakes } from '../support/madinah-files';

const PAGE_LINKS = { 1: '1', 76: '3/195', 562: '67', 604: '112' };
let fakesPromise: ReturnType<typeof createMadinahFakes> | undefined;

async function openPrintedPage({ openApp, page }: SceneContext, pageNumber: number, settings = {}) {
  fakesPromise ??= createMadinahFakes(Object.keys(PAGE_LINKS).map(Number));
  await openApp(`quran/${PAGE_LINKS[pageNumber]}`, {
    fakes: await fakesPromise,
    storedValues: {
      quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'mushaf' },
      quranMushafSettings: { ...DEFAULT_MUSHAF_SETTINGS, ...settings },
    },
  });
  await page.locator(`[style*="mushaf-madinah-p${pageNumber}"]`).first().waitFor();
}

for (const pageNumber of [1, 604]) {
  defineScene(`quran-print-${pageNumber}`, (context) => openPrintedPage(context, pageNumber));
}
defineScene('quran-print-sepia', (context) => openPrintedPage(context, 76, { isSepia: true }));
defineScene('quran-print-zoomed', (context) => openPrintedPage(context, 562, { zoomPercent: 180 }));
defineScene('quran-print-full-screen', async (context) => {
  await openPrintedPage(context, 562);
  await context.pressControl(context.t('quran.reader.fullScreen'));
});
defineScene('quran-print-playing', async (context) => {
  await openPrintedPage(context, 562);
  await context.pressControl(context.t('quran.reader.listen'));
  await expect(context.page.getByRole('button', { name: context.t('player.next') })).toBeInViewport();
});
defineScene('quran-print-settings', async (context) => {
  await openPrintedPage(context, 562);
  await context.pressControl(context.t('quran.reader.settings'));
});

test.describe('after a failed read', () => {
  test.use({ expectedError: 'Reading surah=1 failed' });

  defineScene('quran-page-unreadable', async ({ openApp, page, t }) => {
    await openApp('quran/1', {
      fakes: { contentReader: { unreadableFileIds: ['quran/surahs/1.json'] } },
      storedValues: { quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'mushaf' } },
    });
    await expect(
      page.getByTestId('mushaf-page-1').getByRole('button', { name: t('common.retry') }),
    ).toBeVisible();
  });
});

defineScene('quran-opening-spread', async ({ openApp, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp('quran/1', {
    storedValues: { quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'mushaf' } },
  });
  const getFirstWord = (pageNumber: number) =>
    page.getByTestId(`mushaf-page-${pageNumber}`).getByTestId('mushaf-line').locator('[dir]').first();
  const fontSize = await getFirstWord(2).evaluate((word) => getComputedStyle(word).fontSize);
  await expect(getFirstWord(1)).toHaveCSS('font-size', fontSize);
  await expect(page.getByTestId('mushaf-spine').last()).toBeInViewport();
});
defineScene('quran-hizb', async ({ openApp, pressControl, t }) => {
  await openApp('quran');
  await pressControl(t('quran.sections.hizb'), 'radio');
});
