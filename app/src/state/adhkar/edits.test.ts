import { getDhikr, listAllAdhkar } from '@remembrance/content/adhkar/catalog';
import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';
import type { Store } from 'jotai/vanilla';

import { createEntryValues } from '../../../test/adhkar-fixtures';
import { createTestStore } from '../../../test/create-test-store';
import { getMaxTextLength, parseDhikrInput } from '../../domain/adhkar/dhikr-form';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_NOTE_LENGTH,
  type EditableFields,
} from '../../domain/adhkar/dhikr-records';
import { undoLastChangeAtom } from '../core/undo';
import { localeAtom } from '../settings/locale';
import { describeDhikr } from './dhikr-descriptions';
import { addEntryAtom, copyToMyAdhkarAtom, deleteDhikrAtom, updateDhikrAtom } from './edits';
import { overrides } from './records';
import { getCategoryAdhkarAtom, getDhikrAtom, getPlainText } from './resolved-adhkar';

const DHIKR_ID = 'morning-no-harm';
const CATALOG_TEXT = resolveDhikrText(getDhikr(DHIKR_ID)).plainText;
const DEFAULT_FIELDS = { text: CATALOG_TEXT, repeatTarget: 3, color: null, note: '' };

const readDhikr = (store: Store, id = DHIKR_ID) => store.get(getDhikrAtom(id))!;
const listMyAdhkar = (store: Store) => store.get(getCategoryAdhkarAtom('mine'));

function editDhikr(store: Store, changes: Partial<EditableFields>, id = DHIKR_ID) {
  store.set(updateDhikrAtom, readDhikr(store, id), { ...DEFAULT_FIELDS, ...changes });
}

describe('overrides', () => {
  it('stores only the changed fields, so the others follow the catalog', async () => {
    const { store } = await createTestStore();

    editDhikr(store, { color: 'blue' });

    expect(store.get(overrides.getRecordAtom(DHIKR_ID))).toEqual({ color: 'blue' });
  });

  it('describes an edited text without a citation or meaning', async () => {
    const { store } = await createTestStore();

    editDhikr(store, { text: 'Changed' });

    expect(describeDhikr(readDhikr(store), store.get(localeAtom))).toMatchObject({
      text: 'Changed',
      citation: null,
      meaning: null,
    });
  });

  it('restores the citation when the text is changed back', async () => {
    const { store } = await createTestStore();
    editDhikr(store, { text: 'Changed' });

    editDhikr(store, { text: CATALOG_TEXT });

    expect(describeDhikr(readDhikr(store), store.get(localeAtom)).citation).toContain(
      'Abu Dawud 5088 (Sahih, al-Albani)',
    );
  });

  it('resolves a deleted dhikr to null', async () => {
    const { store } = await createTestStore();

    store.set(deleteDhikrAtom, readDhikr(store));

    expect(readDhikr(store)).toBeNull();
  });

  it('keeps earlier edits when a deletion is undone', async () => {
    const { store } = await createTestStore();
    editDhikr(store, { note: 'My note' });
    store.set(deleteDhikrAtom, readDhikr(store));

    store.set(undoLastChangeAtom);

    expect(readDhikr(store).note).toBe('My note');
  });
});

describe('My Adhkar', () => {
  it('passes the text of every catalog entry through the form unchanged', () => {
    for (const dhikr of listAllAdhkar()) {
      const text = resolveDhikrText(dhikr).plainText;

      const { fields } = parseDhikrInput(
        { ...DEFAULT_FIELDS, text, repeatTarget: '1' },
        getMaxTextLength(text),
      );

      expect(fields?.text).toBe(text);
    }
  });

  it.each([
    ['the current catalog text for an unedited copy', { id: DHIKR_ID, isEdited: false }, CATALOG_TEXT],
    ['the stored text for an edited copy', { id: DHIKR_ID, isEdited: true }, 'Stored'],
    ['the stored text for a copy of a withdrawn entry', { id: 'withdrawn', isEdited: false }, 'Stored'],
  ])('shows %s', async (_description, origin, expected) => {
    const { store } = await createTestStore({
      storedValues: createEntryValues([{ text: 'Stored', origin }]),
    });

    expect(listMyAdhkar(store).map(getPlainText)).toEqual([expected]);
  });

  it('lists entries in the order of addition', async () => {
    const { store } = await createTestStore();
    const texts = [...'fedcba'];

    for (const text of texts) store.set(addEntryAtom, { ...DEFAULT_FIELDS, text });

    expect(listMyAdhkar(store).map(getPlainText)).toEqual(texts);
  });

  it('omits a deleted entry from the list', async () => {
    const { store } = await createTestStore({ storedValues: createEntryValues([{}, {}]) });
    store.set(deleteDhikrAtom, readDhikr(store, 'entry-0'));

    expect(listMyAdhkar(store).map(getPlainText)).toEqual(['Entry 1']);
  });

  it('returns an entry to its position when its deletion is undone', async () => {
    const { store } = await createTestStore({ storedValues: createEntryValues([{}, {}]) });
    store.set(deleteDhikrAtom, readDhikr(store, 'entry-0'));

    store.set(undoLastChangeAtom);

    expect(listMyAdhkar(store).map(getPlainText)).toEqual(['Entry 0', 'Entry 1']);
  });

  it('refuses entry 1,001', async () => {
    const { store, services } = await createTestStore({
      storedValues: createEntryValues(Array(1000).fill({})),
    });

    store.set(copyToMyAdhkarAtom, readDhikr(store));

    expect(listMyAdhkar(store)).toHaveLength(1000);
    expect(services.toast.messages).toEqual(['My Adhkar is full']);
  });

  it('fits its largest contents and a rollback copy in 50 MB', async () => {
    // The ligature takes three bytes, the most of any Arabic character.
    const largestEntry = { text: 'ﷺ'.repeat(MAX_LONG_TEXT_LENGTH), note: 'ﷺ'.repeat(MAX_NOTE_LENGTH) };

    const { services } = await createTestStore({
      storedValues: createEntryValues(Array(1000).fill(largestEntry)),
    });

    expect(2 * Buffer.byteLength([...services.storage.entries].join())).toBeLessThan(50_000_000);
  });
});
