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
  const device = await createDeviceWithFile(pickedText);
  const errorCode = await device.restoreFrom(loadBackupFileAtom);
  device.services.clock.advanceBy(1000);
  await flushPromises();
  return { ...device, errorCode };
}

describe('a restore', () => {
  it('replaces the records and removes those that the backup lacks', async () => {
    const device = await restoreFile();

    expect(device.listEntryTexts()).toEqual(['Test entry', 'Entry 1', 'Entry 2']);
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
    const device = await createDeviceWithFile(createBackupText({ manualLocation: ISTANBUL }));
    await device.store.set(locateDeviceAtom);

    await device.restoreFrom(loadBackupFileAtom);

    expect(device.store.get(locationAtom).mode).toBe('gps');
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
    const device = await (await restoreFile()).relaunchApp();

    await device.restoreFrom(loadRollbackCopyAtom);

    expect(device.listEntryTexts()).toEqual(LOCAL_TEXTS);
  });

  it('refuses a document with a key that is not backed up', async () => {
    const device = await restoreFile(createBackupText({ gpsLocation: ISTANBUL }));

    expect([device.errorCode, device.listEntryTexts()]).toEqual(['newerVersion', LOCAL_TEXTS]);
  });

  it.each([
    ['storageFull', new StorageFullError('No space left on device')],
    ['storageFailure', new Error('disk I/O error')],
  ])('reports %s for the write error %s', async (expectedCode, error) => {
    const device = await createDeviceWithFile();
    jest.spyOn(device.services.storage, 'writeEntries').mockRejectedValue(error);

    expect(await device.restoreFrom(loadBackupFileAtom)).toBe(expectedCode);
  });

  it('refuses an oversized file without reading it', async () => {
    const device = await createTestDevice();
    device.services.backupFiles.pickFile = async () => ({ byteCount: 2 ** 30 });

    expect(await device.restoreFrom(loadBackupFileAtom)).toBe('fileTooLarge');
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
    const device = await createSmallDevice();
    const { storage } = device.services;
    localData = readData(device);
    storage.changes.subscribe(() => storageSnapshots.push(new Map(storage.entries)));
    await device.restoreFrom(loadBackupFileAtom);
    restoredData = readData(device);
  });

  function expectCompleteState(device, isRestored: boolean) {
    expect(readData(device)).toEqual(isRestored ? restoredData : localData);
    expect(listKeys(device, 'rollbackCopies/')).toHaveLength(isRestored ? Object.keys(localData).length : 0);
    expect(listKeys(device, 'journal/')).toEqual([]);
  }

  it('leaves all of the old or all of the new data when the app is killed after any write', async () => {
    const commitIndex = storageSnapshots.findIndex((entries) => entries.has('journal/commit'));
    expect(commitIndex).toBeGreaterThan(0);

    for (const [index, entries] of storageSnapshots.entries()) {
      const device = await createTestDevice({ fakes: { storage: { entries: new Map(entries) } } });

      expectCompleteState(device, index >= commitIndex);
    }
  });

  it('leaves the data that its result reports when storage fails from any write on', async () => {
    for (const failureIndex of storageSnapshots.keys()) {
      const device = await createSmallDevice();
      let writeIndex = 0;
      device.services.storage.changes.subscribe(() => {
        if (writeIndex++ >= failureIndex) throw new Error('Write failed');
      });

      const isRestored = (await device.restoreFrom(loadBackupFileAtom)) === undefined;

      expect(readData(device)).toEqual(isRestored ? restoredData : localData);
      expectCompleteState(await device.relaunchApp(), isRestored);
    }
  });

  it('is not repeated over a change made after its recovery', async () => {
    const entries = new Map(storageSnapshots.find((snapshot) => snapshot.has('journal/commit')));
    const device = await createTestDevice({ fakes: { storage: { entries, isFull: true } } });
    device.services.storage.isFull = false;
    device.addEntry('entry-0');

    const relaunchedDevice = await device.relaunchApp();

    expect(relaunchedDevice.listEntryTexts()).toEqual(['entry-0', 'Entry 1']);
  });
});
