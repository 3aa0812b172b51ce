import { getEdition } from '@remembrance/content/editions/editions';
import { toVerseReference } from '@remembrance/content/quran/positions';

import { createSampleEditionFiles } from '../../../../dev/fakes/media/sample-edition-files';
import type { Scenario } from '../../../../dev/scenario';
import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { DEFAULT_READER_SETTINGS, migrateReaderSettings } from '../../domain/quran/reader-settings';
import { LANGUAGE_LOADERS } from '../../i18n/languages';
import { findCommentary } from './commentary';
import { refreshEditionCatalogAtom } from './edition-catalog';
import { selectTafsirAtom, shownTranslationsAtom, toggleTranslationAtom } from './edition-choices';
import { removeEditionAtom, startEditionDownloadAtom } from './edition-downloads';

const editionFiles = createSampleEditionFiles(['ru-kuliev', 'en-mukhtasar']);

async function createStore(scenario: Scenario = {}) {
  const { store, services } = await createTestStore({
    ...scenario,
    fakes: { mediaSource: { editionFiles }, ...scenario.fakes },
  });
  await store.set(refreshEditionCatalogAtom);
  return {
    store,
    services,
    listShownIds: () => store.get(shownTranslationsAtom).map(({ id }) => id),
    async toggleTranslations(...editionIds: string[]) {
      for (const editionId of editionIds) store.set(toggleTranslationAtom, getEdition(editionId));
      await flushPromises();
    },
    async loadCommentary(surah: number, ayah: number) {
      while (findCommentary(store.get, { surah, ayah }).passage === null) await flushPromises();
      return findCommentary(store.get, { surah, ayah });
    },
  };
}

it('reads no edition at launch', async () => {
  const { services } = await createTestStore();

  expect(services.contentReader.readFileIds.filter((fileId) => fileId.startsWith('editions/'))).toEqual([]);
});

it.each(Object.entries(LANGUAGE_LOADERS))(
  'gives %s a bundled translation and a tafsir',
  (_, loadLanguage) => {
    const language = loadLanguage();

    expect(getEdition(language.defaultTranslationId)).toMatchObject({
      kind: 'translation',
      delivery: 'bundled',
    });
    expect(getEdition(language.defaultTafsirId).kind).toBe('tafsir');
  },
);

describe('translations', () => {
  it('shows a second translation below the first', async () => {
    const { toggleTranslations, listShownIds } = await createStore();

    await toggleTranslations('ur-jalandhry');

    expect(listShownIds()).toEqual(['en-sahih', 'ur-jalandhry']);
  });

  it('replaces the earlier of two with a third', async () => {
    const { toggleTranslations, listShownIds } = await createStore();

    await toggleTranslations('ur-jalandhry', 'tr-yazir');

    expect(listShownIds()).toEqual(['ur-jalandhry', 'tr-yazir']);
  });

  it('shows none once the last is cleared', async () => {
    const { toggleTranslations, listShownIds } = await createStore();

    await toggleTranslations('en-sahih');

    expect(listShownIds()).toEqual([]);
  });

  it('downloads a chosen translation', async () => {
    const { toggleTranslations, listShownIds } = await createStore();

    await toggleTranslations('en-sahih', 'ru-kuliev');

    expect(listShownIds()).toEqual(['ru-kuliev']);
  });

  it('does not show a translation that is partly downloaded', async () => {
    const { toggleTranslations, listShownIds } = await createStore({
      fakes: { fileFetcher: { maxResponseCount: 3 } },
    });

    await toggleTranslations('ru-kuliev');

    expect(listShownIds()).toEqual(['en-sahih']);
  });

  it('returns to the default when the chosen translation is deleted', async () => {
    const { store, toggleTranslations, listShownIds } = await createStore();
    await toggleTranslations('en-sahih', 'ru-kuliev');

    store.set(removeEditionAtom, 'ru-kuliev');

    expect(listShownIds()).toEqual(['en-sahih']);
  });

  it('ignores a restored choice with an unknown ID', async () => {
    const quranReaderSettings = { ...DEFAULT_READER_SETTINGS, translationIds: ['xx-unknown', 'tr-yazir'] };
    const { listShownIds } = await createStore({ storedValues: { quranReaderSettings } });

    expect(listShownIds()).toEqual(['tr-yazir']);
  });
});

describe('tafsir', () => {
  it('is al-Muyassar for an English reader until al-Mukhtasar is downloaded', async () => {
    const { loadCommentary } = await createStore();

    expect((await loadCommentary(1, 1)).edition.id).toBe('ar-muyassar');
  });

  it('is al-Mukhtasar for an English reader once it is downloaded', async () => {
    const { store, loadCommentary } = await createStore();

    await store.set(startEditionDownloadAtom, 'en-mukhtasar');

    expect((await loadCommentary(1, 1)).edition.id).toBe('en-mukhtasar');
  });

  it('comes from another tafsir where the entry is withheld', async () => {
    const { loadCommentary } = await createStore();

    expect(await loadCommentary(38, 1)).toMatchObject({
      edition: { id: 'ar-jalalayn' },
      withheldEdition: { id: 'ar-muyassar' },
    });
  });

  it('exists for every verse', async () => {
    const { store, loadCommentary } = await createStore();
    await loadCommentary(38, 1);
    store.set(selectTafsirAtom, getEdition('ar-jalalayn'));
    const verses = Array.from({ length: 6236 }, (_, verseIndex) => toVerseReference(verseIndex));

    expect(verses.filter((verse) => findCommentary(store.get, verse).passage === null)).toEqual([]);
  });

  it('follows the language for a user who kept the default of version 1', () => {
    expect(migrateReaderSettings({ tafsirId: 'muyassar' })).toMatchObject({ tafsirId: null });
  });
});
