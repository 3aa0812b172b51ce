import { DEFAULT_READER_SETTINGS } from '../../app/src/domain/quran/reader-settings';
import { expect, test } from '../support/fixtures';

const MUSHAF_SCENARIO = {
  storedValues: { quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'mushaf' } },
};

test('puts a searched or requested verse directly below the header', async ({
  page,
  openApp,
  pressControl,
}) => {
  const measureDistanceFromHeader = async (ayah: number) => {
    const subtitle = await page
      .getByText(/^Juz \d+ · Page/)
      .last()
      .boundingBox();
    const verse = await page.getByLabel(new RegExp(`^Verse ${ayah},`)).boundingBox();
    return Math.abs(verse.y - subtitle.y - subtitle.height);
  };
  await openApp('quran');

  await page.getByRole('searchbox').fill('2:255');
  await page.getByText('Al-Baqarah 2:255').click();
  await expect.poll(() => measureDistanceFromHeader(255)).toBeLessThan(12);

  for (const ayah of [20, 282, 102]) {
    await pressControl('Go to verse');
    await page.getByLabel('Verse number').fill(String(ayah));
    await pressControl('Go');
    await expect.poll(() => measureDistanceFromHeader(ayah)).toBeLessThan(12);
    await expect(page.getByText(`Verse ${ayah} of 286`)).toBeVisible();
  }
});

test('continues reading at the verse that was scrolled to', async ({ page, openApp, pressControl }) => {
  await openApp('quran/67');

  await page.getByLabel(/^Verse 3,/).evaluate((verse) => verse.scrollIntoView());
  await page.getByText('Verse 3 of 30').waitFor();
  await pressControl('Back');
  await pressControl('Quran', 'tab');

  await expect(page.getByLabel('Continue reading, Al-Mulk, Verse 3 · Page 562')).toBeVisible();
});

test('has the next mushaf page on the left', async ({ page, openApp }) => {
  await openApp('quran/67', MUSHAF_SCENARIO);
  await page
    .getByLabel(/^Verse 13,/)
    .first()
    .waitFor({ state: 'attached' });

  await page.getByTestId('mushaf-pager').evaluate((pager) => pager.scrollBy(-pager.clientWidth, 0));

  await expect(page.getByText('Juz 29 · Page 563')).toBeVisible();
  await expect(page.getByRole('link', { name: /^Verse 13,/ })).toBeInViewport();
});
