import { getSurah } from '@remembrance/content/quran/surahs';

import { defineScene, type SceneContext } from '../support/define-scene';

const RECENT_RESULTS = [
  { kind: 'dhikr', id: 'travel-journey' },
  { kind: 'surah', surah: 18 },
  { kind: 'verse', verse: { surah: 2, ayah: 255 } },
  { kind: 'screen', name: 'Qibla' },
];
const VERSE_QUERIES = { en: 'kun fayakun', ar: 'امرأة فرعون', ur: 'مکڑی', bn: 'মাকড়সা' };

async function searchApp({ openApp, page, t }: SceneContext, query: string) {
  await openApp('search');
  await page.getByRole('searchbox').fill(query);
  await page.getByText(t('search.topicsTitle')).waitFor({ state: 'detached' });
  await page.getByLabel(t('search.loading')).waitFor({ state: 'detached' });
}

defineScene('search-start', ({ openApp }) => openApp('search'));
defineScene('search-recent', ({ openApp }) =>
  openApp('search', { storedValues: { searchRecentResults: RECENT_RESULTS } }),
);
defineScene('search-groups', (context) => searchApp(context, context.t('search.topics.travel')));
defineScene('search-settings', (context) => searchApp(context, context.t('settings.calculation.title')));
defineScene('search-surah', (context) => searchApp(context, context.localize(getSurah(67).name)));
defineScene('search-verses', (context) =>
  searchApp(context, VERSE_QUERIES[context.language] ?? VERSE_QUERIES.en),
);
defineScene('search-no-result', async ({ openApp, page, t }) => {
  await openApp('search');
  await page.getByRole('searchbox').fill('xqxqx');
  await page.getByText(t('quran.search.emptyTitle')).waitFor();
});
