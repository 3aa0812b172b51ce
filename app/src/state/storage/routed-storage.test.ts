import { createBackupText } from '../../../test/backup-fixtures';
import { createTestDevice } from '../../../test/create-test-device';
import { flushPromises } from '../../../test/create-test-store';
import { loadBackupFileAtom } from '../backup/restore-sources';
import { locateDeviceAtom, locationAtom } from '../location/location';

async function createLocatedDevice() {
  const device = await createTestDevice({ city: null });
  await device.store.set(locateDeviceAtom);
  await flushPromises();
  return device;
}

const listKeysWithPosition = ({ storage, geolocation }) =>
  [...storage.entries].filter(([, text]) => text.includes(geolocation.position.latitude)).map(([key]) => key);

describe('a GPS position', () => {
  it('stays out of the storage that the system backs up, also through a restore', async () => {
    const device = await createLocatedDevice();
    device.services.backupFiles.pickedText = createBackupText();

    await device.restoreFrom(loadBackupFileAtom);

    expect(listKeysWithPosition(device.services)).toEqual([]);
  });

  it('is read by the next launch', async () => {
    const { store } = await (await createLocatedDevice()).relaunchApp();

    expect(store.get(locationAtom).mode).toBe('gps');
  });
});

describe('a GPS position that an earlier release stored', () => {
  async function upgradeDevice(deviceOnlyStorage = {}) {
    const { services } = await createLocatedDevice();
    const text = services.deviceOnlyStorage.entries.get('data/gpsLocation');
    const entries = new Map(services.storage.entries)
      .set('data/gpsLocation', text)
      .set('recovery/gpsLocation', text);
    return createTestDevice({ fakes: { storage: { entries }, deviceOnlyStorage } });
  }

  it('is removed, with its recovery copy, from the storage that the system backs up', async () => {
    const { services } = await upgradeDevice();

    expect(listKeysWithPosition(services)).toEqual([]);
  });

  it('is read by the launch after its move', async () => {
    const { store } = await (await upgradeDevice()).relaunchApp();

    expect(store.get(locationAtom).mode).toBe('gps');
  });

  it('is not lost when its move fails', async () => {
    const { store } = await (await upgradeDevice({ isFull: true })).relaunchApp();

    expect(store.get(locationAtom).mode).toBe('gps');
  });
});
