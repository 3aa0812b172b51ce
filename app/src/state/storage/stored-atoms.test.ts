import * as v from 'valibot';

import { createScenarioServices } from '../../../../dev/scenario';
import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { integerSchema } from '../../domain/storage/primitive-schemas';
import { StorageFullError } from '../../domain/storage/storage-full-error';
import { createAppStore, createStoreLoader } from '../create-app-store';
import { locationAtom } from '../location/location';
import { displaySettingsAtom, updateDisplaySettingsAtom } from '../settings/settings';
import { hasUnsavedChangesAtom } from './repository';
import { createStoredAtom, createStoredCollection } from './stored-atoms';
import { WRITE_RETRY_DELAY_MS } from './write-queue';

const notes = createStoredCollection({
  key: 'notes',
  version: 1,
  schema: v.object({ text: v.string() }),
  isBackedUp: true,
});

async function createStoreWithTexts(texts: Record<string, string>) {
  const services = createScenarioServices();
  for (const [key, text] of Object.entries(texts)) services.storage.entries.set(`data/${key}`, text);
  return { services, store: await createAppStore(services) };
}

describe('isStoredAtom', () => {
  const createCountsAtom = () =>
    createStoredAtom({
      key: 'counts',
      version: 1,
      schema: v.object({ first: integerSchema, second: integerSchema }),
      defaultValue: { first: 0, second: 0 },
      isBackedUp: false,
    });

  it.each([
    ['no text', {}, false],
    ['an unreadable text', { counts: '{"vers' }, false],
    ['a partly valid text', { counts: '{"version":1,"value":{"first":1}}' }, true],
    ['a text that equals the default', { counts: '{"version":1,"value":{"first":0,"second":0}}' }, true],
  ])('with %s', async (_description, texts, expected) => {
    const { store } = await createStoreWithTexts(texts);

    expect(store.get(createCountsAtom().isStoredAtom)).toBe(expected);
  });

  it('becomes true with the first write', async () => {
    const { store } = await createStoreWithTexts({});
    const countsAtom = createCountsAtom();
    store.sub(countsAtom.isStoredAtom, () => undefined);

    store.set(countsAtom, { first: 1, second: 0 });

    expect(store.get(countsAtom.isStoredAtom)).toBe(true);
  });
});

describe('a stored value', () => {
  it('is read by the next launch', async () => {
    const { store, services } = await createTestStore();
    store.set(updateDisplaySettingsAtom, { theme: 'dark' });
    await flushPromises();

    expect((await createAppStore(services)).get(displaySettingsAtom).theme).toBe('dark');
  });

  it('does not affect other values when it is corrupt', async () => {
    const { store } = await createStoreWithTexts({ displaySettings: '{"vers' });

    expect(store.get(locationAtom).cityName.en).toBe('Cairo');
  });

  it('is kept under a recovery key when it is corrupt and then overwritten', async () => {
    const { store, services } = await createStoreWithTexts({ displaySettings: '{"vers' });

    store.set(updateDisplaySettingsAtom, { theme: 'dark' });
    await flushPromises();

    expect(services.storage.entries.get('recovery/displaySettings')).toBe('{"vers');
  });

  it('rejects a write that its schema does not allow', async () => {
    const { store } = await createTestStore();

    expect(() => store.set(updateDisplaySettingsAtom, { textScalePercent: 5 })).toThrow(/textScalePercent/);
  });
});

describe('a stored collection', () => {
  it('lists the valid records beside an invalid one', async () => {
    const { store } = await createStoreWithTexts({
      'notes/a': '{"version":1,"value":{"text":5}}',
      'notes/b': '{"version":1,"value":{"text":"b"}}',
    });

    expect(store.get(notes.recordsAtom)).toEqual([{ text: 'b' }]);
  });

  it('removes the key of a deleted record', async () => {
    const { store, services } = await createStoreWithTexts({
      'notes/a': '{"version":1,"value":{"text":"a"}}',
    });

    store.set(notes.getRecordAtom('a'), undefined);
    await flushPromises();

    expect(services.storage.entries.has('data/notes/a')).toBe(false);
  });

  it('keeps the identity of idsAtom when a record is updated', async () => {
    const { store } = await createTestStore();
    store.set(notes.getRecordAtom('a'), { text: 'first' });
    const ids = store.get(notes.idsAtom);

    store.set(notes.getRecordAtom('a'), { text: 'second' });

    expect(store.get(notes.idsAtom)).toBe(ids);
  });
});

describe('a storage failure', () => {
  it('reports a failed write', async () => {
    const { store } = await createTestStore({ fakes: { storage: { isFull: true } } });

    store.set(updateDisplaySettingsAtom, { theme: 'dark' });
    await flushPromises();

    expect(store.get(hasUnsavedChangesAtom)).toBe(true);
  });

  it('logs a failed write with its cause', async () => {
    const { store, services } = await createTestStore({ fakes: { storage: { isFull: true } } });

    store.set(updateDisplaySettingsAtom, { theme: 'dark' });
    await flushPromises();

    expect(services.logger.warnings.at(-1).cause).toBeInstanceOf(StorageFullError);
  });

  it('retries a failed write', async () => {
    const { store, services } = await createTestStore({ fakes: { storage: { isFull: true } } });
    store.set(updateDisplaySettingsAtom, { theme: 'dark' });
    await flushPromises();

    services.storage.isFull = false;
    services.clock.advanceBy(WRITE_RETRY_DELAY_MS);
    await flushPromises();

    expect(services.storage.entries.get('data/displaySettings')).toContain('"theme":"dark"');
  });

  it('writes nothing after a failed read', async () => {
    const services = createScenarioServices({ fakes: { storage: { isUnreadable: true } } });
    const entries = new Map(services.storage.entries);

    await expect(createAppStore(services)).rejects.toThrow('Read failed');

    expect(services.storage.entries).toEqual(entries);
  });
});

it('gives concurrent callers of a store loader the same store', async () => {
  const loadStore = createStoreLoader(createScenarioServices());

  const [first, second] = await Promise.all([loadStore(), loadStore()]);

  expect(first).toBe(second);
});
