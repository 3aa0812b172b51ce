import { getDhikr, listAdhkar } from '@remembrance/content/adhkar/catalog';
import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';

import { createCounterValue, createDoneValues, createEntryValues } from '../../app/test/adhkar-fixtures';
import { defineScene } from '../support/define-scene';
import { expect } from '../support/fixtures';

const FORGIVENESS_TEXT = resolveDhikrText(getDhikr('praise-astaghfirullah')).text;

const IN_PROGRESS = {
  storedValues: {
    ...createDoneValues('morning'),
    ...createDoneValues('evening', { endId: 'evening-no-harm' }),
    ...createCounterValue('evening-no-harm', 2),
  },
};

const PERSONAL_ENTRIES = createEntryValues([
  {
    text: `${FORGIVENESS_TEXT}\nFor my parents (after Fajr).`,
    repeatTarget: 10,
    color: 'purple',
    note: 'Grandmother taught me this one.',
    origin: { id: 'praise-astaghfirullah', isEdited: true },
  },
  { text: 'Give thanks for three things today', repeatTarget: 3, color: 'green' },
]);

defineScene('adhkar-list', ({ openApp }) => openApp('adhkar', IN_PROGRESS));
defineScene('adhkar-ruqyah', ({ openApp }) => openApp('ruqyah'));
defineScene('adhkar-search', ({ openApp }) => openApp('adhkar/search'));
defineScene('adhkar-search-results', async ({ openApp, page, t }) => {
  await openApp('adhkar/search');
  await page.getByRole('searchbox').fill(t('search.topics.worry'));
});
defineScene('adhkar-search-no-result', async ({ openApp, page }) => {
  await openApp('adhkar/search');
  await page.getByRole('searchbox').fill('qqqq');
});

