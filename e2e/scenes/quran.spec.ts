import { getSurah } from '@remembrance/content/quran/surahs';

import { DEFAULT_READER_SETTINGS } from '../../app/src/domain/quran/reader-settings';
import { defineScene, type SceneContext } from '../support/define-scene';
import { expect, test } from '../support/fixtures';

function createScenario(settings = {}) {
  return {
    storedValues: {
      quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode: 'verses', ...settings },
      quranLastReadVerse: { surah: 18, ayah: 28 },
      quranEarlierVerses: [
        { surah: 2, ayah: 138 },
        { surah: 67, ayah: 13 },
      ],
      quranBookmarks: [
        { surah: 96, ayah: 18, note: 'Read its tafsir on Sunday' },
        { surah: 2, ayah: 152 },
      ],
    },
  };
}

defineScene('quran-surahs', ({ openApp }) => openApp('quran', createScenario()));
defineScene('quran-juz', async ({ openApp, pressControl, t }) => {
  await openApp('quran');
  await pressControl(t('quran.sections.juz'), 'radio');
});
for (const [name, scenario] of Object.entries({ bookmarks: createScenario(), 'bookmarks-empty': {} })) {
  defineScene(`quran-${name}`, async ({ openApp, pressControl, t }) => {
    await openApp('quran', scenario);
    await pressControl(t('quran.sections.bookmarks'), 'radio');
  });
}

async function searchQuran({ openApp, page }: SceneContext, query: string) {
  await openApp('quran');
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('radiogroup').waitFor({ state: 'detached' });
}

defineScene('quran-search-results', (context) => searchQuran(context, context.localize(getSurah(18).name)));
defineScene('quran-search-out-of-range', (context) => searchQuran(context, '2:300'));

defineScene('quran-verses', ({ openApp }) => openApp('quran/67', createScenario()));
defineScene('quran-verses-surah-end', async ({ openApp, page, t }) => {
  await openApp('quran/96/19', createScenario({ showsTransliteration: true }));
  await expect(page.getByRole('button', { name: t('quran.reader.sajda') })).toBeInViewport();
  await page.getByRole('button', { name: t('quran.reader.nextSurah') }).scrollIntoViewIfNeeded();
});
// 15:24 ends with the widest word of the Quran.
defineScene('quran-verses-largest', async ({ openApp, page, t }) => {
  await openApp('quran/15/24', createScenario({ textSizePercent: 200 }));
  await expect(page.getByRole('button', { name: `${t('quran.verse', { ayah: 24 })},` })).toBeInViewport();
});
defineScene('quran-reader-settings', async ({ openApp, pressControl, t }) => {
  await openApp('quran/2/255', createScenario());
  await pressControl(t('quran.reader.settings'));
});
defineScene('quran-jump-invalid', async ({ openApp, page, pressControl, t }) => {
  await openApp('quran/1', createScenario());
  await pressControl(t('quran.reader.goToVerse'));
  await page.getByLabel(t('quran.reader.verseNumber')).fill('8');
  await pressControl(t('quran.reader.go'));
});
defineScene('quran-invalid-link', ({ openApp }) => openApp('quran/115'));

const MUSHAF_PAGE_LINKS = { 2: '2', 50: '3/7', 604: '112' };
for (const [page, link] of Object.entries(MUSHAF_PAGE_LINKS)) {
  defineScene(`quran-mushaf-${page}`, ({ openApp }) =>
    openApp(`quran/${link}`, createScenario({ mode: 'mushaf' })),
  );
}

for (const [name, surah] of Object.entries({ tafsir: 67, 'tafsir-fallback': 38 })) {
  defineScene(`quran-${name}`, async ({ openApp, pressControl, t }) => {
    await openApp(`quran/${surah}`, createScenario());
    await pressControl(`${t('quran.verse', { ayah: 1 })},`);
  });
}

defineScene('quran-shortcuts-friday', async ({ openApp, page, t }) => {
  await openApp('', { ...createScenario(), now: '2027-01-15T08:00:00Z' });
  await page.getByRole('button', { name: t('quran.ayatAlKursi') }).scrollIntoViewIfNeeded();
});
defineScene('quran-bookmark-note', async ({ openApp, pressControl, t }) => {
  await openApp('quran', createScenario());
  await pressControl(t('quran.sections.bookmarks'), 'radio');
  await pressControl('Read its tafsir');
});

test.describe(() => {
  test.use({ expectedError: 'Reading surah=96 failed' });
  const fakes = { contentReader: { unreadableFileIds: ['quran/surahs/96.json'] } };

  defineScene('quran-verses-unreadable', async ({ openApp, page }) => {
    await openApp('quran/96', { ...createScenario(), fakes });
    await expect(page.getByRole('alert').first()).toBeInViewport();
  });
  defineScene('quran-bookmarks-unreadable', async ({ openApp, page, pressControl, t }) => {
    await openApp('quran', { ...createScenario(), fakes });
    await pressControl(t('quran.sections.bookmarks'), 'radio');
    await page.getByRole('alert').first().scrollIntoViewIfNeeded();
  });
});
