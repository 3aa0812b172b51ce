import { getDhikr } from '@remembrance/content/adhkar/catalog';
import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';
import type { Store } from 'jotai/vanilla';

import { createEntryValues } from '../../../test/adhkar-fixtures';
import { createTestStore } from '../../../test/create-test-store';
import { searchFunctionAtom } from './search';

const DHIKR_ID = 'morning-no-harm';
const CATALOG_TEXT = resolveDhikrText(getDhikr(DHIKR_ID)).plainText;

const searchIds = (store: Store, query: string) =>
  store
    .get(searchFunctionAtom)(query)
    .adhkar.map(({ id }) => id);

it('finds a vowelled personal entry from a query without vowel marks', async () => {
  const { store } = await createTestStore({ storedValues: createEntryValues([{ text: 'نَصٌّ تَجْرِيبِيٌّ' }]) });

  expect(searchIds(store, 'تجريبي')).toEqual(['entry-0']);
});

it('finds a catalog entry by the note of the user', async () => {
  const { store } = await createTestStore({
    storedValues: { [`adhkarOverrides/${DHIKR_ID}`]: { note: 'Before the commute' } },
  });

  expect(searchIds(store, 'COMMUTE')).toEqual([DHIKR_ID]);
});

it.each([{ isDeleted: true }, { text: 'Changed' }])(
  'omits the catalog wording of an entry with the override %j',
  async (override) => {
    const { store } = await createTestStore({
      storedValues: { [`adhkarOverrides/${DHIKR_ID}`]: override },
    });

    const ids = searchIds(store, CATALOG_TEXT);

    expect(ids).toContain('evening-no-harm');
    expect(ids).not.toContain(DHIKR_ID);
  },
);

it('finds an unedited copy in My Adhkar by the catalog wording', async () => {
  const { store } = await createTestStore({
    storedValues: createEntryValues([{ origin: { id: DHIKR_ID, isEdited: false } }]),
  });

  expect(searchIds(store, CATALOG_TEXT)).toContain('entry-0');
});