defineScene('adhkar-reader', ({ openApp }) => openApp('adhkar/evening', IN_PROGRESS));
defineScene('adhkar-reader-quran', ({ openApp }) => openApp('adhkar/morning?dhikrId=morning-al-ikhlas'));
defineScene('adhkar-reader-essentials', async ({ openApp, page, pressControl, t }) => {
  await openApp('adhkar/after-prayer');
  await pressControl(t('adhkar.reader.categoryMenu'));
  await pressControl(t('adhkar.scopes.show.essentials'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
});
defineScene('adhkar-reader-opening', ({ openApp }) => openApp('adhkar/morning'));
defineScene('adhkar-reader-waiting', async ({ openApp, page, pressControl, t }) => {
  await openApp('adhkar/morning');
  await pressControl(t('adhkar.reader.markDone'));
  await page.evaluate('fakes.clock.advanceBy(500)');
  await expect(page.getByText(t('adhkar.reader.sayFirst'))).toBeInViewport();
});
defineScene('adhkar-reader-long-surah', ({ openApp }) => openApp('adhkar/sleep?dhikrId=sleep-as-sajdah'));
defineScene('adhkar-reader-ruqyah', async ({ openApp, pressControl, t }) => {
  await openApp('adhkar/ruqyah-quran');
  await pressControl(t('adhkar.reader.listenToAll'));
});
defineScene('adhkar-reader-istikhara', async ({ openApp, page, t }) => {
  await openApp('adhkar/istikhara');
  await page.getByText(t('adhkar.reader.nameNeed')).first().scrollIntoViewIfNeeded();
});
defineScene('adhkar-reader-sources', async ({ openApp, pressControl, t }) => {
  await openApp('adhkar/morning', { storedValues: { 'adhkarOrders/morning': ['morning-hasbiyallah'] } });
  await pressControl(t('adhkar.sources.disputed'));
});
defineScene('adhkar-reader-complete', async ({ openApp, page, pressControl, t }) => {
  await openApp('adhkar/morning');
  await pressControl(t('adhkar.reader.categoryMenu'));
  await pressControl(t('adhkar.menu.markAllDone'));
  await expect(page.getByRole('button', { name: t('common.done'), exact: true })).toBeInViewport();
});
defineScene('adhkar-eyes-free', async ({ openApp, page, pressControl, t }) => {
  await openApp('adhkar/sleep', {
    storedValues: {
      ...createDoneValues('sleep', { endId: 'sleep-subhanallah' }),
      ...createCounterValue('sleep-subhanallah', 21),
    },
  });
  await pressControl(t('adhkar.reader.categoryMenu'));
  await pressControl(t('adhkar.eyesFree.title'));
  await page.getByText(t('adhkar.eyesFree.swipeHint')).waitFor();
});
defineScene('adhkar-eyes-free-long-text', async ({ openApp, page, pressControl, t }) => {
  await openApp('adhkar/morning');
  await pressControl(t('adhkar.reader.categoryMenu'));
  await pressControl(t('adhkar.eyesFree.title'));
  await page.getByText(t('adhkar.eyesFree.swipeHint')).waitFor();
});
defineScene('adhkar-eyes-free-waiting', async ({ openApp, page, pressControl, t }) => {
  await openApp('adhkar/morning');
  await pressControl(t('adhkar.reader.markDone'));
  await page.evaluate('fakes.clock.advanceBy(500)');
  await pressControl(t('adhkar.reader.categoryMenu'));
  await pressControl(t('adhkar.eyesFree.title'));
  await page.getByText(t('adhkar.eyesFree.swipeHint')).waitFor();
});
defineScene('adhkar-reader-options', async ({ openApp, pressControl, t }) => {
  await openApp('adhkar/morning?dhikrId=deleted');
  await pressControl(t('adhkar.options.title'));
});
defineScene('adhkar-card-menu', async ({ openApp, pressControl, t }) => {
  await openApp('adhkar/praise');
  await pressControl(t('adhkar.reader.cardMenu', { name: '' }));
});
defineScene('adhkar-restore', async ({ openApp, pressControl, t }) => {
  const overrides = listAdhkar('adhan').map(({ id }) => [`adhkarOverrides/${id}`, { isDeleted: true }]);
  await openApp('adhkar/adhan', { storedValues: Object.fromEntries(overrides) });
  await pressControl(t('adhkar.menu.restoreDefaults'));
});
defineScene('adhkar-order', async ({ openApp, page, pressControl, t }) => {
  await openApp('adhkar/morning');
  await pressControl(t('adhkar.reader.categoryMenu'));
  await pressControl(t('adhkar.menu.reorder'));
  await page.getByText(t('adhkar.order.hint')).waitFor();
});
defineScene('adhkar-order-pages', async ({ openApp, page, pressControl, t }) => {
  await openApp('adhkar/mine?dhikrId=entry-62', { storedValues: createEntryValues(Array(70).fill({})) });
  await pressControl(t('adhkar.reader.cardMenu', { name: 'Entry 62' }));
  await pressControl(t('adhkar.menu.reorder'));
  await expect(page.getByLabel('Entry 62', { exact: true })).toBeInViewport();
});
defineScene('adhkar-unknown-link', ({ openApp }) => openApp('adhkar/unknown'));

defineScene('adhkar-mine', ({ openApp }) =>
  openApp('adhkar/mine', { storedValues: { ...PERSONAL_ENTRIES, ...createCounterValue('entry-0', 4) } }),
);
defineScene('adhkar-mine-empty-undo', async ({ openApp, page, pressControl, t }) => {
  await openApp('adhkar/mine', { storedValues: createEntryValues([{}]) });
  await pressControl(t('adhkar.reader.cardMenu', { name: '' }));
  await pressControl(t('common.delete'));
  await page.getByText(t('adhkar.mine.emptyTitle')).waitFor();
});
defineScene('adhkar-form-invalid', async ({ openApp, page, pressControl, t }) => {
  await openApp('adhkar/mine');
  await pressControl(t('adhkar.mine.add'));
  await page.getByLabel(t('adhkar.form.target')).fill('0');
  await pressControl(t('common.save'));
});
defineScene('adhkar-form-edit', async ({ openApp, page, pressControl, t }) => {
  await openApp('adhkar/praise');
  await pressControl(t('adhkar.reader.cardMenu', { name: '' }));
  await pressControl(t('common.edit'));
  await page.getByRole('radio', { name: t('adhkar.colors.blue') }).click();
});
