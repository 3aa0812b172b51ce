import { createSampleEditionFiles } from '../../../../dev/fakes/media/sample-edition-files';
import { createBackupText } from '../../../test/backup-fixtures';
import { createAccount, createTestDevice } from '../../../test/create-test-device';
import { flushPromises } from '../../../test/create-test-store';
import { createMushafFakes } from '../../../test/mushaf-fixtures';
import { DEFAULT_MUSHAF_ID, DEFAULT_MUSHAF_SETTINGS } from '../../domain/quran/mushaf-settings';
import { DEFAULT_READER_SETTINGS } from '../../domain/quran/reader-settings';
import { loadCurrentBackupAtom } from '../backup/restore-sources';
import { isOnlineAtom } from '../core/device';
import { refreshAppStore } from '../create-app-store';
import { mushafIdAtom } from '../quran/mushaf-settings';
import { removeEditionAtom } from './edition-downloads';
import { getEditionStatusAtom } from './edition-files';
import { startWaitingEditionsAtom } from './waiting-editions';

const CHOSEN_IDS = ['ru-kuliev', 'en-mukhtasar', 'mushaf-indopak'];

const editionFiles = {
  ...createSampleEditionFiles(['ru-kuliev', 'en-mukhtasar']),
  ...createMushafFakes().mediaSource.editionFiles,
};

async function restoreChoices({ mushafId = 'mushaf-indopak', isOnline = true, fakes = {} } = {}) {
  const backupText = createBackupText({
    quranReaderSettings: {
      ...DEFAULT_READER_SETTINGS,
      translationIds: ['ru-kuliev'],
      tafsirId: 'en-mukhtasar',
    },
    quranMushafSettings: { ...DEFAULT_MUSHAF_SETTINGS, editionId: mushafId },
  });
  const device = await createTestDevice({
    account: createAccount(backupText),
    fakes: { mediaSource: { editionFiles }, ...fakes },
  });
  device.store.set(isOnlineAtom, isOnline);
  await device.restoreFrom(loadCurrentBackupAtom);
  return device;
}

it.each(CHOSEN_IDS)('downloads %s after a restore that chooses it', async (editionId) => {
  const { store } = await restoreChoices();

  expect(store.get(getEditionStatusAtom(editionId))).toBe('ready');
});

it('reports a choice that is restored offline as "notOffered"', async () => {
  const { store } = await restoreChoices({ isOnline: false });

  expect(store.get(getEditionStatusAtom('ru-kuliev'))).toBe('notOffered');
});

it('downloads a choice that was restored offline once the connection returns', async () => {
  const { store } = await restoreChoices({ isOnline: false });

  store.set(isOnlineAtom, true);
  await flushPromises();

  expect(store.get(getEditionStatusAtom('ru-kuliev'))).toBe('ready');
});

it('does not download the whole Madinah mushaf', async () => {
  const { store } = await restoreChoices({ mushafId: DEFAULT_MUSHAF_ID });

  expect(store.get(getEditionStatusAtom(DEFAULT_MUSHAF_ID))).toBe('remote');
});

it.each(CHOSEN_IDS)('does not download %s again after the user deletes it', async (editionId) => {
  const { store } = await restoreChoices();

  store.set(removeEditionAtom, editionId);
  await flushPromises();

  expect(store.get(getEditionStatusAtom(editionId))).toBe('remote');
});

describe('a restore on mobile data', () => {
  const restoreOnMobileData = () => restoreChoices({ fakes: { network: { hasWifi: false } } });
  const listStatuses = (store) => CHOSEN_IDS.map((editionId) => store.get(getEditionStatusAtom(editionId)));

  it('waits for Wi-Fi', async () => {
    const { store } = await restoreOnMobileData();

    expect(listStatuses(store)).toEqual(['waitingForWifi', 'waitingForWifi', 'waitingForWifi']);
  });

  it('requests no file, also after a return to the foreground', async () => {
    const { store, services } = await restoreOnMobileData();

    await refreshAppStore(store, 'foreground');
    await flushPromises();

    expect(services.fileFetcher.requestedUrls).toEqual([]);
  });

  it('shows the Madinah mushaf meanwhile', async () => {
    const { store } = await restoreOnMobileData();

    expect(store.get(mushafIdAtom)).toBe(DEFAULT_MUSHAF_ID);
  });

  it('still waits after a restart', async () => {
    const { services } = await restoreOnMobileData();

    const { store } = await createTestDevice({
      fakes: {
        storage: { entries: new Map(services.storage.entries) },
        mediaSource: { editionFiles },
        network: { hasWifi: false },
      },
    });

    expect(store.get(getEditionStatusAtom('ru-kuliev'))).toBe('waitingForWifi');
  });

  it('downloads once the phone is on Wi-Fi', async () => {
    const { store, services } = await restoreOnMobileData();

    services.network.setWifi(true);
    await flushPromises();

    expect(listStatuses(store)).toEqual(['ready', 'ready', 'ready']);
  });

  it('downloads once the user allows mobile data', async () => {
    const { store } = await restoreOnMobileData();

    store.set(startWaitingEditionsAtom);
    await flushPromises();

    expect(listStatuses(store)).toEqual(['ready', 'ready', 'ready']);
  });
});

it('requests no further file of a restored choice once the phone leaves Wi-Fi', async () => {
  const { store, services } = await restoreChoices({ fakes: { fileFetcher: { maxResponseCount: 0 } } });
  const requestCount = services.fileFetcher.requestedUrls.length;

  services.network.setWifi(false);
  await flushPromises();
  services.fileFetcher.releaseRequests();
  await flushPromises();

  expect(services.fileFetcher.requestedUrls).toHaveLength(requestCount);
  expect(store.get(getEditionStatusAtom('ru-kuliev'))).toBe('waitingForWifi');
});
