import { createEntryValues } from '../../../test/adhkar-fixtures';
import { createBackupText, USER_VALUES } from '../../../test/backup-fixtures';
import { createTestDevice } from '../../../test/create-test-device';
import { flushPromises } from '../../../test/create-test-store';
import { DEFAULT_DISPLAY_SETTINGS } from '../../domain/settings/display-settings';
import { StorageFullError } from '../../domain/storage/storage-full-error';
import { locateDeviceAtom, locationAtom } from '../location/location';
import { onboardingStepAtom, prayerSettingsAtom } from '../settings/settings';
import { listBackedUpEntries } from './backup-records';
import { loadBackupFileAtom, loadRollbackCopyAtom } from './restore-sources';

const [ISTANBUL] = USER_VALUES.savedCities;
const LOCAL_TEXTS = ['Local 0', 'Local 1', 'Local 2', 'Local 3'];

function createDeviceWithFile(pickedText = createBackupText()) {
  const storedValues = createEntryValues(LOCAL_TEXTS.map((text) => ({ text })));
  return createTestDevice({ storedValues, fakes: { backupFiles: { pickedText } } });
}

async function restoreFile(pickedText?: string) {
  const phone = await createDeviceWithFile(pickedText);
  const errorCode = await phone.restoreFrom(loadBackupFileAtom);
  phone.services.clock.advanceBy(1000);
  await flushPromises();
  return { ...phone, errorCode };
}

describe('a restore', () => {
  it('replaces the records and removes those that the backup lacks', async () => {
    const phone = await restoreFile();

    expect(phone.listEntryTexts()).toEqual(['Test entry', 'Entry 1', 'Entry 2']);
  });

  it('keeps the values that are not backed up', async () => {
    const { store } = await restoreFile();

    expect(store.get(onboardingStepAtom)).toBe('complete');
  });

  it('keeps the city of this phone when the backup was made in GPS mode', async () => {
    const { store } = await restoreFile(createBackupText({ manualLocation: null }));

    expect(store.get(locationAtom).cityName.en).toBe('Cairo');
  });

  it('leaves a phone in GPS mode when the backup has a city', async () => {
    const phone = await createDeviceWithFile(createBackupText({ manualLocation: ISTANBUL }));
    await phone.store.set(locateDeviceAtom);

    await phone.restoreFrom(loadBackupFileAtom);

    expect(phone.store.get(locationAtom).mode).toBe('gps');
  });

  it('uses the method of the country when the backup has no prayer settings', async () => {
    const { store } = await restoreFile(createBackupText({}));

    expect(store.get(prayerSettingsAtom).method).toBe('Egyptian');
  });

  it('reschedules the notifications', async () => {
    const { services } = await restoreFile();

    expect(services.notifications.listPending().map(({ title }) => title)).toContain('Read Al-Kahf');
  });

  it('rewrites the widget snapshot', async () => {
    const { services } = await restoreFile(createBackupText({ manualLocation: ISTANBUL }));

    expect(JSON.stringify(services.widgets.snapshot)).toContain('Istanbul');
  });

  it('applies the layout direction of the restored language', async () => {
    const displaySettings = { ...DEFAULT_DISPLAY_SETTINGS, language: 'ar' };

    const { services } = await restoreFile(createBackupText({ displaySettings }));

    expect(services.layoutDirection).toMatchObject({ isRightToLeft: true, reloadRequestCount: 1 });
  });

  it('can be undone after a relaunch', async () => {
    const phone = await (await restoreFile()).relaunchApp();

    await phone.restoreFrom(loadRollbackCopyAtom);

    expect(phone.listEntryTexts()).toEqual(LOCAL_TEXTS);
  });

  it('refuses a document with a key that is not backed up', async () => {
    const phone = await restoreFile(createBackupText({ gpsLocation: ISTANBUL }));

    expect([phone.errorCode, phone.listEntryTexts()]).toEqual(['newerVersion', LOCAL_TEXTS]);
  });

  it.each([
    ['storageFull', new StorageFullError('No space left on device')],
    ['storageFailure', new Error('disk I/O error')],
  ])('reports %s for the write error %s', async (expectedCode, error) => {
    const phone = await createDeviceWithFile();
    jest.spyOn(phone.services.storage, 'writeEntries').mockRejectedValue(error);

    expect(await phone.restoreFrom(loadBackupFileAtom)).toBe(expectedCode);
  });

  it('refuses an oversized file without reading it', async () => {
    const phone = await createTestDevice();
    phone.services.backupFiles.pickFile = async () => ({ byteCount: 2 ** 30 });

    expect(await phone.restoreFrom(loadBackupFileAtom)).toBe('fileTooLarge');
  });
});

describe('an interrupted restore', () => {
  const readData = ({ store }) => Object.fromEntries(listBackedUpEntries(store.get));
  const listKeys = ({ services }, prefix) =>
    [...services.storage.entries.keys()].filter((key) => key.startsWith(prefix));

  /** Its restore adds, changes and removes a key. */
  const createSmallDevice = () =>
    createTestDevice({
      city: null,
      storedValues: createEntryValues([{ text: 'Local' }]),
      fakes: { backupFiles: { pickedText: createBackupText(createEntryValues([{}, {}])) } },
    });

  let localData, restoredData;
  /** The content of storage after each write or removal of one key in a complete restore. */
  const storageSnapshots = [];

  beforeAll(async () => {
    const phone = await createSmallDevice();
    const { storage } = phone.services;
    localData = readData(phone);
    storage.changes.subscribe(() => storageSnapshots.push(new Map(storage.entries)));
    await phone.restoreFrom(loadBackupFileAtom);
    restoredData = readData(phone);
  });

  function expectCompleteState(phone, isRestored: boolean) {
    expect(readData(phone)).toEqual(isRestored ? restoredData : localData);
    expect(listKeys(phone, 'rollbackCopies/')).toHaveLength(isRestored ? Object.keys(localData).length : 0);
    expect(listKeys(phone, 'journal/')).toEqual([]);
  }

  it('leaves all of the old or all of the new data when the app is killed after any write', async () => {
    const commitIndex = storageSnapshots.findIndex((entries) => entries.has('journal/commit'));
    expect(commitIndex).toBeGreaterThan(0);

    for (const [index, entries] of storageSnapshots.entries()) {
      const phone = await createTestDevice({ fakes: { storage: { entries: new Map(entries) } } });

      expectCompleteState(phone, index >= commitIndex);
    }
  });

  it('leaves the data that its result reports when storage fails from any write on', async () => {
    for (const failureIndex of storageSnapshots.keys()) {
      const phone = await createSmallDevice();
      let writeIndex = 0;
      phone.services.storage.changes.subscribe(() => {
        if (writeIndex++ >= failureIndex) throw new Error('Write failed');
      });

      const isRestored = (await phone.restoreFrom(loadBackupFileAtom)) === undefined;

      expect(readData(phone)).toEqual(isRestored ? restoredData : localData);
      expectCompleteState(await phone.relaunchApp(), isRestored);
    }
  });

  it('is not repeated over a change made after its recovery', async () => {
    const entries = new Map(storageSnapshots.find((snapshot) => snapshot.has('journal/commit')));
    const phone = await createTestDevice({ fakes: { storage: { entries, isFull: true } } });
    phone.services.storage.isFull = false;
    phone.addEntry('entry-0');

    const relaunchedPhone = await phone.relaunchApp();

    expect(relaunchedPhone.listEntryTexts()).toEqual(['entry-0', 'Entry 1']);
  });
});
