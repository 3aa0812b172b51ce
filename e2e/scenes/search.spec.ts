import { defineScene } from '../support/define-scene';

const RECENT_RESULTS = [
  { kind: 'dhikr', id: 'travel-journey' },
  { kind: 'surah', surah: 18 },
  { kind: 'verse', verse: { surah: 2, ayah: 255 } },
  { kind: 'screen', name: 'Qibla' },
];
const QUERIES = {
  groups: { en: 'travel', ar: 'السفر' },
  settings: { en: 'prayer times', ar: 'مواقيت الصلاة' },
  surah: { en: 'Surah Rehman', ar: 'سورة الملك' },
  verses: { en: 'kun fayakun', ar: 'امرأة فرعون', ur: 'مکڑی', bn: 'মাকড়সা' },
};

defineScene('search-start', ({ openApp }) => openApp('search'));
defineScene('search-recent', ({ openApp }) =>
  openApp('search', { storedValues: { searchRecentResults: RECENT_RESULTS } }),
);
for (const [name, queries] of Object.entries(QUERIES)) {
  defineScene(`search-${name}`, async ({ openApp, page, language, t }) => {
    await openApp('search');
    await page.getByRole('searchbox').fill(queries[language] ?? queries.en);
    await page.getByText(t('search.topicsTitle')).waitFor({ state: 'detached' });
    await page.getByLabel(t('search.loading')).waitFor({ state: 'detached' });
  });
}
defineScene('search-no-result', async ({ openApp, page, t }) => {
  await openApp('search');
  await page.getByRole('searchbox').fill('xqxqx');
  await page.getByText(t('quran.search.emptyTitle')).waitFor();
});
