import type { Scenario } from '../../../../dev/scenario';
import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { refreshEditionCatalogAtom } from './edition-catalog';
import { pauseEditionDownloadAtom, removeEditionAtom, startEditionDownloadAtom } from './edition-downloads';
import { editionDownloadCollection, getEditionStateAtom } from './edition-files';
import { fetchEditionFileAtom } from './fetch-edition-file';

const EDITION_ID = 'ru-kuliev';
const FILE_COUNT = 10;
const FILES = Object.fromEntries(
  Array.from({ length: FILE_COUNT }, (_, index) => [`${index}.json`, { byteCount: 100, text: `${index}` }]),
);
const stateAtom = getEditionStateAtom(EDITION_ID);

async function createStore(fakes: Scenario['fakes'] = {}) {
  const testStore = await createTestStore({
    fakes: { mediaSource: { editionFiles: { [EDITION_ID]: FILES } }, ...fakes },
  });
  await testStore.store.set(refreshEditionCatalogAtom);
  return testStore;
}

/** Returns a store whose download has 4 of its 10 files. */
async function createDownloadingStore() {
  const testStore = await createStore({ fileFetcher: { maxResponseCount: 4 } });
  void testStore.store.set(startEditionDownloadAtom, EDITION_ID);
  await flushPromises();
  return testStore;
}

it('offers an edition of the server with its size', async () => {
  const { store } = await createStore();

  expect(store.get(stateAtom)).toEqual({ status: 'remote', byteCount: 1000, storedByteCount: 0 });
});

it('does not offer an edition that the server lacks', async () => {
  const { store } = await createStore();

  expect(store.get(getEditionStateAtom('en-mukhtasar')).status).toBe('notOffered');
});

it('reports the progress of a download', async () => {
  const { store } = await createDownloadingStore();

  expect(store.get(stateAtom)).toEqual({ status: 'active', byteCount: 1000, storedByteCount: 400 });
});

it('requests each file once when a download is started twice', async () => {
  const { store, services } = await createStore();

  await Promise.all([1, 2].map(() => store.set(startEditionDownloadAtom, EDITION_ID)));

  expect(store.get(stateAtom).status).toBe('ready');
  expect(services.fileFetcher.requestedUrls).toHaveLength(FILE_COUNT);
});

it('finishes only the pending requests after a pause', async () => {
  const { store, services } = await createDownloadingStore();

  store.set(pauseEditionDownloadAtom, EDITION_ID);
  services.fileFetcher.releaseRequests();
  await flushPromises();

  expect(store.get(stateAtom)).toMatchObject({ status: 'paused', storedByteCount: 700 });
});

it('resumes with the missing files after a relaunch', async () => {
  const { storage, mediaFiles } = (await createDownloadingStore()).services;

  const { store, services } = await createStore({
    storage: { entries: storage.entries },
    mediaFiles: { files: mediaFiles.files },
  });

  expect(store.get(stateAtom).status).toBe('ready');
  expect(services.fileFetcher.requestedUrls).toHaveLength(6);
});

it('sets a download that is started offline to "unavailable"', async () => {
  const { store, services } = await createStore();
  services.network.setOnline(false);
  await store.set(startEditionDownloadAtom, EDITION_ID);

  expect(store.get(stateAtom).status).toBe('unavailable');
});

it('finishes a download that was started offline when the connection returns', async () => {
  const { store, services } = await createStore();
  services.network.setOnline(false);
  await store.set(startEditionDownloadAtom, EDITION_ID);

  services.network.setOnline(true);
  await flushPromises();

  expect(store.get(stateAtom).status).toBe('ready');
});

it('keeps no file that has a wrong checksum', async () => {
  const { store, services } = await createStore({ fileFetcher: { isCorrupting: true } });

  await store.set(startEditionDownloadAtom, EDITION_ID);
  await flushPromises();

  expect(store.get(stateAtom).status).toBe('unavailable');
  expect(services.mediaFiles.files).toEqual({});
});

it('requests nothing if the edition does not fit', async () => {
  const { store, services } = await createStore({ mediaFiles: { freeByteCount: 500 } });

  await store.set(startEditionDownloadAtom, EDITION_ID);

  expect(store.get(stateAtom).status).toBe('storageFull');
  expect(services.fileFetcher.requestedUrls).toEqual([]);
});

it('reports a storage that fills during the download', async () => {
  const { store, services } = await createDownloadingStore();

  services.mediaFiles.freeByteCount = 0;
  services.fileFetcher.releaseRequests();
  await flushPromises();

  expect(store.get(stateAtom)).toMatchObject({ status: 'storageFull', storedByteCount: 400 });
});

it('leaves no file when an edition is removed during its download', async () => {
  const { store, services } = await createDownloadingStore();

  store.set(removeEditionAtom, EDITION_ID);
  services.fileFetcher.releaseRequests();
  await flushPromises();

  expect(store.get(stateAtom).status).toBe('remote');
  expect(services.mediaFiles.files).toEqual({});
});

it('keeps a downloaded edition that the server drops', async () => {
  const { store, services } = await createStore();
  await store.set(startEditionDownloadAtom, EDITION_ID);

  services.mediaSource.editionFiles = {};
  await store.set(refreshEditionCatalogAtom);

  expect(store.get(stateAtom).status).toBe('ready');
});

it('reads a file offline once it was fetched on demand', async () => {
  const { store, services } = await createStore();
  await store.set(fetchEditionFileAtom, EDITION_ID, '7.json');
  services.network.setOnline(false);

  const fileId = await store.set(fetchEditionFileAtom, EDITION_ID, '7.json');

  expect(await services.contentReader.readText(fileId)).toBe('7');
  expect(store.get(stateAtom)).toMatchObject({ status: 'remote', storedByteCount: 100 });
});

it('lets a download of version 1 use mobile data', async () => {
  const files = [{ name: '0.json', byteCount: 100, sha256: 'a'.repeat(64) }];
  const record = { id: EDITION_ID, files, status: 'paused' };
  const text = JSON.stringify({ version: 1, value: record });

  const { store } = await createStore({
    storage: { entries: new Map([[`data/editionDownloads/${EDITION_ID}`, text]]) },
  });

  expect(store.get(editionDownloadCollection.getRecordAtom(EDITION_ID))).toEqual({
    ...record,
    requiresWifi: false,
  });
});
