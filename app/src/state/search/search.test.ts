import { getDhikr, listAllAdhkar } from '@remembrance/content/adhkar/catalog';
import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';

import { createEntryValues } from '../../../test/adhkar-fixtures';
import { createTestStore } from '../../../test/create-test-store';
import { loadSearch } from '../../../test/load-search';
import { DEFAULT_READER_SETTINGS } from '../../domain/adhkar/reader-settings';
import { localeAtom } from '../settings/locale';
import { TOPIC_IDS } from './topics';

const DHIKR_ID = 'iftar';
const CATALOG_TEXT = resolveDhikrText(getDhikr(DHIKR_ID)).plainText;

async function searchDhikrIds(query: string, storedValues = {}) {
  const { store } = await createTestStore({ storedValues });
  const search = await loadSearch(store, 'adhkar');
  return search(query).adhkar.map(({ id }) => id);
}

async function createStoreInLanguage(language: string) {
  const { store } = await createTestStore({ fakes: { deviceLocale: { languageCodes: [language] } } });
  return store;
}

describe('adhkar', () => {
  it('finds a vowelled personal entry from a query without vowel marks', async () => {
    expect(await searchDhikrIds('تجريبي', createEntryValues([{ text: 'نَصٌّ تَجْرِيبِيٌّ' }]))).toEqual(['entry-0']);
  });

  it('finds a catalog entry by the note of the user', async () => {
    const storedValues = { [`adhkarOverrides/${DHIKR_ID}`]: { note: 'From Grandmother' } };

    expect(await searchDhikrIds('GRANDMOTHER', storedValues)).toEqual([DHIKR_ID]);
  });

  it.each([{ isDeleted: true }, { text: 'Changed' }])(
    'omits the catalog wording of an entry with the override %j',
    async (override) => {
      expect(await searchDhikrIds(CATALOG_TEXT, { [`adhkarOverrides/${DHIKR_ID}`]: override })).not.toContain(
        DHIKR_ID,
      );
    },
  );

  it('omits a disputed entry while those are hidden', async () => {
    const dhikr = listAllAdhkar().find(({ dispute }) => dispute !== undefined);
    const storedValues = { adhkarReaderSettings: { ...DEFAULT_READER_SETTINGS, hidesDisputed: true } };

    expect(await searchDhikrIds(resolveDhikrText(dhikr).plainText, storedValues)).not.toContain(dhikr.id);
  });

  it('finds the unedited copy of a deleted entry by the catalog wording', async () => {
    const storedValues = {
      ...createEntryValues([{ origin: { id: DHIKR_ID, isEdited: false } }]),
      [`adhkarOverrides/${DHIKR_ID}`]: { isDeleted: true },
    };

    expect(await searchDhikrIds(CATALOG_TEXT, storedValues)).toContain('entry-0');
  });

  it('lists a dhikr of several categories once', async () => {
    const ids = await searchDhikrIds('ayat al kursi');

    expect(ids.filter((id) => id.includes('kursi'))).toHaveLength(1);
  });
});

it.each([
  ['id', 'doa untuk bepergian'],
  ['ur', 'سفر کی دعا'],
  ['tr', 'YOLCULUK DUASI'],
  ['fr', 'invocation du voyage'],
  ['bn', 'সফরের দোয়া'],
])('finds the adhkar of travel in %s from "%s"', async (language, query) => {
  const search = await loadSearch(await createStoreInLanguage(language), 'adhkar');

  expect(search(query).adhkar[0].categoryId).toBe('travel');
});

describe.each(['en', 'ar'])('all groups in %s', (language) => {
  let search;
  let t;

  beforeAll(async () => {
    const store = await createStoreInLanguage(language);
    search = await loadSearch(store);
    t = store.get(localeAtom).t;
  });

  it.each([
    ['turn on dark mode', 'Appearance'],
    ['تغيير اللغة', 'LanguageSettings'],
    ['qiblah', 'Qibla'],
    ['hifz', 'Memorization'],
    ['missed prayers', 'JournalOwedPrayers'],
    ['calender', 'Calendar'],
    ['iqamah', 'MyMosque'],
  ])('finds the screen for "%s"', (query, expectedName) => {
    expect(search(query).screens[0].name).toBe(expectedName);
  });

  it.each(TOPIC_IDS)('has adhkar and verses for the topic %s', (topicId) => {
    const { adhkar, quran } = search(t(`search.topics.${topicId}`));

    expect(Math.min(adhkar.length, quran.passage.length)).toBeGreaterThanOrEqual(3);
  });

  it('finds no adhkar for a reference that is out of range', () => {
    expect(search('2:300').adhkar).toEqual([]);
  });

  it('corrects in no group a word that another group has', () => {
    expect(search('spider').adhkar).toEqual([]);
  });
});
