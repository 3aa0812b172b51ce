import { createSampleEditionFiles } from '../../../../dev/fakes/media/sample-edition-files';
import { createBackupText } from '../../../test/backup-fixtures';
import { createAccount, createTestDevice } from '../../../test/create-test-device';
import { flushPromises } from '../../../test/create-test-store';
import { createMushafFakes } from '../../../test/mushaf-fixtures';
import { DEFAULT_MUSHAF_ID, DEFAULT_MUSHAF_SETTINGS } from '../../domain/quran/mushaf-settings';
import { DEFAULT_READER_SETTINGS } from '../../domain/quran/reader-settings';
import { loadCurrentBackupAtom } from '../backup/restore-sources';
import { isOnlineAtom } from '../core/device';
import { removeEditionAtom } from './edition-downloads';
import { getEditionStatusAtom } from './edition-files';

const CHOSEN_IDS = ['ru-kuliev', 'en-mukhtasar', 'mushaf-indopak'];

const editionFiles = {
  ...createSampleEditionFiles(['ru-kuliev', 'en-mukhtasar']),
  ...createMushafFakes().mediaSource.editionFiles,
};

async function restoreChoices({ mushafId = 'mushaf-indopak', isOnline = true } = {}) {
  const backupText = createBackupText({
    quranReaderSettings: {
      ...DEFAULT_READER_SETTINGS,
      translationIds: ['ru-kuliev'],
      tafsirId: 'en-mukhtasar',
    },
    quranMushafSettings: { ...DEFAULT_MUSHAF_SETTINGS, editionId: mushafId },
  });
  const { store, restoreFrom } = await createTestDevice({
    account: createAccount(backupText),
    fakes: { mediaSource: { editionFiles } },
  });
  store.set(isOnlineAtom, isOnline);
  await restoreFrom(loadCurrentBackupAtom);
  return store;
}

it.each(CHOSEN_IDS)('downloads %s after a restore that chooses it', async (editionId) => {
  const store = await restoreChoices();

  expect(store.get(getEditionStatusAtom(editionId))).toBe('ready');
});

it('reports a choice that is restored offline as "notOffered"', async () => {
  const store = await restoreChoices({ isOnline: false });

  expect(store.get(getEditionStatusAtom('ru-kuliev'))).toBe('notOffered');
});

it('downloads a choice that was restored offline once the connection returns', async () => {
  const store = await restoreChoices({ isOnline: false });

  store.set(isOnlineAtom, true);
  await flushPromises();

  expect(store.get(getEditionStatusAtom('ru-kuliev'))).toBe('ready');
});

it('does not download the whole Madinah mushaf', async () => {
  const store = await restoreChoices({ mushafId: DEFAULT_MUSHAF_ID });

  expect(store.get(getEditionStatusAtom(DEFAULT_MUSHAF_ID))).toBe('remote');
});

it.each(CHOSEN_IDS)('does not download %s again after the user deletes it', async (editionId) => {
  const store = await restoreChoices();

  store.set(removeEditionAtom, editionId);
  await flushPromises();

  expect(store.get(getEditionStatusAtom(editionId))).toBe('remote');
});
