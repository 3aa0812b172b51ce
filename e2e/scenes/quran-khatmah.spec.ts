import { DEFAULT_READER_SETTINGS } from '../../app/src/domain/quran/reader-settings';
import { countVerses, createKhatmahPlan } from '../../app/test/create-khatmah-plan';
import { defineScene } from '../support/define-scene';
import { expect } from '../support/fixtures';

function createScenario(readPageCount: number, planFields = {}) {
  const khatmahPlan = createKhatmahPlan(readPageCount, {
    startDate: '2026-12-30',
    dayStartVerseCount: countVerses(204),
    ...planFields,
  });
  return {
    storedValues: { khatmahPlan, quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'mushaf' } },
  };
}

defineScene('khatmah-form', ({ openApp }) => openApp('khatmah'));
defineScene('khatmah-card', ({ openApp }) => openApp('quran', createScenario(212)));
defineScene('khatmah-plan', ({ openApp }) => openApp('khatmah', createScenario(212)));
defineScene('khatmah-reader', async ({ openApp, pressControl, t }) => {
  await openApp('khatmah', createScenario(212));
  await pressControl(t('khatmah.continue', { page: 213 }));
});
defineScene('khatmah-undo', async ({ openApp, pressControl, page, t }) => {
  await openApp('khatmah', createScenario(212));
  const footerButton = page.getByRole('button').last();
  const initialBox = await footerButton.boundingBox();
  await pressControl(t('khatmah.markToday'));
  await page.getByRole('button', { name: t('common.undo') }).waitFor();
  expect((await footerButton.boundingBox())?.y).toBe(initialBox?.y);
  await expect(footerButton).not.toHaveText(t('common.undo'));
});
defineScene('khatmah-reminder', async ({ openApp, pressControl, page, t }) => {
  await openApp('khatmah', createScenario(212));
  await pressControl(t('khatmah.reminder'), 'switch');
  await page.getByRole('button', { name: t('khatmah.end') }).scrollIntoViewIfNeeded();
});
defineScene('khatmah-end', async ({ openApp, pressControl, t }) => {
  await openApp('khatmah', createScenario(212));
  await pressControl(t('khatmah.end'));
});
defineScene('khatmah-complete', ({ openApp }) => openApp('khatmah', createScenario(604)));
defineScene('khatmah-extended', ({ openApp }) =>
  openApp('khatmah', { ...createScenario(212), now: '2027-02-02T10:00:00Z' }),
);
defineScene('khatmah-last-page', async ({ openApp, pressControl, t }) => {
  await openApp('khatmah', createScenario(212));
  await pressControl(t('khatmah.lastPage'));
});
defineScene('khatmah-offers', ({ openApp }) =>
  openApp('khatmah', {
    ...createScenario(212, { heardVerseCount: countVerses(216) }),
    now: '2027-01-26T10:00:00Z',
  }),
);
defineScene('khatmah-reader-heard', async ({ openApp, pressControl, t }) => {
  await openApp('quran/10/71', createScenario(212, { heardVerseCount: countVerses(216) }));
  await pressControl(t('quran.reader.listen'));
});
